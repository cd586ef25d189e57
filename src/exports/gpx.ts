import type { TrackPoint } from '@/types/track';

import { xmlText } from './xml';

function pointElement({ lat, lon, t }: TrackPoint): string {
  // The schema's longitudes end just short of 180.
  const east = lon.toFixed(6).replace(/^180/, '-180');
  const time = `${new Date(t).toISOString().slice(0, 19)}Z`;
  return `   <trkpt lat="${lat.toFixed(6)}" lon="${east}"><time>${time}</time></trkpt>`;
}

/** GPX 1.1, with times in UTC. */
export function gpxTrack(name: string, segments: TrackPoint[][]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Pinfeather" xmlns="http://www.topografix.com/GPX/1/1">',
    ' <trk>',
    `  <name>${xmlText(name)}</name>`,
    ...segments.flatMap((points) => ['  <trkseg>', ...points.map(pointElement), '  </trkseg>']),
    ' </trk>',
    '</gpx>\n',
  ].join('\n');
}
