import type { FoundBird } from '@/analysis/judge';
import type { Standing } from '@/db/standings';
import type { Events } from '@/events';
import type { BirdNews } from '@/rules/announcements';
import { newFirst } from '@/rules/firsts';
import { isSure, scoreOf } from '@/rules/score';

/** A photo's birds, and how their taxa stood before it was saved and after. */
export type Arrival = { tripId: string; birds: FoundBird[]; before: Standing[]; after: Standing[] };

const ON_THE_LIFE_LIST = ['firstPhotoId', 'bestPhotoId', 'sure'] as const;

/** Sends the `first` events of a saved photo, and tells the announcer if its trip is open. */
export function createNewsDesk(events: Events, announce: (news: BirdNews) => void) {
  return function report({ tripId, birds, before, after }: Arrival): void {
    for (const now of after) {
      const { taxonId, scientificName, firstPhotoId: photoId, tripIsOpen } = now;
      const was = before.find((standing) => standing.taxonId === taxonId);
      if (!was || !photoId) continue;
      const kind = newFirst(was, now, tripIsOpen);
      if (kind) events.emit({ type: 'first', kind, tripId, photoId, taxonId, scientificName });
      if (ON_THE_LIFE_LIST.some((fact) => now[fact] !== was[fact])) events.changed('lifeList');
      if (!tripIsOpen) continue;
      const own = birds.filter((bird) => bird.taxonId === taxonId);
      const scores = own.flatMap((bird) => scoreOf(bird) ?? []);
      announce({
        tripId,
        taxonId,
        first: kind,
        score: scores.length > 0 ? Math.max(...scores) : null,
        sure: own.some((bird) => isSure(bird.confidence)),
        formerBest: was.bestScore,
        best: now.bestScore,
      });
    }
  };
}
