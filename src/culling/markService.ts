import { replaceMarks } from '@/db/marks';
import type { Db } from '@/db/database';
import { reviseBests } from '@/firsts/revise';
import type { ServiceContext } from '@/serviceContext';
import type { MarkChange } from '@/types/photo';
import { groupBy } from '@/utils/collections';

const photoIdsOf = (changes: MarkChange[]) => changes.map((change) => change.photoId);

/** Gives the changes that undo it. Of several changes to one photo, the last counts. */
export async function setMarks(tx: Db, changes: MarkChange[]): Promise<MarkChange[]> {
  const latest = new Map(changes.map((change) => [change.photoId, change]));
  let undo: MarkChange[] = [];
  for (const [mark, own] of groupBy(latest.values(), (change) => change.mark)) {
    undo = undo.concat(await replaceMarks(tx, photoIdsOf(own), mark));
  }
  await reviseBests(tx, photoIdsOf(undo));
  return undo;
}

export function createMarkService({ transact, events }: ServiceContext) {
  const api = {
    /** All or none are set. Gives the changes that undo it. */
    async set(changes: MarkChange[]): Promise<MarkChange[]> {
      const undo = await transact((tx) => setMarks(tx, changes));
      if (undo.length === 0) return undo;
      const mayMoveCover = [...changes, ...undo].some(({ mark }) => mark === 'reject');
      if (mayMoveCover) events.changed('photos', 'lifeList');
      else events.changed('photos');
      return undo;
    },
  };

  return { api };
}
