import { randomUUID } from 'node:crypto';

import { createSaveFindings } from '@/analysis/saveFindings';
import { createMarkService } from '@/culling/markService';
import { createNameService } from '@/culling/nameService';
import { insertPhoto, updatePhoto, type NewPhoto } from '@/db/photos';
import { insertTrip } from '@/db/trips';
import type { CoreEvent } from '@/events';
import { createFirstsService } from '@/firsts/firstsService';
import { createNewsDesk } from '@/firsts/news';
import { loadPhotos } from '@/photos/photoViews';
import { createAnnouncer } from '@/pocket/announcer';
import type { CorePorts } from '@/ports/core';
import { createRemovalService } from '@/removal/removalService';
import { createSweeper } from '@/removal/sweeper';
import { openServiceContext } from '@/serviceContext';
import { createTaxaService } from '@/taxa/taxaService';
import type { Finding } from '@/types/detection';
import type { Trip } from '@/types/trip';
import { MINUTE, toWallClock } from '@/utils/time';

import { fixedFinding } from '../../../dev/standIns/fixedAnalyzer';

export type Bird = Partial<Finding> & { id?: string };
export type Frame = Partial<NewPhoto> & { tripId: string };
export type Library = Awaited<ReturnType<typeof createLibrary>>;

const START = Date.parse('2026-05-09T06:00:00Z');

export const foundBirds = (birds: Bird[]) =>
  birds.map(({ id = randomUUID(), ...given }) => ({ ...fixedFinding(given), id, cropPath: null }));

/** The services from findings onward, on real SQLite. With no camera or pixels, a photo is cheap. */
export async function createLibrary(ports: CorePorts) {
  const { context, close } = await openServiceContext(ports);
  const { db, events } = context;
  await createTaxaService(context);
  const sweeper = createSweeper(context);
  const announcer = createAnnouncer(context);
  const report = createNewsDesk(events, announcer.hear);
  const saveFindings = createSaveFindings(context, { sweeper, report });
  const firstEvents: Extract<CoreEvent, { type: 'first' }>[] = [];
  events.subscribe((event) => event.type === 'first' && firstEvents.push(event));
  let latest = START;

  /** A minute after the one before, unless it says otherwise. */
  function photoRow({ takenAt = (latest += MINUTE), utcOffsetMin = 0, ...given }: Frame) {
    const id = given.id ?? randomUUID();
    return {
      ...{ id, name: `${id}.JPG`, stem: id, filePath: `photos/${id}.jpg`, format: 'jpeg' },
      ...{ source: 'ftp', arrivedAt: takenAt, analysisState: 'analyzing' },
      ...{ takenAt, utcOffsetMin, cameraTime: toWallClock(takenAt, utcOffsetMin) },
      ...{ shutterS: null, focusPoint: null, ...given },
    } as const satisfies NewPhoto;
  }

  async function save(photoId: string, birds: Bird[]): Promise<string> {
    const picture = { thumbPath: null, width: 6000, height: 4000 };
    await saveFindings({ photoId, picture, birds: foundBirds(birds) });
    await announcer.idle();
    return photoId;
  }

  return {
    ...context,
    close,
    announcer,
    sweeper,
    firstEvents,
    photoRow,
    firsts: createFirstsService(context).api,
    marks: createMarkService(context).api,
    names: createNameService(context).api,
    removal: createRemovalService(context, { sweeper, cancelImport: async () => {} }).api,

    /** An ended trip, unless it says otherwise. */
    async addTrip(id: string, given: Partial<Trip> = {}): Promise<void> {
      const times = { startedAt: START, endedAt: START, utcOffsetMin: 0 };
      await insertTrip(db, { id, state: 'ended', ...times, ...given });
    },

    /** Gives the photo's id. */
    async arrive(frame: Frame, ...birds: Bird[]): Promise<string> {
      const photo = photoRow(frame);
      await insertPhoto(db, photo);
      return save(photo.id, birds);
    },

    async analyzeAgain(photoId: string, ...birds: Bird[]): Promise<void> {
      await updatePhoto(db, photoId, { analysisState: 'analyzing' });
      await save(photoId, birds);
    },

    birdsOf: async (photoId: string) => (await loadPhotos(db, [photoId]))[0]?.detections ?? [],
  };
}
