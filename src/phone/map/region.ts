import type { LatLng, Region } from 'react-native-maps';

import type { MapCamera } from '@/ports/map';
import type { Position } from '@/types/geometry';

/** Degrees of longitude that one point covers at zoom 0. */
const DEGREES_PER_POINT = 360 / 256;

export const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

export const toPosition = (at: LatLng): Position => ({ lat: at.latitude, lon: at.longitude });

export function toRegion(camera: MapCamera, width: number): Region {
  // MapKit crashes on a span wider than the globe.
  const longitudeDelta = Math.min((DEGREES_PER_POINT * width) / 2 ** camera.zoom, 360);
  // The map fits the whole region, so with a flat one the width alone sets the zoom.
  return { ...toLatLng(camera), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

export function toCamera(region: Region, width: number): MapCamera {
  const zoom = Math.log2((DEGREES_PER_POINT * width) / region.longitudeDelta);
  return { ...toPosition(region), zoom };
}
