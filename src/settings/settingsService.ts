import type { Db } from '@/db/database';
import { readSettings, writeSettings } from '@/db/settings';
import type { Events } from '@/events';
import { settingsSchema, type Settings } from '@/types/settings';
import { createSerial } from '@/utils/serial';

export type SettingsService = {
  current(): Settings;
  /**
   * Rejects, changing nothing, when a value is out of range or cannot be saved. `save` is for a
   * caller that writes the settings in a transaction of its own.
   */
  update(change: Partial<Settings>, save?: (next: Settings) => Promise<void>): Promise<Settings>;
};

export async function createSettingsService(db: Db, events: Events): Promise<SettingsService> {
  let current = await readSettings(db);
  const inTurn = createSerial();

  return {
    current: () => current,
    update: (change, save = (next) => writeSettings(db, next)) =>
      inTurn(async () => {
        const next = settingsSchema.parse({ ...current, ...change });
        await save(next);
        current = next;
        events.changed('settings');
        return next;
      }),
  };
}
