import { openDatabase, type Db, type Transact } from '@/db/database';
import { createEvents, type Events } from '@/events';
import type { CorePorts } from '@/ports/core';
import { createSettingsService, type SettingsService } from '@/settings/settingsService';

/** What every service of the core is built on. */
export type ServiceContext = {
  ports: CorePorts;
  db: Db;
  transact: Transact;
  events: Events;
  settings: SettingsService;
  /** Registers work for when the core closes. The last registered runs first. */
  onClose(cleanup: () => unknown): void;
};

export async function openServiceContext(ports: CorePorts) {
  const { db, transact, close: closeDatabase } = await openDatabase(ports.sql);
  const events = createEvents();
  const cleanups: (() => unknown)[] = [closeDatabase];
  const context: ServiceContext = {
    ports,
    db,
    transact,
    events,
    settings: await createSettingsService(db, events),
    onClose: (cleanup) => cleanups.unshift(cleanup),
  };

  async function close(): Promise<void> {
    for (const cleanup of cleanups.splice(0)) await cleanup();
  }

  return { context, close };
}
