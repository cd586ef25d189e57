import { findPhotos } from '@/db/photos';
import { listCertainFrames, listSightingPlaces } from '@/db/report';
import { creditOf } from '@/demo/credits';
import type { createJournalService } from '@/journal/journalService';
import { cardFacts } from '@/rules/tripCard';
import type { ServiceContext } from '@/serviceContext';
import type { CardPhoto, TripCard } from '@/types/report';

const PHOTO_CHOICES = 12;

type Journal = ReturnType<typeof createJournalService>['api'];

export function createReportService({ db }: ServiceContext, journal: Journal) {
  async function withCredits(choices: CardPhoto[]): Promise<CardPhoto[]> {
    const photos = await findPhotos(
      db,
      choices.map(({ id }) => id),
    );
    const credits = new Map(photos.map((photo) => [photo.id, creditOf(photo)]));
    return choices.map((choice) => ({ ...choice, credit: credits.get(choice.id) }));
  }

  const api = {
    places: (tripId: string) => listSightingPlaces(db, tripId),

    /** Null once the trip is gone. */
    async card(tripId: string): Promise<TripCard | null> {
      const summary = await journal.summary(tripId);
      if (!summary) return null;
      return {
        trip: summary.trip,
        photos: summary.photos,
        ...cardFacts(await journal.species(tripId)),
        choices: await withCredits(await listCertainFrames(db, tripId, PHOTO_CHOICES)),
      };
    },
  };

  return { api };
}
