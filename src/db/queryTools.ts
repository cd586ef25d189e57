import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from './database';

/** `in (…)` for a list of any length: it travels as one JSON parameter. */
export function among(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Builds a query once for each connection. Building costs more than running where there is no JIT. */
export function built<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}
