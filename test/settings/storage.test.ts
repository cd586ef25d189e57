import { statSync } from 'node:fs';
import { join } from 'node:path';

import { TYPICAL_EXTRA_BYTES } from '@/storage/usageService';
import { MINUTE } from '@/utils/time';

import { exposure, filesUnder, importCard, writeCard } from '../imports/support/cards';
import { FILES, hostPack, noise, PACK_BYTES, writePack } from '../models/support/hostedPack';
import { MORNING, startTestCore } from '../support/testCore';
import { until } from '../support/until';

const bytesUnder = (folder: string) =>
  filesUnder(folder).reduce((sum, path) => sum + statSync(join(folder, path)).size, 0);

test('photos weigh what lies on the disk: JPEGs, RAWs with their previews, and previews alone', async () => {
  const app = await startTestCore({ freeBytes: 5e9 });
  const shot = (minutes: number) => exposure(MORNING + minutes * MINUTE);
  const pair = await shot(0);
  await importCard(
    app,
    writeCard({ 'A.JPG': pair.jpeg, 'A.NEF': pair.raw, 'B.NEF': (await shot(1)).raw }),
  );
  await importCard(app, writeCard({ 'C.NEF': (await shot(2)).raw }), { previewsOnly: true });

  const photos = bytesUnder(join(app.dataDir, 'photos')) + 3 * TYPICAL_EXTRA_BYTES;
  expect(await app.core.storage.usage()).toMatchObject({
    photoCount: 3,
    bytes: { photos, free: 5e9 },
  });

  for (const { tripId } of await app.photos()) await app.core.removal.trip(tripId);
  expect(await app.core.storage.usage()).toMatchObject({ photoCount: 0, bytes: { photos: 0 } });
});

test('an unfinished update counts beside the models in use, until it is given up', async () => {
  const host = await hostPack();
  const { core, dataDir } = await startTestCore({ packDir: undefined, fileHostUrl: host.url });
  const reaches = (state: string) =>
    until(async () => (await core.models.status()).state === state);
  const counted = async () => (await core.storage.usage()).bytes.models;
  await core.models.download();
  await reaches('ready');
  expect(await counted()).toBe(PACK_BYTES);

  writePack(host.packDir, 'v2', { ...FILES, 'labels.json': noise('newer', 4_000) });
  host.setFault('wrongBytes');
  await core.models.redownload();
  await reaches('failed');
  expect(await counted()).toBeGreaterThan(PACK_BYTES);

  await core.models.cancel();
  expect(await core.models.status()).toMatchObject({
    state: 'ready',
    installed: { version: 'v1' },
  });
  expect([await counted(), bytesUnder(join(dataDir, 'models'))]).toEqual([PACK_BYTES, PACK_BYTES]);
});
