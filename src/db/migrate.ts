import { sql } from 'drizzle-orm';

import type { Database, Db } from './database';
import bundled from './migrations/all.json';
import { findsAny } from './queryTools';

export const hasBrokenReference = (db: Db) =>
  findsAny(db, sql`select 1 from pragma_foreign_key_check`);

async function apply(tx: Db, statements: string[], version: number): Promise<void> {
  for (const statement of statements) await tx.run(sql.raw(statement));
  if (await hasBrokenReference(tx)) throw new Error(`Migration ${version} breaks a reference.`);
  await tx.run(sql.raw(`pragma user_version = ${version}`));
}

/** Applies each missing migration whole or not at all, so a kill midway loses nothing. */
export async function migrate(
  { db, transact }: Pick<Database, 'db' | 'transact'>,
  migrations: string[][] = bundled,
): Promise<void> {
  const [version] = await db.get<[number]>(sql`pragma user_version`);
  if (version > migrations.length) {
    throw new Error('This journal was saved by a newer Pinfeather. Update the app to open it.');
  }
  if (version === migrations.length) return;

  // A changed table is made anew and the old one dropped, which would delete all that refers to it.
  // The migration's own pragma for this does nothing inside a transaction.
  await db.run(sql`pragma foreign_keys = OFF`);
  try {
    for (const [index, statements] of migrations.entries()) {
      if (index >= version) await transact((tx) => apply(tx, statements, index + 1));
    }
  } finally {
    await db.run(sql`pragma foreign_keys = ON`);
  }
}
