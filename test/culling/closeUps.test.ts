import sharp from 'sharp';

import { CLOSE_UPS_FOLDER, MOST_CLOSE_UPS } from '@/culling/closeUps';

import { relaunch, startTestCore } from '../support/testCore';

it('cuts a close-up in the upright picture’s own pixels', async () => {
  const { core, ports, shoot } = await startTestCore();
  const photo = await shoot({ width: 1200, height: 800, orientation: 6 });
  const region = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };
  const path = await core.viewer.closeUp({ photoId: photo.id, region });

  const read = (file: string | null) =>
    sharp(ports.files.nativePath(`${file}`))
      .greyscale()
      .raw();
  const cut = await read(path).toBuffer({ resolveWithObject: true });
  const part = { left: 200, top: 300, width: 400, height: 300 };
  const original = await read(photo.picturePath).autoOrient().extract(part).toBuffer();
  const error = cut.data.reduce((sum, grey, at) => sum + Math.abs(grey - (original[at] ?? 0)), 0);
  expect(cut.info).toMatchObject({ width: part.width, height: part.height });
  expect(error / original.length).toBeLessThan(3);
});

it('keeps only the latest used, starts empty, and gives null for a picture that is gone', async () => {
  const app = await startTestCore();
  const { files } = app.ports;
  const { id: photoId, picturePath } = await app.shoot({ width: 200 });
  const cut = (step: number, { core } = app) =>
    core.viewer.closeUp({ photoId, region: { x: step / 100, y: 0, w: 0.1, h: 0.1 } });

  const [first, second] = [await cut(0), await cut(1)];
  expect(await cut(0)).toBe(first);
  for (let step = 2; step <= MOST_CLOSE_UPS; step += 1) await cut(step);
  const kept = (await files.list(CLOSE_UPS_FOLDER)).map((file) => file.path);
  expect(kept).toHaveLength(MOST_CLOSE_UPS);
  expect(kept).toContain(first);
  expect(kept).not.toContain(second);

  await files.remove(`${picturePath}`);
  expect(await cut(0, await relaunch(app))).toBeNull();
  expect(await files.stat(CLOSE_UPS_FOLDER)).toBeNull();
});
