import type { Db } from '@/db/database';
import type { PhotoSource } from '@/types/photo';

export type Outcome =
  | { kind: 'skipped' }
  | { kind: 'added' | 'joined' | 'duplicate'; photoId: string; tripId: string | null };

export type Arrival = {
  /** Names the stored copy. Doing an arrival again after a kill overwrites it, leaving no litter. */
  id: string;
  name: string;
  path: string;
  source: PhotoSource;
  arrivedAt: number;
  /** Of the source file, where `path` is a copy. */
  modifiedAt?: number | null;
  /** The same for every file of one import, so that the trips it makes grow with it. */
  importId?: string;
  /** Keep only the embedded JPEG of a RAW. */
  previewsOnly?: boolean;
  /** Runs in the transaction that records the outcome, so the caller's books never disagree. */
  settle(tx: Db, outcome: Outcome): Promise<void>;
};
