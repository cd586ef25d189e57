import { sql } from 'drizzle-orm';

import { openDatabase } from '@/db/database';

import { RIGS } from './rigs';

describe.each(RIGS)('SQL on $name', ({ open }) => {
  test('values come back unchanged, as arrays in column order', async () => {
    const { run } = (await open()).ports.sql;
    const rows = [
      [1, "Cetti's Warbler 🐦", 0.0005, null],
      [1_778_306_400_123, '', -3.5, '007'],
    ];
    expect(await run('create table t (id integer, name text, s real, note text)', [])).toEqual([]);
    for (const row of rows) expect(await run('insert into t values (?, ?, ?, ?)', row)).toEqual([]);
    expect(await run('select * from t order by id', [])).toEqual(rows);
    expect(await run('select id, id, note as id from t limit ?', [1])).toEqual([[1, 1, null]]);
    expect(await run('select * from t where id = ?', [2])).toEqual([]);
    expect(await run('delete from t where id = 1 returning s', [])).toEqual([[0.0005]]);
  });

  test('a failure names its cause, and the connection goes on', async () => {
    const { run } = (await open()).ports.sql;
    await run('create table t (id integer primary key)', []);
    await expect(run('insert into t values (1), (1)', [])).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE'),
    });
    expect(await run('select count(*) from t', [])).toEqual([[0]]);
  });

  test("the app's schema opens on it, and a failed transaction leaves nothing", async () => {
    const { db, transact } = await openDatabase((await open()).ports.sql);
    expect(await db.values(sql`pragma foreign_keys`)).toEqual([[1]]);
    expect(await db.values(sql`pragma journal_mode`)).toEqual([['wal']]);
    const failing = transact(async (tx) => {
      await tx.run(sql`create table t (id)`);
      throw new Error('Changed my mind');
    });
    await expect(failing).rejects.toThrow('Changed my mind');
    expect(await db.values(sql`select name from sqlite_schema where name = 't'`)).toEqual([]);
  });
});
