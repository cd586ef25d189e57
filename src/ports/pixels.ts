import type { Box, Size } from '@/types/geometry';

/** A decoded photo, turned upright. A `region` is in whole pixels and lies inside it. */
export type Picture = Size & {
  /** The region stretched to `size`, as sRGB bytes (R, G, B, row by row) in a buffer of its own. */
  rgb(region: Box, size: Size): Promise<Uint8Array>;
  /** Saves the region, stretched to `size`, as a JPEG with no metadata. */
  saveJpeg(region: Box, size: Size, path: string): Promise<void>;
  release(): void;
};

export type PixelsPort = {
  /** Opens a JPEG or HEIF, honouring its orientation. Rejects when it cannot be decoded. */
  open(path: string): Promise<Picture>;
  /** How many pictures there are cores and memory to decode while another is in use. */
  decodesAhead: number;
};
