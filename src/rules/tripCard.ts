import type { ShownFirst } from '@/types/firsts';
import type { Box, Size } from '@/types/geometry';
import type { TripSpecies } from '@/types/journal';
import { CARD_FIRSTS, type CardFirst, type TripCard } from '@/types/report';

import { reachesPast, windowAround, windowOnBird } from './framing';

/** In pixels of the shared file. */
export const CARD = { width: 1080, height: 1350, photoHeight: 900 };
/** A distant bird is brought closer, until it spans this much of the photo's place. */
const BIRD_SHARE = 0.55;
/** About what one line of the card holds. */
const LINE_LETTERS = 56;

function kindOnCard({ kind, pending, seenBefore }: ShownFirst): CardFirst | null {
  if (kind !== 'lifer') return kind === 'yearFirst' ? kind : null;
  if (seenBefore) return 'firstPhoto';
  return pending ? 'possibleLifer' : 'lifer';
}

/** A card is public, so it counts and names only birds that are sure or confirmed. */
export function cardFacts(groups: TripSpecies[]): Pick<TripCard, 'species' | 'leftOut' | 'firsts'> {
  const counted = groups.filter((group) => group.counted);
  const certain = counted.filter(({ sure, confirmed }) => sure || confirmed);
  const firsts = CARD_FIRSTS.map((kind) => ({
    kind,
    names: certain
      .filter(({ first }) => first && kindOnCard(first) === kind)
      .map(({ taxon }) => taxon.commonName),
  }));
  return {
    species: certain.length,
    leftOut: counted.length - certain.length,
    firsts: firsts.filter(({ names }) => names.length > 0),
  };
}

/** As many names as share a line with their label, and always one. */
export function namesThatFit(label: string, names: string[]): string[] {
  const fits = (count: number) =>
    `${label} ${names.slice(0, count).join(', ')}`.length <= LINE_LETTERS;
  return names.filter((_, index) => index === 0 || fits(index + 1));
}

/**
 * The part of a picture that the card shows. It closes in on a small bird, but never so far that
 * pixels are enlarged or another bird in view is lost.
 */
export function cardWindow(bird: Box, picture: Size, birds: Box[]): Box {
  const whole = windowOnBird(bird, picture, CARD.width / CARD.photoHeight, birds);
  const share = Math.max(
    bird.w / whole.w / BIRD_SHARE,
    bird.h / whole.h / BIRD_SHARE,
    CARD.width / (whole.w * picture.width),
  );
  if (share >= 1 || birds.length > 1 || reachesPast(whole)) return whole;
  return windowAround(bird, whole.w * share, whole.h * share);
}

/** The part of a window that lies on the picture. */
export function onPicture({ x, y, w, h }: Box): Box {
  return { x: Math.max(0, x), y: Math.max(0, y), w: Math.min(1, w), h: Math.min(1, h) };
}
