/** Up to `count` indexes, evenly spaced over a list of that length, with both ends among them. */
export function spreadIndexes(length: number, count: number): number[] {
  const taken = Math.min(length, count);
  const step = taken > 1 ? (length - 1) / (taken - 1) : 0;
  return Array.from({ length: taken }, (_, index) => Math.round(index * step));
}
