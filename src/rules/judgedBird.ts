import type { Point } from '@/types/geometry';
import type { Detection, Photo } from '@/types/photo';

import { areaOf, centreOf, contains, expand } from './boxes';

type Bird = Pick<Detection, 'id' | 'taxonId' | 'bbox'>;

/** The bird that the user chose to judge, and the burst that it was chosen in. */
export type ChosenBird = Bird & Pick<Photo, 'burstId'>;

const TAP_MARGIN = 0.15;

/** The chosen bird, followed through its burst; else the first of the taxon; else the main bird. */
export function judgedBird<B extends Bird>(
  { burstId, detections }: Pick<Photo, 'burstId'> & { detections: B[] },
  taxonId: number | undefined,
  chosen: ChosenBird | null = null,
): B | null {
  const usual = detections.find((bird) => bird.taxonId === taxonId) ?? detections[0] ?? null;
  if (!chosen) return usual;
  const was = centreOf(chosen.bbox);
  const distance = ({ bbox }: B) => Math.hypot(centreOf(bbox).x - was.x, centreOf(bbox).y - was.y);
  const [followed] = detections
    .filter((bird) => burstId && burstId === chosen.burstId && bird.taxonId === chosen.taxonId)
    .sort((a, b) => distance(a) - distance(b));
  return detections.find((bird) => bird.id === chosen.id) ?? followed ?? usual;
}

/** Where boxes overlap, the smaller bird is meant: the larger can be tapped elsewhere. */
export function birdAt<B extends Bird>(birds: B[], point: Point): B | undefined {
  const smallFirst = [...birds].sort((a, b) => areaOf(a.bbox) - areaOf(b.bbox));
  return (
    smallFirst.find((bird) => contains(bird.bbox, point)) ??
    smallFirst.find((bird) => contains(expand(bird.bbox, TAP_MARGIN), point))
  );
}
