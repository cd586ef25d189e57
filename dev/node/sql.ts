import Database from 'libsql';

import type { SqlPort, SqlValue } from '@/ports/sql';

/** Lists of ids make endless variants of a query, so only the most recently used are kept. */
const STATEMENTS_KEPT = 300;

type Prepared = (params: SqlValue[]) => SqlValue[][];

function prepare(database: Database.Database, text: string): Prepared {
  const statement = database.prepare(text);
  if (statement.reader) {
    statement.raw(true);
    return (params) => statement.all(params) as SqlValue[][];
  }
  return (params) => {
    statement.run(params);
    return [];
  };
}

/** `path` is a file in a folder that exists, or `:memory:`. */
export function createNodeSql(path: string): SqlPort {
  const database = new Database(path);
  const statements = new Map<string, Prepared>();
  let open = true;

  return {
    async run(text, params) {
      if (!open) throw new Error('The database is closed.');
      const statement = statements.get(text) ?? prepare(database, text);
      statements.delete(text);
      const rows = statement(params);
      // A pragma can take effect when it is prepared, so it is prepared anew each time.
      if (!/^\s*pragma\b/i.test(text)) statements.set(text, statement);
      for (const oldest of statements.keys()) {
        if (statements.size <= STATEMENTS_KEPT) break;
        statements.delete(oldest);
      }
      return rows;
    },
    async close() {
      if (!open) return;
      open = false;
      statements.clear();
      database.close();
    },
  };
}
