import { ATLAS_LEVELS, tileKey } from '@/types/atlas';
import type { Size } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

import {
  metresPerPoint,
  project,
  shortWay,
  toScreen,
  toWorld,
  unproject,
  worldPoints,
  type Viewpoint,
} from './mercator';

const SHORES_FADE = { from: 10.5, to: 12 };
const GRID_POINTS = 200;
const SCALE_BAR_POINTS = 110;

const wholeNumbers = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);

/** The outline tiles that cover a view, with their places on screen. */
export function tilesIn(view: Viewpoint, size: Size) {
  const level = ATLAS_LEVELS.findLast((z) => z <= view.zoom) ?? 0;
  const across = 2 ** level;
  const side = worldPoints(view.zoom) / across;
  const from = toWorld({ x: 0, y: 0 }, view, size);
  const to = toWorld({ x: size.width, y: size.height }, view, size);
  const columns = wholeNumbers(Math.floor(from.x * across), Math.floor(to.x * across));
  return wholeNumbers(Math.floor(from.y * across), Math.floor(to.y * across))
    .filter((row) => row >= 0 && row < across)
    .flatMap((row) =>
      columns.map((column) => ({
        key: tileKey(level, ((column % across) + across) % across, row),
        left: (column - from.x * across) * side,
        top: (row - from.y * across) * side,
        side,
      })),
    );
}

/**
 * How strongly shores are drawn, 0–1. They can be a kilometre or two out, so close up they give way
 * to a grid: a walk along a beach must not be drawn in the sea.
 */
export function shoreStrength(zoom: number): number {
  return clamp((SHORES_FADE.to - zoom) / (SHORES_FADE.to - SHORES_FADE.from), 0, 1);
}

/** The largest 1, 2 or 5 times a power of ten that is no more than `limit`. */
function roundStep(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((times) => power * times <= limit) ?? 1);
}

export function scaleBar(view: Viewpoint) {
  const metres = roundStep(metresPerPoint(view) * SCALE_BAR_POINTS);
  return { metres, points: metres / metresPerPoint(view) };
}

/** `at` is a place on screen. Every fifth line is a main one, with a round figure. */
export type GridLine = { at: number; degrees: number; decimals: number; main: boolean };

function linesBetween(from: number, to: number, points: number) {
  const step = roundStep(((to - from) * GRID_POINTS) / points);
  const decimals = Math.max(0, Math.ceil(-Math.log10(step) - 1e-6));
  return wholeNumbers(Math.ceil((5 * from) / step), Math.floor((5 * to) / step)).map((index) => ({
    degrees: (index * step) / 5,
    decimals,
    main: index % 5 === 0,
  }));
}

export function gridOf(view: Viewpoint, size: Size): Record<'meridians' | 'parallels', GridLine[]> {
  const middle = unproject(view);
  const latAt = (y: number) => unproject(toWorld({ x: 0, y }, view, size)).lat;
  const reach = (180 * size.width) / worldPoints(view.zoom);
  return {
    meridians: linesBetween(middle.lon - reach, middle.lon + reach, size.width).map((line) => ({
      ...line,
      degrees: shortWay(line.degrees / 360) * 360,
      at: toScreen(project({ ...middle, lon: line.degrees }), view, size).x,
    })),
    parallels: linesBetween(latAt(size.height), latAt(0), size.height).map((line) => ({
      ...line,
      at: toScreen(project({ ...middle, lat: line.degrees }), view, size).y,
    })),
  };
}
