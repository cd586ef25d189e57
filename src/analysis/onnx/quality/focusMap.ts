import { regionAround } from '@/analysis/onnx/regions';
import { cutView, type View } from '@/analysis/onnx/views';
import type { Picture } from '@/ports/pixels';
import { centreOf, toPixels } from '@/rules/boxes';
import type { FocusMap } from '@/types/detection';
import type { Box } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

import { type BlurReading, CELL, type QualityGraphs } from './graphs';
import { type Grid, gridOver } from './grids';
import type { Target } from './headBlur';
import { sharpnessOf } from './sharpnessScale';

const MOST_CELLS = 24 * 24;
/** Added on each side of the bird, as a share of its mean side. */
const MARGIN = 0.22;
/** In a view's pixels: the most blur that shrinking leaves, and the least to be told from it. */
const SHRINK_WIDTH = 0.5;
const LEAST_SOFT_WIDTH = 0.7;
/** In grey levels. */
const FAINTEST_EDGE = 8;
/** Keeps the edges of sharp twigs from being taken for those of a soft bird beside them. */
const SURROUNDINGS_WEIGHT = 0.2;

/** The bird and what lies round it, in whole cells. A small bird is not enlarged. */
export function cutSurroundings(picture: Picture, box: Box): Promise<View> {
  const [birdW, birdH] = [box.w * picture.width, box.h * picture.height];
  const margins = Math.max(MARGIN * (birdW + birdH), 4 * CELL);
  const [w, h] = [
    Math.min(birdW + margins, picture.width),
    Math.min(birdH + margins, picture.height),
  ];
  const cell = Math.max(CELL, Math.sqrt((w * h) / MOST_CELLS));
  const cellsIn = (length: number) => Math.max(2, Math.floor(length / cell));
  const [columns, rows] = [cellsIn(w), cellsIn(h)];
  const region = regionAround(
    centreOf(box),
    (columns * cell) / picture.width,
    (rows * cell) / picture.height,
    picture,
  );
  return cutView(picture, toPixels(region, picture), {
    width: columns * CELL,
    height: rows * CELL,
  });
}

/** What was measured on the head, from its own pixels. `softWidth` is in the picture's pixels. */
type HeadReading = { target: Target; softness: number; softWidth: number };

function widthUnder(window: Grid, { cellWidths, cellEvidence }: BlurReading): number {
  const weights = window.values.map((value, cell) => value * (cellEvidence[cell] ?? 0));
  const total = weights.reduce((sum, weight) => sum + weight, Number.MIN_VALUE);
  return weights.reduce((sum, weight, cell) => sum + weight * (cellWidths[cell] ?? 0), 0) / total;
}

export async function measureFocus(
  graphs: QualityGraphs,
  view: View,
  mask: Grid,
  head: HeadReading,
): Promise<FocusMap> {
  const { columns, rows } = mask;
  const birdFirst = mask.values.map((share) => clamp(1.5 * share, SURROUNDINGS_WEIGHT, 1));
  const reading = await graphs.blur(view, { columns, rows, values: birdFirst });
  const face = gridOver(view.box, columns, rows, head.target.weightAt);
  const softWidth = Math.max(head.softWidth * view.scale, LEAST_SOFT_WIDTH);
  // Any more blur that this view shows on the head came from shrinking, and is taken off all cells.
  const surplus = widthUnder(face, reading) ** 2 - (head.softness * softWidth) ** 2;
  const fromShrinking = clamp(surplus, 0, SHRINK_WIDTH ** 2);

  const focus = Array.from(reading.cellEvidence, (evidence, cell) => {
    // Smooth plumage looks like blur, so on the bird the nearest real edges decide.
    const onBird = (mask.values[cell] ?? 0) >= 0.4;
    if (!onBird && evidence < FAINTEST_EDGE) return -1;
    const width = (onBird ? reading.nearbyWidths : reading.cellWidths)[cell] ?? 0;
    const own = sharpnessOf(Math.sqrt(Math.max(0, width ** 2 - fromShrinking)) / softWidth);
    const onFace = face.values[cell] ?? 0;
    return Math.round(100 * (own + onFace * (sharpnessOf(head.softness) - own)));
  });
  const percents = Array.from(mask.values, (value) => Math.round(100 * value));
  return { box: view.box, columns, rows, focus, mask: percents };
}
