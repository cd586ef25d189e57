import { sql } from 'drizzle-orm';

import type { Database } from './database';
import bundled from './migrations/all.json';

/** Applies each missing migration whole or not at all, so a kill midway loses nothing. */
export async function migrate(
  { db, transact }: Pick<Database, 'db' | 'transact'>,
  migrations: string[][] = bundled,
): Promise<void> {
  const [version] = await db.get<[number]>(sql`pragma user_version`);
  if (version > migrations.length) {
    throw new Error('This journal was saved by a newer Pinfeather. Update the app to open it.');
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue;
    await transact(async (tx) => {
      for (const statement of statements) await tx.run(sql.raw(statement));
      await tx.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  }
}
