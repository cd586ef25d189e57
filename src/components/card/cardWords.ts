import { tripLength } from '@/components/journal/tripWords';
import { formatCount, formatDate, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import { namesThatFit } from '@/rules/tripCard';
import type { TripCard } from '@/types/report';
import type { Trip } from '@/types/trip';
import { toWallClock } from '@/utils/time';

/** Never the trip's own title, which often names the place. */
export function cardCaption(trip: Trip, place: string): string {
  return joinFacts(
    trip.isDemo && t('demo.title'),
    place.trim() || tripTitle({ ...trip, title: '' }),
    formatDate(trip.startedAt, trip.utcOffsetMin),
  );
}

export function cardFigures({ trip, species, photos, choices }: TripCard) {
  const duration = tripLength(trip);
  const best = choices[0]?.bird.score;
  const figures = [
    { value: formatCount(species), label: t('card.species', { count: species }) },
    { value: formatCount(photos), label: t('card.photos', { count: photos }) },
  ];
  if (duration) figures.push({ value: duration, label: t('card.duration') });
  else if (best) figures.push({ value: String(best), label: t('card.bestScore') });
  return figures;
}

export function firstLines({ firsts }: TripCard) {
  return firsts.map(({ kind, names }) => {
    const label = t(`card.first.${kind}`, { count: names.length });
    const shown = namesThatFit(label, names);
    const count = names.length - shown.length;
    const listed = shown.join(', ');
    return { label, names: count > 0 ? t('card.more', { names: listed, count }) : listed };
  });
}

export function cardFileName({ startedAt, utcOffsetMin }: Trip): string {
  return `${t('common.appName')} ${toWallClock(startedAt, utcOffsetMin).slice(0, 10)}.jpg`;
}
