import { sql } from 'drizzle-orm';

import type { Database, Db } from '../database';
import { hasBrokenReference, migrate } from '../migrate';
import bundled from '../migrations/all.json';
import { findsAny } from '../queryTools';
import { claimedPaths, isPhotoPath } from './paths';
import type { Side } from './tables';

/** A trigger, view or virtual table could give other rows later than those that were checked. */
const activeParts = sql`
  select 1 from main.sqlite_schema where type not in ('table', 'index') or rootpage = 0`;

/** Checks the database of a backup, and migrates it to this version's schema. */
export async function upgradeRecords(records: Database, migrations: string[][] = bundled) {
  const { db } = records;
  const [version] = await db.get<[number]>(sql`pragma user_version`);
  if (version > migrations.length) return 'newer';
  const [verdict] = await db.get<[string]>(sql`pragma quick_check(1)`);
  if (version < 1 || verdict !== 'ok' || (await findsAny(db, activeParts))) return 'damaged';
  await migrate(records, migrations);
  // The checks that follow may read an index in place of its table, so the two must agree.
  await db.run(sql`reindex`);
  return (await hasBrokenReference(db)) ? 'damaged' : 'sound';
}

/** Adds the table `carried`: the pictures that the backup holds. */
export async function noteCarried(records: Db, sizes: Map<string, number>): Promise<void> {
  await records.run(sql`create table carried (path text primary key, size integer) without rowid`);
  await records.run(sql`
    insert into carried select value ->> 0, value ->> 1 from json_each(${JSON.stringify([...sizes])})`);
}

export function hasStrayPath(records: Db): Promise<boolean> {
  const paths = sql`${claimedPaths('main')} union all select path from carried`;
  return findsAny(records, sql`select 1 from (${paths}) where not ${isPhotoPath}`);
}

const columnsOf = (side: Side) => sql`
  select tables.name, columns.name
  from ${sql.raw(side)}.sqlite_schema tables, pragma_table_info(tables.name, ${side}) columns
  where tables.type = 'table' and tables.name not glob 'sqlite_*'`;

export function lacksColumnsOfOther(records: Db): Promise<boolean> {
  return findsAny(records, sql`${columnsOf('other')} except ${columnsOf('main')}`);
}
