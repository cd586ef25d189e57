// Stages the demo morning, measures it with the real analyzer and writes assets/demo.
// Usage: npm run demo:build [-- PACK_DIR]
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, posix } from 'node:path';

import { formatBytes } from '@/i18n/format';
import type { DemoMorning } from '@/types/demo';

import { ASSETS_DIR } from '../../dev/node/assets';
import { openRealAnalyzer } from '../../test/support/realAnalyzer';
import { createMeasurer } from './measure';
import { ENDED_AT, SCENES, STARTED_AT, UTC_OFFSET_MIN } from './scenes';
import { stage } from './stage';
import { findFaults, tableOf, withPicks, type Measured } from './verdicts';
import { walk } from './walk';

const DEMO_DIR = join(ASSETS_DIR, 'demo');

/** A shutter speed stays exact, since it is compared with the speed needed. */
const rounded = (key: string, value: unknown) =>
  typeof value === 'number' && key !== 'shutterS' ? Number(value.toFixed(5)) : value;

/** Metro bundles only the files that a `require` spells out. */
function picturesModule(names: string[]): string {
  const lines = names.map(
    (name) => `  '${name}': () => require('./${posix.relative('demo', name)}'),`,
  );
  return [
    '// Written by `npm run demo:build`.',
    'export const bundledPictures: Record<string, () => number> = {',
    ...lines,
    '};\n',
  ].join('\n');
}

function write(morning: DemoMorning, pictures: Map<string, Buffer>): void {
  rmSync(join(DEMO_DIR, 'pictures'), { recursive: true, force: true });
  mkdirSync(join(DEMO_DIR, 'pictures'), { recursive: true });
  for (const [name, jpeg] of pictures) writeFileSync(join(ASSETS_DIR, name), jpeg);
  writeFileSync(join(DEMO_DIR, 'bundledPictures.ts'), picturesModule([...pictures.keys()]));
  writeFileSync(join(DEMO_DIR, 'morning.json'), `${JSON.stringify(morning, rounded)}\n`);
  const size = formatBytes(Buffer.concat([...pictures.values()]).length);
  console.log(
    `Wrote ${morning.frames.length} frames as ${pictures.size} pictures, ${size} in all.`,
  );
}

async function build(scratchFolder: string): Promise<void> {
  const analyzer = await openRealAnalyzer(process.argv[2]);
  const { measure, pictures } = createMeasurer(analyzer.analyze, scratchFolder);
  const measured: Measured[] = [];
  for (const scene of SCENES) {
    for (const staged of await stage(scene))
      measured.push({ ...staged, frame: await measure(staged) });
  }
  await analyzer.release();

  console.table(tableOf(measured));
  const faults = findFaults(measured);
  if (faults.length > 0) {
    const advice = 'Nothing was written. Check the models, or restage in scripts/demo/scenes.ts.';
    throw new Error(['The demo no longer shows all that it should.', ...faults, advice].join('\n'));
  }
  write(
    {
      measuredBy: analyzer.pack.manifest.version,
      startedAt: STARTED_AT,
      endedAt: ENDED_AT,
      utcOffsetMin: UTC_OFFSET_MIN,
      track: walk(),
      frames: withPicks(measured),
    },
    pictures,
  );
}

const scratchFolder = mkdtempSync(join(tmpdir(), 'pinfeather-demo-'));
build(scratchFolder)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => rmSync(scratchFolder, { recursive: true }));
