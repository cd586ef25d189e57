export type CleanUpScope = { kind: 'rejects' } | { kind: 'oldTrips'; days: number };

export type Freed = { photos: number; bytes: number };

export type CleanUpPlan = Freed & {
  scope: CleanUpScope;
  photoIds: string[];
  /** Their trips in which nothing is picked or flagged. */
  unculledTrips: number;
};
