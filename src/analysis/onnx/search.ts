import type { Picture } from '@/ports/pixels';
import {
  areaOf,
  centreOf,
  contains,
  enclose,
  overlap,
  shareInside,
  WHOLE_PICTURE,
} from '@/rules/boxes';
import type { Box, Point, Size } from '@/types/geometry';
import { allEnded } from '@/utils/allEnded';

import type { BirdAnatomy } from './birdAnatomy';
import type { BirdFinder, Proposal } from './birdFinder';
import type { Inspector } from './inspector';
import { regionAround } from './regions';
import type { Sighting } from './sighting';

/** Each bird costs a crop pass, so a flock is represented by its clearest members. */
const MOST_BIRDS = 12;
/** After this many false leads in one scan, the rest of its faint proposals are passed over. */
const MOST_FALSE_LEADS = 3;
const AIMED_SHARE = 0.4;
const FLOCK_MARGIN = 1.5;
/** A little over half, so that a small bird on the line between two quarters is whole in one. */
const QUARTER_SHARE = 0.55;
/** A smaller picture has no detail that its first scan did not see. */
const FEWEST_PIXELS_TO_RESCAN = 640 * 480;
const CORNERS = [0, 1].flatMap((y) => [0, 1].map((x) => ({ x, y })));

type Placed = Pick<BirdAnatomy, 'box' | 'headBox'>;

/** Ever finer rounds of scans: the frame, where the camera was aimed, then each quarter. */
function scanRounds(picture: Size, focusPoint: Point | null): Box[][] {
  if (picture.width * picture.height < FEWEST_PIXELS_TO_RESCAN) return [[WHOLE_PICTURE]];
  return [
    [WHOLE_PICTURE],
    [regionAround(focusPoint ?? centreOf(WHOLE_PICTURE), AIMED_SHARE, AIMED_SHARE, picture)],
    CORNERS.map((corner) => regionAround(corner, QUARTER_SHARE, QUARTER_SHARE, picture)),
  ];
}

/** Small birds in company stand too close together for one scan to tell them all apart. */
function flockRegion(birds: Placed[], picture: Size): Box | null {
  if (birds.length < 2) return null;
  const flock = birds.map(({ box }) => box).reduce(enclose);
  const reach = (length: number) => Math.max(FLOCK_MARGIN * length, AIMED_SHARE);
  const region = regionAround(centreOf(flock), reach(flock.w), reach(flock.h), picture);
  return areaOf(region) < 0.5 ? region : null;
}

function isOnBird({ mask }: BirdAnatomy, point: Point): boolean {
  if (!contains(mask.box, point)) return false;
  const column = Math.floor(((point.x - mask.box.x) / mask.box.w) * mask.columns);
  const row = Math.floor(((point.y - mask.box.y) / mask.box.h) * mask.rows);
  return (mask.values[row * mask.columns + column] ?? 0) >= 0.5;
}

/** Birds side by side may share most of a box, but never a head. */
export function isSameBird(a: Placed, b: Placed): boolean {
  const nested = Math.max(shareInside(a.box, b.box), shareInside(b.box, a.box));
  if (!a.headBox || !b.headBox) return nested > 0.7;
  return overlap(a.box, b.box) > 0.65 || (nested > 0.4 && overlap(a.headBox, b.headBox) > 0.3);
}

/** A bird on still water or perched over it has a twin hanging head down straight below. */
function isReflection(image: Placed, bird: Placed): boolean {
  const heightsDown = (image.box.y - bird.box.y) / bird.box.h;
  const inLine = overlap(image.box, { ...bird.box, y: image.box.y }) > 0.55;
  const headDown = !image.headBox || centreOf(image.headBox).y > centreOf(image.box).y;
  return headDown && inLine && heightsDown > 0.7 && heightsDown < 2;
}

/** `known` are birds of this picture that have been inspected already. */
export type Search = (
  picture: Picture,
  focusPoint: Point | null,
  known: Sighting[],
) => Promise<Sighting[]>;

/** The finder only proposes; a close look at original pixels decides and gives the true box. */
export function createSearch(find: BirdFinder, inspect: Inspector): Search {
  return async (picture, focusPoint, known) => {
    const birds: Sighting[] = [];
    const tried: Box[] = [];

    const isSettled = (box: Box) =>
      tried.some((other) => overlap(other, box) > 0.5) ||
      birds.some((bird) => shareInside(box, bird.box) > 0.6 && isOnBird(bird, centreOf(box)));

    async function followUp(proposals: Proposal[]): Promise<void> {
      let falseLeads = 0;
      for (const { box, faint } of proposals) {
        if (birds.length === MOST_BIRDS) return;
        if (faint && (birds.length > 0 || falseLeads >= MOST_FALSE_LEADS)) return;
        if (isSettled(box)) continue;
        tried.push(box);
        const seen =
          known.find((bird) => overlap(bird.box, box) > 0.6) ?? (await inspect(picture, box));
        if (!seen) falseLeads++;
        else if (!birds.some((bird) => isSameBird(bird, seen))) birds.push(seen);
      }
    }

    for (const round of scanRounds(picture, focusPoint)) {
      const scans = await allEnded(round.map((region) => find(picture, region)));
      for (const proposals of scans) await followUp(proposals);
      if (birds.length > 0) break;
    }
    const flock = birds.length < MOST_BIRDS && flockRegion(birds, picture);
    if (flock) await followUp(await find(picture, flock));
    return birds
      .filter((image) => !birds.some((bird) => isReflection(image, bird)))
      .sort((a, b) => areaOf(b.box) - areaOf(a.box));
  };
}
