/** From the top left of the upright picture, 0–1 unless a name or comment says pixels. */
export type Point = { x: number; y: number };

export type Box = Point & { w: number; h: number };

export type Size = { width: number; height: number };

export type Position = { lat: number; lon: number };
