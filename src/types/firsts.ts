/** From the highest kind down. */
export const FIRST_KINDS = ['lifer', 'yearFirst', 'tripFirst'] as const;
export type FirstKind = (typeof FIRST_KINDS)[number];

export const LIFE_STATES = ['pending', 'confirmed', 'dismissed'] as const;
export type LifeState = (typeof LIFE_STATES)[number];

/** Captures compete for firsts only with others in their ledger. */
export const LEDGERS = ['real', 'demo', 'dismissed'] as const;
export type Ledger = (typeof LEDGERS)[number];

/** A taxon in a trip. */
export type SightingKey = { tripId: string; taxonId: number };

export type TripFirst = SightingKey & { kind: FirstKind; photoId: string };

/** A first with what its wording depends on. In the demo all three flags are false. */
export type ShownFirst = TripFirst & {
  /** The species waits for the user to confirm it. */
  pending: boolean;
  seenBefore: boolean;
  /** The species was dismissed before this sighting. */
  canReopen: boolean;
};

export type LifeEntry = {
  taxonId: number;
  state: LifeState;
  firstPhotoId: string;
  coverPhotoId: string | null;
  confirmedAt: number | null;
};
