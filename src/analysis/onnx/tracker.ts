import type { AnalyzerPhoto } from '@/analysis/analyzer';
import type { Picture } from '@/ports/pixels';
import { centreOf, overlap, shareInside } from '@/rules/boxes';
import { BURST_GAP_MS } from '@/rules/bursts';
import type { Size } from '@/types/geometry';
import { allEnded } from '@/utils/allEnded';

import { sketchAround, type FindAgain } from './drift';
import type { Inspector } from './inspector';
import { regionAround } from './regions';
import { isSameBird, type Search } from './search';
import type { Sighting } from './sighting';
import type { View } from './views';

/** Blurred, a bird nearly always stays this like itself; a close relative hardly ever gets so far. */
const SAME_BIRD = 0.75;
/** A bird that turns looks different, so having stayed in its place counts too. */
const SAME_PLACE_BONUS = 0.15;
/** A long burst is searched again now and then, for birds that have flown in. */
export const FRAMES_BETWEEN_SEARCHES = 10;
/** A head that seems to change size by less than this has only been measured a little differently. */
const HEAD_WOBBLE = 0.3;
const HEAD_STEADYING = 0.8;

/** `trackId` is null for a photo without a capture time, which belongs to no burst. */
export type Followed = { sighting: Sighting; trackId: string | null };

/** The next frame finds the bird again by its `sketch`, or without one looks where it was. */
type Track = Followed & { sketch?: View };

type Frame = Size & { takenAt: number; birds: Track[]; sinceSearch: number };

function likeness(now: Sighting, before: Sighting): number {
  const [a, b] = [now.appearance, before.appearance];
  let sum = SAME_PLACE_BONUS * overlap(now.box, before.box);
  for (let i = 0; i < a.length; i++) sum += (a[i] ?? 0) * (b[i] ?? 0);
  return sum;
}

/** Sharpness is relative to the head's size, so a wobble in that size would reorder a burst. */
function carryOn(
  { sighting: before, trackId }: Followed,
  sighting: Sighting,
  picture: Size,
): Followed {
  const [was, head] = [before.headBox, sighting.headBox];
  if (!was || !head || Math.abs(was.w / head.w - 1) > HEAD_WOBBLE) return { trackId, sighting };
  const scale = (was.w / head.w) ** HEAD_STEADYING;
  const headBox = regionAround(centreOf(head), head.w * scale, head.h * scale, picture);
  return { trackId, sighting: { ...sighting, headBox } };
}

/** The sketch that a bird was looked for in will do, unless the bird runs out of it. */
async function withSketch(bird: Followed, picture: Picture, sketch?: View): Promise<Track> {
  const { box } = bird.sighting;
  const willDo = sketch && shareInside(box, sketch.box) > 0.99;
  return { ...bird, sketch: willDo ? sketch : await sketchAround(picture, box) };
}

/** Pairs birds with those of the frame before, the most alike first. */
function pairUp(sightings: Sighting[], earlier: Followed[]): Map<Sighting, Followed> {
  const options = sightings
    .flatMap((now) =>
      earlier.map((before) => ({ now, before, alike: likeness(now, before.sighting) })),
    )
    .filter(({ alike }) => alike >= SAME_BIRD)
    .sort((a, b) => b.alike - a.alike);
  const pairs = new Map<Sighting, Followed>();
  const free = new Set(earlier);
  for (const { now, before } of options) {
    if (!pairs.has(now) && free.delete(before)) pairs.set(now, before);
  }
  return pairs;
}

export type Tracker = (photo: AnalyzerPhoto) => Promise<Followed[]>;

type Parts = { search: Search; inspect: Inspector; findAgain: FindAgain | null; newId(): string };

/** Finds a frame's birds, in a burst by looking first for those of a moment ago. */
export function createTracker({ search, inspect, findAgain, newId }: Parts): Tracker {
  let last: Frame | null = null;

  function frameBefore({ picture, takenAt, dated }: AnalyzerPhoto): Frame | null {
    if (!last || !dated || Math.abs(takenAt - last.takenAt) >= BURST_GAP_MS) return null;
    return picture.width === last.width && picture.height === last.height ? last : null;
  }

  async function placeNow(picture: Picture, { sighting: { box }, sketch: before }: Track) {
    if (!findAgain || !before) return { box };
    const sketch = await sketchAround(picture, box, before.scale);
    return { box: await findAgain(box, before, sketch), sketch };
  }

  /**
   * Null unless every bird is still there and looks the same: photos can share a time by chance.
   * Only birds that it recognises go into `seen`, since a sighting leans to the earlier bird's pose.
   */
  async function follow(picture: Picture, frame: Frame, seen: Sighting[]): Promise<Track[] | null> {
    if (frame.birds.length === 0 || frame.sinceSearch >= FRAMES_BETWEEN_SEARCHES) return null;
    const birds: Track[] = [];
    for (const before of frame.birds) {
      const { box, sketch } = await placeNow(picture, before);
      const now = await inspect(picture, box, before.sighting);
      if (!now || likeness(now, { ...before.sighting, box }) < SAME_BIRD) return null;
      seen.push(now);
      if (birds.some(({ sighting }) => isSameBird(sighting, now))) return null;
      const bird = carryOn(before, now, picture);
      birds.push(sketch ? await withSketch(bird, picture, sketch) : bird);
    }
    return birds;
  }

  async function searchAfresh(photo: AnalyzerPhoto, earlier: Followed[], seen: Sighting[]) {
    const { picture, focusPoint, dated } = photo;
    const sightings = await search(picture, focusPoint, seen);
    const pairs = pairUp(sightings, earlier);
    const birds = sightings.map((sighting) => {
      const before = pairs.get(sighting);
      if (before) return carryOn(before, sighting, picture);
      return { sighting, trackId: dated ? newId() : null };
    });
    return dated && findAgain ? allEnded(birds.map((bird) => withSketch(bird, picture))) : birds;
  }

  return async (photo) => {
    const frame = frameBefore(photo);
    const seen: Sighting[] = [];
    const followed = frame && (await follow(photo.picture, frame, seen));
    const birds = followed ?? (await searchAfresh(photo, frame?.birds ?? [], seen));
    const { width, height } = photo.picture;
    const sinceSearch = frame && followed ? frame.sinceSearch + 1 : 0;
    last = photo.dated ? { width, height, takenAt: photo.takenAt, birds, sinceSearch } : null;
    return birds;
  };
}
