import { DATABASE_NAME } from '../../dev/node/dataFolder';
import { filesUnder } from '../imports/support/cards';
import type { TestCore } from '../support/testCore';

const TABLES = `select name from sqlite_schema
  where type = 'table' and name not like 'sqlite%' and name not like 'tax%' and name not like 'ebird%'`;

/** Every file and every row outside the taxon list, once the core has come to rest. */
export async function everything({ idle, ports, dataDir }: TestCore) {
  await idle();
  const rows: Record<string, unknown> = {};
  for (const [table] of await ports.sql.run(TABLES, [])) {
    rows[`${table}`] = await ports.sql.run(`select * from ${table}`, []);
  }
  return { rows, files: filesUnder(dataDir).filter((path) => !path.startsWith(DATABASE_NAME)) };
}
