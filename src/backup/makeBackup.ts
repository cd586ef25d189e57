import { countJournal, listPictures, takeSnapshot, weighJournal } from '@/db/backup/snapshot';
import { nativePathOf, withOther } from '@/db/backup/tables';
import type { Db } from '@/db/database';
import { migrate } from '@/db/migrate';
import { writeInstallFact } from '@/db/settings';
import type { ServiceContext } from '@/serviceContext';
import { TYPICAL_EXTRA_BYTES } from '@/storage/usageService';
import type { MadeBackup } from '@/types/backup';
import { dateOf, toWallClock } from '@/utils/time';

import { RECORDS } from './format';
import {
  BACKUP_FOLDER,
  BLOCK_PATH,
  MADE_AT_FACT,
  withRecords,
  WORK_FOLDER,
  type Report,
} from './job';
import { requireRoom } from './setback';
import { startArchive } from './writeArchive';

const RECORDS_SHARE = 0.1;

/** `bytes` is an estimate, and leaves out the covers. */
export async function estimateBackup(db: Db) {
  const [counts, weight] = [await countJournal(db), await weighJournal(db)];
  return { ...counts, ...weight, bytes: weight.recordBytes + counts.photos * TYPICAL_EXTRA_BYTES };
}

/** No file may be swept meanwhile, so that the pictures are those of the copied rows. */
export async function makeBackup(
  { ports, db }: ServiceContext,
  withCovers: boolean,
  report: Report,
): Promise<MadeBackup> {
  const { files, clock, random } = ports;
  await report('backingUp', 0);
  const { bytes, recordBytes, coverBytes } = await estimateBackup(db);
  await requireRoom(files, bytes + recordBytes + (withCovers ? coverBytes : 0));

  const madeAt = clock.now();
  const date = dateOf(toWallClock(madeAt, clock.utcOffsetMin(madeAt)));
  const name = `Pinfeather ${date}.pinfeather`;
  const path = `${BACKUP_FOLDER}/${name}`;
  const recordsPath = `${WORK_FOLDER}/${random.uuid()}.db`;

  // SQLite makes no folders.
  await files.write(recordsPath, '');
  const pictures = await withRecords(ports, recordsPath, async (records) => {
    const copy = records.db;
    await migrate(records);
    await withOther(copy, await nativePathOf(db), () => takeSnapshot(copy));
    await writeInstallFact(copy, MADE_AT_FACT, String(madeAt));
    return listPictures(copy, withCovers);
  });

  const archive = await startArchive(files, path, BLOCK_PATH);
  await archive.add(RECORDS, recordsPath, (taken) =>
    report('backingUp', RECORDS_SHARE * Math.min(1, taken / recordBytes)),
  );
  await files.remove(recordsPath);
  for (const [index, picture] of pictures.entries()) {
    const share = RECORDS_SHARE + ((1 - RECORDS_SHARE) * index) / pictures.length;
    await archive.add(picture, picture, () => report('backingUp', share));
  }
  await archive.end();
  await files.remove(WORK_FOLDER);
  await writeInstallFact(db, MADE_AT_FACT, String(madeAt));
  const file = { path, name, mimeType: 'application/octet-stream' };
  return { outcome: 'made', file, bytes: (await files.stat(path))?.size ?? 0 };
}
