import { sql } from 'drizzle-orm';

import { openDatabase } from '@/db/database';
import { migrate } from '@/db/migrate';
import migrations from '@/db/migrations/all.json';
import { readInstallFact, writeInstallFact } from '@/db/settings';

import { createNodeSql } from '../../dev/node/sql';
import { relaunch, startTestCore } from '../support/testCore';

const open = () => openDatabase(createNodeSql(':memory:'));

test('a rollback undoes its own writes and no one else’s', async () => {
  const { db, transact } = await open();
  const failing = transact(async (tx) => {
    await writeInstallFact(tx, 'inside', 'x');
    throw new Error('stop');
  });
  const outside = writeInstallFact(db, 'outside', 'y');

  await expect(failing).rejects.toThrow('stop');
  await outside;
  expect(await readInstallFact(db, 'inside')).toBeNull();
  expect(await readInstallFact(db, 'outside')).toBe('y');
});

test('a migration that stops midway leaves nothing behind and can be run again', async () => {
  const database = await open();
  const create = 'create table notes (text)';
  await expect(migrate(database, [...migrations, [create, 'not sql']])).rejects.toThrow();

  await migrate(database, [...migrations, [create]]);
  expect(await database.db.get(sql`pragma user_version`)).toEqual([migrations.length + 1]);
});

test('data from a newer release is refused, not altered', async () => {
  await expect(migrate(await open(), [])).rejects.toThrow('newer Pinfeather');
});

test('settings survive a restart, and a value out of range changes nothing', async () => {
  const app = await startTestCore();
  await app.core.settings.update({ beatMargin: 8 });
  await expect(app.core.settings.update({ announce: true, beatMargin: 0 })).rejects.toThrow();

  const { core } = await relaunch(app);
  expect(await core.settings.get()).toMatchObject({ beatMargin: 8, announce: false });
});
