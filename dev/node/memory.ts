// Fresh memory for every photo costs a page fault for each 4 KB, and full garbage collections.

/** Sizes are rounded up, by at most this, so that one camera's files fit each other's blocks. */
const COARSEST_GRAIN = 8 << 20;

export type Loan = { bytes: Buffer; giveBack(): void };

/** Held weakly, so that they are collected once the photos stop coming. */
const spare = new Set<WeakRef<ArrayBuffer>>();

function takeBlock(size: number): ArrayBuffer {
  for (const held of spare) {
    const block = held.deref();
    if (block && block.byteLength !== size) continue;
    spare.delete(held);
    if (block) return block;
  }
  return new ArrayBuffer(size);
}

/** The bytes are whatever the last borrower left. */
export function borrow(length: number): Loan {
  const grain = Math.min(2 ** Math.ceil(Math.log2(length)), COARSEST_GRAIN);
  const block = takeBlock(grain * Math.ceil(length / grain));
  return { bytes: Buffer.from(block, 0, length), giveBack: () => spare.add(new WeakRef(block)) };
}

const { port1: nowhere } = new MessageChannel();
nowhere.close();

/** Frees a chunk now, unless it shares its memory: what is transferred to a closed port is dropped. */
export function free({ buffer, byteLength }: Buffer): void {
  if (byteLength === buffer.byteLength) nowhere.postMessage(null, [buffer]);
}
