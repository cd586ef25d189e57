import { eq, sql } from 'drizzle-orm';

import { settingsSchema, type Settings } from '@/types/settings';

import type { Db } from './database';
import { installFacts, settings } from './schema/settings';

const overwrite = { value: sql`excluded.value` };

export async function readSettings(db: Db): Promise<Settings> {
  const rows = await db.select().from(settings);
  return settingsSchema.parse(Object.fromEntries(rows.map((r) => [r.key, JSON.parse(r.value)])));
}

export async function writeSettings(db: Db, values: Settings): Promise<void> {
  await db
    .insert(settings)
    .values(Object.entries(values).map(([key, value]) => ({ key, value: JSON.stringify(value) })))
    .onConflictDoUpdate({ target: settings.key, set: overwrite });
}

export async function readInstallFact(db: Db, key: string): Promise<string | null> {
  const row = await db.select().from(installFacts).where(eq(installFacts.key, key)).get();
  return row?.value ?? null;
}

export async function writeInstallFact(db: Db, key: string, value: string): Promise<void> {
  await db
    .insert(installFacts)
    .values({ key, value })
    .onConflictDoUpdate({ target: installFacts.key, set: overwrite });
}

/** Reads a fact and forgets it. */
export async function takeInstallFact(db: Db, key: string): Promise<string | null> {
  const [row] = await db.delete(installFacts).where(eq(installFacts.key, key)).returning();
  return row?.value ?? null;
}
