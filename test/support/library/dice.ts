export type Dice = ReturnType<typeof createDice>;

/** Repeatable randomness, from a Lehmer generator. */
export function createDice(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;
  const roll = () => (state = (state * 48271) % MODULUS) / MODULUS;
  const below = (limit: number) => Math.floor(roll() * limit);
  const hex = () => below(0x10000).toString(16).padStart(4, '0');
  return {
    roll,
    below,
    chance: (share: number) => roll() < share,
    oneOf: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
    uuid: () => `${hex()}${hex()}-${hex()}-${hex()}-${hex()}-${hex()}${hex()}${hex()}`,
  };
}
