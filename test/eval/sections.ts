import { join } from 'node:path';

import { compareCameraFiles } from './cameraFiles';
import { exportFormats } from './exportFormats';
import { boxes, falseAlarms, frames } from './finding';
import { confidence, species } from './naming';
import { cover, flight } from './poses';
import { catchlight } from './quality/catchlight';
import { sharpness } from './quality/sharpness';
import { countries } from './range/countries';
import { places, strays } from './range/places';
import { type Section, share } from './section';
import { bursts } from './tracking';

const cameraFiles: Section = async ({ dataDir }) => {
  const results = await compareCameraFiles(join(dataDir, 'camera-files'));
  return [
    share('Camera files read in full', results, ({ differences }) => differences.length === 0, {
      atLeast: 1,
      label: ({ name, differences }) => `${name} ${differences.join('; ')}`,
    }),
  ];
};

/** What `npm run eval` measures, under the names that pick a part of it. */
export const SECTIONS = new Map<string, Section>([
  ['boxes', boxes],
  ['frames', frames],
  ['no-bird', falseAlarms],
  ['species', species],
  ['confidence', confidence],
  ['range', countries],
  ['place', places],
  ['strays', strays],
  ['flight', flight],
  ['cover', cover],
  ['sharpness', sharpness],
  ['catchlight', catchlight],
  ['bursts', bursts],
  ['camera-files', cameraFiles],
  ['exports', exportFormats],
]);
