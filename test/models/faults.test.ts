import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { STALL_MS } from '@/models/hostClient';
import { MANIFEST_NAME } from '@/models/manifest';
import type { CorePorts } from '@/ports/core';

import { leftByKill, scratchFolder } from '../support/cleanups';
import { until } from '../support/until';
import { FILES, hostPack, md5, noise, PACK_BYTES, writePack } from './support/hostedPack';
import { intact, openModels } from './support/openModels';

async function setUp() {
  const host = await hostPack();
  return { host, models: await openModels({ fileHostUrl: host.url }) };
}

test.each([
  ['notFound', 'notFound'],
  ['unavailable', 'hostBusy'],
  ['wrongBytes', 'damaged'],
] as const)(
  'the fault %s fails as %s, keeps nothing bad, and Retry recovers',
  async (fault, reason) => {
    const { host, models } = await setUp();
    host.setFault(fault);
    expect(await models.downloadToEnd()).toMatchObject({ state: 'failed', reason, doneBytes: 0 });
    expect(models.settings.current().modelVersion).toBeNull();
    expect(models.stored()).toEqual([]);

    host.setFault('none');
    expect((await models.downloadToEnd()).state).toBe('ready');
    expect(models.stored()).toEqual(intact());
  },
);

test('a link that keeps dropping is retried a few times, and Retry goes on from there', async () => {
  const { host, models } = await setUp();
  host.setFault('drop');
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'unreachable', doneBytes: 15_000 });
  expect(host.takeRequests()).toHaveLength(4);

  host.setFault('unavailable');
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'hostBusy', doneBytes: 15_000 });

  host.setFault('none');
  expect((await models.downloadToEnd()).state).toBe('ready');
  expect(host.takeRequests()[0]).toBe('heads.onnx bytes=15000-');
});

test.each(['none', 'ignoreRange'] as const)(
  'a stalled request is made again (host: %s)',
  async (next) => {
    const { host, models } = await setUp();
    host.setFault('stall');
    await models.download();
    await models.reaches(8000);
    host.setFault(next);
    models.standIns.clock.advance(STALL_MS);
    expect((await models.settled()).state).toBe('ready');
    expect(host.takeRequests().slice(0, 3)).toEqual([
      'heads.onnx',
      'heads.onnx bytes=8000-',
      'backbone.onnx.0',
    ]);
    expect(models.stored()).toEqual(intact());
  },
);

test('a failed download goes on by itself when the app comes back to the front', async () => {
  const { host, models } = await setUp();
  host.setFault('unavailable');
  await models.downloadToEnd();
  host.setFault('none');
  models.standIns.phone.wake({ suspended: true });
  await until(models.installed);
  expect((await models.settled()).state).toBe('ready');
});

test('one bad part is all that is fetched again', async () => {
  const { host, models } = await setUp();
  const spoilt = Buffer.from(FILES['backbone.onnx']).fill(0, 25_000, 25_010);
  writeFileSync(join(host.packDir, 'backbone.onnx'), spoilt);
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'damaged', doneBytes: 36_000 });

  writePack(host.packDir);
  host.takeRequests();
  await models.downloadToEnd();
  expect(host.takeRequests()).toEqual(['backbone.onnx.1', 'backbone.onnx.2', 'labels.json']);
  expect(models.stored()).toEqual(intact());
});

test('a file that is longer than published is refused', async () => {
  const { host, models } = await setUp();
  writeFileSync(join(host.packDir, 'heads.onnx'), noise('long', 2_000_000));
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'damaged', doneBytes: 0 });
  expect(models.stored()).toEqual([]);
});

test('good parts that do not make the published file are refused', async () => {
  const { host, models } = await setUp();
  const files = host.manifest.files.map((file) => (file.parts ? { ...file, md5: md5('') } : file));
  writeFileSync(join(host.packDir, MANIFEST_NAME), JSON.stringify({ ...host.manifest, files }));
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'damaged', installed: null });
});

test("a hotel's sign-in page in place of the manifest is refused", async () => {
  const models = await openModels({
    fileHostUrl: (await hostPack()).url,
    adaptPorts: ({ files, ...ports }) => ({
      ...ports,
      files: { ...files, download: (_url, to) => files.write(to, '<html>Sign in</html>') },
    }),
  });
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'damaged' });
  expect(models.stored()).toEqual([]);
});

test('says whether it is the host, the network or the build that is missing', async () => {
  const { host, models } = await setUp();
  await host.close();
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'unreachable' });
  await models.pause();
  models.standIns.network.set({ type: 'none' });
  await models.settings.update({ wifiOnly: false });
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'offline' });

  const hostless = await openModels({ fileHostUrl: null });
  expect(await hostless.downloadToEnd()).toMatchObject({ reason: 'noHost' });
});

test('fetches no file unless the whole pack fits beside the reserve', async () => {
  const { host, models } = await setUp();
  models.standIns.storage.setFreeBytes(200_000_000 + PACK_BYTES - 1);
  expect(await models.downloadToEnd()).toMatchObject({ reason: 'noSpace', totalBytes: PACK_BYTES });
  expect(host.takeRequests()).toEqual([]);
  models.standIns.storage.setFreeBytes(200_000_000 + 2 * PACK_BYTES);
  expect((await models.downloadToEnd()).state).toBe('ready');
});

test('killed at any step, the next launch finishes without fetching anything twice', async () => {
  const host = await hostPack();
  const dataDir = scratchFolder();
  const kills: { dataDir: string; fetched: string[] }[] = [];

  /** What a kill at this moment would leave on the phone. */
  function keepImage(): void {
    if (host.requests.length === 0) return;
    kills.push({ dataDir: leftByKill(dataDir), fetched: host.requests.map(({ name }) => name) });
  }

  const watched = ({ files, sql, ...ports }: CorePorts): CorePorts => ({
    ...ports,
    sql: { ...sql, run: (...args) => sql.run(...args).finally(keepImage) },
    files: {
      ...files,
      download: (...args) => files.download(...args).finally(keepImage),
      move: (...args) => files.move(...args).finally(keepImage),
      remove: (...args) => files.remove(...args).finally(keepImage),
      async append(path, content) {
        await files.append(path, content.slice(0, 777)).finally(keepImage);
        await files.append(path, content.slice(777)).finally(keepImage);
      },
    },
  });

  await (await openModels({ fileHostUrl: host.url, dataDir, adaptPorts: watched })).downloadToEnd();
  host.takeRequests();
  expect(kills.length).toBeGreaterThan(20);

  for (const kill of kills) {
    const models = await openModels({ fileHostUrl: host.url, dataDir: kill.dataDir });
    expect((await models.settled()).state).toBe('ready');
    expect(models.stored()).toEqual(intact());
    expect(models.settings.current().modelVersion).toBe('v1');
    expect(host.takeRequests().filter((name) => kill.fetched.includes(name))).toEqual([]);
    await models.close();
  }
});

test('killed in mid-file, the next launch goes on from that byte unasked', async () => {
  const { host, models } = await setUp();
  host.setFault('stall');
  await models.download();
  await models.reaches(8000);
  const dataDir = leftByKill(models.dataDir);

  host.setFault('none');
  const again = await openModels({ fileHostUrl: host.url, dataDir });
  expect(await again.status()).toMatchObject({ state: 'downloading', doneBytes: 8000 });
  expect((await again.settled()).state).toBe('ready');
  expect(host.takeRequests()[1]).toBe('heads.onnx bytes=8000-');
});
