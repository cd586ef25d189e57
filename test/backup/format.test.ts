import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getTableName, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { BLOCK_BYTES } from '@/backup/format';
import { readArchive, savePiece } from '@/backup/readArchive';
import { SetbackError } from '@/backup/setback';
import { startArchive } from '@/backup/writeArchive';
import { upgradeRecords } from '@/db/backup/inspect';
import { PATH_COLUMNS } from '@/db/backup/paths';
import { BACKED_UP, LEFT_OUT } from '@/db/backup/tables';
import { openDatabase } from '@/db/database';
import migrations from '@/db/migrations/all.json';

import { createNodeFiles } from '../../dev/node/files';
import { createNodeSql } from '../../dev/node/sql';
import { scratchFolder } from '../support/cleanups';

async function archiveOf(contents: Buffer[]) {
  const files = createNodeFiles(scratchFolder());
  const archive = await startArchive(files, 'archive', 'block');
  for (const [index, content] of contents.entries()) {
    await files.write('source', content);
    await archive.add(`out/${index}`, 'source', () => {});
  }
  await archive.end();
  return { files, bytesOf: (path: string) => readFileSync(files.nativePath(path)) };
}

test('every table is either backed up or listed as left out, and every path is checked', async () => {
  const { db } = await openDatabase(createNodeSql(':memory:'));
  const columns = await db.values<[string, string]>(sql`
    select tables.name, columns.name from sqlite_schema tables, pragma_table_info(tables.name) columns
    where tables.type = 'table' and tables.name not glob 'sqlite_*'`);
  const backedUp = BACKED_UP.map(getTableName);
  const paths = columns.filter(
    ([table, column]) => backedUp.includes(table) && /path/i.test(column),
  );

  expect([...backedUp, ...LEFT_OUT.map(getTableName)].sort()).toEqual(
    [...new Set(columns.map(([table]) => table))].sort(),
  );
  expect([...PATH_COLUMNS].sort()).toEqual(paths.sort());
});

test('the records of an older version are migrated', async () => {
  const records = await openDatabase(createNodeSql(':memory:'));
  await records.db.run(sql`insert into places (id, name, lat, lon) values ('a', 'Cley', 53, 1)`);
  const later = [...migrations, ['alter table places rename name to title']];

  expect(await upgradeRecords(records, later)).toBe('sound');
  expect(await records.db.values(sql`select title from places`)).toEqual([['Cley']]);
});

test('files come back whole wherever a block ends, and no more than a block is held', async () => {
  const contents = [BLOCK_BYTES - 1, 1, 2 * BLOCK_BYTES + 5, 7].map((size) => randomBytes(size));
  const { files, bytesOf } = await archiveOf(contents);
  const read = jest.spyOn(files, 'read');

  await readArchive(files, 'archive', 'block', (piece) => savePiece(files, piece.name, piece));

  expect(
    contents.filter((content, index) => !content.equals(bytesOf(`out/${index}`))),
  ).toHaveLength(0);
  expect(Math.max(...read.mock.calls.map(([, { length }]) => length))).toBeLessThan(
    BLOCK_BYTES + 200,
  );
});

test('any cut and any changed byte is noticed', async () => {
  const { files, bytesOf } = await archiveOf([Buffer.from('first'), Buffer.from('second')]);
  const whole = bytesOf('archive');
  const reading = async (bytes: Uint8Array) => {
    await files.write('harmed', bytes);
    return readArchive(files, 'harmed', 'block', () => {});
  };
  const harm = fc.asyncProperty(
    fc.nat(whole.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (at, mask) => {
      await expect(reading(whole.subarray(0, at))).rejects.toThrow('cut');
      const changed = whole.map((byte, index) => (index === at ? byte ^ mask : byte));
      await expect(reading(changed)).rejects.toThrow(SetbackError);
    },
  );
  await fc.assert(harm, { seed: 1, numRuns: 100 });
});
