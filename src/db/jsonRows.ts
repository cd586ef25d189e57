import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from './database';

/** Takes the SQL for each field of `Shape`, so the compiler notices one that is missing. */
export function jsonObject<Shape>(fields: Record<keyof Shape & string, SQLWrapper>): SQL {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

export function jsonFlag(condition: SQLWrapper): SQL {
  return sql`json(iif(${condition}, 'true', 'false'))`;
}

/** For a query that gives one JSON text: mapping rows one by one is slow where there is no JIT. */
export async function readJson<Value>(db: Db, query: SQL): Promise<Value> {
  const [json] = await db.get<[string]>(query);
  return JSON.parse(json);
}
