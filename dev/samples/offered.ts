import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Label } from '@/analysis/onnx/speciesNamer';

import { readManifest } from '../node/pack';
import { SAMPLES, type SampleName } from './catalog';

const BIRDS_OFFERED = 5;

/** Birds of the pretend phone's own marsh lead. The gosling and farm duck are too odd to show. */
const BY_PREFERENCE: SampleName[] = [
  'common-kingfisher',
  'purple-heron',
  'eurasian-spoonbill',
  'mute-swan',
  'eurasian-nuthatch',
  'tawny-owl',
  'scarlet-macaw',
  'collared-aracari',
];

/** The dev panel's samples: species that the pack knows, and one frame with no bird. */
export function offeredSamples(packDir: string): SampleName[] {
  const labels = readManifest(packDir)
    .files.filter(({ role }) => role === 'labels')
    .flatMap(({ name }) => JSON.parse(readFileSync(join(packDir, name), 'utf8')) as Label[]);
  const known = BY_PREFERENCE.filter((name) =>
    labels.some(({ scientificName }) => scientificName === SAMPLES[name].scientificName),
  );
  return [...known.slice(0, BIRDS_OFFERED), 'no-bird-squirrel'];
}
