import sharp from 'sharp';

import { readUprightPreview } from '@/photos/reader/embeddedJpeg';

import { buildCr3 } from '../support/cameraFiles/boxes';
import { cameraJpeg } from '../support/cameraFiles/jpeg';
import { cameraRaw } from '../support/cameraFiles/raw';
import { factsOf, sourceOf } from '../support/cameraFiles/source';
import { noise, noiseJpeg, RAW_TYPES } from './pictures';

const SENSOR = Buffer.alloc(64);
const SPOT = { x: 0.25, y: 0.125 };

function plain(width: number, height: number, background: string) {
  return { create: { width, height, background, channels: 3 } } as const;
}

/** Black, with a white patch at `SPOT`. */
let spotted: Buffer;
beforeAll(async () => {
  const patch = { input: plain(16, 16, 'white'), left: 16, top: 0 };
  spotted = await sharp(plain(96, 64, 'black'))
    .composite([patch])
    .jpeg()
    .toBuffer();
});

async function previewOf(raw: Uint8Array): Promise<Buffer> {
  return Buffer.from((await readUprightPreview(sourceOf(raw), await factsOf(raw))) ?? []);
}

test.each(RAW_TYPES)('the preview of a portrait %s is a portrait', async (type) => {
  const preview = await previewOf(cameraRaw(type, spotted, { orientation: 8 }));
  const { info } = await sharp(preview).autoOrient().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 64, height: 96 });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'in orientation %i the focus point lies where a decoder shows its subject',
  async (orientation) => {
    const raw = cameraRaw('cr2', spotted, { orientation, focus: SPOT });
    const { x, y } = (await factsOf(raw)).focusPoint ?? { x: NaN, y: NaN };
    const shown = sharp(await previewOf(raw)).autoOrient();
    const { data, info } = await shown.greyscale().raw().toBuffer({ resolveWithObject: true });
    const pixel = data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)];
    expect(pixel).toBeGreaterThan(200);
  },
);

test('the preview keeps its pixels and colour profile, and none of its own metadata', async () => {
  const profiled = await sharp(spotted).withIccProfile('p3').jpeg().toBuffer();
  const tagged = cameraJpeg(profiled, { orientation: 3, position: { lat: 52, lon: 6 } });
  const preview = await previewOf(cameraRaw('nef', tagged, { orientation: 6 }));

  const { orientation, exif, icc } = await sharp(preview).metadata();
  expect(orientation).toBe(6);
  expect(exif).toHaveLength(32);
  expect(preview.includes('Canon')).toBe(false);
  expect(icc).toEqual((await sharp(profiled).metadata()).icc);
  expect(await sharp(preview).raw().toBuffer()).toEqual(await sharp(profiled).raw().toBuffer());
});

test('the largest preview is the one with most pixels, not most bytes', async () => {
  const wide = await sharp(plain(300, 200, 'grey'))
    .jpeg()
    .toBuffer();
  const heavy = await noiseJpeg(150, 100);
  expect(heavy.length).toBeGreaterThan(wide.length);
  expect((await factsOf(buildCr3(wide, {}, SENSOR, heavy))).preview?.width).toBe(300);
  expect((await factsOf(buildCr3(heavy, {}, SENSOR, wide))).preview?.width).toBe(300);
});

test('a smaller preview stands in for one that is cut or is no JPEG', async () => {
  const cut = buildCr3(await noiseJpeg(300, 200), {}, SENSOR, spotted).subarray(0, -100);
  expect((await factsOf(cut)).preview?.width).toBe(96);
  expect((await factsOf(buildCr3(noise(900), {}, SENSOR, spotted))).preview?.width).toBe(96);
});

test('sensor data coded as JPEG is no preview', async () => {
  const lossy = await noiseJpeg(300, 200);
  const lossless = Buffer.from(lossy);
  lossless[lossless.indexOf(Buffer.from([0xff, 0xc0])) + 1] = 0xc3;
  expect((await factsOf(cameraRaw('dng', spotted, {}, lossy))).preview?.width).toBe(96);
  expect((await factsOf(buildCr3(lossless, {}, SENSOR, spotted))).preview?.width).toBe(96);
});

test('there is none to read when the file has none, or has shrunk since', async () => {
  expect(await readUprightPreview(sourceOf(spotted), await factsOf(spotted))).toBeNull();
  const raw = cameraRaw('nef', spotted, {}, SENSOR);
  expect(await readUprightPreview(sourceOf(raw.subarray(0, -70)), await factsOf(raw))).toBeNull();
});
