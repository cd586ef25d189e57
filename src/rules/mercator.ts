import type { Point, Position, Size } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

/** A look at the world, whose square runs 0–1 from the north-west corner. `x` may run on past it. */
export type Viewpoint = Point & { zoom: number };

export const TILE_POINTS = 256;
export const FURTHEST_LAT = 85.051128;
export const CLOSEST_ZOOM = 18;

const RADIAN = Math.PI / 180;
const EQUATOR_M = 40_075_017;

/** The short way round the world, -0.5 to 0.5. */
export function shortWay(east: number): number {
  'worklet';
  return east - Math.round(east);
}

export function worldPoints(zoom: number): number {
  'worklet';
  return TILE_POINTS * 2 ** zoom;
}

export function project({ lat, lon }: Position): Point {
  const north = clamp(lat, -FURTHEST_LAT, FURTHEST_LAT) * RADIAN;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(north)) / (2 * Math.PI) };
}

export function unproject({ x, y }: Point): Position {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIAN;
  return { lat, lon: shortWay(x - 0.5) * 360 };
}

/** The world repeats sideways, so this gives the copy nearest the middle. */
export function toScreen(at: Point, view: Viewpoint, size: Size): Point {
  'worklet';
  const world = worldPoints(view.zoom);
  return {
    x: size.width / 2 + shortWay(at.x - view.x) * world,
    y: size.height / 2 + (at.y - view.y) * world,
  };
}

export function toWorld(at: Point, view: Viewpoint, size: Size): Point {
  'worklet';
  const world = worldPoints(view.zoom);
  return {
    x: view.x + (at.x - size.width / 2) / world,
    y: view.y + (at.y - size.height / 2) / world,
  };
}

/** Where the world just fills the map. */
export function widestZoom(size: Size): number {
  'worklet';
  return Math.log2(Math.max(size.width, size.height, TILE_POINTS) / TILE_POINTS);
}

export function limitView({ x, y, zoom }: Viewpoint, size: Size): Viewpoint {
  'worklet';
  const allowed = clamp(zoom, widestZoom(size), CLOSEST_ZOOM);
  const half = size.height / 2 / worldPoints(allowed);
  return { x, y: clamp(y, half, 1 - half), zoom: allowed };
}

export function dragged(view: Viewpoint, by: Point, size: Size): Viewpoint {
  'worklet';
  const world = worldPoints(view.zoom);
  return limitView({ x: view.x - by.x / world, y: view.y - by.y / world, zoom: view.zoom }, size);
}

/** The ground under the screen point `about` stays there. */
export function zoomed(view: Viewpoint, levels: number, about: Point, size: Size): Viewpoint {
  'worklet';
  const { x, y } = toWorld(about, view, size);
  const { zoom } = limitView({ x, y, zoom: view.zoom + levels }, size);
  const offCentre = { x: about.x - size.width / 2, y: about.y - size.height / 2 };
  return dragged({ x, y, zoom }, offCentre, size);
}

export function metresPerPoint(view: Viewpoint): number {
  return (EQUATOR_M * Math.cos(unproject(view).lat * RADIAN)) / worldPoints(view.zoom);
}

/** A pin stands above its position, so the top needs the most. */
export const FIT_MARGIN = { side: 44, top: 72, bottom: 44 };
const WHOLE_WORLD = { x: 0.5, y: 0.42, zoom: 0 };

function spanOf(values: number[]) {
  const from = values.reduce((least, value) => Math.min(least, value));
  const to = values.reduce((most, value) => Math.max(most, value));
  return { middle: (from + to) / 2, length: to - from };
}

/** The closest view that shows every position; with none, the whole world. */
export function fitView(positions: Position[], size: Size, closestZoom: number): Viewpoint {
  const points = positions.map(project);
  const [first] = points;
  if (!first) return limitView(WHOLE_WORLD, size);
  const across = spanOf(points.map(({ x }) => first.x + shortWay(x - first.x)));
  const down = spanOf(points.map(({ y }) => y));
  const { side, top, bottom } = FIT_MARGIN;
  const world = Math.min(
    Math.max(1, size.width - 2 * side) / across.length,
    Math.max(1, size.height - top - bottom) / down.length,
    worldPoints(closestZoom),
  );
  const headroom = (size.height - down.length * world) / 2;
  const y = down.middle - Math.max(0, top - headroom) / world;
  return limitView({ x: across.middle, y, zoom: Math.log2(world / TILE_POINTS) }, size);
}
