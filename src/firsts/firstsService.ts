import type { Db } from '@/db/database';
import { listTripFirsts } from '@/db/firsts';
import { findLifeEntries, listSurePending } from '@/db/lifeEntries';
import type { ServiceContext } from '@/serviceContext';
import type { LifeEntry } from '@/types/firsts';

import {
  confirm,
  dismiss,
  reopen,
  setCover,
  taxonIdsOf,
  unconfirm,
  undoDismiss,
  type DismissUndo,
} from './decisions';

/** What the user decides about a species. A call that no longer applies gives false, or no ids. */
export function createFirstsService({ ports, db, transact, events }: ServiceContext) {
  async function write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const result = await transact(work);
    events.changed('lifeList', 'photos');
    return result;
  }

  const api = {
    ofTrip: (tripId: string) => listTripFirsts(db, tripId),

    entry: async (taxonId: number): Promise<LifeEntry | null> =>
      (await findLifeEntries(db, [taxonId]))[0] ?? null,

    confirm: (taxonId: number) => write((tx) => confirm(tx, [taxonId], ports.clock.now())),

    /** Gives the species that it confirmed. */
    confirmAllSure: () =>
      write(async (tx) => {
        const taxonIds = taxonIdsOf(await listSurePending(tx));
        await confirm(tx, taxonIds, ports.clock.now());
        return taxonIds;
      }),

    /** Undoes Confirm. */
    unconfirm: (taxonIds: number[]) => write((tx) => unconfirm(tx, taxonIds)),

    /** Hand the result to `undoDismiss`. */
    dismiss: (taxonId: number) => write((tx) => dismiss(tx, taxonId)),

    /** Unlike Reopen, it brings back the confirmation and cover, and keeps earlier dismissals. */
    undoDismiss: (way: DismissUndo) => write((tx) => undoDismiss(tx, way)),

    /**
     * Makes a dismissed species pending again. Reopened from a later trip, the sightings that were
     * dismissed stay so: a real bird today does not make an earlier mistake the lifer.
     */
    reopen: (taxonId: number, fromTripId?: string) =>
      write((tx) => reopen(tx, taxonId, fromTripId)),

    /** With null, the best shot is the cover again. */
    setCover: (taxonId: number, coverPhotoId: string | null) =>
      write((tx) => setCover(tx, taxonId, coverPhotoId)),
  };

  return { api };
}
