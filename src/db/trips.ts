import { and, desc, eq, gte, isNull, lte, or } from 'drizzle-orm';

import type { Trip } from '@/types/trip';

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

/** The real trip, latest start first, whose window holds `at` or ended at most `graceMs` before. */
export async function findTripAround(db: Db, at: number, graceMs = 0): Promise<Trip | null> {
  const trip = await db
    .select()
    .from(trips)
    .where(
      and(
        eq(trips.isDemo, false),
        lte(trips.startedAt, at),
        or(isNull(trips.endedAt), gte(trips.endedAt, at - graceMs)),
      ),
    )
    .orderBy(desc(trips.startedAt))
    .limit(1)
    .get();
  return trip ?? null;
}

export async function insertTrip(db: Db, trip: typeof trips.$inferInsert): Promise<Trip> {
  return db.insert(trips).values(trip).returning().get();
}

export async function updateTrip(db: Db, id: string, change: Partial<Trip>): Promise<void> {
  await db.update(trips).set(change).where(eq(trips.id, id));
}
