import type { Position } from './geometry';

/** The zooms that have outline tiles. Each serves until the next. */
export const ATLAS_LEVELS = [0, 2, 4, 6] as const;
export const FINEST_LEVEL = 6;
/** The side of an outline tile, in the units of its paths. */
export const TILE_UNITS = 2048;

export const MAP_LAYERS = ['land', 'lakes', 'rivers', 'borders'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

/** SVG path data for each layer that has any. Only steps along the tile's cut use `h` and `v`. */
export type Outlines = Partial<Record<MapLayer, string>>;

/** `rank` is the zoom from which it is the largest town around. */
export type Town = Position & { name: string; rank: number };

/** Keys are `z/x/y`. Open sea has no outlines or towns. */
export type Atlas = {
  version: string;
  outlines: Record<string, Outlines>;
  /** Lines of `name|lat|lon|rank`, largest first. */
  towns: Record<string, string>;
  /** The same map as base64 PNGs, each stored once, for a platform's own map view. */
  pictures: { maxZoom: number; index: Record<string, number>; files: string[] };
};

export const tileKey = (z: number, x: number, y: number) => `${z}/${x}/${y}`;
