/** A value knows where it will lie, since directories and maker notes hold offsets. */
export type Encode = (offset: number, little: boolean) => Buffer;
export type Value = { type: number; unit: number; encode: Encode } | { directories: Fields[] };
export type Fields = { [tag: number]: Value | undefined; next?: Fields };

export function integers(size: 1 | 2 | 4, values: number[], little = false): Buffer {
  const bytes = Buffer.alloc(size * values.length);
  values.forEach((value, index) => {
    const unsigned = (Math.round(value) + 256 ** size) % 256 ** size;
    bytes[little ? 'writeUIntLE' : 'writeUIntBE'](unsigned, index * size, size);
  });
  return bytes;
}

/** Joins bytes; a string gives one byte a character. */
export function joined(...parts: (string | Uint8Array)[]): Buffer {
  return Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
}

function numeric(type: number, size: 1 | 2 | 4, unit: number = size) {
  return (...values: number[]): Value => ({
    type,
    unit,
    encode: (_, little) => integers(size, values, little),
  });
}

export const byte = numeric(1, 1);
export const short = numeric(3, 2);
export const long = numeric(4, 4);
export const signedLong = numeric(9, 4);
/** Numerators and denominators, in turn. */
export const rational = numeric(5, 4, 8);
export const signedRational = numeric(10, 4, 8);

export function ascii(text: string | undefined): Value | undefined {
  return text === undefined ? undefined : { type: 2, unit: 1, encode: () => joined(text, '\0') };
}

export function opaque(content: Uint8Array | Encode): Value {
  const encode = typeof content === 'function' ? content : () => joined(content);
  return { type: 7, unit: 1, encode };
}

export function pointerTo(...directories: Fields[]): Value {
  return { directories };
}

/** A directory that will lie at `offset`, followed by its values and children. */
export function layDirectory({ next, ...fields }: Fields, offset: number, little: boolean): Buffer {
  const entries = Object.entries(fields).flatMap(([tag, value]) =>
    value ? [{ tag: Number(tag), value }] : [],
  );
  const tail: Buffer[] = [];
  let end = offset + 2 + entries.length * 12 + 4;
  function append(bytes: Buffer): number {
    tail.push(bytes);
    end += bytes.length;
    return end - bytes.length;
  }
  const appendDirectory = (child: Fields) => append(layDirectory(child, end, little));

  function layEntry(tag: number, value: Value): Buffer {
    if ('directories' in value)
      return layEntry(tag, long(...value.directories.map(appendDirectory)));
    const bytes = value.encode(end, little);
    return joined(
      integers(2, [tag, value.type], little),
      integers(4, [bytes.length / value.unit], little),
      bytes.length <= 4 ? Buffer.concat([bytes], 4) : integers(4, [append(bytes)], little),
    );
  }

  const table = entries.map(({ tag, value }) => layEntry(tag, value));
  const link = integers(4, [next ? appendDirectory(next) : 0], little);
  return joined(integers(2, [entries.length], little), ...table, link, ...tail);
}

export type TiffOptions = { bigEndian?: boolean; signature?: string; afterHeader?: string };

export function buildTiff(fields: Fields, options: TiffOptions = {}): Buffer {
  const { bigEndian, signature = bigEndian ? 'MM\0*' : 'II*\0', afterHeader = '' } = options;
  const little = signature.startsWith('II');
  const first = 8 + afterHeader.length;
  return joined(
    signature,
    integers(4, [first], little),
    afterHeader,
    layDirectory(fields, first, little),
  );
}

/** Builds twice, so that `head` can point at the data that follows it. */
export function headThenData(head: (dataOffset: number) => Buffer, ...data: Uint8Array[]): Buffer {
  return joined(head(head(0).length), ...data);
}
