import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

import { taxa } from './taxa';

/** Species from a life list that the user brought. They change the wording of a lifer, no count. */
export const seenBefore = sqliteTable('seenBefore', {
  taxonId: integer()
    .primaryKey()
    .references(() => taxa.id),
});
