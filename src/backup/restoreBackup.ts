import { fitToPhone, listMissingPictures } from '@/db/backup/fitToPhone';
import { replaceJournal } from '@/db/backup/replace';
import { nativePathOf, withOther } from '@/db/backup/tables';
import { discardFiles } from '@/db/discards';
import { writeSettings } from '@/db/settings';
import { waitingState } from '@/photos/recordFile';
import type { ServiceContext } from '@/serviceContext';
import type { Offered } from '@/types/backup';
import type { Settings } from '@/types/settings';

import { compare, type Checked } from './checkBackup';
import { BLOCK_PATH, withRecords, type Report } from './job';
import { readArchive, savePiece } from './readArchive';
import { refuse, requireRoom } from './setback';

/** The models and onboarding belong to the phone, and a restore never turns location back on. */
function preferencesOf(backup: Settings, phone: Settings): Partial<Settings> {
  const { modelVersion, modelsWanted, onboarded, ...preferences } = backup;
  return { ...preferences, locationOn: backup.locationOn && phone.locationOn };
}

/**
 * Nothing may be filed, analysed or swept meanwhile. Until the one transaction at the end it only
 * adds files, which are listed as discards first, so a failure or a kill leaves the phone as it was.
 * If more photos would now be lost than the user agreed to, it gives a new offer instead.
 */
export async function restoreBackup(
  { ports, db, transact, events, settings }: ServiceContext,
  checked: Checked,
  report: Report,
): Promise<Offered | { outcome: 'restored' }> {
  const { files } = ports;
  const { path, recordsPath } = checked;
  await report('restoring', 0);
  const phonePath = await nativePathOf(db);
  const { offer, missing } = await withRecords(ports, recordsPath, ({ db: records }) =>
    withOther(records, phonePath, async () => {
      const now = await compare(records, ports.clock);
      if (now.lostPhotos > checked.offer.lostPhotos) return { offer: now, missing: null };
      await fitToPhone(records, now.madeAt, waitingState(ports));
      return { offer: now, missing: await listMissingPictures(records) };
    }),
  );
  if (!missing) return { outcome: 'offered', offer };

  // The new rows are written twice: to SQLite's log, and from there to the database.
  await requireRoom(files, missing.bytes + 2 * ((await files.stat(recordsPath))?.size ?? 0));
  await discardFiles(db, missing.unclaimed);
  const [wanted, unseen] = [new Set(missing.paths), new Set(missing.paths)];
  if (wanted.size > 0) {
    await readArchive(files, path, BLOCK_PATH, async (piece) => {
      if (wanted.has(piece.name)) await savePiece(files, piece.name, piece);
      unseen.delete(piece.name);
      await report('restoring', piece.share);
    });
  }
  // Another file has taken the place of the one that was checked.
  if (unseen.size > 0) refuse('unreadable');

  await report('finishing', 1);
  await withOther(db, files.nativePath(recordsPath), () =>
    settings.update(preferencesOf(checked.settings, settings.current()), (next) =>
      transact(async (tx) => {
        await replaceJournal(tx);
        await writeSettings(tx, next);
      }),
    ),
  );
  events.changed('taxa', 'places', 'location', 'track', 'trips', 'photos', 'lifeList', 'imports');
  return { outcome: 'restored' };
}
