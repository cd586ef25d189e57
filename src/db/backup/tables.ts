import { getTableColumns, getTableName, sql, type SQL, type Table } from 'drizzle-orm';

import type { Db } from '../database';
import { detections, focusMaps, notBirds } from '../schema/detections';
import { discards } from '../schema/discards';
import { clockShifts, filings, importTrips, shiftedPhotos } from '../schema/filing';
import { lifeEntries, tripFirsts } from '../schema/firsts';
import { importFiles, importJobs, pickedCopies } from '../schema/imports';
import { photoFiles, photos, uploads } from '../schema/photos';
import { places } from '../schema/places';
import { seenBefore } from '../schema/seenBefore';
import { installFacts, settings } from '../schema/settings';
import { appearances, sightings } from '../schema/sightings';
import {
  ebirdForms,
  taxa,
  taxonAliases,
  taxonChanges,
  taxonEdition,
  taxonFamilies,
  taxonSplits,
} from '../schema/taxa';
import { trackPoints, trips } from '../schema/trips';

/** Each comes after the tables that it refers to. */
export const BACKED_UP: Table[] = [
  ...[taxa, taxonEdition, taxonFamilies, taxonAliases, ebirdForms, taxonSplits, taxonChanges],
  ...[settings, places, seenBefore, trips, trackPoints, importTrips, clockShifts],
  ...[photos, photoFiles, filings, shiftedPhotos, detections, notBirds, focusMaps],
  ...[appearances, sightings, tripFirsts, lifeEntries],
];

/** They hold this install's secrets and its unfinished work, with paths that only it can read. */
export const LEFT_OUT: Table[] = [
  installFacts,
  discards,
  uploads,
  importJobs,
  importFiles,
  pickedCopies,
];

/** `main` is a connection's own database, and `other` the one that `withOther` has attached. */
export type Side = 'main' | 'other';

export async function withOther<Result>(db: Db, nativePath: string, work: () => Promise<Result>) {
  await db.run(sql`attach ${nativePath} as other`);
  try {
    return await work();
  } finally {
    await db.run(sql`detach other`);
  }
}

export async function nativePathOf(db: Db): Promise<string> {
  const [file] = await db.get<[string]>(
    sql`select file from pragma_database_list where name = 'main'`,
  );
  return file;
}

/** Copies a table from `other`, keeping the order of its rows, which breaks ties in lists. */
export function copyOf(table: Table): SQL {
  const name = getTableName(table);
  const columns = Object.keys(getTableColumns(table))
    .map((column) => `"${column}"`)
    .join();
  return sql.raw(
    `insert or replace into main.${name} (${columns}) select ${columns} from other.${name} order by rowid`,
  );
}
