import type { FirstKind } from './firsts';
import type { Box } from './geometry';
import type { Detection, Photo } from './photo';

export type FrameBird = Pick<
  Detection,
  'id' | 'taxonId' | 'commonName' | 'score' | 'bbox' | 'cropPath'
> & {
  /** Set when this photo holds the species' first. */
  first: FirstKind | null;
};

/** A photo as lists show it, with the one bird that the list is about. */
export type Frame = Pick<
  Photo,
  | 'id'
  | 'tripId'
  | 'takenAt'
  | 'utcOffsetMin'
  | 'analysisState'
  | 'mark'
  | 'thumbPath'
  | 'picturePath'
  | 'width'
  | 'height'
> & {
  bird: FrameBird | null;
  /** Where every bird in it is, the one shown included. */
  boxes: Box[];
};

export type BirdFrame = Frame & { bird: FrameBird };
