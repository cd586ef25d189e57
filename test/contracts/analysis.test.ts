import { createCore } from '@/core';

import { sendShots } from '../../dev/camera/testCamera';
import { startFileHost } from '../../dev/fileHost/fileHost';
import { STARTER_PACK_DIR } from '../../dev/node/pack';
import { sampleShot } from '../../dev/samples/shots';
import { afterTest } from '../support/cleanups';
import { until } from '../support/until';
import { NODE, PHONES, type Rig } from './rigs';

/** A first launch: downloads the models, then takes one shot from a camera. */
async function firstShot({ ports }: Rig, fileHostUrl: string, bytes: Uint8Array) {
  const { core, idle, close } = await createCore({ ...ports, fileHostUrl });
  afterTest(close);
  await core.models.download();
  await until(async () => /ready|failed/.test((await core.models.status()).state));
  expect(await core.models.status()).not.toHaveProperty('reason');
  await core.camera.listen();
  await sendShots(await core.camera.login(), [{ name: 'IMG_0001.JPG', bytes }]);
  await idle();
  const [photo] = await core.photos.load(await core.photos.ids());
  expect(await ports.files.stat(photo!.thumbPath!)).not.toBeNull();
  await close();
  return photo!.detections[0]!;
}

test('the whole core names and scores a shot alike on every set of adapters', async () => {
  const host = await startFileHost({ packDir: STARTER_PACK_DIR });
  afterTest(host.close);
  const shot = await sampleShot('scarlet-macaw', { width: 2400, orientation: 6 });
  const inNode = await firstShot(await NODE.open(), host.url, shot);
  expect(inNode.commonName).toBe('Scarlet Macaw');

  for (const { open } of PHONES) {
    const onPhone = await firstShot(await open(), host.url, shot);
    expect(onPhone.taxonId).toBe(inNode.taxonId);
    expect(Math.abs(onPhone.sharpness - inNode.sharpness)).toBeLessThan(0.1);
  }
});
