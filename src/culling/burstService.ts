import { findBurstId, listBurstSpan, listTripBursts } from '@/db/burstPhotos';
import { burstIn, pickBestRejectRest } from '@/rules/pickBest';
import type { ServiceContext } from '@/serviceContext';
import type { Burst, BurstPhoto, BurstScope } from '@/types/culling';
import type { MarkChange } from '@/types/photo';

export function createBurstService({ db }: ServiceContext) {
  async function framesIn(scope: BurstScope): Promise<BurstPhoto[]> {
    if ('tripId' in scope) return listTripBursts(db, scope.tripId, scope.taxonId);
    const burstId = await findBurstId(db, scope.photoId);
    if (!burstId) return [];
    return (await listBurstSpan(db, burstId)).filter((frame) => frame.burstId === burstId);
  }

  const api = {
    /** The burst that a photo belongs to or interrupts. */
    async around(photoId: string, taxonId?: number): Promise<Burst | null> {
      const burstId = await findBurstId(db, photoId);
      if (!burstId) return null;
      const span = await listBurstSpan(db, burstId);
      const isAsked = (frame: BurstPhoto) => frame.id === photoId;
      const shown = span.find(isAsked)?.birds.map((bird) => bird.taxonId) ?? [];
      const burst = burstIn(span, burstId, taxonId === undefined ? shown : [taxonId, ...shown]);
      return burst && [...burst.members, ...burst.strays].some(isAsked) ? burst : null;
    },

    /** The marks that pick the best and reject the rest. It sets none of them. */
    async planPickBest(scope: BurstScope): Promise<MarkChange[]> {
      return pickBestRejectRest(await framesIn(scope), scope.taxonId);
    },
  };

  return { api };
}
