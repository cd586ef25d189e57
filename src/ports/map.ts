import type { ReactNode } from 'react';

import type { Position } from '@/types/geometry';

/** `view` is drawn with the middle of its bottom edge on the position. */
export type MapPin = Position & {
  id: string;
  view: ReactNode;
  /** What a screen reader says. */
  label?: string;
  onPress?(): void;
};

/** `zoom` is a web Mercator level for 256-point tiles, and may be fractional. */
export type MapCamera = Position & { zoom: number };

/** The bundled base map: PNG tiles in the XYZ scheme. */
export type TileSet = {
  /** Changes whenever the tiles do. */
  version: string;
  maxZoom: number;
  base64(z: number, x: number, y: number): string;
};

export type NativeMapProps = {
  tiles: TileSet;
  /** The map moves here whenever this is a new object. */
  camera: MapCamera;
  onCameraChange(camera: MapCamera): void;
  route: Position[][];
  routeColor: string;
  pins: MapPin[];
  onPress?(position: Position): void;
  /** Fingers do not move it. */
  still?: boolean;
};
