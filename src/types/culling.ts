import type { Box } from './geometry';
import type { Detection, Photo } from './photo';

export type BurstBird = Pick<
  Detection,
  'id' | 'taxonId' | 'commonName' | 'rank' | 'score' | 'sharpness' | 'separation' | 'cropPath'
> & { merit: number };

export type BurstPhoto = Pick<Photo, 'id' | 'burstId' | 'takenAt' | 'mark' | 'thumbPath'> & {
  /** The main bird comes first. */
  birds: BurstBird[];
};

/** A frame of a burst, with the bird that the burst is about. */
export type BurstMember = BurstPhoto & { bird: BurstBird };

export type Burst = Pick<Detection, 'taxonId' | 'commonName'> & {
  /** In capture order. */
  members: BurstMember[];
  /** Empty or differently named frames between the first member and the last. */
  strays: BurstPhoto[];
};

/** The burst of one photo, or every burst of a trip. `taxonId` says which bird is judged. */
export type BurstScope = ({ photoId: string } | { tripId: string }) & { taxonId?: number };

export type Extent = Pick<Box, 'w' | 'h'>;

/** The mean size of a bird and its head through a burst. */
export type UsualSize = { bird: Extent; head: Extent | null };

export type ViewerBird = Detection & { usual: UsualSize | null };

export type ViewerPhoto = Omit<Photo, 'detections'> & { detections: ViewerBird[] };

export type CloseUpRequest = { photoId: string; region: Box };

/** The path is null when the picture could not be read. */
export type CloseUp = CloseUpRequest & { path: string | null };
