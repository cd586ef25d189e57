import { and, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';

import type { Trip } from '@/types/trip';
import type { Span } from '@/utils/time';

import type { Db } from './database';
import { built } from './queryTools';
import { trips } from './schema/trips';

const openTripQuery = built((db) => db.select().from(trips).where(isNull(trips.endedAt)).prepare());

export async function findOpenTrip(db: Db): Promise<Trip | null> {
  return (await openTripQuery(db).get()) ?? null;
}

export async function findTrip(db: Db, id: string): Promise<Trip | null> {
  return (await db.select().from(trips).where(eq(trips.id, id)).get()) ?? null;
}

/** Oldest first. */
export async function listTrips(db: Db): Promise<Trip[]> {
  return db
    .select()
    .from(trips)
    .orderBy(trips.startedAt, sql`rowid`);
}

/** The trip's window reaches into the span in the placeholders `from` and `to`. */
export const touchesSpan = and(
  lte(trips.startedAt, sql.placeholder('to')),
  or(isNull(trips.endedAt), gte(trips.endedAt, sql.placeholder('from'))),
);

const touchingQuery = built((db) => {
  const madeByImport = sql`exists (
    select 1 from importTrips where tripId = trips.id and importId = ${sql.placeholder('importId')})`;
  return db
    .select()
    .from(trips)
    .where(and(touchesSpan, eq(trips.isDemo, false), sql`not ${madeByImport}`))
    .prepare();
});

/** The real trips that reach into a span, apart from those that the given import made. */
export async function listTripsTouching(
  db: Db,
  span: Span,
  importId: string | null = null,
): Promise<Trip[]> {
  return touchingQuery(db).all({ ...span, importId });
}

export async function insertTrip(db: Db, trip: typeof trips.$inferInsert): Promise<Trip> {
  return db.insert(trips).values(trip).returning().get();
}

export async function updateTrip(db: Db, id: string, change: Partial<Trip>): Promise<void> {
  await db.update(trips).set(change).where(eq(trips.id, id));
}
