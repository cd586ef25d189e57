import { GENUS_ARDEA, HERON, KINGFISHER, SWAN } from '../support/species';
import { startTestCore } from '../support/testCore';
import { shootMorning } from './morning';

async function openMorning() {
  const app = await startTestCore();
  return { core: app.core, ...(await shootMorning(app)) };
}

it('sums a trip up by bird, and follows marks and verdicts', async () => {
  const { core, tripId, ids } = await openMorning();
  expect(await core.journal.summary(tripId)).toMatchObject({
    trip: { state: 'active' },
    photos: 8,
    species: 3,
    picks: 0,
    lifers: 0,
    possibleLifers: 3,
    cover: { id: ids.sharp },
  });
  expect(await core.journal.birdless(tripId)).toMatchObject([
    { kind: 'failed', frames: 1 },
    { kind: 'noBird', frames: 1 },
  ]);

  await core.marks.set([
    { photoId: ids.sharp, mark: 'reject' },
    { photoId: ids.pair, mark: 'pick' },
  ]);
  await core.firsts.confirm(KINGFISHER);
  await core.firsts.dismiss(HERON);

  expect(await core.journal.summary(tripId)).toMatchObject({
    species: 2,
    picks: 1,
    lifers: 1,
    possibleLifers: 1,
    cover: { id: ids.pair, bird: { taxonId: KINGFISHER } },
  });
  expect(await core.journal.species(tripId)).toMatchObject([
    {
      taxon: { id: KINGFISHER },
      frames: 3,
      marked: 2,
      picks: 1,
      firstUnmarkedId: ids.fifty,
      best: { id: ids.pair },
      bestScore: 70,
      first: { kind: 'lifer', pending: false },
    },
    { taxon: { id: SWAN }, best: { id: ids.tiny }, bestScore: null, first: { pending: true } },
    { taxon: { id: GENUS_ARDEA }, counted: false, first: null },
    { taxon: { id: HERON }, frames: 2, picks: 1, dismissed: true, first: null },
  ]);
  const [top] = await core.journal.topFrames({ tripId, taxonId: KINGFISHER, limit: 3 });
  expect(top?.frames.map((frame) => frame.id)).toEqual([ids.pair, ids.fifty, ids.sharp]);
});

it('hands over a whole group for renaming, and no other bird of its photos', async () => {
  const { core, tripId } = await openMorning();
  const { detectionIds, candidates } = await core.journal.groupBirds({ tripId, taxonId: HERON });
  expect(candidates).toMatchObject([{ commonName: 'Purple Heron', confidence: 0.95 }]);

  await core.names.correct({ detectionIds, taxonId: SWAN });
  const groups = await core.journal.species(tripId);
  expect(groups.map(({ taxon, frames }) => [taxon.id, frames])).toEqual([
    [KINGFISHER, 3],
    [SWAN, 3],
    [GENUS_ARDEA, 1],
  ]);
});

it('coaches on each photo once, by its main bird, with 49 low and 50 not', async () => {
  const { core, tripId, ids } = await openMorning();
  expect(await core.journal.coach(tripId)).toMatchObject({
    lost: 1,
    causes: [{ cause: 'slowShutter', frames: 1 }],
    lesson: { commonName: 'Purple Heron', inFlight: true, usedS: 1 / 250, neededS: 1 / 1600 },
  });

  const rejects = [ids.blurred, ids.sharp, ids.tiny, ids.empty];
  await core.marks.set(rejects.map((photoId) => ({ photoId, mark: 'reject' })));
  expect(await core.journal.coach(tripId)).toMatchObject({
    lost: 4,
    causes: [
      { cause: 'slowShutter', frames: 1 },
      { cause: 'other', frames: 1 },
    ],
  });
});

it('keeps a trip’s name as typed, on one line', async () => {
  const { core } = await startTestCore();
  const { id } = await core.trips.start();
  async function nameAfter(typed: string) {
    await core.trips.rename(id, typed);
    return (await core.journal.summary(id))?.trip.title;
  }
  expect(await nameAfter(`  Bob's "hide"\n 100% `)).toBe(`Bob's "hide" 100%`);
  expect(await nameAfter('🦉'.repeat(99))).toBe('🦉'.repeat(80));
  expect(await nameAfter('  ')).toBe('');
});
