import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { until } from '../support/until';
import { FILES, hostPack, noise, PACK_BYTES, writePack } from './support/hostedPack';
import { intact, openModels } from './support/openModels';

const PARTS = ['backbone.onnx.0', 'backbone.onnx.1', 'backbone.onnx.2'];

async function installedModels() {
  const host = await hostPack();
  const models = await openModels({ fileHostUrl: host.url });
  await models.downloadToEnd();
  host.takeRequests();
  const pathOf = (name: string) => join(models.dataDir, models.installed()?.folder ?? '', name);
  return { host, models, pathOf };
}

test('asks for nothing until the user agrees, then fetches each file once', async () => {
  const host = await hostPack();
  const models = await openModels({ fileHostUrl: `${host.url}/` });
  models.standIns.network.set({ type: 'wifi' });
  models.standIns.phone.wake();
  await models.pause();
  expect(await models.status()).toEqual({
    state: 'absent',
    doneBytes: 0,
    totalBytes: null,
    installed: null,
  });
  expect(host.requests).toEqual([]);

  await Promise.all([models.download(), models.download()]);
  expect(await models.settled()).toEqual({
    state: 'ready',
    doneBytes: PACK_BYTES,
    totalBytes: PACK_BYTES,
    installed: { version: 'v1', bytes: PACK_BYTES, speciesCount: 12 },
  });
  expect(host.takeRequests()).toEqual(['heads.onnx', ...PARTS, 'labels.json']);
  expect(models.stored()).toEqual(intact());
  expect(models.settings.current()).toMatchObject({ modelVersion: 'v1', modelsWanted: false });
  expect(models.installed()).toBe(models.installed());
});

test('a later launch is ready with no request', async () => {
  const { host, models } = await installedModels();
  await models.close();
  const again = await openModels({ fileHostUrl: host.url, dataDir: models.dataDir });
  expect((await again.downloadToEnd()).state).toBe('ready');
  expect(host.requests).toEqual([]);
});

test('waits for Wi-Fi, keeps its progress when Wi-Fi goes, and takes mobile data once allowed', async () => {
  const host = await hostPack();
  const models = await openModels({ fileHostUrl: host.url, network: { type: 'cellular' } });
  expect((await models.downloadToEnd()).state).toBe('waitingForWifi');
  expect(host.requests).toEqual([]);

  host.setFault('stall');
  models.standIns.network.set({ type: 'wifi' });
  await models.reaches(8000);
  models.standIns.network.set({ type: 'cellular' });
  expect(await models.settled()).toMatchObject({ state: 'waitingForWifi', doneBytes: 8000 });

  host.setFault('none');
  await models.settings.update({ wifiOnly: false });
  await until(models.installed);
  expect(host.takeRequests().slice(0, 2)).toEqual(['heads.onnx', 'heads.onnx bytes=8000-']);
});

test('a pause outlasts a relaunch and a change of network', async () => {
  const host = await hostPack();
  host.setFault('stall');
  const models = await openModels({ fileHostUrl: host.url });
  await models.download();
  await models.reaches(8000);
  await models.pause();
  models.standIns.network.set({ type: 'wifi' });
  await models.close();

  host.setFault('none');
  const again = await openModels({ fileHostUrl: host.url, dataDir: models.dataDir });
  expect(await again.status()).toMatchObject({
    state: 'paused',
    doneBytes: 8000,
    totalBytes: PACK_BYTES,
  });
  expect(host.takeRequests()).toEqual(['heads.onnx']);
  expect((await again.downloadToEnd()).state).toBe('ready');
});

test('an unsupported phone downloads nothing', async () => {
  const host = await hostPack();
  const models = await openModels({ fileHostUrl: host.url, phone: { canAnalyze: false } });
  expect((await models.downloadToEnd()).state).toBe('unsupported');
  expect(host.requests).toEqual([]);
});

test('a pack that the entry point hands in is ready, and is never fetched or removed', async () => {
  const host = await hostPack();
  const models = await openModels({ fileHostUrl: host.url, packDir: host.packDir });
  await models.redownload();
  await models.remove();
  expect((await models.status()).state).toBe('ready');
  expect(models.installed()?.folder).toBe(host.packDir);
  expect(host.requests).toEqual([]);
});

test('the old models stay in use until the new ones are whole, and unchanged files are reused', async () => {
  const { host, models } = await installedModels();
  const old = models.installed();
  const newer = { ...FILES, 'labels.json': noise('more labels', 6000) };
  writePack(host.packDir, 'v2', newer);

  host.setFault('wrongBytes');
  await models.redownload();
  expect(await models.settled()).toMatchObject({ state: 'failed', installed: { version: 'v1' } });
  expect(models.installed()).toBe(old);
  expect(models.settings.current().modelVersion).toBe('v1');
  expect(models.stored()).toEqual(expect.arrayContaining(intact()));

  host.setFault('none');
  expect(await models.downloadToEnd()).toMatchObject({ state: 'ready', totalBytes: 72_000 });
  expect(new Set(host.takeRequests())).toEqual(new Set(['labels.json']));
  expect(models.settings.current().modelVersion).toBe('v2');
  expect(models.stored()).toEqual(intact(newer));
});

test('a redownload fetches only the file that has gone bad', async () => {
  const { host, models, pathOf } = await installedModels();
  const before = models.installed();
  writeFileSync(pathOf('heads.onnx'), noise('rot', 16_000));
  await models.redownload();
  expect((await models.settled()).state).toBe('ready');
  expect(host.takeRequests()).toEqual(['heads.onnx']);
  expect(models.stored()).toEqual(intact());
  expect(models.installed()).not.toBe(before);
});

test('giving up a redownload that never began leaves the models ready', async () => {
  const { host, models } = await installedModels();
  host.setFault('unavailable');
  await models.redownload();
  expect((await models.settled()).state).toBe('failed');
  await models.pause();
  expect((await models.status()).state).toBe('ready');
});

test('a file that has vanished is noticed at launch and fetched alone', async () => {
  const { host, models, pathOf } = await installedModels();
  await models.close();
  rmSync(pathOf('labels.json'));
  const again = await openModels({ fileHostUrl: host.url, dataDir: models.dataDir });
  expect(await again.status()).toMatchObject({ state: 'paused', installed: null });
  expect(again.settings.current().modelVersion).toBeNull();
  expect((await again.downloadToEnd()).state).toBe('ready');
  expect(host.takeRequests()).toEqual(['labels.json']);
});

test('removing deletes the models and a download under way', async () => {
  const { host, models } = await installedModels();
  writePack(host.packDir, 'v2', { ...FILES, 'heads.onnx': noise('new heads', 16_000) });
  host.setFault('stall');
  await models.redownload();
  await models.reaches(8000);
  await models.remove();
  expect(await models.status()).toMatchObject({ state: 'absent', doneBytes: 0, installed: null });
  expect(models.settings.current()).toMatchObject({ modelVersion: null, modelsWanted: false });
  expect(models.stored()).toEqual([]);
});

test('a slow download reports rising progress', async () => {
  const host = await hostPack();
  host.setFault('slow');
  const models = await openModels({ fileHostUrl: host.url });
  const reported: number[] = [];
  await models.download();
  models.context.events.onChanged(['models'], async () =>
    reported.push((await models.status()).doneBytes),
  );

  await until(() => new Set(reported).size >= 2);
  host.setFault('none');
  await models.settled();
  expect(reported).toEqual([...reported].sort((a, b) => a - b));
  expect(reported[0]).toBeLessThan(PACK_BYTES);
  expect(reported.at(-1)).toBe(PACK_BYTES);
});
