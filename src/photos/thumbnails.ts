import type { Picture } from '@/ports/pixels';
import { expand } from '@/rules/boxes';
import { squareOnBird } from '@/rules/framing';
import type { Finding } from '@/types/detection';
import type { Box } from '@/types/geometry';

import { thumbPath } from './paths';

const THUMB_SIDE = 640;
const CROP_SIDE = 360;
const CROP_MARGIN = 0.12;

export async function saveShrunk(picture: Picture, region: Box, longSide: number, path: string) {
  const scale = Math.min(1, longSide / Math.max(region.w, region.h));
  const scaled = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  await picture.saveJpeg(region, { width: scaled(region.w), height: scaled(region.h) }, path);
  return path;
}

export function saveThumbnail(picture: Picture, photoId: string): Promise<string> {
  const frame = { x: 0, y: 0, w: picture.width, h: picture.height };
  return saveShrunk(picture, frame, THUMB_SIDE, thumbPath(photoId));
}

export function saveBirdCrop(
  picture: Picture,
  { bbox, headBox }: Pick<Finding, 'bbox' | 'headBox'>,
  name: string,
): Promise<string> {
  const square = squareOnBird(expand(bbox, CROP_MARGIN), headBox, picture);
  return saveShrunk(picture, square, CROP_SIDE, thumbPath(name));
}
