import sharp, { type Sharp } from 'sharp';

import type { Picture } from '@/ports/pixels';

import { samplePath } from '../../dev/samples/shots';
import { afterTest } from '../support/cleanups';
import { RIGS } from './rigs';

const photo = () => sharp(samplePath('common-kingfisher')).resize(300, 200, { fit: 'fill' }).jpeg();
const whole = ({ width, height }: Picture) => ({ x: 0, y: 0, w: width, h: height });

function meanDifference(actual: Uint8Array, wanted: ArrayLike<number>): number {
  expect(actual.length).toBe(wanted.length);
  return actual.reduce((sum, byte, at) => sum + Math.abs(byte - wanted[at]!), 0) / actual.length;
}

describe.each(RIGS)('pixels on $name', ({ open }) => {
  async function openPicture(image: Sharp) {
    const { files, pixels } = (await open()).ports;
    const bytes = await image.toBuffer();
    await files.write('photo', bytes);
    const picture = await pixels.open('photo');
    afterTest(picture.release);
    return { files, picture, upright: sharp(bytes).autoOrient() };
  }

  test.each([1, 6, 7])('a region is upright R, G, B in orientation %i', async (orientation) => {
    const { picture, upright } = await openPicture(photo().withMetadata({ orientation }));
    expect([picture.width, picture.height]).toEqual(orientation < 5 ? [300, 200] : [200, 300]);
    const size = { width: 71, height: 50 };
    const view = await picture.rgb({ x: 90, y: 40, w: 71, h: 50 }, size);
    const wanted = upright.extract({ left: 90, top: 40, ...size });
    expect(meanDifference(view, await wanted.raw().toBuffer())).toBeLessThan(0.5);
    expect(view.buffer.byteLength).toBe(71 * 50 * 3);
  });

  test.each([
    { width: 32, height: 64 },
    { width: 448, height: 224 },
  ])('the frame is stretched to $width by $height', async (size) => {
    const { picture, upright } = await openPicture(photo());
    const wanted = await upright
      .resize({ ...size, fit: 'fill' })
      .raw()
      .toBuffer();
    expect(meanDifference(await picture.rgb(whole(picture), size), wanted)).toBeLessThan(4);
  });

  test('a strong shrink blends fine stripes into grey', async () => {
    const raw = { width: 3200, height: 16, channels: 3 } as const;
    const stripes = Buffer.alloc(3200 * 16 * 3, Buffer.from([0, 0, 0, 255, 255, 255]));
    const { picture } = await openPicture(sharp(stripes, { raw }).jpeg());
    const view = await picture.rgb({ x: 0, y: 0, w: 3001, h: 16 }, { width: 224, height: 2 });
    expect(meanDifference(view, Buffer.alloc(view.length, 128))).toBeLessThan(5);
  });

  test('a wide-gamut photo gives sRGB', async () => {
    const background = { r: 220, g: 40, b: 20 };
    const red = sharp({ create: { width: 32, height: 32, channels: 3, background } });
    const { picture } = await openPicture(red.withIccProfile('p3').jpeg());
    const colour = await picture.rgb(whole(picture), { width: 1, height: 1 });
    expect(meanDifference(colour, [220, 40, 20])).toBeLessThan(4);
  });

  test('a saved JPEG is upright and has no metadata', async () => {
    const { picture, files } = await openPicture(photo().withMetadata({ orientation: 6 }));
    await picture.saveJpeg(whole(picture), { width: 100, height: 150 }, 'new/folder/small.jpg');
    const saved = await sharp(files.nativePath('new/folder/small.jpg')).metadata();
    expect(saved).toMatchObject({ format: 'jpeg', width: 100, height: 150 });
    expect(saved.exif).toBeUndefined();
  });

  test('a foreign file, a missing one and a released picture are refused', async () => {
    const { files, pixels } = (await open()).ports;
    await files.write('notes', 'not a photo');
    await files.write('photo', await photo().toBuffer());
    await expect(pixels.open('notes')).rejects.toBeDefined();
    await expect(pixels.open('gone')).rejects.toBeDefined();
    const picture = await pixels.open('photo');
    picture.release();
    await expect(picture.rgb(whole(picture), picture)).rejects.toThrow('released');
  });
});
