import { and, between, eq, sql } from 'drizzle-orm';

import type { Position } from '@/types/geometry';
import { MINUTE } from '@/utils/time';

import type { Db } from './database';
import { built } from './queryTools';
import { trackPoints } from './schema/trips';

/** A track point further than this from a shot says nothing about where it was taken. */
export const TRACK_REACH_MS = 10 * MINUTE;

const nearestQuery = built((db) => {
  const at = sql.placeholder('at');
  return db
    .select({ lat: trackPoints.lat, lon: trackPoints.lon })
    .from(trackPoints)
    .where(
      and(
        eq(trackPoints.tripId, sql.placeholder('tripId')),
        between(trackPoints.t, sql`${at} - ${TRACK_REACH_MS}`, sql`${at} + ${TRACK_REACH_MS}`),
      ),
    )
    .orderBy(sql`abs(${trackPoints.t} - ${at})`)
    .limit(1)
    .prepare();
});

export async function findTrackPosition(
  db: Db,
  tripId: string,
  at: number,
): Promise<Position | null> {
  return (await nearestQuery(db).get({ tripId, at })) ?? null;
}
