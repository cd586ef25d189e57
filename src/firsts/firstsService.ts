import type { Db } from '@/db/database';
import { listTripFirsts } from '@/db/firsts';
import { findLifeEntries, listSurePending, writeLifeEntries } from '@/db/lifeEntries';
import {
  canBeCover,
  listBirdsOfSpecies,
  listConfirmedBirds,
  listLiferBirds,
  writeVerdict,
  type BirdRef,
  type Verdict,
} from '@/db/verdicts';
import type { ServiceContext } from '@/serviceContext';
import type { LifeEntry, LifeState } from '@/types/firsts';

import { revise } from './revise';

const taxonIdsOf = (entries: LifeEntry[]) => entries.map((entry) => entry.taxonId);
const idsOf = (birds: BirdRef[]) => birds.map((bird) => bird.id);
const photoIdsOf = (birds: BirdRef[]) => birds.map((bird) => bird.photoId);

/** The entry as it was, and those of its birds that had a verdict already. */
export type DismissUndo = { entry: LifeEntry; judged: BirdRef[] };

/** What the user decides about a species. A call that no longer applies gives false, or no ids. */
export function createFirstsService({ ports, db, transact, events }: ServiceContext) {
  async function write<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const result = await transact(work);
    events.changed('lifeList', 'photos');
    return result;
  }

  async function entriesIn(tx: Db, states: LifeState[], taxonIds: number[]) {
    return (await findLifeEntries(tx, taxonIds)).filter(({ state }) => states.includes(state));
  }

  async function decide(
    tx: Db,
    entries: LifeEntry[],
    { state, birds, ...verdict }: Verdict & { state: LifeState; birds: BirdRef[] },
  ): Promise<boolean> {
    if (entries.length === 0 || birds.length === 0) return false;
    const confirmedAt = state === 'confirmed' ? ports.clock.now() : null;
    const decided = entries.map((entry) => ({ ...entry, state, confirmedAt }));
    await writeLifeEntries(tx, decided);
    await revise(tx, photoIdsOf(birds), () => writeVerdict(tx, idsOf(birds), verdict));
    return true;
  }

  async function confirm(tx: Db, entries: LifeEntry[]): Promise<boolean> {
    const birds = await listLiferBirds(tx, taxonIdsOf(entries));
    return decide(tx, entries, { state: 'confirmed', birds, confirmed: true });
  }

  const api = {
    ofTrip: (tripId: string) => listTripFirsts(db, tripId),

    entry: async (taxonId: number): Promise<LifeEntry | null> =>
      (await findLifeEntries(db, [taxonId]))[0] ?? null,

    confirm: (taxonId: number) =>
      write(async (tx) => confirm(tx, await entriesIn(tx, ['pending'], [taxonId]))),

    /** Gives the species that it confirmed. */
    confirmAllSure: () =>
      write(async (tx) => {
        const entries = await listSurePending(tx);
        await confirm(tx, entries);
        return taxonIdsOf(entries);
      }),

    /** Undoes Confirm. */
    unconfirm: (taxonIds: number[]) =>
      write(async (tx) => {
        const entries = await entriesIn(tx, ['confirmed'], taxonIds);
        const birds = await listConfirmedBirds(tx, taxonIdsOf(entries));
        return decide(tx, entries, { state: 'pending', birds, confirmed: false });
      }),

    /** Hand the result to `undoDismiss`. */
    dismiss: (taxonId: number) =>
      write(async (tx): Promise<DismissUndo | false> => {
        const [entry] = await entriesIn(tx, ['pending', 'confirmed'], [taxonId]);
        if (!entry) return false;
        const birds = await listBirdsOfSpecies(tx, taxonId);
        await decide(tx, [entry], { state: 'dismissed', birds, dismissed: true, confirmed: false });
        return { entry, judged: birds.filter((bird) => bird.confirmed || bird.dismissed) };
      }),

    /** Unlike Reopen, it brings back the confirmation and cover, and keeps earlier dismissals. */
    undoDismiss: ({ entry, judged }: DismissUndo) =>
      write(async (tx) => {
        if ((await entriesIn(tx, ['dismissed'], [entry.taxonId])).length === 0) return false;
        const birds = await listBirdsOfSpecies(tx, entry.taxonId);
        await writeLifeEntries(tx, [entry]);
        await revise(tx, photoIdsOf(birds), async () => {
          await writeVerdict(tx, idsOf(birds), { dismissed: false });
          for (const flag of ['confirmed', 'dismissed'] as const) {
            await writeVerdict(tx, idsOf(judged.filter((bird) => bird[flag])), { [flag]: true });
          }
        });
        return true;
      }),

    /**
     * Makes a dismissed species pending again. Reopened from a later trip, the sightings that were
     * dismissed stay so: a real bird today does not make an earlier mistake the lifer.
     */
    reopen: (taxonId: number, fromTripId?: string) =>
      write(async (tx) =>
        decide(tx, await entriesIn(tx, ['dismissed'], [taxonId]), {
          state: 'pending',
          birds: await listBirdsOfSpecies(tx, taxonId, fromTripId),
          dismissed: false,
        }),
      ),

    /** With null, the best shot is the cover again. */
    setCover: (taxonId: number, coverPhotoId: string | null) =>
      write(async (tx) => {
        const [entry] = await entriesIn(tx, ['pending', 'confirmed'], [taxonId]);
        if (!entry || (coverPhotoId && !(await canBeCover(tx, taxonId, coverPhotoId))))
          return false;
        await writeLifeEntries(tx, [{ ...entry, coverPhotoId }]);
        return true;
      }),
  };

  return { api };
}
