import { pairPhotos } from '@/db/backup/fitToPhone';
import {
  hasStrayPath,
  lacksColumnsOfOther,
  noteCarried,
  upgradeRecords,
} from '@/db/backup/inspect';
import { countJournal } from '@/db/backup/snapshot';
import { nativePathOf, withOther } from '@/db/backup/tables';
import type { Database, Db } from '@/db/database';
import { readInstallFact, readSettings } from '@/db/settings';
import type { ClockPort } from '@/ports/phone';
import type { ServiceContext } from '@/serviceContext';
import { installBundledList } from '@/taxa/installList';
import type { RestoreOffer } from '@/types/backup';
import type { Settings } from '@/types/settings';

import { RECORDS } from './format';
import { BLOCK_PATH, MADE_AT_FACT, withRecords, WORK_FOLDER, type Report } from './job';
import { readArchive, savePiece } from './readArchive';
import { refuse, requireRoom, SetbackError } from './setback';

/** A backup that has passed, with its database unpacked at `recordsPath`. */
export type Checked = {
  path: string;
  recordsPath: string;
  offer: RestoreOffer;
  settings: Settings;
};

/** For a backup's database, with the phone's attached. */
export async function compare(records: Db, clock: ClockPort): Promise<RestoreOffer> {
  const madeAt = new Date(Number(await readInstallFact(records, MADE_AT_FACT))).getTime();
  if (!madeAt) refuse('damaged');
  return {
    madeAt,
    utcOffsetMin: clock.utcOffsetMin(madeAt),
    backup: await countJournal(records),
    phone: await countJournal(records, 'other'),
    ...(await pairPhotos(records)),
  };
}

/** Reads all of a backup, and changes nothing on the phone. */
export async function checkBackup(
  { ports, db }: ServiceContext,
  path: string,
  report: Report,
): Promise<Checked> {
  const { files } = ports;
  const recordsPath = `${WORK_FOLDER}/${ports.random.uuid()}.db`;
  const sizes = new Map<string, number>();

  async function inspect(records: Database) {
    const verdict = await upgradeRecords(records);
    if (verdict !== 'sound') refuse(verdict);
    await noteCarried(records.db, sizes);
    if (await hasStrayPath(records.db)) refuse('damaged');
    await installBundledList(records);
    return withOther(records.db, await nativePathOf(db), async () => {
      if (await lacksColumnsOfOther(records.db)) refuse('damaged');
      const offer = await compare(records.db, ports.clock);
      return { offer, settings: await readSettings(records.db) };
    });
  }

  await report('checking', 0);
  await readArchive(files, path, BLOCK_PATH, async (piece) => {
    const { name, offset, bytes, share } = piece;
    if (offset !== (sizes.get(name) ?? 0)) refuse('damaged');
    sizes.set(name, offset + bytes.length);
    if (name === RECORDS) {
      await requireRoom(files, bytes.length);
      await savePiece(files, recordsPath, piece);
    }
    await report('checking', 0.9 * share);
  });
  if (!sizes.delete(RECORDS)) refuse('damaged');

  const found = await withRecords(ports, recordsPath, inspect).catch(async (error) => {
    if (error instanceof SetbackError) throw error;
    // With room to work in, a statement fails only on a database that the app did not write.
    await requireRoom(files, 0);
    return refuse('damaged');
  });
  await report('checking', 1);
  return { path, recordsPath, ...found };
}
