import type { ImportSource, PhotoError, PhotoFormat } from './photo';
import type { Trip } from './trip';

export const PAIR_CHOICES = ['raw', 'jpeg', 'both'] as const;
/** Which files to take of a shot that has both. `jpeg` stands for HEIF too. */
export type PairChoice = (typeof PAIR_CHOICES)[number];

export type ImportOptions = { pairs: PairChoice; previewsOnly: boolean };

/** A photo file on the card, or wherever the user picked it. */
export type CardFile = {
  name: string;
  /** The names from the picked folder down to the file, with `/` between them. */
  relativePath: string;
  /** Where the files port reads it. */
  path: string;
  size: number;
  format: PhotoFormat;
  /** A picker's copy, to be removed. */
  temporary: boolean;
};

export type FileError =
  PhotoError | 'tooLarge' | 'missing' | 'cannotOpen' | 'notDownloaded' | 'notSaved';

export type FileFailure = { relativePath: string; error: FileError };

/** `leftOut` is the half of a pair that the user did not choose. */
export type FileOutcome = 'added' | 'joined' | 'duplicate' | 'skipped' | 'leftOut' | 'failed';

/** What was picked, before any of it is imported. */
export type ImportScan = {
  id: string;
  source: ImportSource;
  folderName: string | null;
  files: number;
  /** Shots that have both a RAW and a JPEG or HEIF. */
  pairs: number;
  pairedWith: 'jpeg' | 'heif';
  skipped: number;
  /** Files and folders that could not be opened. */
  failed: number;
  /** The trips that a sample of the files would join, and whether some would start their own. */
  joins: Trip[];
  startsTrips: boolean;
};

export type ImportEstimate = {
  files: number;
  raws: number;
  /** Files with the name and size of one that is on the phone. */
  known: number;
  /** What the others will take. */
  bytes: number;
  /** How much has to be freed for all of it to fit. */
  shortBytes: number;
};

export type ImportState = 'running' | 'paused' | 'complete' | 'failed';

/** Why an import paused by itself. */
export type Obstacle = 'noRoom' | 'sourceMissing';

export type ImportJob = {
  id: string;
  /** The trip of its latest photo. */
  tripId: string | null;
  source: ImportSource;
  total: number;
  done: number;
  state: ImportState;
  /** The relative path of the last file done. */
  cursor: string;
  obstacle: Obstacle | null;
  previewsOnly: boolean;
  /** Clutter that the scan passed over. */
  skipped: number;
  /** The user has seen how it ended. */
  seen: boolean;
};

export type ImportResult = {
  files: Record<FileOutcome, number>;
  /** New photos that have yet to be analysed. */
  waiting: number;
  /** Where the photos are, earliest trip first. */
  trips: { trip: Trip; photos: number }[];
};
