// Gathers drizzle-kit's SQL files into one JSON file, which bundlers and Node can both import.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = join(__dirname, '../src/db/migrations');
const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(join(migrationsFolder, 'all.json'), `${JSON.stringify(migrations, null, 2)}\n`);
