import type { BirdAnatomy } from '@/analysis/onnx/birdAnatomy';
import type { PackModels } from '@/analysis/onnx/packModels';
import { cutView } from '@/analysis/onnx/views';
import type { Picture } from '@/ports/pixels';
import type { Finding } from '@/types/detection';

import { cutSurroundings, measureFocus } from './focusMap';
import { CELL, openQualityGraphs } from './graphs';
import { gridOver, maskAt } from './grids';
import { measureBlur, pixelSquareAt, targetOf } from './headBlur';
import { sharpnessOf, softWidth } from './sharpnessScale';

export type Quality = Pick<Finding, 'sharpness' | 'catchlight' | 'separation' | 'focusMap'>;

export type QualityMeter = { measure(picture: Picture, bird: BirdAnatomy): Promise<Quality> };

/** The catchlight graph was fitted on this share of the head round the eye, at this size. */
const EYE_VIEW = { headShare: 0.45, size: { width: 40, height: 40 } };

function cutEye(picture: Picture, { eye, headHidden }: BirdAnatomy, headSize: number) {
  if (!eye || headHidden) return null;
  return cutView(
    picture,
    pixelSquareAt(eye, EYE_VIEW.headShare * headSize, picture),
    EYE_VIEW.size,
  );
}

export async function createQualityMeter(models: PackModels): Promise<QualityMeter> {
  const graphs = await openQualityGraphs(models);
  return {
    async measure(picture, bird) {
      const target = targetOf(bird, picture);
      // The views are cut side by side, but a phone runs only one graph at a time.
      const [blur, surroundings, eye] = await Promise.all([
        measureBlur(graphs, picture, target),
        cutSurroundings(picture, bird.box),
        cutEye(picture, bird, target.headSize),
      ]);
      const soft = softWidth(target.headSize, picture);
      const head = { target, softWidth: soft, softness: blur / soft };
      const { box, width, height } = surroundings;
      const mask = gridOver(box, width / CELL, height / CELL, (point) => maskAt(bird.mask, point));
      return {
        sharpness: sharpnessOf(head.softness),
        catchlight: eye !== null && (await graphs.catchlight(eye)) >= 0.5,
        separation: await graphs.separation(surroundings, mask),
        focusMap: await measureFocus(graphs, surroundings, mask, head),
      };
    },
  };
}
