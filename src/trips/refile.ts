import type { Db } from '@/db/database';
import {
  deriveLastPhotoAt,
  listFiled,
  listIdsInTrips,
  listTripsMadeFor,
  movePhotos,
  type FiledPhoto,
  type Move,
} from '@/db/filings';
import { deleteEmptyImportTrips } from '@/db/importTrips';
import { relocatePhotos } from '@/db/trackPoints';
import { findTrip, listTripsTouching } from '@/db/trips';
import type { Topic } from '@/events';
import { revise } from '@/firsts/revise';
import type { CorePorts } from '@/ports/core';
import { corrected } from '@/rules/cameraClock';
import { momentOf, timeInTrip, type Moment } from '@/rules/captureTime';
import { FILING_REACH_MS, SAME_OUTING_MS, stretchOf, tripByDate } from '@/rules/filing';
import { wasOpenAt } from '@/rules/tripState';
import type { Trip } from '@/types/trip';
import { groupBy, leastBy, splitAtGaps } from '@/utils/collections';
import { widened } from '@/utils/time';

import { gather } from './gather';

/** What screens must load again after photos have changed trip or time. */
export const REFILED: Topic[] = ['trips', 'photos', 'lifeList', 'track', 'imports'];

type Entry = FiledPhoto & { moment: Moment; trip: Trip };

type Round = {
  tx: Db;
  ports: CorePorts;
  /** Trips that an import made and that are made anew. One is used again if it can be. */
  dissolved: Set<string>;
  /** A photo that no window holds leaves even the trip that was open when it was imported. */
  strictlyByDate: boolean;
};

const takenAtOf = (entry: Entry) => entry.moment.takenAt;

function moveTo(trip: Pick<Trip, 'id' | 'utcOffsetMin'>, { id, moment }: Entry): Move {
  return { id, tripId: trip.id, ...timeInTrip(moment, trip) };
}

function spanOf(entries: [Entry, ...Entry[]]) {
  const last = leastBy(entries, (entry) => -takenAtOf(entry));
  return stretchOf(leastBy(entries, takenAtOf).moment, last.moment);
}

/** Runs in one zone with no long gap, so that a trip takes one step and not one for each photo. */
function runsOf(entries: Entry[]) {
  const inOrder = [...entries].sort((a, b) => takenAtOf(a) - takenAtOf(b));
  const zones = groupBy(inOrder, ({ moment }) => `${moment.lacks} ${moment.utcOffsetMin}`);
  return [...zones.values()].flatMap((own) => splitAtGaps(own, takenAtOf, SAME_OUTING_MS));
}

/** A live photo that joined an ended trip did so by its date alone, so it moves as imports do. */
function importOf({ importId, arrivedAt }: FiledPhoto, trip: Trip): string | null {
  const byDate = trip.endedBy === 'import' || arrivedAt > (trip.endedAt ?? Infinity);
  return importId ?? (byDate ? 'camera' : null);
}

async function loadEntries({ tx, ports }: Round, ids: string[]): Promise<Entry[]> {
  const trips = new Map<string, Trip | null>();
  const entries: Entry[] = [];
  for (const photo of await listFiled(tx, ids)) {
    const trip = trips.get(photo.tripId) ?? (await findTrip(tx, photo.tripId));
    trips.set(photo.tripId, trip);
    const moment = momentOf(corrected(photo, photo.corrections), ports.clock.utcOffsetMin);
    if (trip) entries.push({ ...photo, moment, trip, importId: importOf(photo, trip) });
  }
  return entries;
}

/** Gives the trips that the photos went to. */
async function refileImport(round: Round, importId: string, entries: [Entry, ...Entry[]]) {
  const { tx, ports, dissolved, strictlyByDate } = round;
  const near = await listTripsTouching(tx, widened(spanOf(entries), FILING_REACH_MS), importId);
  const standing = near.filter((trip) => !dissolved.has(trip.id));
  const now = ports.clock.now();
  const moves: Move[] = [];
  const leftovers: Entry[] = [];
  for (const entry of entries) {
    const stays = !strictlyByDate && wasOpenAt(entry.trip, entry.arrivedAt);
    const trip = tripByDate(standing, entry.moment, now) ?? (stays ? entry.trip : null);
    if (trip) moves.push(moveTo(trip, entry));
    else leftovers.push(entry);
  }
  await movePhotos(tx, moves);

  for (const run of runsOf(leftovers)) {
    const newId = run.find(({ tripId }) => dissolved.has(tripId))?.tripId ?? ports.random.uuid();
    const trip = await gather(tx, { importId, stretch: spanOf(run), newId, ignored: dissolved });
    dissolved.delete(trip.id);
    await movePhotos(
      tx,
      run.map((entry) => moveTo(trip, entry)),
    );
  }
  return moves.map((move) => move.tripId);
}

/**
 * Dates photos anew under the clock shifts that now hold, and files the imported ones again, import
 * by import. Live photos stay in the trip that was open. Positions, bursts and firsts follow.
 */
export async function refile(
  tx: Db,
  ports: CorePorts,
  photoIds: string[],
  { strictlyByDate = false } = {},
): Promise<void> {
  const made = await listTripsMadeFor(tx, photoIds);
  const ids = [...new Set([...photoIds, ...(await listIdsInTrips(tx, made))])];
  const round = { tx, ports, strictlyByDate, dissolved: new Set(made) };
  const entries = await loadEntries(round, ids);
  const touched = new Set(entries.map((entry) => entry.tripId));

  await revise(tx, ids, async () => {
    // Live photos go first, while no trip has been fused into another.
    const live = entries.filter((entry) => entry.importId === null);
    await movePhotos(
      tx,
      live.map((entry) => moveTo(entry.trip, entry)),
    );
    for (const [importId, own] of groupBy(entries, (entry) => entry.importId)) {
      if (importId) (await refileImport(round, importId, own)).forEach((id) => touched.add(id));
    }
    await relocatePhotos(tx, ids);
    await deleteEmptyImportTrips(tx, [...touched]);
    await deriveLastPhotoAt(tx, [...touched]);
  });
}
