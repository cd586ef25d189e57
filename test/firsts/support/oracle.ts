// What the rules say of a whole library, worked out from nothing and with none of the app's code.
import type { LifeState } from '@/types/firsts';
import type { Mark } from '@/types/photo';

import { GENUS_ARDEA } from '../../support/species';

export type ModelBird = {
  id: string;
  taxonId: number;
  confidence: number;
  merit: number;
  small: boolean;
  trackId: string | null;
  corrected: boolean;
  confirmed: boolean;
  dismissed: boolean;
};

export type ModelPhoto = {
  id: string;
  tripId: string;
  takenAt: number;
  utcOffsetMin: number;
  mark: Mark;
  birds: ModelBird[];
};

export type Model = {
  photos: ModelPhoto[];
  decisions: Map<number, { state: LifeState; coverPhotoId: string | null }>;
};

export const DEMO = 'demo';

const isNamed = (bird: ModelBird) => bird.taxonId !== GENUS_ARDEA && bird.confidence >= 0.5;
export const counts = (bird: ModelBird) => isNamed(bird) && !bird.dismissed;
const scoreOf = (bird: ModelBird) => (bird.small || bird.confidence < 0.5 ? null : bird.merit);
const yearOf = (p: ModelPhoto) => new Date(p.takenAt + p.utcOffsetMin * 60_000).getUTCFullYear();
const inOrder = (a: ModelPhoto, b: ModelPhoto) => a.takenAt - b.takenAt || a.id.localeCompare(b.id);

/** Every bird with its photo, in capture order. */
export const captures = (model: Model) =>
  model.photos.toSorted(inOrder).flatMap((photo) => photo.birds.map((bird) => ({ photo, bird })));

type Capture = ReturnType<typeof captures>[number];

export const realCaptures = (model: Model, taxonId: number) =>
  captures(model).filter(({ photo, bird }) => photo.tripId !== DEMO && bird.taxonId === taxonId);

const betterFirst = (a: Capture, b: Capture) =>
  Number(a.bird.dismissed) - Number(b.bird.dismissed) ||
  Number(a.photo.mark === 'reject') - Number(b.photo.mark === 'reject') ||
  (scoreOf(b.bird) ?? -1) - (scoreOf(a.bird) ?? -1) ||
  b.bird.merit - a.bird.merit;

export function entriesOf(model: Model) {
  return [...new Set(captures(model).map(({ bird }) => bird.taxonId))].flatMap((taxonId) => {
    const named = realCaptures(model, taxonId).filter(({ bird }) => isNamed(bird));
    const counted = named.filter(({ bird }) => counts(bird));
    const decided = model.decisions.get(taxonId);
    const state = counted.length === 0 ? 'dismissed' : (decided?.state ?? 'pending');
    const first = (state === 'dismissed' ? named : counted)[0];
    const cover = counted.find(({ photo }) => photo.id === decided?.coverPhotoId);
    if (!first) return [];
    return { taxonId, state, firstPhotoId: first.photo.id, coverPhotoId: cover?.photo.id ?? null };
  });
}

function firstOf(model: Model, tripId: string, taxonId: number) {
  const rivals = captures(model)
    .filter(({ bird }) => bird.taxonId === taxonId && counts(bird))
    .map(({ photo }) => photo)
    .filter((photo) => (photo.tripId === DEMO) === (tripId === DEMO));
  const own = rivals.filter((photo) => photo.tripId === tripId);
  const barred = tripId !== DEMO && model.decisions.get(taxonId)?.state === 'dismissed';
  const opensYear = own.find((photo) => rivals.find((r) => yearOf(r) === yearOf(photo)) === photo);
  if (!own[0]) return null;
  if (!barred && own[0] === rivals[0]) return { kind: 'lifer', photoId: own[0].id };
  if (!barred && opensYear) return { kind: 'yearFirst', photoId: opensYear.id };
  return { kind: 'tripFirst', photoId: own[0].id };
}

export function sightingsOf(model: Model) {
  const all = captures(model);
  return all.flatMap((capture) => {
    const [{ tripId }, { taxonId }] = [capture.photo, capture.bird];
    const own = all.filter(
      ({ photo, bird }) => photo.tripId === tripId && bird.taxonId === taxonId,
    );
    if (own[0] !== capture) return [];
    const counted = own.filter(({ bird }) => counts(bird));
    const earliest = (counted[0] ?? capture).photo;
    const standsForPhoto = ({ photo, bird }: Capture) =>
      isNamed(bird) ||
      !own.some((c) => c.photo === photo && isNamed(c.bird) && c.bird.dismissed === bird.dismissed);
    const [best = capture] = own.filter(standsForPhoto).sort(betterFirst);
    return {
      tripId,
      taxonId,
      frames: new Set(own.map(({ photo }) => photo)).size,
      firstAt: earliest.takenAt,
      firstPhotoId: earliest.id,
      bestPhotoId: best.photo.id,
      bestScore: best.photo.mark === 'reject' ? null : scoreOf(best.bird),
      counted: counted.length > 0,
      sure: counted.some(({ bird }) => bird.confidence >= 0.85),
      confirmed: counted.some(({ bird }) => bird.confirmed || bird.corrected),
      dismissed: own.every(({ bird }) => bird.dismissed),
      first: firstOf(model, tripId, taxonId),
    };
  });
}

/** The first frame of all that the photo can reach in steps of under 1.5 s with a taxon in common. */
export function burstOf(model: Model, photo: ModelPhoto): string | null {
  const reached = new Set([photo]);
  for (const from of reached) {
    for (const to of model.photos) {
      const isNear = to.tripId === from.tripId && Math.abs(to.takenAt - from.takenAt) < 1500;
      const shares = to.birds.some((a) => from.birds.some((b) => a.taxonId === b.taxonId));
      if (isNear && shares) reached.add(to);
    }
  }
  return reached.size > 1 ? ([...reached].sort(inOrder)[0]?.id ?? null) : null;
}
