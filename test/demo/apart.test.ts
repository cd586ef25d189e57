import { readFileSync } from 'node:fs';

import { CLOSE_UPS_FOLDER } from '@/culling/closeUps';
import type { CorePorts } from '@/ports/core';

import { stamp } from '../../dev/samples/shots';
import { importCard, writeCard } from '../imports/support/cards';
import { HERON, KINGFISHER, MALLARD } from '../support/species';
import { relaunch, startTestCore } from '../support/testCore';
import { until } from '../support/until';
import { everything } from './traces';

/** The copy of the squirrel's picture ends as the test says. */
const withSquirrel = (end: () => Promise<void>) => (ports: CorePorts) => ({
  ...ports,
  assets: {
    async copy(name: string, to: string) {
      await ports.assets.copy(name, to);
      if (name.endsWith('squirrel-1.jpg')) await end();
    },
  },
});

test('the demo is silent, is never analysed, and takes no first from a real bird', async () => {
  const { core, idle, shoot, events, standIns } = await startTestCore();
  await core.settings.update({ announce: true });
  const open = await core.trips.start();
  const [demo, again] = await Promise.all([core.demo.load(), core.demo.load()]);
  expect([again.id, await core.analysis.redo(demo.id)]).toEqual([demo.id, 0]);
  await idle();
  expect(events.filter(({ type }) => type !== 'changed')).toEqual([]);
  expect([standIns.analyzer.seen, await core.firsts.entry(KINGFISHER)]).toEqual([[], null]);

  const photo = await shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.6 }] });
  expect([photo.takenAt < demo.endedAt!, photo.tripId]).toEqual([true, open.id]);
  expect(standIns.speech.lines).toEqual(['Possible lifer: Common Kingfisher, score 60.']);
});

test('files with a demo frame’s very bytes, or its name and time, are imported as the user’s own', async () => {
  const app = await startTestCore();
  const demo = await app.core.demo.load();
  const frames = await app.photos();
  const { name, filePath, takenAt, utcOffsetMin } = frames[0]!;
  const bytes = readFileSync(app.ports.files.nativePath(filePath));
  const sameShot = stamp(bytes, { takenAt, utcOffsetMin });
  await importCard(app, writeCard({ [`a/${name}`]: bytes, [`b/${name}`]: sameShot }));

  const all = await app.photos();
  expect(all.filter(({ tripId }) => tripId === demo.id)).toEqual(frames);
  expect(all).toHaveLength(frames.length + 2);
});

test('however it was used, removing the demo leaves every row and file as before', async () => {
  const app = await startTestCore({ location: { permission: 'denied' } });
  const { core, ports } = app;
  await app.shoot({ birds: [{ taxonId: KINGFISHER }, { taxonId: HERON }] });
  await core.firsts.confirm(KINGFISHER);
  const before = await everything(app);

  const { id: tripId } = await core.demo.load();
  const [photoId = ''] = await core.journal.photoIds({ tripId });
  const birdsOf = (taxonId: number) => core.journal.groupBirds({ tripId, taxonId });
  await core.marks.set([{ photoId, mark: 'pick' }]);
  await core.names.correct({ ...(await birdsOf(KINGFISHER)), taxonId: MALLARD });
  await core.names.correct({ ...(await birdsOf(HERON)), taxonId: null });
  await core.viewer.closeUp({ photoId, region: { x: 0, y: 0, w: 0.5, h: 0.5 } });
  expect((await everything(app)).rows.lifeEntries).toEqual(before.rows.lifeEntries);

  await core.removal.trip(tripId);
  await until(async () => (await ports.files.list(CLOSE_UPS_FOLDER)).length === 0);
  expect(await everything(app)).toEqual(before);
});

test('loaded again at once after its removal, the demo has all its files', async () => {
  const app = await startTestCore();
  const { id } = await app.core.demo.load();
  const { files } = await everything(app);
  await app.core.removal.trip(id);
  await app.core.demo.load();
  expect((await everything(app)).files).toHaveLength(files.length);
});

test('a load that fails leaves nothing, and can be tried again', async () => {
  const end = jest.fn(async () => {}).mockRejectedValueOnce(new Error('The disk is full.'));
  const app = await startTestCore({ adaptPorts: withSquirrel(end) });
  const before = await everything(app);
  await expect(app.core.demo.load()).rejects.toThrow('full');
  expect(await everything(app)).toEqual(before);
  expect(await app.core.demo.load()).toMatchObject({ isDemo: true });
});

test('the next launch clears away a load that was cut off', async () => {
  const never = jest.fn(() => new Promise<void>(() => {}));
  const app = await startTestCore({ adaptPorts: withSquirrel(never) });
  const copy = jest.spyOn(app.ports.assets, 'copy');
  const before = await everything(app);
  void app.core.demo.load();
  await until(() => never.mock.calls.length > 0);
  await until(async () => (await everything(app)).files.length === copy.mock.calls.length);

  expect(await everything(await relaunch(app))).toEqual(before);
});
