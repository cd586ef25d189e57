import { formatDate, formatDuration, formatTime, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { Light } from '@/types/light';
import type { Place } from '@/types/place';
import { DAY, MINUTE } from '@/utils/time';

/** −4° */
export function altitudeWords({ altitude }: Light): string {
  return `${Math.round(altitude)}°`.replace('-', '−');
}

/** Sunrise in 23 min */
export function nextWords({ at, next, utcOffsetMin }: Light): string {
  const wait = Math.max(MINUTE, next.at - at);
  const when =
    wait < DAY
      ? t('light.in', { duration: formatDuration(wait) })
      : t('light.on', { date: formatDate(next.at, utcOffsetMin) });
  return t(`light.next.${next.event}`, { when });
}

function offsetWords(offsetMin: number): string {
  if (offsetMin === 0) return 'UTC';
  const [hours, minutes] = [Math.floor(Math.abs(offsetMin) / 60), Math.abs(offsetMin) % 60];
  return `UTC${offsetMin < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** 8:00 AM · Oslo time, UTC+2. Near a border the zone can be the neighbour's, so it is named. */
export function localTimeWords({ zone }: Place, { at, utcOffsetMin }: Light): string {
  const offset = offsetWords(utcOffsetMin);
  const city = zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  const named = zone.startsWith('Etc/') ? offset : t('light.zone', { city, offset });
  return joinFacts(formatTime(at, utcOffsetMin), named);
}
