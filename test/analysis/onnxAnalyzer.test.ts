import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { createOnnxAnalyzer } from '@/analysis/onnx/onnxAnalyzer';
import { FRAMES_BETWEEN_SEARCHES } from '@/analysis/onnx/tracker';
import { areaOf, contains, overlap, shareInside } from '@/rules/boxes';
import type { Finding } from '@/types/detection';

import { STARTER_PACK_DIR } from '../../dev/node/pack';
import type { SampleName } from '../../dev/samples/catalog';
import { type Look, samplePath, sampleShot } from '../../dev/samples/shots';
import { speciesId } from '../../dev/samples/speciesId';
import { scratchFolder } from '../support/cleanups';
import { createCountingInference } from '../support/countingInference';
import { openRealAnalyzer } from '../support/realAnalyzer';
import { sceneOf } from './scenes';

const LEFT = { x: 0.02, y: 0.2, w: 0.4, h: 0.5 };
const RIGHT = { ...LEFT, x: 0.58 };

const { inference, timesRun, forgetRuns } = createCountingInference();

let real: Awaited<ReturnType<typeof openRealAnalyzer>>;
let startOfBurst = 0;

beforeAll(async () => {
  real = await openRealAnalyzer(STARTER_PACK_DIR, inference);
});
afterAll(() => real.release());
beforeEach(() => {
  forgetRuns();
  startOfBurst += 60_000;
});

const shoot = (path: string, afterMs: number) =>
  real.analyze(path, { takenAt: startOfBurst + afterMs });

function only(findings: Finding[]): Finding {
  expect(findings).toHaveLength(1);
  return findings[0] as Finding;
}

async function altered(name: SampleName, look: Look): Promise<string> {
  const path = join(scratchFolder(), 'shot.jpg');
  writeFileSync(path, await sampleShot(name, look));
  return path;
}

describe('one frame', () => {
  test('a perched bird gets its box, head and name', async () => {
    const bird = only(await real.analyze(samplePath('common-kingfisher')));
    expect(bird).toMatchObject({
      taxonId: speciesId('Alcedo atthis'),
      inFlight: false,
      headHidden: false,
      occluded: false,
      trackId: null,
    });
    expect(bird.candidates).toHaveLength(5);
    expect(overlap(bird.bbox, { x: 0.28, y: 0.09, w: 0.34, h: 0.81 })).toBeGreaterThan(0.8);
    expect(bird.headBox && contains(bird.headBox, { x: 0.46, y: 0.2 })).toBe(true);
    expect(areaOf(bird.headBox ?? bird.bbox)).toBeLessThan(areaOf(bird.bbox) / 2);
  });

  test.each(['purple-heron', 'northern-harrier'] as const)(
    '%s flies, head in view',
    async (name) => {
      const bird = only(await real.analyze(samplePath(name)));
      expect(bird).toMatchObject({ inFlight: true, headHidden: false });
    },
  );

  test('a squirrel is no bird', async () => {
    expect(await real.analyze(samplePath('no-bird-squirrel'))).toEqual([]);
  });

  test('two birds are found, and their reflections are not', async () => {
    const birds = await real.analyze(samplePath('eurasian-spoonbill'));
    expect(birds.map(({ bbox }) => bbox.y < 0.5)).toEqual([true, true]);
  });

  test('each bird has its own name', async () => {
    const scene = await sceneOf(['scarlet-macaw', LEFT], ['common-kingfisher', RIGHT]);
    const names = (await real.analyze(scene)).map(({ candidates }) => candidates[0]?.taxonId);
    expect(names).toEqual([speciesId('Ara macao'), speciesId('Alcedo atthis')]);
  });

  test('a bird too small for the first scan is found by a finer one', async () => {
    const corner = { x: 0.85, y: 0.8, w: 0.03, h: 0.03 };
    const bird = only(await real.analyze(await sceneOf(['common-kingfisher', corner])));
    expect(shareInside(bird.bbox, corner)).toBeGreaterThan(0.8);
  });

  test('a stem before the bird is noticed', async () => {
    const path = join(scratchFolder(), 'stem.jpg');
    const stem = `<svg width="1920" height="1080">
      <path d="M560 1080 Q760 600 700 0" stroke="#5a4632" stroke-width="44" fill="none"/></svg>`;
    await sharp(samplePath('common-kingfisher'))
      .composite([{ input: Buffer.from(stem) }])
      .toFile(path);
    expect(only(await real.analyze(path))).toMatchObject({ occluded: true, headHidden: false });
  });

  test('a head beyond the frame is hidden, and has no catchlight', async () => {
    const path = join(scratchFolder(), 'headless.jpg');
    await sharp(samplePath('common-kingfisher'))
      .extract({ left: 0, top: 380, width: 1920, height: 700 })
      .toFile(path);
    expect(only(await real.analyze(path))).toMatchObject({ headHidden: true, catchlight: false });
  });

  test.each([
    [1, 1],
    [4000, 3],
  ])('a picture of %i by %i pixels holds no bird', async (width, height) => {
    const path = join(scratchFolder(), 'odd.jpg');
    await sharp({ create: { width, height, channels: 3, background: 'black' } }).toFile(path);
    expect(await real.analyze(path)).toEqual([]);
  });
});

describe('a burst', () => {
  test.each([
    ['oldest', 100],
    ['newest', -100],
  ])('sent %s first is searched once, but every head is measured', async (_, gapMs) => {
    const looks = [{ drift: 0.01 }, { drift: 0.02, blur: 5 }, { drift: 0.03 }];
    const birds: Finding[] = [];
    for (const [frame, look] of looks.entries()) {
      birds.push(only(await shoot(await altered('common-kingfisher', look), frame * gapMs)));
    }
    const [first, blurred, last] = birds as [Finding, Finding, Finding];
    expect(first.trackId).not.toBeNull();
    expect(birds).toMatchObject(Array(3).fill({ trackId: first.trackId, taxonId: first.taxonId }));
    expect(blurred.sharpness).toBeLessThan(Math.min(first.sharpness, last.sharpness) - 0.2);
    expect([timesRun('finder'), timesRun('anatomy')]).toEqual([1, 3]);
  });

  test('a bird that jumps across the frame keeps its track', async () => {
    const before = only(await shoot(await sceneOf(['common-kingfisher', LEFT]), 0));
    const after = only(await shoot(await sceneOf(['common-kingfisher', RIGHT]), 100));
    expect(after.trackId).toBe(before.trackId);
    expect(shareInside(after.bbox, RIGHT)).toBeGreaterThan(0.9);
  });

  test('once the aim has swung, each further swing takes one crop and no search', async () => {
    const swung = (x: number, y: number) => sceneOf(['common-kingfisher', { ...LEFT, x, y }]);
    const { trackId } = only(await shoot(await swung(0.2, 0.2), 0));
    await shoot(await swung(0.25, 0.25), 100);
    forgetRuns();
    const later = [
      await shoot(await swung(0.45, 0.1), 200),
      await shoot(await swung(0.3, 0.4), 300),
    ];
    expect(later).toMatchObject([[{ trackId }], [{ trackId }]]);
    expect([timesRun('finder'), timesRun('anatomy')]).toEqual([0, 2]);
  });

  test('another bird at the same time and place starts its own track', async () => {
    const before = only(await shoot(await sceneOf(['common-kingfisher', LEFT]), 0));
    const other = only(await shoot(await sceneOf(['scarlet-macaw', LEFT]), 0));
    expect(other.trackId).not.toBe(before.trackId);
    expect(other.taxonId).toBe(speciesId('Ara macao'));
  });

  test('a pause of 1.5 s ends the track', async () => {
    const tracks = [];
    for (const afterMs of [0, 1499, 2999]) {
      tracks.push(only(await shoot(samplePath('scarlet-macaw'), afterMs)).trackId);
    }
    expect(tracks[1]).toBe(tracks[0]);
    expect(tracks[2]).not.toBe(tracks[0]);
  });

  test('a bird that flies in is found before long', async () => {
    await shoot(await sceneOf(['common-kingfisher', LEFT]), 0);
    const both = await sceneOf(['common-kingfisher', LEFT], ['purple-heron', RIGHT]);
    for (let frame = 0; frame < FRAMES_BETWEEN_SEARCHES; frame++) await shoot(both, 100);
    expect(await shoot(both, 100)).toHaveLength(2);
  });
});

test('a pack that lacks a file is refused by that file’s role', async () => {
  const { pack, files, lineages } = real;
  const rest = pack.manifest.files.filter(({ role }) => role !== 'backbone');
  const opening = createOnnxAnalyzer({
    pack: { ...pack, manifest: { ...pack.manifest, files: rest } },
    files,
    inference,
    lineages,
    newId: () => '',
  });
  await expect(opening).rejects.toThrow('no "backbone" file');
});
