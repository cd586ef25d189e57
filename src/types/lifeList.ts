import type { LifeState } from './firsts';
import type { BirdFrame } from './frame';
import type { GroupBirds } from './journal';

/** A photographed species. */
export type LifeSpecies = {
  taxonId: number;
  state: LifeState;
  commonName: string;
  scientificName: string;
  /** The family in English. */
  familyName: string;
};

/** What orders and groups the life list. */
export type LifeRow = LifeSpecies & { firstAt: number; firstYear: number };

/** What a species shows of its photos: when the first was taken, and the cover. */
export type LifeGlance = { firstAt: number; utcOffsetMin: number; coverPath: string | null };

export type LifeCounts = Record<LifeState, number> & {
  /** Pending lifers whose name is sure. */
  sure: number;
  /** Families with a confirmed species. */
  families: number;
  seenBefore: number;
  /** Seen before, and not yet confirmed on a photo. */
  toPhotograph: number;
};

/** What the user decides a lifer on: the birds of its species in the trip that holds it. */
export type PendingLifer = LifeSpecies &
  LifeGlance &
  GroupBirds & {
    best: BirdFrame;
    /** The highest of any frame. */
    confidence: number;
    sure: boolean;
    namedByUser: boolean;
    seenBefore: boolean;
  };

export type SpeciesRecord = LifeSpecies & {
  family: string;
  order: string;
  seenBefore: boolean;
  cover: BirdFrame;
  coverIsChosen: boolean;
  first: BirdFrame;
  latest: BirdFrame;
  bestShots: BirdFrame[];
  photos: number;
  trips: number;
  bestScore: number | null;
};
