import type { Span } from '@/utils/time';

import type { Position } from './geometry';
import type { Mark } from './photo';
import type { EbirdNames } from './taxon';

/** `base` is IMG_0001.xmp. `full` is IMG_0001.CR3.xmp, once for each file of a pair. */
export const SIDECAR_NAMINGS = ['base', 'full'] as const;
export type SidecarNaming = (typeof SIDECAR_NAMINGS)[number];

export type SidecarPhoto = {
  name: string;
  /** A RAW comes first. */
  fileNames: string[];
  cameraModel: string | null;
  cameraSerial: string | null;
  mark: Mark;
  stars: number | null;
  taxonIds: number[];
};

export type DaySighting = {
  taxonId: number;
  thumbPath: string | null;
  frames: number;
  certainty: 'confirmed' | 'sure' | 'unsure';
};

/** One local date of a trip, with all that could go on its checklist. */
export type ChecklistDay = {
  /** `2026-05-09` */
  date: string;
  firstPhotoAt: number;
  utcOffsetMin: number;
  position: Position | null;
  /** The saved place at that position, or nothing. */
  placeName: string;
  sightings: (DaySighting & EbirdNames)[];
};

/** What the user changed on a day's checklist. Species go by their taxon ids. */
export type DayChoices = {
  place?: { name: string; position: Position | null };
  ticked?: Record<number, boolean>;
  /** The scientific name of the chosen eBird form. */
  forms?: Record<number, string>;
};

export type ChecklistChoices = { days: Record<string, DayChoices>; scientificOnly: boolean };

export type ExportOverview = {
  pending: number;
  /** `lastPhotoAt` is set when the route goes on after that photo. */
  route: (Span & { lastPhotoAt: number | null }) | null;
};

/** A file in app storage, which stays until the next export or launch. */
export type ExportFile = { path: string; name: string; mimeType: string };
