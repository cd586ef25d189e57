/** From the highest kind down. */
export const FIRST_KINDS = ['lifer', 'yearFirst', 'tripFirst'] as const;
export type FirstKind = (typeof FIRST_KINDS)[number];

export const LIFE_STATES = ['pending', 'confirmed', 'dismissed'] as const;
export type LifeState = (typeof LIFE_STATES)[number];
