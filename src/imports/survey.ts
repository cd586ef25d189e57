import { listKeptFiles } from '@/db/photoFiles';
import { inspectFile, stampOf, type Inspected } from '@/photos/inspectFile';
import type { FilesPort } from '@/ports/files';
import { groupShots, isRaw, nameAndSize } from '@/rules/cardFiles';
import { stemOf } from '@/rules/fileNames';
import type { Inventory } from '@/rules/importSize';
import type { ServiceContext } from '@/serviceContext';
import type { Filing } from '@/trips/filing';
import type { CardFile, ImportScan } from '@/types/import';
import type { Trip } from '@/types/trip';
import { sumOf } from '@/utils/numbers';
import { spreadIndexes } from '@/utils/spread';

type Outlook = Pick<ImportScan, 'pairs' | 'pairedWith' | 'joins' | 'startsTrips'>;

/** Reading every header of a full card would take minutes. */
const SAMPLED_OF_EACH_KIND = 12;

async function inspectSome(files: FilesPort, all: CardFile[]): Promise<Inspected[]> {
  const sample = spreadIndexes(all.length, SAMPLED_OF_EACH_KIND).flatMap((at) => all[at] ?? []);
  const read = await Promise.all(sample.map((file) => inspectFile(files, file).catch(() => null)));
  return read.filter((file) => file !== null).filter((file) => file.facts);
}

function previewShareOf(raws: Inspected[]): number {
  return sumOf(raws, ({ facts, size }) => (facts?.preview?.length ?? 0) / size / raws.length);
}

/** What can be said of the files before they are imported. */
export async function survey(
  { ports, db }: ServiceContext,
  filing: Filing,
  photos: CardFile[],
): Promise<{ inventory: Inventory; outlook: Outlook }> {
  const raws = await inspectSome(ports.files, photos.filter(isRaw));
  const others = await inspectSome(
    ports.files,
    photos.filter((file) => !isRaw(file)),
  );

  const joins = new Map<string, Trip>();
  let startsTrips = false;
  for (const file of [...others, ...raws]) {
    const trip = await filing.preview(stampOf(file, file.modifiedAt ?? ports.clock.now()));
    if (trip) joins.set(trip.id, trip);
    else startsTrips = true;
  }

  const shots = groupShots(photos);
  const pairs = shots.filter((shot) => shot.length > 1);
  const kept = await listKeptFiles(
    db,
    photos.map((file) => stemOf(file.name)),
  );
  return {
    inventory: { shots, known: new Set(kept.map(nameAndSize)), previewShare: previewShareOf(raws) },
    outlook: {
      pairs: pairs.length,
      pairedWith: pairs.flat().some((file) => file.format === 'jpeg') ? 'jpeg' : 'heif',
      joins: [...joins.values()],
      startsTrips,
    },
  };
}
