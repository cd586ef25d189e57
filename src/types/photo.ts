import type { Candidate, SoftCause } from './detection';
import type { Box, Point } from './geometry';
import type { TaxonName, TaxonRank } from './taxon';

export const PHOTO_SOURCES = ['ftp', 'cardReader', 'usb', 'library', 'files', 'demo'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];
export type ImportSource = Exclude<PhotoSource, 'ftp' | 'demo'>;

export type PhotoFormat = 'raw' | 'jpeg' | 'heif';

export type AnalysisState = 'pending' | 'analyzing' | 'done' | 'failed' | 'unsupported';

export const MARKS = ['none', 'pick', 'flag', 'reject'] as const;
export type Mark = (typeof MARKS)[number];

export type MarkChange = { photoId: string; mark: Mark };

/** Why a photo is failed. */
export type PhotoError =
  | 'empty'
  | 'truncated'
  | 'unreadable'
  | 'noPreview'
  | 'tooManyPixels'
  | 'interrupted'
  | 'analysisFailed'
  | 'notOnPhone';

export type Detection = {
  id: string;
  photoId: string;
  bbox: Box;
  headBox: Box | null;
  taxonId: number;
  scientificName: string;
  commonName: string;
  rank: TaxonRank;
  confidence: number;
  candidates: (Candidate & Pick<TaxonName, 'scientificName' | 'commonName'>)[];
  inFlight: boolean;
  score: number | null;
  sharpness: number;
  headHidden: boolean;
  occluded: boolean;
  catchlight: boolean;
  separation: number | null;
  softCause: SoftCause;
  /** The slowest shutter that suits this bird in this pose. */
  neededShutterS: number;
  /** The user set the name. */
  corrected: boolean;
  /** The user confirmed a lifer on this bird. */
  confirmed: boolean;
  /** Its species was dismissed, so it stays out of firsts, cards, checklists and keywords. */
  dismissed: boolean;
  /** A square thumbnail of the bird. */
  cropPath: string | null;
};

export type Photo = {
  id: string;
  tripId: string;
  source: PhotoSource;
  /** The file name as it was sent. */
  name: string;
  filePath: string;
  format: PhotoFormat;
  takenAt: number;
  utcOffsetMin: number;
  cameraTime: string | null;
  lat: number | null;
  lon: number | null;
  cameraModel: string | null;
  shutterS: number | null;
  focalMm: number | null;
  iso: number | null;
  /** The rating given on the camera. */
  stars: number | null;
  focusPoint: Point | null;
  analysisState: AnalysisState;
  error: PhotoError | null;
  mark: Mark;
  burstId: string | null;
  /** The full-size picture to show: the file itself, or a RAW's embedded JPEG. */
  picturePath: string | null;
  thumbPath: string | null;
  /** Of the upright picture; null until it has been decoded. */
  width: number | null;
  height: number | null;
  files: { name: string; path: string }[];
  /** The main bird comes first. */
  detections: Detection[];
};
