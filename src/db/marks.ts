import { sql } from 'drizzle-orm';

import type { Mark, MarkChange } from '@/types/photo';

import type { Db } from './database';
import { amongListed, built } from './queryTools';
import { photos } from './schema/photos';

const markedOtherwise = sql`${amongListed(photos.id, 'photoIds')} and mark <> ${sql.placeholder('mark')}`;

const readQuery = built((db) =>
  db
    .select({ photoId: photos.id, mark: photos.mark })
    .from(photos)
    .where(markedOtherwise)
    .prepare(),
);

const writeQuery = built((db) =>
  db
    .update(photos)
    .set({ mark: sql`${sql.placeholder('mark')}` })
    .where(markedOtherwise)
    .prepare(),
);

/** Gives the former marks of the photos that it changed. */
export async function replaceMarks(db: Db, ids: string[], mark: Mark): Promise<MarkChange[]> {
  const values = { photoIds: JSON.stringify(ids), mark };
  const former = await readQuery(db).all(values);
  await writeQuery(db).run(values);
  return former;
}
