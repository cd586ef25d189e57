import type { Db } from '@/db/database';
import { movePhotos, type Move } from '@/db/filings';
import { listAroundStranded } from '@/db/importDamage';
import { absorbTrip } from '@/db/tripMerge';
import { revise } from '@/firsts/revise';

/**
 * A damaged file with no date is filed by its file time, which may only say when it was copied.
 * Where that has made a trip of nothing else, it takes the trip and time of the photo beside it.
 */
export async function fileDamagedWithNeighbours(tx: Db, jobId: string): Promise<void> {
  const onCard = await listAroundStranded(tx, jobId);
  let neighbour = onCard.find(({ stranded }) => !stranded);
  if (!neighbour) return;

  const moves: Move[] = [];
  const heirs = new Map<string, string>();
  for (const photo of onCard) {
    if (photo.stranded) {
      moves.push({ ...neighbour, id: photo.id });
      heirs.set(photo.tripId, neighbour.tripId);
    } else {
      neighbour = photo;
    }
  }
  const photoIds = moves.map(({ id }) => id);
  await revise(tx, photoIds, async () => {
    await movePhotos(tx, moves);
    for (const [goneId, tripId] of heirs) await absorbTrip(tx, goneId, tripId);
  });
}
