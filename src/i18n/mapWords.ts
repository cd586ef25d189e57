import { directionFrom } from '@/rules/mapMarks';
import { distanceM } from '@/rules/track';
import type { Town } from '@/types/atlas';
import type { Position } from '@/types/geometry';

import { t } from './t';

const IN_TOWN_M = 1500;

/** 850 m, 3.2 km, 140 km */
export function formatDistance(metres: number): string {
  if (Math.round(metres) < 1000) {
    return t('map.metres', { count: metres < 1 ? metres : Math.round(metres) });
  }
  const km = metres / 1000;
  return t('map.kilometres', { count: km < 10 ? Math.round(km * 10) / 10 : Math.round(km) });
}

/** 5 km north-east of Leiston */
export function fromTown(position: Position, town: Town | null | undefined): string {
  if (!town) return t('places.farFromTowns');
  const metres = distanceM(town, position);
  if (metres < IN_TOWN_M) return t('map.inTown', { town: town.name });
  return t('map.fromTown', {
    distance: formatDistance(Math.round(metres / 1000) * 1000),
    direction: t(`map.direction.${directionFrom(town, position)}`),
    town: town.name,
  });
}
