import { useCoreQuery } from '@/hooks/useCoreQuery';
import { boxWithin, WHOLE_PICTURE } from '@/rules/boxes';
import { cardWindow, onPicture } from '@/rules/tripCard';
import type { Box } from '@/types/geometry';
import type { CardPhoto } from '@/types/report';

/** A file, and its place within the card's photo, 0–1. */
export type CardPicture = { path: string; place: Box; small: boolean };

/** The photo cut for the card from its own pixels, or else its thumbnail; null with neither. */
export function useCardPicture(photo: CardPhoto) {
  const size = { width: photo.width ?? 1, height: photo.height ?? 1 };
  const shown = cardWindow(photo.bird.bbox, size, photo.boxes);
  const placeOf = (box: Box) => boxWithin(shown, box);

  return useCoreQuery(
    ['card.picture', photo.id, shown],
    async (core): Promise<CardPicture | null> => {
      const region = onPicture(shown);
      const path = await core.viewer.closeUp({ photoId: photo.id, region });
      if (path) return { path, place: placeOf(region), small: false };
      return photo.thumbPath
        ? { path: photo.thumbPath, place: placeOf(WHOLE_PICTURE), small: true }
        : null;
    },
    [],
    { fleeting: true },
  );
}
