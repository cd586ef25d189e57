import { and, eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { findsAny } from './queryTools';
import { importTrips } from './schema/filing';
import { importJobs } from './schema/imports';
import { photos } from './schema/photos';
import { trackPoints, trips } from './schema/trips';

/** Deletes a trip and hands what it had to another, its name too if that has none. Run it inside `revise`. */
export async function absorbTrip(tx: Db, goneId: string, tripId: string): Promise<void> {
  for (const table of [photos, trackPoints, importJobs]) {
    await tx.update(table).set({ tripId }).where(eq(table.tripId, goneId));
  }
  const { title } = (await tx.delete(trips).where(eq(trips.id, goneId)).returning().get()) ?? {};
  if (title) {
    await tx
      .update(trips)
      .set({ title })
      .where(and(eq(trips.id, tripId), eq(trips.title, '')));
  }
}

/** From now on no import moves the trip's window. */
export async function fixWindow(tx: Db, tripId: string): Promise<void> {
  await tx.delete(importTrips).where(eq(importTrips.tripId, tripId));
}

/** Whether the earlier trip's last photo, or the later one's first, has one of the other near it. */
export async function havePhotosWithin(db: Db, earlierId: string, laterId: string, ms: number) {
  const near = (tripId: string, edge: 'min' | 'max', otherId: string) => {
    const at = sql`(select ${sql.raw(edge)}(takenAt) from photos where tripId = ${otherId})`;
    return sql`select 1 from photos where tripId = ${tripId} and takenAt between ${at} - ${ms} and ${at} + ${ms}`;
  };
  return findsAny(
    db,
    sql`${near(laterId, 'max', earlierId)} union all ${near(earlierId, 'min', laterId)}`,
  );
}
