import type { TileSet } from '@/ports/map';
import { tilesIn } from '@/rules/mapGround';
import { project, TILE_POINTS } from '@/rules/mercator';
import { distanceM } from '@/rules/track';
import { FINEST_LEVEL, tileKey, type Atlas, type Outlines, type Town } from '@/types/atlas';
import type { Position } from '@/types/geometry';
import { leastBy } from '@/utils/collections';

/** A town further away than this says nothing about a place. */
export const NEAR_TOWN_M = 100_000;

/** It is large, so it is not evaluated until a map first asks for it. */
const atlas = (): Atlas => require('../../assets/map/atlas.json');

const readTowns = new Map<string, Town[]>();

function readTown(line: string): Town {
  const [name = '', lat, lon, rank] = line.split('|');
  return { name, lat: Number(lat), lon: Number(lon), rank: Number(rank) };
}

export const outlinesIn = (key: string): Outlines => atlas().outlines[key] ?? {};

/** A shape's real edge: the pen is lifted wherever it was cut to its tile. */
export const withoutCuts = (path: string) =>
  path.replace(/h(-?\d+)/g, 'm$1 0').replace(/v(-?\d+)/g, 'm0 $1');

export function townsIn(key: string): Town[] {
  const towns = readTowns.get(key) ?? atlas().towns[key]?.split('\n').map(readTown) ?? [];
  readTowns.set(key, towns);
  return towns;
}

export function nearestTown(position: Position): Town | null {
  const around = { width: 2 * TILE_POINTS, height: 2 * TILE_POINTS };
  const [first, ...others] = tilesIn({ ...project(position), zoom: FINEST_LEVEL }, around)
    .flatMap(({ key }) => townsIn(key))
    .filter((town) => distanceM(position, town) <= NEAR_TOWN_M);
  return first ? leastBy([first, ...others], (town) => distanceM(position, town)) : null;
}

export function pictureTiles(): TileSet {
  const { version, pictures } = atlas();
  return {
    version,
    maxZoom: pictures.maxZoom,
    base64: (z, x, y) => pictures.files[pictures.index[tileKey(z, x, y)] ?? -1] ?? '',
  };
}
