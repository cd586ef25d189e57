import { formatDate } from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import type { ImportJob, ImportScan } from '@/types/import';
import type { Trip } from '@/types/trip';

/** 42 of 310 */
export const progressOf = ({ done, total }: ImportJob) => t('imports.progress', { done, total });

/** Why an import stopped by itself, and what to do about it. */
export function troubleWith({ state, obstacle, source }: ImportJob): string | null {
  if (state === 'failed') return t('imports.stopped');
  return obstacle && t(`imports.obstacle.${obstacle === 'noRoom' ? obstacle : source}`);
}

function namedTrip(trip: Trip): string {
  const date = formatDate(trip.startedAt, trip.utcOffsetMin);
  return t('imports.namedTrip', { name: tripTitle(trip), date });
}

export function destinationOf({ joins, startsTrips }: ImportScan): string {
  const [first, second, third] = joins.map(namedTrip);
  if (!first) return t('imports.joinsNone');
  if (third) return t('imports.joinsMany');
  const trips = second ? t('imports.twoTrips', { first, second }) : first;
  return t(startsTrips ? 'imports.joinsSome' : 'imports.joins', { trips });
}
