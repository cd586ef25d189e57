import { and, eq, sql } from 'drizzle-orm';

import type { Stretch } from '@/rules/filing';
import type { Span } from '@/utils/time';

import type { Db } from './database';
import { among, built } from './queryTools';
import { importTrips } from './schema/filing';
import { photos } from './schema/photos';
import { trips } from './schema/trips';
import { touchesSpan } from './trips';

export type ImportTrip = Stretch & { id: string };

const ofImport = eq(importTrips.importId, sql.placeholder('importId'));

const touchingQuery = built((db) =>
  db
    .select({
      id: trips.id,
      from: trips.startedAt,
      to: sql<number>`${trips.endedAt}`,
      utcOffsetMin: trips.utcOffsetMin,
      zoneKnown: importTrips.zoneKnown,
    })
    .from(importTrips)
    .innerJoin(trips, eq(trips.id, importTrips.tripId))
    .where(and(ofImport, touchesSpan))
    .orderBy(sql`${trips}.rowid`)
    .prepare(),
);

/** The trips that an import has made and that reach into the span, the first made first. */
export async function listImportTrips(db: Db, importId: string, span: Span): Promise<ImportTrip[]> {
  return touchingQuery(db).all({ importId, ...span });
}

const anyQuery = built((db) => db.select().from(importTrips).where(ofImport).limit(1).prepare());

export async function hasMadeTrips(db: Db, importId: string): Promise<boolean> {
  return (await anyQuery(db).all({ importId })).length > 0;
}

const writeTripQuery = built((db) => {
  const window = {
    startedAt: sql`${sql.placeholder('from')}`,
    endedAt: sql`${sql.placeholder('to')}`,
    lastPhotoAt: sql`${sql.placeholder('to')}`,
    utcOffsetMin: sql`${sql.placeholder('utcOffsetMin')}`,
  };
  return db
    .insert(trips)
    .values({ id: sql.placeholder('id'), state: 'ended', endedBy: 'import', ...window })
    .onConflictDoUpdate({ target: trips.id, set: window })
    .prepare();
});

const writeOriginQuery = built((db) =>
  db
    .insert(importTrips)
    .values({
      tripId: sql.placeholder('id'),
      importId: sql.placeholder('importId'),
      zoneKnown: sql.placeholder('zoneKnown'),
    })
    .onConflictDoUpdate({
      target: importTrips.tripId,
      set: { importId: sql`excluded.importId`, zoneKnown: sql`excluded.zoneKnown` },
    })
    .prepare(),
);

export async function writeImportTrip(db: Db, importId: string, trip: ImportTrip): Promise<void> {
  await writeTripQuery(db).run(trip);
  await writeOriginQuery(db).run({ ...trip, importId });
}

/** For a trip whose files have no zone: their wall clocks stay, read in another zone. */
export async function rezonePhotos(db: Db, tripId: string, utcOffsetMin: number): Promise<void> {
  await db
    .update(photos)
    .set({ utcOffsetMin, takenAt: sql`takenAt + (utcOffsetMin - ${utcOffsetMin}) * 60000` })
    .where(eq(photos.tripId, tripId));
}

/** A trip that was made to hold photos goes with the last of them, unless the user named it. */
export async function deleteEmptyImportTrips(db: Db, ids: string[]): Promise<void> {
  const empty = sql`not exists (select 1 from photos where tripId = trips.id)`;
  await db
    .delete(trips)
    .where(and(among(trips.id, ids), eq(trips.endedBy, 'import'), eq(trips.title, ''), empty));
}
