import type { AnalyzerPhoto } from '@/analysis/analyzer';
import { centreOf, overlap } from '@/rules/boxes';
import { BURST_GAP_MS } from '@/rules/bursts';
import type { Size } from '@/types/geometry';

import type { Inspector } from './inspector';
import { regionAround } from './regions';
import { isSameBird, type Search } from './search';
import type { Sighting } from './sighting';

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

type Frame = Size & { takenAt: number; birds: Followed[]; sinceSearch: number };

function likeness(now: Sighting, before: Sighting): number {
  const [a, b] = [now.appearance, before.appearance];
  let sum = SAME_PLACE_BONUS * overlap(now.box, before.box);
  for (let i = 0; i < a.length; i++) sum += (a[i] ?? 0) * (b[i] ?? 0);
  return sum;
}

/** Sharpness is relative to the head's size, so a wobble in that size would reorder a burst. */
function carryOn(before: Followed, sighting: Sighting, picture: Size): Followed {
  const [was, head] = [before.sighting.headBox, sighting.headBox];
  if (!was || !head || Math.abs(was.w / head.w - 1) > HEAD_WOBBLE) return { ...before, sighting };
  const scale = (was.w / head.w) ** HEAD_STEADYING;
  const headBox = regionAround(centreOf(head), head.w * scale, head.h * scale, picture);
  return { ...before, sighting: { ...sighting, headBox } };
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

/** Finds a frame's birds, in a burst by looking first where they were a moment ago. */
export function createTracker(search: Search, inspect: Inspector, newId: () => string): Tracker {
  let last: Frame | null = null;

  function frameBefore({ picture, takenAt, dated }: AnalyzerPhoto): Frame | null {
    if (!last || !dated || Math.abs(takenAt - last.takenAt) >= BURST_GAP_MS) return null;
    return picture.width === last.width && picture.height === last.height ? last : null;
  }

  /** Null unless every bird is still there and looks the same: photos can share a time by chance. */
  async function follow({ picture }: AnalyzerPhoto, frame: Frame): Promise<Followed[] | null> {
    if (frame.birds.length === 0 || frame.sinceSearch >= FRAMES_BETWEEN_SEARCHES) return null;
    const birds: Followed[] = [];
    for (const before of frame.birds) {
      const now = await inspect(picture, before.sighting.box, before.sighting);
      if (!now || likeness(now, before.sighting) < SAME_BIRD) return null;
      if (birds.some(({ sighting }) => isSameBird(sighting, now))) return null;
      birds.push(carryOn(before, now, picture));
    }
    return birds;
  }

  async function searchAfresh(photo: AnalyzerPhoto, earlier: Followed[]): Promise<Followed[]> {
    const sightings = await search(photo.picture, photo.focusPoint);
    const pairs = pairUp(sightings, earlier);
    return sightings.map((sighting) => {
      const before = pairs.get(sighting);
      if (before) return carryOn(before, sighting, photo.picture);
      return { sighting, trackId: photo.dated ? newId() : null };
    });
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
