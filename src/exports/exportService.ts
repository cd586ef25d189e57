import { countUnanalysed, findShootingPeriod } from '@/db/exports';
import { listTrackPoints } from '@/db/trackPoints';
import { findTrip } from '@/db/trips';
import { earlyStop, periodOf } from '@/rules/geotagTrack';
import { portableName } from '@/rules/portableNames';
import { routeOf } from '@/rules/track';
import type { ServiceContext } from '@/serviceContext';
import type {
  ChecklistChoices,
  ChecklistDay,
  ExportFile,
  ExportOverview,
  SidecarNaming,
} from '@/types/exports';
import type { Trip } from '@/types/trip';
import { createSerial } from '@/utils/serial';

import { checklistDays } from './checklistDays';
import { ebirdRecords } from './ebird';
import { tripSidecars, type TextFile } from './sidecars';
import { tripLabel, tripTrack } from './tripFiles';
import { packText, writeZip, type AddEntry, type Packed } from './zip';

const FOLDER = 'exports';

const KINDS = {
  sidecars: { ending: ' sidecars.zip', mimeType: 'application/zip' },
  checklist: { ending: ' eBird.csv', mimeType: 'text/csv' },
  track: { ending: '.gpx', mimeType: 'application/gpx+xml' },
};

/** Compressing is a loop over bytes, which is slow without a JIT: equal texts go through it once. */
async function addTexts(add: AddEntry, texts: TextFile[]): Promise<void> {
  const packed = new Map<string, Packed>();
  for (const { path, text } of texts) {
    const content = packed.get(text) ?? packText(text);
    packed.set(text, content);
    await add(path, content);
  }
}

export function createExportService({ ports, db, onClose }: ServiceContext) {
  const { files } = ports;
  const inTurn = createSerial();

  async function tripOf(tripId: string): Promise<Trip> {
    const trip = await findTrip(db, tripId);
    if (!trip) throw new Error(`There is no trip ${tripId}.`);
    return trip;
  }

  /** Only the latest file is kept, since the app that it went to may still be reading it. */
  function save(trip: Trip, kind: keyof typeof KINDS, write: (path: string) => Promise<void>) {
    return inTurn(async (): Promise<ExportFile> => {
      const { ending, mimeType } = KINDS[kind];
      const path = `${FOLDER}/${ports.random.uuid()}${ending}`;
      await files.remove(FOLDER);
      await write(path);
      return { path, name: portableName(tripLabel(trip), ending), mimeType };
    });
  }

  inTurn(() => files.remove(FOLDER)).catch(ports.onError);
  onClose(() => inTurn(async () => {}));

  const api = {
    async overview(tripId: string): Promise<ExportOverview> {
      const period = periodOf(routeOf(await listTrackPoints(db, tripId)));
      const shooting = await findShootingPeriod(db, tripId);
      return {
        pending: await countUnanalysed(db, tripId),
        route: period && { ...period, lastPhotoAt: earlyStop(period, shooting) },
      };
    },

    /** `folders` is empty unless names clashed. */
    async sidecars(tripId: string, naming: SidecarNaming) {
      const trip = await tripOf(tripId);
      const { sidecars, folders } = await tripSidecars(db, tripId, naming);
      const file = await save(trip, 'sidecars', (path) =>
        writeZip(files, path, (add) => addTexts(add, sidecars)),
      );
      return { ...file, folders };
    },

    /** What the user reviews before `checklist`. */
    checklistDays: (tripId: string) => checklistDays(db, tripId),

    /** Takes the days as they were reviewed, so that no bird which arrived since is reported unseen. */
    async checklist(tripId: string, days: ChecklistDay[], choices: ChecklistChoices) {
      const records = ebirdRecords(days, choices);
      return save(await tripOf(tripId), 'checklist', (path) => files.write(path, records));
    },

    /** Null for a trip with no route. */
    async track(tripId: string, { stopAtLastPhoto }: { stopAtLastPhoto: boolean }) {
      const trip = await tripOf(tripId);
      const gpx = await tripTrack(db, trip, stopAtLastPhoto);
      return gpx === null ? null : save(trip, 'track', (path) => files.write(path, gpx));
    },
  };

  return { api };
}
