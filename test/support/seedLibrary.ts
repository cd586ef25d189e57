import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { and, eq, sql, type Table } from 'drizzle-orm';

import { insertFindings } from '@/analysis/judge';
import type { Db } from '@/db/database';
import { photoFiles, photos } from '@/db/schema/photos';
import { taxa } from '@/db/schema/taxa';
import { trackPoints } from '@/db/schema/trips';
import { isCurrentSpecies, taxonColumns } from '@/db/taxa';
import { insertTrip } from '@/db/trips';
import { createFirstsService } from '@/firsts/firstsService';
import { revise } from '@/firsts/revise';
import type { CorePorts } from '@/ports/core';
import { openServiceContext } from '@/serviceContext';
import { createTaxaService } from '@/taxa/taxaService';
import { DAY, MINUTE } from '@/utils/time';

import { DATABASE_NAME } from '../../dev/node/dataFolder';
import { createNodeSql } from '../../dev/node/sql';
import { SAMPLES } from '../../dev/samples/catalog';
import { createDice, type Dice } from './library/dice';
import { linkScene, storeScenes, type Scene } from './library/scenes';
import { positionAt, shootTrip, TRIP_MS, type TripPlan } from './library/shootTrip';

export type LibrarySize = {
  photos?: number;
  species?: number;
  /** Frames of the newest trip. The other photos make trips of a third of that. */
  newestTrip?: number;
  /** The share of the newest trip that is culled. The older ones are, to the end. */
  culled?: number;
  /** Frames at the end of the newest trip. A core that has its models goes on to analyse them. */
  pending?: number;
};

export const BIG_LIBRARY = { photos: 50_000, species: 2000 };

/** The day before the test clock's morning. */
const NEWEST_START = Date.parse('2026-05-08T06:00:00Z');
const DAYS_APART = 9;
const FILE_BYTES = 9_000_000;

async function insertAll<T extends Table>(tx: Db, table: T, rows: T['$inferInsert'][]) {
  const names = Object.keys(rows[0] ?? {});
  if (names.length === 0) return;
  const columns = sql.raw(names.map((name) => `"${name}"`).join());
  const values = sql.raw(names.map((_, index) => `value ->> ${index}`).join());
  const json = JSON.stringify(rows.map(Object.values));
  await tx.run(sql`insert into ${table} (${columns}) select ${values} from json_each(${json})`);
}

async function writeTrip(tx: Db, plan: TripPlan, dice: Dice): Promise<void> {
  const { tripId, startedAt } = plan;
  const shot = shootTrip(plan, dice);
  await insertTrip(tx, {
    id: tripId,
    startedAt,
    endedAt: startedAt + TRIP_MS,
    state: 'ended',
    endedBy: 'user',
    lastPhotoAt: shot.photos.at(-1)?.arrivedAt,
    utcOffsetMin: 0,
  });
  const track = Array.from({ length: TRIP_MS / MINUTE }, (_, minute) => ({
    tripId,
    t: startedAt + minute * MINUTE,
    ...positionAt(minute * MINUTE),
    accuracyM: 8,
  }));
  const files = shot.photos.map(({ id, name, filePath, format, cameraTime }) => ({
    id,
    photoId: id,
    name,
    path: filePath,
    format,
    cameraTime,
    size: FILE_BYTES,
  }));
  await insertAll(tx, trackPoints, track);
  const photoIds = shot.photos.map((photo) => photo.id);
  await revise(tx, photoIds, async () => {
    await insertAll(tx, photos, shot.photos);
    await insertAll(tx, photoFiles, files);
    await insertFindings(tx, shot.findings);
  });
}

/** The samples' own species, then others from all over the list. */
async function chooseSpecies(db: Db, scenes: Scene[], count: number) {
  const pictured = scenes.map(({ sample }) => SAMPLES[sample].scientificName);
  const place = sql`(select key from json_each(${JSON.stringify(pictured)}) where value = scientificName)`;
  return db
    .select(taxonColumns)
    .from(taxa)
    .where(and(isCurrentSpecies, eq(taxa.extinct, false)))
    .orderBy(sql`${place} nulls last`, taxa.id)
    .limit(count);
}

/**
 * Fills a data folder with ended trips, the same on every run, and gives their ids, newest first.
 * Sure lifers of the older trips are confirmed. The default is one trip of 3,000 frames.
 */
export async function seedLibrary(dataDir: string, size: LibrarySize = {}) {
  const { photos: total = 3000, species = 40, culled = 0.3, pending = 6 } = size;
  const newest = Math.min(total, size.newestTrip ?? 3000);
  const tripSizes = [newest];
  for (let left = total - newest; left > 0; left -= Math.ceil(newest / 3)) {
    tripSizes.push(Math.min(left, Math.ceil(newest / 3)));
  }

  mkdirSync(dataDir, { recursive: true });
  const dice = createDice(2026);
  const tripIds = tripSizes.map(() => dice.uuid());
  const ports = {
    sql: createNodeSql(join(dataDir, DATABASE_NAME)),
    clock: { now: () => NEWEST_START },
  };
  const { context, close } = await openServiceContext(ports as CorePorts);
  await context.db.run(sql`pragma synchronous = off`);
  await context.db.run(sql`pragma cache_size = -262144`);
  await createTaxaService(context);
  const stored = await storeScenes(dataDir);
  const chosen = await chooseSpecies(context.db, stored, species);

  for (const [age, tripId] of [...tripIds.entries()].reverse()) {
    if (age === 0) await createFirstsService(context).api.confirmAllSure();
    const scenes = stored.map((scene) => linkScene(dataDir, scene, tripId));
    const emptyScene = scenes.pop() as Scene;
    // The pictured species are on every trip, and each of the others is on one.
    const subjects = chosen
      .map((taxon, index) => ({ taxon, scene: scenes[index % scenes.length] as Scene }))
      .filter((_, index) => index < scenes.length || index % tripIds.length === age);
    const plan: TripPlan = {
      tripId,
      startedAt: NEWEST_START - age * DAYS_APART * DAY,
      frames: tripSizes[age] ?? 0,
      firstNumber: tripSizes.slice(age + 1).reduce((sum, frames) => sum + frames, 0),
      subjects,
      emptyScene,
      focusMaps: age === 0,
      ...(age === 0 ? { culled, pending } : { culled: 1, pending: 0 }),
    };
    await context.transact((tx) => writeTrip(tx, plan, dice));
  }
  await close();
  return tripIds as [string, ...string[]];
}
