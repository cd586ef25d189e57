import type { Db } from '@/db/database';
import { addSeenBefore, clearSeenBefore, listSeenBefore, removeSeenBefore } from '@/db/seenBefore';
import { matchEnglishNames, matchScientificNames } from '@/db/taxaMatch';
import type { Picked } from '@/ports/device';
import { reportOn, speciesNames, type MatchedBird } from '@/rules/listedNames';
import type { ServiceContext } from '@/serviceContext';
import type { ListedBird, ListImport } from '@/types/seenBefore';
import { chunksOf } from '@/utils/collections';
import { createBreather } from '@/utils/pause';

import { parseEbirdList } from './ebirdCsv';
import { readListFile } from './listFile';
import { ListRefused } from './refusal';

const NAMES_AT_A_TIME = 500;

/** By scientific name where that is known, since common names follow the user's language. */
async function matchBirds(db: Db, birds: ListedBird[]): Promise<MatchedBird[]> {
  const breathe = createBreather();
  const matched: MatchedBird[] = [];
  for (const listed of chunksOf(birds, NAMES_AT_A_TIME)) {
    const batch = listed.map((bird) => ({ bird, ...speciesNames(bird) }));
    const scientific = batch.flatMap((one) => one.scientificName || []);
    const byScientific = await matchScientificNames(db, scientific);
    await breathe();
    const english = batch.flatMap((one) =>
      byScientific.has(one.scientificName) ? [] : one.commonName,
    );
    const byEnglish = await matchEnglishNames(db, english);
    for (const { bird, scientificName, commonName } of batch) {
      matched.push({ bird, match: byScientific.get(scientificName) ?? byEnglish.get(commonName) });
    }
    await breathe();
  }
  return matched;
}

/** The life list that a user brings. It changes how a lifer is worded, and no count. */
export function createSeenBeforeService({ ports, db, transact, events }: ServiceContext) {
  async function write(change: (tx: Db) => Promise<void>): Promise<void> {
    await transact(change);
    events.changed('lifeList');
  }

  const api = {
    ids: () => listSeenBefore(db),

    /** Writes only once the whole file has been read. */
    async importFile({ path, temporary }: Picked): Promise<ListImport> {
      try {
        const birds = await parseEbirdList(await readListFile(ports.files, path));
        const report = reportOn(await matchBirds(db, birds), new Set(await listSeenBefore(db)));
        const addedIds = report.added.map((species) => species.id);
        await write((tx) => addSeenBefore(tx, addedIds));
        return { report };
      } catch (error) {
        if (error instanceof ListRefused) return { refusal: error.refusal };
        throw error;
      } finally {
        if (temporary) await ports.files.remove(path).catch(ports.onError);
      }
    },

    set: (taxonId: number, seen: boolean) =>
      write((tx) => (seen ? addSeenBefore(tx, [taxonId]) : removeSeenBefore(tx, taxonId))),

    clear: () => write(clearSeenBefore),
  };

  return { api };
}
