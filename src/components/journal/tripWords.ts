import { formatDateTime, formatDuration, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripDuration } from '@/rules/tripDuration';
import type { TripFigures } from '@/types/journal';
import type { Trip } from '@/types/trip';
import { MINUTE } from '@/utils/time';

/** 2 h 5 min, or null for a trip of under a minute. */
export function tripLength(trip: Trip): string | null {
  const duration = tripDuration(trip) ?? 0;
  return duration >= MINUTE ? formatDuration(duration) : null;
}

/** May 9, 2026, 6:00 AM · 2 h 5 min */
export function tripWhen(trip: Trip): string {
  return joinFacts(formatDateTime(trip.startedAt, trip.utcOffsetMin), tripLength(trip));
}

/** 340 photos · 12 species · 9 picks */
export function tripCounts({ photos, species, picks }: TripFigures): string {
  if (photos === 0) return t('journal.noPhotos');
  return joinFacts(
    t('common.photos', { count: photos }),
    species > 0 && t('common.species', { count: species }),
    picks > 0 && t('journal.picks', { count: picks }),
  );
}
