import { basename, join } from 'node:path';

import type { CorePorts } from '@/ports/core';

import { filesUnder } from '../imports/support/cards';
import { leftByKill, scratchFolder } from '../support/cleanups';
import { MORNING, relaunch, startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';

const analyzing = (app: TestCore) => until(() => app.standIns.analyzer.seen.length > 0);

/** The first fix would send the first photo through the queue a second time. */
const NO_LOCATION = { location: { permission: 'denied' } } as const;

test('the newest run of frames is analysed first, each run in capture order', async () => {
  const app = await startTestCore(NO_LOCATION);
  app.standIns.analyzer.hold();
  await app.fire({ name: 'first.jpg' });
  await analyzing(app);
  const times = { 'a1.jpg': 10_000, 'a2.jpg': 10_100, 'b1.jpg': 20_000, 'b2.jpg': 20_100 };
  for (const [name, at] of Object.entries(times)) await app.fire({ name, takenAt: MORNING + at });
  await until(async () => (await app.core.field.waiting()) === 5);

  app.standIns.analyzer.release();
  await app.idle();
  const order = app.standIns.analyzer.seen.map((photo) => photo.name);
  expect(order).toEqual(['first.jpg', 'b1.jpg', 'b2.jpg', 'a1.jpg', 'a2.jpg']);
  expect(await app.core.field.waiting()).toBe(0);
});

test('without models a photo waits with its thumbnail, and is analysed once they are there', async () => {
  const app = await startTestCore({ packDir: undefined });
  expect(await app.shoot()).toMatchObject({
    analysisState: 'pending',
    thumbPath: expect.any(String),
  });
  await app.close();

  const later = await startTestCore({ dataDir: app.dataDir });
  expect(await later.photos()).toMatchObject([{ analysisState: 'done' }]);
});

test('an old phone stores photos without waiting; a capable one then analyses them', async () => {
  const app = await startTestCore({ phone: { canAnalyze: false } });
  expect(await app.shoot()).toMatchObject({ analysisState: 'unsupported', detections: [] });
  expect(await app.core.field.waiting()).toBe(0);

  app.standIns.phone.set({ canAnalyze: true });
  expect(await (await relaunch(app)).photos()).toMatchObject([{ analysisState: 'done' }]);
});

test('a failed analysis fails that photo alone, and Retry runs it again', async () => {
  const app = await startTestCore();
  const failure = new Error('out of memory');
  const failed = await app.shoot({ birds: failure });
  expect(failed).toMatchObject({ analysisState: 'failed', error: 'analysisFailed' });
  expect(failed.thumbPath).not.toBeNull();
  expect(app.errors.splice(0)).toEqual([failure]);
  expect((await app.shoot()).analysisState).toBe('done');

  app.standIns.analyzer.script(failed.name, [{}]);
  await app.core.photos.retry([failed.id]);
  await app.idle();
  expect(await app.core.photos.get(failed.id)).toMatchObject({ analysisState: 'done' });
});

test('an interrupted analysis is tried again, and the third interruption fails the photo', async () => {
  const first = await startTestCore(NO_LOCATION);
  const { standIns } = first;
  standIns.analyzer.hold();
  await first.fire();

  let app = first;
  for (let kill = 1; kill <= 3; kill += 1) {
    await until(() => standIns.analyzer.seen.length === kill);
    app = await startTestCore({ dataDir: leftByKill(app.dataDir), standIns });
  }
  expect(await app.photos()).toMatchObject([{ analysisState: 'failed', error: 'interrupted' }]);
});

test('a photo that waits behind another gets its thumbnail when a screen asks', async () => {
  const app = await startTestCore();
  app.standIns.analyzer.hold();
  await app.fire();
  await analyzing(app);
  await app.fire({ takenAt: MORNING + 10_000 });
  await until(async () => (await app.core.field.waiting()) === 2);

  const [, id = ''] = await app.core.photos.ids();
  await app.core.photos.wantThumbnail(id);
  await until(async () => (await app.core.photos.get(id))?.thumbPath);
  expect(await app.core.photos.get(id)).toMatchObject({ analysisState: 'pending', width: 480 });
});

test('a backlog is decoded once, with no more pictures open than the port allows', async () => {
  const pictures = { decoded: 0, open: 0, most: 0 };
  const app = await startTestCore({
    ...NO_LOCATION,
    adaptPorts: (ports) => ({
      ...ports,
      pixels: {
        decodesAhead: 2,
        async open(path) {
          pictures.decoded += 1;
          pictures.most = Math.max(pictures.most, (pictures.open += 1));
          return { ...(await ports.pixels.open(path)), release: () => (pictures.open -= 1) };
        },
      },
    }),
  });
  app.standIns.analyzer.hold();
  await app.fire();
  await analyzing(app);
  for (let frame = 1; frame < 8; frame += 1) await app.fire({ takenAt: MORNING + 100 * frame });
  await until(async () => (await app.core.field.waiting()) === 8);

  app.standIns.analyzer.release();
  await app.idle();
  expect(pictures).toEqual({ decoded: 8, open: 0, most: 3 });
});

test('the models load when a trip starts, and never because of a launch', async () => {
  let loads = 0;
  const app = await startTestCore({
    fixedAnalyzer: false,
    adaptPorts: (ports) => ({
      ...ports,
      inference: { load: () => ports.inference.load().finally(() => (loads += 1)) },
    }),
  });
  await app.idle();
  expect(loads).toBe(0);

  await app.core.trips.start();
  await app.idle();
  expect(loads).toBe(1);

  await (await relaunch(app)).idle();
  expect(loads).toBe(1);
});

test('a picture that ends an old phone at every launch is failed, and the others get thumbnails', async () => {
  const phone = { canAnalyze: false };
  let dataDir = scratchFolder();
  const kills: string[] = [];
  const adaptPorts = (ports: CorePorts): CorePorts => {
    const open = (path: string) => {
      kills.push(leftByKill(dataDir));
      return ports.pixels.open(path);
    };
    return { ...ports, pixels: { ...ports.pixels, open } };
  };
  for (let launch = 1; launch <= 3; launch += 1) {
    const app = await startTestCore({ phone, dataDir, adaptPorts });
    if (launch === 1) await app.fire();
    await app.idle();
    dataDir = kills.pop()!;
  }

  const app = await startTestCore({ phone, dataDir });
  await app.fire();
  expect(await app.photos()).toMatchObject([
    { analysisState: 'failed', error: 'interrupted' },
    { analysisState: 'unsupported', thumbPath: expect.any(String) },
  ]);
});

test('a kill between a bird’s crop and its row leaves no stray file', async () => {
  const first = await startTestCore(NO_LOCATION);
  const { open } = first.ports.pixels;
  let dataDir = '';
  jest.spyOn(first.ports.pixels, 'open').mockImplementation(async (path) => {
    const picture = await open(path);
    const keepImage = () => void (dataDir = leftByKill(first.dataDir));
    return { ...picture, saveJpeg: (...what) => picture.saveJpeg(...what).then(keepImage) };
  });
  await first.shoot();
  const thumbs = () => filesUnder(join(dataDir, 'thumbs')).map((path) => basename(path));
  expect(thumbs()).toHaveLength(2);

  const [photo] = await (await startTestCore({ dataDir, ...NO_LOCATION })).photos();
  const named = [photo!.thumbPath!, photo!.detections[0]!.cropPath!];
  expect(thumbs()).toEqual(named.map((path) => basename(path)));
});
