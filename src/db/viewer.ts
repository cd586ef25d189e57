import { eq, sql } from 'drizzle-orm';

import type { FocusMap } from '@/types/detection';
import type { Mark } from '@/types/photo';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { focusMaps } from './schema/detections';
import { photos } from './schema/photos';

export async function findFocusMap(db: Db, detectionId: string): Promise<FocusMap | null> {
  const [row] = await db.select().from(focusMaps).where(eq(focusMaps.detectionId, detectionId));
  return row?.map ?? null;
}

/** In the order asked for, with null for a photo that is gone. */
export function listMarks(db: Db, ids: string[]): Promise<(Mark | null)[]> {
  return readJson(
    db,
    sql`select json_group_array((select ${photos.mark} from ${photos} where ${photos.id} = listed.value))
      from json_each(${JSON.stringify(ids)}) listed`,
  );
}
