import type { Zoom } from '@/hooks/useZoom';
import { closeUpRegion, place, type Placement } from '@/rules/zoom';
import type { CloseUpRequest, ViewerBird, ViewerPhoto } from '@/types/culling';
import type { Size } from '@/types/geometry';

/** One photo as the zoom shows it on a stage. */
export type Scene = {
  photo: ViewerPhoto;
  bird: ViewerBird | null;
  /** Null until the photo has been decoded once. */
  pixels: Size | null;
  placement: Placement;
  /** What must be cut out for this view to show original pixels. */
  request: CloseUpRequest | null;
};

export function sceneOf(
  photo: ViewerPhoto,
  bird: ViewerBird | null,
  { mode, settled }: Pick<Zoom, 'mode' | 'settled'>,
  stage: Size,
): Scene {
  const { id, width, height, picturePath } = photo;
  const pixels = width && height ? { width, height } : null;
  const placement = place(mode, pixels ?? stage, bird, stage);
  const region = pixels && picturePath ? closeUpRegion(placement, settled, pixels) : null;
  return { photo, bird, pixels, placement, request: region && { photoId: id, region } };
}
