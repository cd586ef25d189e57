import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { ebirdRecords } from '@/exports/ebird';
import { gpxTrack } from '@/exports/gpx';
import { xmpSidecar } from '@/exports/xmp';
import { geotagTrack } from '@/rules/geotagTrack';
import { routeOf } from '@/rules/track';
import { HOUR } from '@/utils/time';

import { sureDay } from '../exports/support/sureDay';
import { share, type Section } from './section';

const START = Date.parse('2026-05-09T05:00:00Z');

const KINGFISHER = {
  commonName: 'Common Kingfisher',
  scientificName: 'Alcedo atthis',
  family: 'Alcedinidae',
  order: 'Coraciiformes',
};

const MARSH = sureDay('Example Marsh', {
  'Anser anser': 'Graylag Goose',
  'Cygnus olor': 'Mute Swan',
  'Ardea purpurea': 'Purple Heron',
  'Alcedo atthis': 'Common Kingfisher',
});

/** Routes that reach the poles, the date line and the tiniest coordinates, under any title. */
function randomTracks(): string[] {
  const degrees = (max: number) =>
    fc.oneof(fc.double({ min: -max, max, noNaN: true }), fc.constantFrom(-max, max, max - 1e-7));
  const point = fc.record({
    t: fc.integer({ min: START, max: START + HOUR }),
    lat: degrees(90),
    lon: degrees(180),
    accuracyM: fc.constant(8),
  });
  const trip = fc.tuple(fc.string({ unit: 'binary-ascii' }), fc.array(point, { minLength: 1 }));
  return fc.sample(trip, { seed: 1, numRuns: 100 }).map(([title, points]) => {
    const route = routeOf(points.sort((a, b) => a.t - b.t));
    return gpxTrack(title, geotagTrack(route, null, false));
  });
}

/** Needs xmllint. */
export const exportFormats: Section = async ({ dataDir }) => {
  const reference = (name: string) => join(dataDir, 'formats', name);
  const verdicts = randomTracks().map((input) =>
    spawnSync('xmllint', ['--noout', '--nonet', '--schema', reference('gpx.xsd'), '-'], { input }),
  );
  const ours = Object.entries({
    'pick.xmp': xmpSidecar('pick', null, [KINGFISHER]),
    'ebird-record-format.csv': ebirdRecords([MARSH], { days: {}, scientificOnly: false }),
  });
  return [
    share('Tracks that pass the GPX 1.1 schema', verdicts, ({ status }) => status === 0, {
      atLeast: 1,
      label: ({ error, stderr }) => String(error ?? stderr),
    }),
    share(
      'Sample sidecar and checklist written letter for letter',
      ours,
      ([name, text]) => text === readFileSync(reference(name), 'utf8'),
      { atLeast: 1, label: ([name]) => name },
    ),
  ];
};
