import type { Extent, ViewerBird } from '@/types/culling';
import type { Box, Point, Size } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

import { centreOf } from './boxes';

export const ZOOM_MODES = ['full', 'bird', 'head'] as const;
export type ZoomMode = (typeof ZOOM_MODES)[number];

/** What the fingers add to a mode: a scale about the stage's middle, then a shift in points. */
export type Nudge = Point & { scale: number };
export const NO_NUDGE: Nudge = { scale: 1, x: 0, y: 0 };

/** Where a mode puts the whole picture on a stage, in points, and how far a pinch may scale it. */
export type Placement = Box & { stage: Size; minScale: number; maxScale: number };

type Subject = Pick<ViewerBird, 'bbox' | 'headBox' | 'usual'>;

/** The share of the stage that the bird or its head fills. */
const SHARE = 0.85;
/** How much larger than usual a box may be. Wings must stay in view; a head's box is generous. */
const SLACK = { bird: 1 / SHARE, head: 1.5 };
/** In points for each pixel of the picture. */
const CLOSEST_MODE = 3;
const CLOSEST_PINCH = 6;
/** A picture is never decoded longer than this for the screen, in pixels. */
export const CLOSE_UP_SIDE = 2560;
/** A close-up reaches this share of the stage past each edge, so that a small pan stays sharp. */
const CLOSE_UP_MARGIN = 0.2;

/** Where along one side a picture may start: covering the stage, or else centred on it. */
function startRange(length: number, room: number): [number, number] {
  'worklet';
  const spare = room - length;
  return spare >= 0 ? [spare / 2, spare / 2] : [spare, 0];
}

/** Head always puts the head in the very middle, even at the picture's edge, so that it stays put. */
export function place(mode: ZoomMode, picture: Size, bird: Subject | null, stage: Size): Placement {
  const filling = ({ w, h }: Extent) =>
    Math.min(stage.width / (w * picture.width), stage.height / (h * picture.height));
  const fit = filling({ w: 1, h: 1 });
  const subject = mode === 'full' ? null : bird;
  const head = mode === 'head' ? subject?.headBox : null;
  // Boxes tremble from frame to frame. The burst's usual size keeps the magnification still.
  const steady = (own: Extent, usual: Extent | null | undefined, slack: number) => {
    const growth = filling(usual ?? own) / filling(own);
    return SHARE * filling(usual && growth > 0.5 && growth < slack ? usual : own);
  };
  const wanted = Math.max(
    subject ? steady(subject.bbox, subject.usual?.bird, SLACK.bird) : 0,
    head ? steady(head, subject?.usual?.head, SLACK.head) : 0,
  );
  const scale = Math.max(fit, Math.min(wanted, CLOSEST_MODE));

  const [w, h] = [scale * picture.width, scale * picture.height];
  const middle = subject ? centreOf(head ?? subject.bbox) : { x: 0.5, y: 0.5 };
  const start = (at: number, length: number, room: number) =>
    head ? room / 2 - at * length : clamp(room / 2 - at * length, ...startRange(length, room));
  return {
    ...{ x: start(middle.x, w, stage.width), y: start(middle.y, h, stage.height), w, h },
    stage,
    minScale: fit / scale,
    maxScale: Math.max(2, CLOSEST_PINCH / scale),
  };
}

export function isNudged({ scale, x, y }: Nudge): boolean {
  'worklet';
  return Math.abs(scale - 1) > 0.01 || Math.hypot(x, y) > 1;
}

/** Where the whole picture lies on the stage. */
export function pictureOn({ x, y, w, h, stage }: Placement, nudge: Nudge): Box {
  'worklet';
  return {
    x: stage.width / 2 + (x - stage.width / 2) * nudge.scale + nudge.x,
    y: stage.height / 2 + (y - stage.height / 2) * nudge.scale + nudge.y,
    w: w * nudge.scale,
    h: h * nudge.scale,
  };
}

/** The nearest nudge that shows no more backdrop than the mode itself does. */
export function limitNudge(placement: Placement, wanted: Nudge): Nudge {
  'worklet';
  const scale = clamp(wanted.scale, placement.minScale, placement.maxScale);
  const scaled = pictureOn(placement, { scale, x: 0, y: 0 });
  const shift = (by: number, start: number, length: number, room: number) => {
    const [low, high] = startRange(length, room);
    return clamp(by, Math.min(0, low - start), Math.max(0, high - start));
  };
  return {
    scale,
    x: shift(wanted.x, scaled.x, scaled.w, placement.stage.width),
    y: shift(wanted.y, scaled.y, scaled.h, placement.stage.height),
  };
}

/** Scales so that what lies under `focal` stays there. */
export function scaleAbout(placement: Placement, nudge: Nudge, focal: Point, by: number): Nudge {
  'worklet';
  const scale = clamp(nudge.scale * by, placement.minScale, placement.maxScale);
  const ratio = scale / nudge.scale;
  const x = focal.x - placement.stage.width / 2;
  const y = focal.y - placement.stage.height / 2;
  return limitNudge(placement, {
    scale,
    x: x - (x - nudge.x) * ratio,
    y: y - (y - nudge.y) * ratio,
  });
}

/** The point of the picture (0–1) under a point of the stage. */
export function pointUnder(placement: Placement, nudge: Nudge, point: Point): Point {
  'worklet';
  const shown = pictureOn(placement, limitNudge(placement, nudge));
  return { x: (point.x - shown.x) / shown.w, y: (point.y - shown.y) / shown.h };
}

export const fitsWhole = ({ width, height }: Size) => Math.max(width, height) <= CLOSE_UP_SIDE;

/** The part of a large picture to cut out for this view; null when the whole picture will do. */
export function closeUpRegion(placement: Placement, nudge: Nudge, picture: Size): Box | null {
  if (fitsWhole(picture) || nudge.scale < 1.05 * placement.minScale) return null;
  const corner = (share: number) => {
    const { width, height } = placement.stage;
    const { x, y } = pointUnder(placement, nudge, { x: share * width, y: share * height });
    const onPixel = (at: number, pixels: number) => Math.round(clamp(at, 0, 1) * pixels) / pixels;
    return { x: onPixel(x, picture.width), y: onPixel(y, picture.height) };
  };
  const [from, to] = [corner(-CLOSE_UP_MARGIN), corner(1 + CLOSE_UP_MARGIN)];
  return { ...from, w: to.x - from.x, h: to.y - from.y };
}
