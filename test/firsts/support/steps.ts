// Things that can happen to a library. Each is done to the app and to the oracle's model alike.
import fc from 'fast-check';

import { updatePhoto } from '@/db/photos';
import { among } from '@/db/queryTools';
import { photos } from '@/db/schema/photos';
import { revise } from '@/firsts/revise';
import { MARKS } from '@/types/photo';
import { DAY } from '@/utils/time';

import { GENUS_ARDEA, HERON, KINGFISHER, SWAN } from '../../support/species';
import type { Library } from './library';
import { TOO_SMALL } from './openLibrary';
import { captures, counts, DEMO, realCaptures, type Model, type ModelPhoto } from './oracle';

export type Step = { run(app: Library, model: Model): Promise<unknown> };

export const TRIPS = ['today', 'a', 'b', DEMO];
const NEW_YEAR = Date.parse('2026-01-01T00:00:00Z');

const tripId = fc.constantFrom(...TRIPS, 'a', 'a');
const species = fc.constantFrom(KINGFISHER, KINGFISHER, HERON, SWAN);
const taxonId = fc.oneof({ arbitrary: species, weight: 6 }, fc.constant(GENUS_ARDEA));
const nudge = fc.constantFrom(-3000, -1500, -1499, -700, -1, 0, 700, 1499, 1500, 2200);
const days = fc.constantFrom(0, 0, 0, 0, -400, -1, 1, 400).map((count) => count * DAY);
const picks = fc.array(fc.nat(), { minLength: 1, maxLength: 3 });

const bird = fc.record({
  taxonId,
  confidence: fc.constantFrom(0.49, 0.5, 0.84, 0.85, 0.97),
  merit: fc.constantFrom(30, 70, 71, 90),
  small: fc.constantFrom(false, false, true),
  tracked: fc.constantFrom(false, false, true),
});

const chosen = <Item>(items: Item[], numbers: number[]) =>
  [...new Set(numbers.flatMap((number) => items[number % items.length] ?? []))] as Item[];

function step<Args>(
  name: string,
  args: { [Key in keyof Args]: fc.Arbitrary<Args[Key]> },
  run: (app: Library, model: Model, args: Args) => Promise<unknown>,
): fc.Arbitrary<Step> {
  return fc.record<Args>(args).map((given) => ({
    run: (app, model) => run(app, model, given as Args),
    toString: () => `\n${name} ${JSON.stringify(given)}`,
  }));
}

let photoCount = 100_000;

const arrive = step(
  'arrive',
  {
    tripId,
    days,
    nudge,
    zone: fc.constantFrom(0, 0, 60, -60),
    found: fc.array(bird, { maxLength: 3 }),
  },
  async (app, model, { tripId, days, nudge, zone, found }) => {
    const id = `p${(photoCount += 1)}`;
    const frame = { id, tripId, takenAt: NEW_YEAR + days + nudge, utcOffsetMin: zone };
    const known = captures(model);
    const birds = found.map(({ tracked, ...given }, index) => {
      const own = known.filter(
        (c) => c.photo.tripId === tripId && c.bird.taxonId === given.taxonId,
      );
      const dismissed = own.length > 0 && own.every((capture) => capture.bird.dismissed);
      const trackId = tracked ? `${tripId}-${index}` : null;
      return {
        ...given,
        id: `${id}-${index}`,
        trackId,
        dismissed,
        corrected: false,
        confirmed: false,
      };
    });
    for (const { bird } of known) {
      const later = birds.find(({ trackId }) => trackId !== null && trackId === bird.trackId);
      if (!later || later.taxonId === bird.taxonId || bird.corrected || bird.confirmed) continue;
      const { taxonId, confidence, dismissed } = later;
      Object.assign(bird, { taxonId, confidence, dismissed });
    }
    model.photos.push({ ...frame, mark: 'none', birds });
    const findings = birds.map(({ id, taxonId, confidence, trackId, merit, small }) => ({
      ...{ id, taxonId, confidence, trackId, sharpness: merit / 100, focusMap: null },
      ...(small && { bbox: TOO_SMALL }),
    }));
    await app.arrive(frame, ...findings);
  },
);

const correct = step(
  'correct',
  { picks, taxonId: fc.option(taxonId, { freq: 3 }), undone: fc.boolean() },
  async (app, model, { picks, taxonId, undone }) => {
    const birds = chosen(captures(model), picks);
    const way = await app.names.correct({ detectionIds: birds.map((c) => c.bird.id), taxonId });
    if (undone) return app.names.undo(way);
    const name = { taxonId, confidence: 1, corrected: true, confirmed: false, dismissed: false };
    for (const { photo, bird } of birds) {
      if (taxonId === null) photo.birds = photo.birds.filter((other) => other !== bird);
      else Object.assign(bird, name);
    }
  },
);

const mark = step(
  'mark',
  { picks, mark: fc.constantFrom(...MARKS, 'reject'), undone: fc.constantFrom(false, false, true) },
  async (app, model, { picks, mark, undone }) => {
    const frames = chosen(model.photos, picks);
    const undo = await app.marks.set(frames.map(({ id }) => ({ photoId: id, mark })));
    if (undone) return app.marks.set(undo);
    for (const frame of frames) frame.mark = mark;
  },
);

async function change(app: Library, frames: ModelPhoto[], edit: (frame: ModelPhoto) => unknown) {
  frames.forEach(edit);
  const ids = frames.map(({ id }) => id);
  await app.transact((tx) =>
    revise(tx, ids, async () => {
      for (const { id, tripId, takenAt } of frames) await updatePhoto(tx, id, { tripId, takenAt });
    }),
  );
}

const move = step('move', { picks, to: fc.constantFrom('a', 'b') }, (app, model, { picks, to }) => {
  const real = model.photos.filter((photo) => photo.tripId !== DEMO);
  return change(app, chosen(real, picks), (frame) => (frame.tripId = to));
});

const retime = step('retime', { picks, days, nudge }, (app, model, { picks, days, nudge }) =>
  change(app, chosen(model.photos, picks), (frame) => (frame.takenAt += days + nudge)),
);

const deletePhotos = step('delete photos', { picks }, (app, model, { picks }) => {
  const ids = chosen(model.photos, picks).map(({ id }) => id);
  model.photos = model.photos.filter(({ id }) => !ids.includes(id));
  return app.transact((tx) =>
    revise(tx, ids, () => tx.delete(photos).where(among(photos.id, ids))),
  );
});

export async function emptyTrip(app: Library, tripId: string): Promise<void> {
  await app.removal.trip(tripId);
  await app.addTrip(tripId, { isDemo: tripId === DEMO });
}

const deleteTrip = step('delete trip', { tripId }, (app, model, { tripId }) => {
  model.photos = model.photos.filter((photo) => photo.tripId !== tripId);
  return emptyTrip(app, tripId);
});

const confirm = step('confirm', { species }, async (app, model, { species }) => {
  await app.firsts.confirm(species);
  const decision = model.decisions.get(species);
  const lifer = realCaptures(model, species).find(({ bird }) => counts(bird));
  if (decision?.state !== 'pending' || !lifer) return;
  decision.state = 'confirmed';
  // The rules leave open which of two such birds in the photo is the one confirmed.
  const stored = await app.birdsOf(lifer.photo.id);
  const birds = lifer.photo.birds.filter((bird) => bird.taxonId === species && counts(bird));
  for (const bird of birds) bird.confirmed = stored.some((s) => s.id === bird.id && s.confirmed);
  expect(birds.some((bird) => bird.confirmed)).toBe(true);
});

const dismiss = step('dismiss', { species }, async (app, model, { species }) => {
  await app.firsts.dismiss(species);
  const decision = model.decisions.get(species);
  if (!decision || decision.state === 'dismissed') return;
  decision.state = 'dismissed';
  for (const { bird } of realCaptures(model, species)) {
    Object.assign(bird, { dismissed: true, confirmed: false });
  }
});

const reopen = step(
  'reopen',
  { species, from: fc.constantFrom(undefined, 'a', 'b') },
  async (app, model, { species, from }) => {
    await app.firsts.reopen(species, from);
    const decision = model.decisions.get(species);
    const birds = realCaptures(model, species).filter((c) => !from || c.photo.tripId === from);
    if (decision?.state !== 'dismissed' || birds.length === 0) return;
    decision.state = 'pending';
    for (const { bird } of birds) bird.dismissed = false;
  },
);

const setCover = step('set cover', { species, picks }, async (app, model, { species, picks }) => {
  const own = realCaptures(model, species).filter(({ bird }) => counts(bird));
  const decision = model.decisions.get(species);
  for (const photo of chosen(model.photos, picks)) {
    await app.firsts.setCover(species, photo.id);
    const fits = own.some((capture) => capture.photo === photo);
    if (fits && decision && decision.state !== 'dismissed') decision.coverPhotoId = photo.id;
  }
});

export const anyStep = fc.oneof(
  { arbitrary: arrive, weight: 24 },
  ...[correct, mark, move, retime].map((arbitrary) => ({ arbitrary, weight: 4 })),
  ...[confirm, dismiss, reopen, setCover, deletePhotos].map((arbitrary) => ({
    arbitrary,
    weight: 2,
  })),
  deleteTrip,
);
