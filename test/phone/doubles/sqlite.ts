import type { SqlPort, SqlValue } from '@/ports/sql';

import { createNodeSql } from '../../../dev/node/sql';
import type { System } from './system';

/** expo-sqlite's native module, after SQLiteModule.swift and SQLiteModule.kt. */
export function createSqlite({ android }: System, unreleased: Set<object>) {
  // Android binds a whole number as an integer; iOS binds every number as a real.
  const bind = (value: SqlValue) =>
    (android && Number.isInteger(value) ? BigInt(value ?? 0) : value) as SqlValue;

  class NativeStatement {
    text = '';
    rows: SqlValue[][] = [];
    failure: unknown;

    async runAsync({ sql }: NativeDatabase, params: Record<string, SqlValue>) {
      this.rows = await sql.run(this.text, Object.values(params).map(bind)).catch((error) => {
        throw (this.failure = error);
      });
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getColumnNamesAsync = async () => [];
    getAllAsync = async () => this.rows.splice(0);
    async finalizeAsync() {
      unreleased.delete(this);
      if (this.failure) throw new Error("Calling the 'finalizeAsync' function has failed");
    }
  }

  class NativeDatabase {
    sql: SqlPort;

    constructor(path: string) {
      this.sql = createNodeSql(path);
    }
    async initAsync() {}
    async prepareAsync(statement: NativeStatement, text: string) {
      unreleased.add(Object.assign(statement, { text }));
    }
    closeAsync = () => this.sql.close();
  }

  return { NativeDatabase, NativeStatement, async ensureDatabasePathExistsAsync() {} };
}
