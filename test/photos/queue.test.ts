import { cpSync } from 'node:fs';

import { scratchFolder } from '../support/cleanups';
import { MORNING, relaunch, startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';

const analyzing = (app: TestCore) => until(() => app.standIns.analyzer.seen.length > 0);

/** The data folder as a kill at this moment would leave it. */
function snapshot(app: TestCore): string {
  const copy = scratchFolder();
  cpSync(app.dataDir, copy, { recursive: true });
  return copy;
}

test('the newest run of frames is analysed first, each run in capture order', async () => {
  const app = await startTestCore();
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
  expect(app.errors.splice(0)).toEqual([failure]);
  expect((await app.shoot()).analysisState).toBe('done');

  app.standIns.analyzer.script(failed.name, [{}]);
  await app.core.photos.retry([failed.id]);
  await app.idle();
  expect(await app.core.photos.get(failed.id)).toMatchObject({ analysisState: 'done' });
});

test('an interrupted analysis is tried again, and the third interruption fails the photo', async () => {
  const first = await startTestCore();
  const { standIns } = first;
  standIns.analyzer.hold();
  await first.fire();

  let app = first;
  for (let kill = 1; kill <= 3; kill += 1) {
    await until(() => standIns.analyzer.seen.length === kill);
    app = await startTestCore({ dataDir: snapshot(app), standIns });
  }
  expect(await app.photos()).toMatchObject([{ analysisState: 'failed', error: 'interrupted' }]);
});
