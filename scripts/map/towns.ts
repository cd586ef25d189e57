import { project, worldPoints } from '@/rules/mercator';
import { ATLAS_LEVELS, FINEST_LEVEL, tileKey, type Atlas } from '@/types/atlas';
import type { Point } from '@/types/geometry';

import type { City } from './sources';

/** A town is named from the zoom at which no larger one is this near on screen. */
const ROOM_POINTS = 36;
const LAST_RANK = 9;
/** GeoNames' codes for parts of towns, and for abandoned, destroyed and historical ones. */
const NOT_TOWNS = ['PPLX', 'PPLQ', 'PPLW', 'PPLH'];
const AROUND = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));

/** Gives a function that adds a point, and says whether it stands clear of all earlier ones. */
function crowdAt(zoom: number) {
  const room = ROOM_POINTS / worldPoints(zoom);
  const cells = new Map<string, Point[]>();
  return (at: Point): boolean => {
    const keyOf = ({ x, y }: Point) =>
      `${Math.floor(at.x / room) + x} ${Math.floor(at.y / room) + y}`;
    const crowded = AROUND.some((step) =>
      cells.get(keyOf(step))?.some(({ x, y }) => Math.hypot(x - at.x, y - at.y) < room),
    );
    const key = keyOf({ x: 0, y: 0 });
    const cell = cells.get(key) ?? [];
    cell.push(at);
    cells.set(key, cell);
    return !crowded;
  };
}

/** Thins by crowding and not by size, so a village far from any city stays on the map. */
export function townTiles(cities: City[]): Atlas['towns'] {
  const crowds = Array.from({ length: LAST_RANK + 1 }, (_, zoom) => crowdAt(zoom));
  const tiles: Atlas['towns'] = {};
  const towns = cities.filter(({ featureCode }) => !NOT_TOWNS.includes(featureCode));

  for (const { name, loc } of towns.sort((a, b) => b.population - a.population)) {
    const [lon, lat] = loc.coordinates;
    const at = project({ lat, lon });
    const rank = crowds.map((join) => join(at)).indexOf(true);
    if (rank < 0) continue;

    const line = [name, +lat.toFixed(3), +lon.toFixed(3), rank].join('|');
    for (const z of ATLAS_LEVELS.filter((level) => level === FINEST_LEVEL || rank <= level + 1)) {
      const key = tileKey(z, Math.floor(at.x * 2 ** z), Math.floor(at.y * 2 ** z));
      tiles[key] = tiles[key] ? `${tiles[key]}\n${line}` : line;
    }
  }
  return tiles;
}
