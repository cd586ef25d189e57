import type { Db } from '@/db/database';
import { readSettings, writeSettings } from '@/db/settings';
import type { Events } from '@/events';
import { settingsSchema, type Settings } from '@/types/settings';
import { createSerial } from '@/utils/serial';

export type SettingsService = {
  current(): Settings;
  /** Rejects, changing nothing, when a value is out of range or cannot be saved. */
  update(change: Partial<Settings>): Promise<Settings>;
};

export async function createSettingsService(db: Db, events: Events): Promise<SettingsService> {
  let current = await readSettings(db);
  const inTurn = createSerial();

  return {
    current: () => current,
    update: (change) =>
      inTurn(async () => {
        const next = settingsSchema.parse({ ...current, ...change });
        await writeSettings(db, next);
        current = next;
        events.changed('settings');
        return next;
      }),
  };
}
