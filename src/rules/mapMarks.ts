import type { Town } from '@/types/atlas';
import type { Box, Point, Position, Size } from '@/types/geometry';
import type { TrackPoint } from '@/types/track';

import { project, shortWay, toScreen, worldPoints, type Viewpoint } from './mercator';
import { distanceM, SMALLEST_STEP_M } from './track';

export const PIN_SIZE = { width: 48, height: 56 };
export const MOST_NAMES = 28;
const NAME_HEIGHT = 34;
const LETTER_WIDTH = 7.6;
const NAME_GAP = 16;
const SMALLEST_STEP_POINTS = 2;

const standingAt = ({ x, y }: Point, { width, height }: Size): Box => ({
  x: x - width / 2,
  y: y - height,
  w: width,
  h: height,
});

export const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

export function nameBox(town: Town, view: Viewpoint, size: Size): Box {
  const width = town.name.length * LETTER_WIDTH + NAME_GAP;
  return standingAt(toScreen(project(town), view, size), { width, height: NAME_HEIGHT });
}

export function pinBox(position: Position, view: Viewpoint, size: Size): Box {
  return standingAt(toScreen(project(position), view, size), PIN_SIZE);
}

/** The largest towns whose names fit whole on the map, clear of each other and of `taken`. */
export function townsToName(towns: Town[], view: Viewpoint, size: Size, taken: Box[]): Town[] {
  const boxes = [...taken];
  const named: Town[] = [];
  for (const town of towns
    .filter(({ rank }) => rank <= view.zoom)
    .sort((a, b) => a.rank - b.rank)) {
    const box = nameBox(town, view, size);
    const fits =
      Math.min(box.x, box.y, size.width - box.x - box.w, size.height - box.y - box.h) >= 0;
    if (!fits || boxes.some((other) => overlap(box, other))) continue;
    boxes.push(box);
    if (named.push(town) === MOST_NAMES) break;
  }
  return named;
}

/** A pin that would cover an earlier one joins it, so give the ones that matter first. */
export function gatherPins<Pin extends Position>(pins: Pin[], zoom: number): [Pin, ...Pin[]][] {
  const world = worldPoints(zoom);
  const groups: { at: Point; pins: [Pin, ...Pin[]] }[] = [];
  for (const pin of pins) {
    const at = project(pin);
    const covered = groups.find(
      (group) =>
        Math.abs(shortWay(group.at.x - at.x)) * world < PIN_SIZE.width &&
        Math.abs(group.at.y - at.y) * world < PIN_SIZE.height,
    );
    if (covered) covered.pins.push(pin);
    else groups.push({ at, pins: [pin] });
  }
  return groups.map((group) => group.pins);
}

/** A line on screen, unbroken across the date line and without steps too small to see. */
export function traceLine(line: Position[], view: Viewpoint, size: Size): Point[] {
  const world = worldPoints(view.zoom);
  const traced: Point[] = [];
  line.forEach((position, index) => {
    const at = toScreen(project(position), view, size);
    const last = traced.at(-1) ?? at;
    const step = { x: shortWay((at.x - last.x) / world) * world, y: at.y - last.y };
    const isEnd = index === 0 || index === line.length - 1;
    if (isEnd || Math.hypot(step.x, step.y) >= SMALLEST_STEP_POINTS) {
      traced.push({ x: last.x + step.x, y: at.y });
    }
  });
  return traced;
}

/** Steps within a fix's own error do not count, or an hour in a hide would add up to a walk. */
export function routeLengthM(route: TrackPoint[][]): number {
  let length = 0;
  for (const line of route) {
    let from: TrackPoint | undefined;
    for (const point of line) {
      from ??= point;
      const step = distanceM(from, point);
      if (step <= Math.max(SMALLEST_STEP_M, from.accuracyM + point.accuracyM)) continue;
      length += step;
      from = point;
    }
  }
  return length;
}

const WINDS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function directionFrom(from: Position, to: Position): (typeof WINDS)[number] {
  const [a, b] = [project(from), project(to)];
  const turns = Math.atan2(shortWay(b.x - a.x), a.y - b.y) / (2 * Math.PI);
  return WINDS.at(Math.round(turns * WINDS.length)) ?? 'n';
}
