import type { ShownFirst } from './firsts';
import type { BirdFrame, Frame } from './frame';
import type { Detection } from './photo';
import type { Birdless } from './photoFilter';
import type { TaxonName } from './taxon';
import type { Trip } from './trip';

export type TripFigures = {
  photos: number;
  picks: number;
  /** Without broader names, such as "bird sp.", and dismissed birds. */
  species: number;
  /** Neither counts a species that the user had seen before. */
  lifers: number;
  possibleLifers: number;
  /** The best photo; with no bird in the trip, its first. */
  cover: Frame | null;
};

export type TripSummary = TripFigures & { trip: Trip };

/** A trip's photos of one taxon. */
export type TripSpecies = {
  taxon: TaxonName;
  frames: number;
  marked: number;
  picks: number;
  /** Where culling goes on: the earliest photo without a mark. */
  firstUnmarkedId: string | null;
  firstPhotoId: string;
  best: BirdFrame;
  /** Null when no frame is both scored and not rejected. */
  bestScore: number | null;
  /** It is part of the trip's species count. */
  counted: boolean;
  sure: boolean;
  confirmed: boolean;
  dismissed: boolean;
  first: ShownFirst | null;
};

export type BirdlessGroup = { kind: Birdless; frames: number; thumbPath: string | null };

export type TopFrames = { taxonId: number; frames: BirdFrame[] };

/** What renaming a whole group needs. */
export type GroupBirds = { detectionIds: string[]; candidates: Detection['candidates'] };
