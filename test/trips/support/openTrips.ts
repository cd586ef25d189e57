import { randomUUID } from 'node:crypto';

import { insertPhoto } from '@/db/photos';
import { clockShifts } from '@/db/schema/filing';
import { photos } from '@/db/schema/photos';
import { trips } from '@/db/schema/trips';
import { insertTrip } from '@/db/trips';
import { createCameraClockService } from '@/trips/cameraClockService';
import { createFiling, type Shot } from '@/trips/filing';
import { createLifeCycle } from '@/trips/lifeCycle';
import { createTripService } from '@/trips/tripService';
import type { Trip } from '@/types/trip';
import { toWallClock } from '@/utils/time';

import { createNodeSql } from '../../../dev/node/sql';
import type { Zone } from '../../../dev/standIns/clock';
import { openContext } from '../../models/support/openContext';

export const R5 = { cameraModel: 'Canon EOS R5', cameraSerial: '1' };

/** A time of day in UTC, on 9 May 2026 unless another day of that month is given. */
export const at = (time: string, day = 9) =>
  Date.parse(`2026-05-${String(day).padStart(2, '0')}T${time}Z`);

/** A file from a camera that is set to this zone and writes it down. */
export const taken = (time: number, utcOffsetMin = 0) => ({
  cameraTime: toWallClock(time, utcOffsetMin),
  utcOffsetMin,
});

/** Trips and filing on SQLite in memory. With no files or analysis, a photo is cheap. */
export async function openTrips({ zone = 'UTC' }: { zone?: Zone } = {}) {
  const { context, standIns } = await openContext({
    clock: { frozenAt: at('18:00', 20), zone },
    adaptPorts(ports) {
      void ports.sql.close();
      return { ...ports, sql: createNodeSql(':memory:') };
    },
  });
  const { db, transact } = context;
  const { clock } = standIns;
  const lifeCycle = await createLifeCycle(context);
  const filing = createFiling(context, lifeCycle);

  /** An undated import, unless it says otherwise. */
  function file(given: Partial<Shot>) {
    const shot = {
      ...{ photoId: randomUUID(), body: R5, live: false, importId: 'card' },
      ...{ cameraTime: null, utcOffsetMin: null, fallbackAt: clock.now(), arrivedAt: clock.now() },
      ...given,
    };
    const { photoId: id, body, cameraTime, arrivedAt, live } = shot;
    return transact((tx) =>
      filing.place(tx, shot, (placement) =>
        insertPhoto(tx, {
          ...{ id, name: id, stem: id, filePath: id, cameraTime, arrivedAt, ...body, ...placement },
          source: live ? 'ftp' : 'files',
          format: 'jpeg',
          analysisState: 'pending',
        }),
      ),
    );
  }

  return {
    clock,
    settings: context.settings,
    file,
    preview: filing.preview,
    trips: createTripService(context, lifeCycle).api,
    cameraClock: createCameraClockService(context).api,

    addEnded: (id: string, startedAt: number, endedAt: number, more: Partial<Trip> = {}) =>
      insertTrip(db, {
        id,
        startedAt,
        endedAt,
        state: 'ended',
        endedBy: 'user',
        utcOffsetMin: 0,
        ...more,
      }),

    /** Every trip, earliest first, without its id. */
    async journal() {
      const all = await db.select().from(photos).orderBy(photos.takenAt, photos.id);
      return (await db.select().from(trips).orderBy(trips.startedAt)).map((trip) => ({
        window: [trip.startedAt, trip.endedAt],
        utcOffsetMin: trip.utcOffsetMin,
        title: trip.title,
        times: all.filter((photo) => photo.tripId === trip.id).map((photo) => photo.takenAt),
      }));
    },

    async wipe(): Promise<void> {
      await db.delete(trips);
      await db.delete(clockShifts);
    },
  };
}
