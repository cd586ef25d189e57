import type { ByteRange } from '@/ports/files';
import type { Point, Position, Size } from '@/types/geometry';

export type FileType =
  'jpeg' | 'heif' | 'cr2' | 'cr3' | 'nef' | 'arw' | 'raf' | 'orf' | 'rw2' | 'dng';

/** A file that is read by range. */
export type ByteSource = { size: number; read(range: ByteRange): Promise<Uint8Array> };

/** What a camera file says about itself. A field that is absent or unreadable is null. */
export type PhotoFacts = {
  fileType: FileType;
  make: string | null;
  model: string | null;
  /** The body's serial number, which tells two of one model apart. */
  serial: string | null;
  /** The camera's wall clock, always with milliseconds: `2026-05-01T07:12:03.450`. */
  cameraTime: string | null;
  /** Minutes east of UTC, from OffsetTimeOriginal. */
  utcOffsetMin: number | null;
  /** The zone set on a Nikon or Canon body, summer time included. Older bodies have only this. */
  makerUtcOffsetMin: number | null;
  shutterS: number | null;
  focalMm: number | null;
  iso: number | null;
  /** The 1–5 rating given on the camera. */
  stars: number | null;
  /** EXIF orientation, 1–8. */
  orientation: number;
  position: Position | null;
  focusPoint: Point | null;
  /** The largest complete embedded JPEG, as stored (unturned). */
  preview: (ByteRange & Size) | null;
  /** Its header gives the picture more pixels than the app decodes. */
  oversized: boolean;
  /** The file's own structure points past its end. */
  truncated: boolean;
};
