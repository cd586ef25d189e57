import fc from 'fast-check';

import { lifeEntries, tripFirsts } from '@/db/schema/firsts';
import { photos } from '@/db/schema/photos';
import { sightings } from '@/db/schema/sightings';

import type { Library } from './support/library';
import { openLibrary } from './support/openLibrary';
import { burstOf, entriesOf, sightingsOf, type Model } from './support/oracle';
import { anyStep, emptyTrip, TRIPS } from './support/steps';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 30);

const keyOf = (row: { tripId?: string; taxonId: number }) => `${row.tripId} ${row.taxonId}`;
const sorted = <Row extends { taxonId: number }>(rows: Row[]) =>
  rows.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b)));

async function expectToMatch({ db }: Library, model: Model): Promise<void> {
  const firsts = new Map((await db.select().from(tripFirsts)).map((row) => [keyOf(row), row]));
  const stored = (await db.select().from(sightings)).map((sighting) => {
    return { ...sighting, first: firsts.get(keyOf(sighting)) ?? null };
  });
  expect(sorted(stored)).toMatchObject(sorted(sightingsOf(model)));
  expect(sorted(await db.select().from(lifeEntries))).toMatchObject(sorted(entriesOf(model)));

  const { id, burstId, mark } = photos;
  expect(await db.select({ id, burstId, mark }).from(photos).orderBy(id)).toEqual(
    model.photos.map((p) => ({ id: p.id, burstId: burstOf(model, p), mark: p.mark })),
  );
}

test('after every step of any history, what is stored equals a rebuild from nothing', async () => {
  const app = await openLibrary();
  const history = fc.array(anyStep, { maxLength: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(history, async (steps) => {
      for (const tripId of TRIPS) await emptyTrip(app, tripId);
      const model: Model = { photos: [], decisions: new Map() };
      for (const step of steps) {
        await step.run(app, model);
        // A decision lapses with the last photo that it was about.
        model.decisions = new Map(entriesOf(model).map((entry) => [entry.taxonId, entry]));
        await expectToMatch(app, model);
      }
    }),
    // Shrinking a long history takes minutes; drop `endOnFailure` to get the shortest one.
    { numRuns: RUNS, endOnFailure: true },
  );
});
