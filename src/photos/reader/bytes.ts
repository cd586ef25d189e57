/**
 * Bytes with a byte order. A number past the end reads as 0, so a damaged structure comes out
 * empty instead of throwing, and the only errors left are those of the storage itself.
 */
export class Bytes {
  readonly length: number;
  private readonly view: DataView;

  constructor(
    readonly raw: Uint8Array,
    readonly little = false,
  ) {
    this.length = raw.length;
    this.view = new DataView(raw.buffer, raw.byteOffset, raw.length);
  }

  inOrder(little: boolean): Bytes {
    return new Bytes(this.raw, little);
  }

  u8(at: number): number {
    return this.raw[at] ?? 0;
  }

  u16(at: number): number {
    return this.holds(at, 2) ? this.view.getUint16(at, this.little) : 0;
  }

  i16(at: number): number {
    return this.holds(at, 2) ? this.view.getInt16(at, this.little) : 0;
  }

  u32(at: number): number {
    return this.holds(at, 4) ? this.view.getUint32(at, this.little) : 0;
  }

  i32(at: number): number {
    return this.holds(at, 4) ? this.view.getInt32(at, this.little) : 0;
  }

  /** A big-endian number of 0, 2, 4 or 8 bytes, as boxes store them. */
  sized(at: number, size: number): number {
    if (size === 8) return this.u32(at) * 2 ** 32 + this.u32(at + 4);
    if (size === 4) return this.u32(at);
    return size === 2 ? this.u16(at) : 0;
  }

  /** One character a byte, for signatures and other short ASCII. */
  text(at: number, length: number): string {
    return String.fromCharCode(...this.raw.subarray(at, at + length));
  }

  startsWith(signature: string, at = 0): boolean {
    return this.text(at, signature.length) === signature;
  }

  holds(at: number, length: number): boolean {
    return at >= 0 && at + length <= this.length;
  }
}

export const NO_BYTES = new Bytes(new Uint8Array(0));
