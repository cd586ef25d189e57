import { and, desc, eq, gte, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm';

import type { AnalysisState, PhotoError } from '@/types/photo';

import type { Db } from './database';
import { isWaiting, type PhotoRow } from './photos';
import { among, built } from './queryTools';
import { photos } from './schema/photos';

export const MOST_INTERRUPTIONS = 3;

const isPending = eq(photos.analysisState, 'pending');
const isClaimed = eq(photos.analysisState, 'analyzing');
/** The newest live group first, imports last, each in capture order. */
const queueOrder = [desc(photos.liveGroup), photos.takenAt, photos.stem];

const pendingQuery = built((db) =>
  db
    .select()
    .from(photos)
    .where(isPending)
    .orderBy(...queueOrder)
    .limit(1)
    .prepare(),
);

export async function findNextPending(db: Db): Promise<PhotoRow | null> {
  return (await pendingQuery(db).get()) ?? null;
}

const picturesQuery = built((db) =>
  db
    .select({ path: photos.picturePath })
    .from(photos)
    .where(isPending)
    .orderBy(...queueOrder)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export async function listNextPictures(db: Db, limit: number): Promise<string[]> {
  return (await picturesQuery(db).all({ limit })).flatMap(({ path }) => path ?? []);
}

const withoutThumbQuery = built((db) =>
  db
    .select()
    .from(photos)
    .where(
      and(
        isNull(photos.thumbPath),
        isNotNull(photos.picturePath),
        ne(photos.analysisState, 'failed'),
      ),
    )
    .orderBy(desc(photos.arrivedAt))
    .limit(1)
    .prepare(),
);

export async function findNextWithoutThumb(db: Db): Promise<PhotoRow | null> {
  return (await withoutThumbQuery(db).get()) ?? null;
}

export async function countWaiting(db: Db): Promise<number> {
  return db.$count(photos, isWaiting);
}

export async function listClaimed(db: Db): Promise<string[]> {
  return (await db.select({ id: photos.id }).from(photos).where(isClaimed)).map(({ id }) => id);
}

/**
 * Puts every unfinished photo in the state that suits this phone. A photo whose analysis keeps
 * being cut off may be what takes the app down, so it fails instead of blocking the rest.
 */
export async function resetUnfinished(db: Db, analysisState: AnalysisState): Promise<void> {
  await db
    .update(photos)
    .set({ analysisState: 'failed', error: 'interrupted' })
    .where(and(isClaimed, gte(photos.attempts, MOST_INTERRUPTIONS)));
  const unfinished: AnalysisState[] = ['pending', 'analyzing', 'unsupported'];
  await db
    .update(photos)
    .set({ analysisState })
    .where(
      inArray(
        photos.analysisState,
        unfinished.filter((state) => state !== analysisState),
      ),
    );
}

export async function requeueFailed(
  db: Db,
  ids: string[],
  analysisState: AnalysisState,
): Promise<void> {
  await db
    .update(photos)
    .set({ analysisState, attempts: 0 })
    .where(
      and(among(photos.id, ids), eq(photos.analysisState, 'failed'), isNotNull(photos.picturePath)),
    );
}

/** The photo, unless a better file has replaced its picture since it was read. */
const withSamePicture = and(
  eq(photos.id, sql.placeholder('id')),
  sql`${photos.picturePath} is ${sql.placeholder('picturePath')}`,
);

const claimQuery = built((db) =>
  db
    .update(photos)
    .set({ analysisState: 'analyzing', attempts: sql`${photos.attempts} + 1` })
    .where(withSamePicture)
    .returning({ id: photos.id })
    .prepare(),
);

export async function claimForAnalysis(db: Db, photo: PhotoRow): Promise<boolean> {
  return (await claimQuery(db).all(photo)).length > 0;
}

/** Undoes a claim, so that it does not count as an interruption. */
export async function putBack(db: Db, { id, attempts }: PhotoRow): Promise<void> {
  await db
    .update(photos)
    .set({ analysisState: 'pending', attempts })
    .where(and(eq(photos.id, id), isClaimed));
}

export async function setOutline(
  db: Db,
  photo: PhotoRow,
  outline: Pick<PhotoRow, 'thumbPath' | 'width' | 'height'>,
): Promise<void> {
  await db.update(photos).set(outline).where(withSamePicture).run(photo);
}

export async function failPicture(db: Db, photo: PhotoRow, error: PhotoError): Promise<boolean> {
  const failed = await db
    .update(photos)
    .set({ analysisState: 'failed', error })
    .where(withSamePicture)
    .returning({ id: photos.id })
    .all(photo);
  return failed.length > 0;
}
