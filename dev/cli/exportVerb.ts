import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Db } from '@/db/database';
import { countUnanalysed } from '@/db/exports';
import { listTrips } from '@/db/trips';
import { checklistDays } from '@/exports/checklistDays';
import { ebirdRecords } from '@/exports/ebird';
import { tripSidecars } from '@/exports/sidecars';
import { tripLabel, tripTrack } from '@/exports/tripFiles';
import { t } from '@/i18n/t';
import { createFolderNamer } from '@/rules/portableNames';
import type { Trip } from '@/types/trip';

import { withLibrary } from './cliCore';
import { parseOptions, UsageError } from './command';
import { exportFolder } from './exportFolder';
import { printLine } from './output';
import { FOLDER_OPTIONS, parseFolder, parseFolders, type Verb } from './verb';

const OPTIONS = { ...FOLDER_OPTIONS, to: { type: 'string' } } as const;
const CHECKLIST = 'checklist.csv';
const TRACK = 'track.gpx';

async function exportTrip(db: Db, trip: Trip, folder: string, dataDir: string): Promise<void> {
  const { sidecars, folders } = await tripSidecars(db, trip.id, 'base');
  const days = await checklistDays(db, trip.id);
  // There is nobody to ask for a place here, and eBird asks about a name that it does not know.
  const named = days.map((day) => (day.position ? day : { ...day, placeName: tripLabel(trip) }));
  const checklist = ebirdRecords(named, { days: {}, scientificOnly: false });
  const track = await tripTrack(db, trip, false);
  const pending = await countUnanalysed(db, trip.id);

  const files = [...sidecars];
  if (checklist) files.push({ path: CHECKLIST, text: checklist });
  if (track) files.push({ path: TRACK, text: track });
  const kept = exportFolder(folder, files, dataDir);

  const remarks = [
    pending > 0 && t('exporting.pending', { count: pending }),
    folders.length > 0 && `Names clash, so the sidecars are in ${folders.length} folders.`,
    !checklist && 'No checklist, since no species is sure or confirmed.',
    checklist && days.some((day) => !day.position) && 'No position: eBird will ask for the place.',
    checklist && trip.isDemo && 'The demo is staged. Do not upload its checklist.',
    !track && 'No track, since no route was recorded.',
  ];
  for (const remark of remarks.filter(Boolean)) console.error(`${folder}: ${remark}`);
  for (const file of kept) console.error(`${file}: Kept as it is, since it may hold your edits.`);
  printLine({
    event: 'exported',
    tripId: trip.id,
    folder,
    sidecars: sidecars.length,
    checklist: checklist ? join(folder, CHECKLIST) : null,
    track: track && join(folder, TRACK),
    kept,
  });
}

export const exportVerb: Verb = {
  name: 'export',
  usage: '--to DIR',
  does: "Writes each trip's sidecars, checklist and track, unzipped, in a folder per trip.",
  async run(args) {
    const { values } = parseOptions(args, OPTIONS);
    const { dataDir } = parseFolders(values);
    if (!values.to) throw new UsageError('Say where the files go, with --to DIR.');
    const target = parseFolder('--to', values.to);
    await withLibrary(dataDir, async (db) => {
      const folderName = createFolderNamer();
      mkdirSync(target, { recursive: true });
      for (const trip of await listTrips(db)) {
        await exportTrip(db, trip, join(target, folderName(tripLabel(trip))), dataDir);
      }
    });
  },
};
