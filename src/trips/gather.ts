import type { Db } from '@/db/database';
import { listIdsInTrips } from '@/db/filings';
import { listImportTrips, rezonePhotos, writeImportTrip, type ImportTrip } from '@/db/importTrips';
import { absorbTrip } from '@/db/tripMerge';
import { revise } from '@/firsts/revise';
import { areOneOuting, FILING_REACH_MS, fuse, type Stretch } from '@/rules/filing';
import { widened } from '@/utils/time';

type Leftovers = {
  importId: string;
  stretch: Stretch;
  /** For the trip that is made if none of the import's own is near. */
  newId: string;
  /** Trips that are being taken apart. */
  ignored?: ReadonlySet<string>;
};

/** The trip for imported photos that match no other: the import's own trips grow and fuse. */
export async function gather(tx: Db, leftovers: Leftovers): Promise<ImportTrip> {
  const { importId, stretch, newId, ignored } = leftovers;
  const made = await listImportTrips(tx, importId, widened(stretch, FILING_REACH_MS));
  const parts = made.filter((part) => !ignored?.has(part.id) && areOneOuting(part, stretch));
  const whole = { ...fuse([stretch, ...parts]), id: parts[0]?.id ?? newId };
  await writeImportTrip(tx, importId, whole);

  for (const part of parts) {
    const rezoned = !part.zoneKnown && part.utcOffsetMin !== whole.utcOffsetMin;
    const absorbed = part.id !== whole.id;
    if (!rezoned && !absorbed) continue;
    await revise(tx, await listIdsInTrips(tx, [part.id]), async () => {
      if (rezoned) await rezonePhotos(tx, part.id, whole.utcOffsetMin);
      if (absorbed) await absorbTrip(tx, part.id, whole.id);
    });
  }
  return whole;
}
