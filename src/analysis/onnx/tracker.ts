import type { AnalyzerPhoto } from '@/analysis/analyzer';
import type { Picture } from '@/ports/pixels';
import { centreOf, overlap, shareInside } from '@/rules/boxes';
import { BURST_GAP_MS } from '@/rules/bursts';
import type { Size } from '@/types/geometry';
import { allEnded } from '@/utils/allEnded';

import { findAgain, sketchAround } from './drift';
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
/** A bird whose box overlaps its last by less than this is about to slip out of its crop. */
const STEADY = 0.8;

/** `trackId` is null for a photo without a capture time, which belongs to no burst. */
export type Followed = { sighting: Sighting; trackId: string | null };

/** A bird that has moved in the frame gets a sketch, to be found again by. */
type Track = Followed & { sketch?: View };

type Frame = Size & { takenAt: number; birds: Track[]; sinceSearch: number };

function likeness(now: Sighting, before: Sighting): number {
  const [a, b] = [now.appearance, before.appearance];
  let sum = SAME_PLACE_BONUS * overlap(now.box, before.box);
  for (let i = 0; i < a.length; i++) sum += (a[i] ?? 0) * (b[i] ?? 0);
  return sum;
}

/** Sharpness is relative to the head's size, so a wobble in that size would reorder a burst. */
function steadyHead({ headBox: was }: Sighting, sighting: Sighting, picture: Size): Sighting {
  const head = sighting.headBox;
  if (!was || !head || Math.abs(was.w / head.w - 1) > HEAD_WOBBLE) return sighting;
  const scale = (was.w / head.w) ** HEAD_STEADYING;
  const headBox = regionAround(centreOf(head), head.w * scale, head.h * scale, picture);
  return { ...sighting, headBox };
}

async function guessPlace({ sighting: { box }, sketch: before }: Track, picture: Picture) {
  if (!before) return { guess: box };
  const sketch = await sketchAround(picture, box, before.scale);
  return { guess: findAgain(box, before, sketch), sketch };
}

/** `sketch` is the one of this picture that the bird was looked for in. */
async function carryOn(
  before: Track,
  seen: Sighting,
  picture: Picture,
  sketch?: View,
): Promise<Track> {
  const track = { trackId: before.trackId, sighting: steadyHead(before.sighting, seen, picture) };
  if (!before.sketch && overlap(before.sighting.box, seen.box) >= STEADY) return track;
  if (sketch && shareInside(seen.box, sketch.box) > 0.99) return { ...track, sketch };
  return { ...track, sketch: await sketchAround(picture, seen.box) };
}

/** Pairs birds with those of the frame before, the most alike first. */
function pairUp(sightings: Sighting[], earlier: Track[]): Map<Sighting, Track> {
  const options = sightings
    .flatMap((now) =>
      earlier.map((before) => ({ now, before, alike: likeness(now, before.sighting) })),
    )
    .filter(({ alike }) => alike >= SAME_BIRD)
    .sort((a, b) => b.alike - a.alike);
  const pairs = new Map<Sighting, Track>();
  const free = new Set(earlier);
  for (const { now, before } of options) {
    if (!pairs.has(now) && free.delete(before)) pairs.set(now, before);
  }
  return pairs;
}

export type Tracker = (photo: AnalyzerPhoto) => Promise<Followed[]>;

/** Finds a frame's birds, in a burst by looking first where they were a moment ago. */
export function createTracker(search: Search, inspect: Inspector, newId: () => string): Tracker {
  let last: Frame | null = null;

  function frameBefore({ picture, takenAt, dated }: AnalyzerPhoto): Frame | null {
    if (!last || !dated || Math.abs(takenAt - last.takenAt) >= BURST_GAP_MS) return null;
    return picture.width === last.width && picture.height === last.height ? last : null;
  }

  /** Null unless every bird is still there and looks the same: photos can share a time by chance. */
  async function follow({ picture }: AnalyzerPhoto, frame: Frame): Promise<Track[] | null> {
    if (frame.birds.length === 0 || frame.sinceSearch >= FRAMES_BETWEEN_SEARCHES) return null;
    const birds: Track[] = [];
    for (const before of frame.birds) {
      const { guess, sketch } = await guessPlace(before, picture);
      const now = await inspect(picture, guess, before.sighting);
      if (!now || likeness(now, { ...before.sighting, box: guess }) < SAME_BIRD) return null;
      if (birds.some(({ sighting }) => isSameBird(sighting, now))) return null;
      birds.push(await carryOn(before, now, picture, sketch));
    }
    return birds;
  }

  async function searchAfresh(photo: AnalyzerPhoto, earlier: Track[]): Promise<Track[]> {
    const sightings = await search(photo.picture, photo.focusPoint);
    const pairs = pairUp(sightings, earlier);
    return allEnded(
      sightings.map(async (sighting) => {
        const before = pairs.get(sighting);
        if (before) return carryOn(before, sighting, photo.picture);
        return { sighting, trackId: photo.dated ? newId() : null };
      }),
    );
  }

  return async (photo) => {
    const frame = frameBefore(photo);
    const followed = frame && (await follow(photo, frame));
    const birds = followed ?? (await searchAfresh(photo, frame?.birds ?? []));
    const { width, height } = photo.picture;
    const sinceSearch = frame && followed ? frame.sinceSearch + 1 : 0;
    last = photo.dated ? { width, height, takenAt: photo.takenAt, birds, sinceSearch } : null;
    return birds;
  };
}
