import { getTableColumns, sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';

import type { Db } from './database';

/** `in (…)` for a list of any length: it travels as one JSON parameter. */
export function among(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function findsAny(db: Db, query: SQL): Promise<boolean> {
  const [found] = await db.get<[number]>(sql`select exists (${query})`);
  return found === 1;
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

/** `among` for a `built` query: the list comes as JSON in the placeholder `name`. */
export function amongListed(column: SQLWrapper, name: string): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder(name)}))`;
}

/** For `insert(table).select(…)`: any number of whole rows, as JSON in the placeholder `rows`. */
export function listedRows(table: Table): SQL {
  const fields = Object.keys(getTableColumns(table)).map((name) => `value ->> '${name}'`);
  // Without a `where`, SQLite would read an `on conflict` that follows as part of a join.
  return sql`select ${sql.raw(fields.join())} from json_each(${sql.placeholder('rows')}) where true`;
}
