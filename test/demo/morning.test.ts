import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { creditOf, DEMO_CREDITS } from '@/demo/credits';
import { distanceM } from '@/rules/track';

import { bundledPictures } from '../../assets/demo/bundledPictures';
import { ASSETS_DIR } from '../../dev/node/assets';
import { SAMPLES, type SampleName } from '../../dev/samples/catalog';
import { relaunch, startTestCore } from '../support/testCore';

const WAGBACH = { lat: 49.26, lon: 8.52 };

test('with no models, network or capable phone, the demo shows all that the app does', async () => {
  const first = await startTestCore({
    packDir: undefined,
    phone: { canAnalyze: false },
    network: { type: 'none' },
    location: { permission: 'denied' },
  });
  const { id } = await first.core.demo.load();
  const app = await relaunch(first);
  const { core } = app;
  const photos = await app.photos();

  expect(await core.journal.summary(id)).toMatchObject({ species: 7, lifers: 7, picks: 2 });
  expect(await core.journal.birdless(id)).toMatchObject([{ kind: 'noBird', frames: 1 }]);
  expect(new Set(photos.map(({ mark }) => mark)).size).toBe(4);
  expect(photos.some(({ detections }) => detections.length > 1)).toBe(true);

  const { causes, lesson } = await core.journal.coach(id);
  expect(causes.map(({ cause }) => cause).sort()).toEqual(['focusOffHead', 'other', 'slowShutter']);
  expect(lesson?.frames).toBeGreaterThan(0);

  const start = await core.photos.get((await core.demo.burst(id))!);
  const burst = photos.filter(({ burstId }) => burstId === start?.burstId);
  expect(burst.map(({ mark }) => mark)).toEqual(['none', 'none', 'none', 'none']);

  const [route, ...gaps] = await core.trips.track(id);
  expect([route!.length > 100, gaps]).toEqual([true, []]);
  for (const { lat, lon, focusPoint, analysisState } of photos) {
    expect(distanceM(WAGBACH, { lat: lat!, lon: lon! })).toBeLessThan(2000);
    expect([focusPoint !== null, analysisState]).toEqual([true, 'done']);
  }
});

test('every picture is bundled, readable and credited, and every bird has its credited name', async () => {
  const { core, ports, photos } = await startTestCore();
  const { id } = await core.demo.load();
  const inspect = (path: string | null) => sharp(ports.files.nativePath(path!)).metadata();
  let pictures = 0;

  for (const photo of await photos()) {
    const sample = SAMPLES[photo.name.replace(/-\d+\.jpg$/, '') as SampleName];
    const { author, licence } = creditOf(photo)!;
    const { width, height, xmp } = await inspect(photo.picturePath);
    expect(`${author}, ${licence}`).toContain(sample.credit);
    expect(photo).toMatchObject({ width, height });
    expect(`${xmp}`).toContain(author);
    for (const bird of photo.detections) expect(bird.scientificName).toBe(sample.scientificName);
    const small = [photo.thumbPath, ...photo.detections.map(({ cropPath }) => cropPath)];
    pictures += 1 + (await Promise.all(small.map(inspect))).length;
  }

  const onDisk = readdirSync(join(ASSETS_DIR, 'demo/pictures')).map(
    (name) => `demo/pictures/${name}`,
  );
  expect(Object.keys(bundledPictures).sort()).toEqual(onDisk.sort());
  expect(onDisk).toHaveLength(pictures);

  const { choices } = (await core.report.card(id))!;
  const { by: author, licence } = DEMO_CREDITS['mute-swan'];
  expect(choices.filter(({ credit }) => credit)).toHaveLength(7);
  expect(choices.find(({ bird }) => bird.commonName === 'Mute Swan')?.credit).toEqual({
    author,
    licence,
  });
});
