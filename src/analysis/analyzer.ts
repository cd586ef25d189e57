import type { Picture } from '@/ports/pixels';
import type { Finding } from '@/types/detection';
import type { Point, Position } from '@/types/geometry';

export type AnalyzerPhoto = {
  id: string;
  /** The file name as it was sent. */
  name: string;
  /** Opened and released by the caller, who cuts thumbnails from the same decode. */
  picture: Picture;
  takenAt: number;
  /** False when the file held no capture time, so `takenAt` says nothing about bursts. */
  dated: boolean;
  /** Null when the place is unknown or location is off: the region is then not used. */
  position: Position | null;
  focusPoint: Point | null;
};

export type Analyzer = {
  /** Every bird in the frame. Calls never overlap; the frames of a burst come in a row. */
  analyze(photo: AnalyzerPhoto): Promise<Finding[]>;
  /** Does ahead of time what would otherwise hold up the first photo. */
  prepare?(): Promise<void>;
  release(): Promise<void>;
};
