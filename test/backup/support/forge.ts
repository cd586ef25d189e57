import { RECORDS } from '@/backup/format';
import { readArchive, savePiece } from '@/backup/readArchive';
import { startArchive } from '@/backup/writeArchive';

import { createNodeFiles } from '../../../dev/node/files';
import { createNodeSql } from '../../../dev/node/sql';
import { scratchFolder } from '../../support/cleanups';

/** A copy of a backup with other records or one more file, and checksums to match. */
export async function forge(backup: string, change: { sql?: string; extraName?: string }) {
  const files = createNodeFiles(scratchFolder());
  const names = new Set<string>();
  await readArchive(files, backup, 'block', (piece) => {
    names.add(piece.name);
    return savePiece(files, piece.name, piece);
  });
  if (change.sql) {
    const records = createNodeSql(files.nativePath(RECORDS));
    for (const text of ['pragma foreign_keys = off', change.sql]) await records.run(text, []);
    await records.close();
  }
  const archive = await startArchive(files, 'forged', 'block');
  for (const name of names) await archive.add(name, name, () => {});
  await files.write('extra', 'extra');
  if (change.extraName) await archive.add(change.extraName, 'extra', () => {});
  await archive.end();
  return files.nativePath('forged');
}
