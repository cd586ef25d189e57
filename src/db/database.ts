import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlPort } from '@/ports/sql';
import { createSerial } from '@/utils/serial';

import { migrate } from './migrate';

export type Db = SqliteRemoteDatabase;

export type TransactOptions = {
  /**
   * The app does this work again by itself if a power cut undoes it, so the commit does not wait
   * for the disk. A kill never undoes it, and the next ordinary commit makes it durable too.
   */
  redoable?: boolean;
};

/** Inside `work` use only its argument: the outer `db` waits for the transaction to end. */
export type Transact = <Result>(
  work: (tx: Db) => Promise<Result>,
  options?: TransactOptions,
) => Promise<Result>;

export type Database = { db: Db; transact: Transact; close(): Promise<void> };

const PRAGMAS = ['busy_timeout = 5000', 'foreign_keys = ON'];
const DURABLE = ['journal_mode = WAL', 'synchronous = FULL'];

function drizzleOver(run: SqlPort['run']): Db {
  return drizzle(async (text, params, method) => {
    const rows = await run(text, params);
    // For `get` the driver wants the row itself, or undefined, although its type says a list.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** Leaves the schema as it finds it. */
export async function connect(port: SqlPort, pragmas: string[]): Promise<Database> {
  // There is one connection, so a statement from elsewhere would join an open transaction and be
  // rolled back with it. Everything therefore takes turns.
  const inTurn = createSerial();
  const tx = drizzleOver((text, params) => port.run(text, params));
  const db = drizzleOver((text, params) => inTurn(() => port.run(text, params)));

  const commit: Transact = async (work) => {
    await port.run('begin immediate', []);
    try {
      const result = await work(tx);
      await port.run('commit', []);
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and the first error is the one to report.
      await port.run('rollback', []).catch(() => undefined);
      throw error;
    }
  };

  const transact: Transact = (work, { redoable } = {}) =>
    inTurn(async () => {
      if (!redoable) return commit(work);
      await port.run('pragma synchronous = NORMAL', []);
      return commit(work).finally(() => port.run('pragma synchronous = FULL', []));
    });

  for (const pragma of [...PRAGMAS, ...pragmas]) await port.run(`pragma ${pragma}`, []);
  return { db, transact, close: () => inTurn(() => port.close()) };
}

export async function openDatabase(port: SqlPort): Promise<Database> {
  const database = await connect(port, DURABLE);
  await migrate(database);
  return database;
}
