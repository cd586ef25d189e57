import type { Db } from '@/db/database';
import { findShootingPeriod } from '@/db/exports';
import { listTrackPoints } from '@/db/trackPoints';
import { tripTitle } from '@/i18n/tripTitle';
import { geotagTrack } from '@/rules/geotagTrack';
import { routeOf } from '@/rules/track';
import type { Trip } from '@/types/trip';
import { toWallClock } from '@/utils/time';

import { gpxTrack } from './gpx';

/** Starts the names of a trip's files, which then sort by time: "2026-05-09 0600 Minsmere". */
export function tripLabel(trip: Trip): string {
  const [date, hour, minute] = toWallClock(trip.startedAt, trip.utcOffsetMin).split(/[T:]/);
  return `${date} ${hour}${minute} ${tripTitle(trip)}`;
}

/** Null for a trip with no route. */
export async function tripTrack(db: Db, trip: Trip, stopAtLastPhoto: boolean) {
  const route = routeOf(await listTrackPoints(db, trip.id));
  const segments = geotagTrack(route, await findShootingPeriod(db, trip.id), stopAtLastPhoto);
  return segments.length > 0 ? gpxTrack(tripTitle(trip), segments) : null;
}
