import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { CorePorts } from '@/ports/core';
import type { PhotoFilter } from '@/types/photoFilter';

import { scratchFolder } from '../support/cleanups';
import { seedLibrary } from '../support/seedLibrary';
import { KINGFISHER } from '../support/species';
import { startTestCore, type TestCoreOptions } from '../support/testCore';

const EVERY_TRIP = { offset: 0, limit: 20 };

async function openLibrary(options: TestCoreOptions = {}) {
  const dataDir = scratchFolder();
  const tripIds = await seedLibrary(dataDir, { photos: 600, newestTrip: 300, species: 18 });
  const app = await startTestCore({ dataDir, packDir: undefined, ...options });
  return { ...app, journal: app.core.journal, tripIds, tripId: tripIds[0] };
}

it('pages through trips, newest first, and drops one that is deleted', async () => {
  const { core, journal, idle, dataDir, tripIds, tripId } = await openLibrary();
  const pages = [
    await journal.trips({ offset: 0, limit: 3 }),
    await journal.trips({ offset: 3, limit: 3 }),
  ];
  expect(pages.flat().map(({ trip }) => trip.id)).toEqual(tripIds);
  expect(pages.map((page) => page.map(({ photos }) => photos))).toEqual([[300, 100, 100], [100]]);

  await core.removal.trip(tripId);
  await idle();
  expect(await journal.summary(tripId)).toBeNull();
  const covers = (await journal.trips(EVERY_TRIP)).map(({ cover }) => `${cover?.thumbPath}`);
  expect(covers.map((path) => existsSync(join(dataDir, path)))).toEqual([true, true, true]);
});

it('leaves the demo out when it looks across trips', async () => {
  const { journal, ports, tripId } = await openLibrary();
  const everywhere = await journal.photoIds({ taxonId: KINGFISHER });
  await ports.sql.run('update trips set isDemo = 1 where id = ?', [tripId]);

  const inDemo = await journal.photoIds({ tripId, taxonId: KINGFISHER });
  const real = everywhere.filter((id) => !inDemo.includes(id));
  expect(real.length).toBeLessThan(everywhere.length);
  expect(await journal.photoIds({ taxonId: KINGFISHER })).toEqual(real);
  const [top] = await journal.topFrames({ taxonId: KINGFISHER, limit: 999 });
  expect(top?.frames.map((frame) => frame.id).sort()).toEqual(real.sort());
});

it('opens exactly as many frames as each group, cause and bar counts', async () => {
  const { journal, tripId } = await openLibrary();
  const { causes, species } = await journal.coach(tripId);
  const counted: (PhotoFilter & { frames: number })[] = [
    ...(await journal.species(tripId)).map(({ taxon, frames }) => ({ taxonId: taxon.id, frames })),
    ...(await journal.birdless(tripId)).map(({ kind, frames }) => ({ birdless: kind, frames })),
    ...causes.map(({ cause, frames }) => ({ lostTo: cause, frames })),
    ...species.flatMap(({ taxon, poses }) =>
      poses.flatMap(({ inFlight, chart }) =>
        (chart?.bars ?? []).flatMap(({ shutterS, frames }) =>
          shutterS ? { taxonId: taxon.id, inFlight, shutterS, mainBird: true, frames } : [],
        ),
      ),
    ),
  ];
  expect(counted.length).toBeGreaterThan(30);
  for (const { frames, ...filter } of counted) {
    expect(await journal.photoIds({ tripId, ...filter })).toHaveLength(frames);
  }
});

it('reads no table that grows with the library from end to end', async () => {
  const steps: string[] = [];
  let explaining = false;
  const adaptPorts = ({ sql, ...ports }: CorePorts): CorePorts => ({
    ...ports,
    sql: {
      ...sql,
      async run(text, params) {
        const plan = explaining ? await sql.run(`explain query plan ${text}`, params) : [];
        steps.push(...plan.map((row) => String(row[3])));
        return sql.run(text, params);
      },
    },
  });
  const { journal, idle, tripId } = await openLibrary({ adaptPorts });
  await idle();

  explaining = true;
  const group = { tripId, taxonId: KINGFISHER };
  await journal.trips(EVERY_TRIP);
  await Promise.all([journal.species, journal.birdless, journal.coach].map((read) => read(tripId)));
  await journal.groupBirds(group);
  for (const filter of [{ ...group, firstsOnly: true }, { taxonId: KINGFISHER }]) {
    await journal.tiles(await journal.photoIds(filter), filter);
    await journal.topFrames({ ...filter, limit: 3 });
  }
  explaining = false;

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH photos/));
  const wholeTable = /^SCAN (photos|detections|appearances|sightings|tripFirsts|taxa)\b/;
  expect(steps.filter((step) => wholeTable.test(step))).toEqual([]);
});
