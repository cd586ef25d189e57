import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { connect, openDatabase, type Database } from '@/db/database';
import { migrate } from '@/db/migrate';
import migrations from '@/db/migrations/all.json';
import { readInstallFact, writeInstallFact } from '@/db/settings';
import { insertTrackPoints, listTrackPoints } from '@/db/trackPoints';
import { findTrip, insertTrip } from '@/db/trips';

import { DATABASE_NAME } from '../../dev/node/dataFolder';
import { createNodeSql } from '../../dev/node/sql';
import { afterTest, leftByKill, scratchFolder } from '../support/cleanups';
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

test('commits wait for the disk again after a redoable one, however that ends', async () => {
  const { db, transact } = await open();
  const FULL = 2;
  await transact((tx) => writeInstallFact(tx, 'inside', 'x'), { redoable: true });
  expect(await db.get(sql`pragma synchronous`)).toEqual([FULL]);

  const failing = transact(() => Promise.reject(new Error('stop')), { redoable: true });
  await expect(failing).rejects.toThrow('stop');
  expect(await db.get(sql`pragma synchronous`)).toEqual([FULL]);
  expect(await readInstallFact(db, 'inside')).toBe('x');
});

test('a migration that stops midway leaves nothing behind and can be run again', async () => {
  const database = await open();
  const create = 'create table notes (text)';
  await expect(migrate(database, [...migrations, [create, 'not sql']])).rejects.toThrow();

  await migrate(database, [...migrations, [create]]);
  expect(await database.db.get(sql`pragma user_version`)).toEqual([migrations.length + 1]);
});

/** How drizzle-kit changes a column. */
const remake = (table: string, where = 'true') => [
  'PRAGMA foreign_keys=OFF',
  migrations
    .flat()
    .find((statement) => statement.startsWith(`CREATE TABLE \`${table}\``))!
    .replace(table, `__new_${table}`),
  `INSERT INTO __new_${table} SELECT * FROM ${table} WHERE ${where}`,
  `DROP TABLE ${table}`,
  `ALTER TABLE __new_${table} RENAME TO ${table}`,
  'PRAGMA foreign_keys=ON',
];

async function addRoute({ db }: Database): Promise<void> {
  await insertTrip(db, { id: 'walk', state: 'active', startedAt: 0, utcOffsetMin: 0 });
  await insertTrackPoints(db, 'walk', [{ t: 0, lat: 52, lon: 1, accuracyM: 5 }]);
}

test('killed at any statement of a migration that remakes a table, the next launch has every row', async () => {
  const dataDir = scratchFolder();
  const portIn = (folder: string) => createNodeSql(join(folder, DATABASE_NAME));
  const port = portIn(dataDir);
  const database = await openDatabase(port);
  await addRoute(database);

  const next = [...migrations, remake('trips')];
  const kills: string[] = [];
  const { run } = port;
  port.run = (text, params) => run(text, params).finally(() => kills.push(leftByKill(dataDir)));
  await migrate(database, next).finally(database.close);

  expect(kills.length).toBeGreaterThan(remake('trips').length);
  for (const folder of kills) {
    const again = await connect(portIn(folder), []);
    afterTest(again.close);
    await migrate(again, next);
    expect(await listTrackPoints(again.db, 'walk')).toHaveLength(1);
    await again.db.run(sql`delete from trips`);
    expect(await listTrackPoints(again.db, 'walk')).toEqual([]);
  }
});

test('a migration that would leave rows without their owner is undone', async () => {
  const database = await open();
  await addRoute(database);
  const lossy = [...migrations, remake('trips', 'false')];
  await expect(migrate(database, lossy)).rejects.toThrow('breaks a reference');
  expect(await findTrip(database.db, 'walk')).not.toBeNull();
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
