import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import sharp from 'sharp';

import type { Picture } from '@/ports/pixels';

import { createNodeFiles } from '../../dev/node/files';
import { createNodePixels } from '../../dev/node/pixels';
import { segment, withSegment } from '../support/cameraFiles/jpeg';
import { ascii, buildTiff, pointerTo } from '../support/cameraFiles/tiff';
import { scratchFolder } from '../support/cleanups';
import { editFrame } from '../support/faults';
import { kingfisher } from './birds';

async function open(content: Uint8Array) {
  const files = createNodeFiles(scratchFolder());
  await files.write('photo', content);
  return { files, picture: await createNodePixels(files).open('photo') };
}

const photo = async (width = 300, height = 200) =>
  editFrame(await kingfisher.load())
    .resize(width, height, { fit: 'fill' })
    .jpeg();

/** A picture of this side takes the decoder for camera frames. */
const LARGE = 2500;

const plain = (r: number, g: number, b: number, side = 32) =>
  sharp({ create: { width: side, height: side, channels: 3, background: { r, g, b } } }).jpeg();

const whole = ({ width, height }: Picture) => ({ x: 0, y: 0, w: width, h: height });

const colourAt = (picture: Picture, x: number, y: number) =>
  picture.rgb({ x, y, w: 4, h: 4 }, { width: 1, height: 1 });

function difference(actual: Uint8Array, wanted: ArrayLike<number>): number {
  expect(actual.length).toBe(wanted.length);
  return (
    actual.reduce((sum, byte, at) => sum + Math.abs(byte - (wanted[at] ?? 0)), 0) / actual.length
  );
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'any region is upright in orientation %i',
  async (orientation) => {
    const jpeg = await (await photo()).withMetadata({ orientation }).toBuffer();
    const { picture } = await open(jpeg);
    expect([picture.width, picture.height]).toEqual(orientation < 5 ? [300, 200] : [200, 300]);

    const [start, length] = [fc.nat(100), fc.integer({ min: 1, max: 100 })];
    const regions = fc.record({ x: start, y: start, w: length, h: length });
    await fc.assert(
      fc.asyncProperty(regions, async (region) => {
        const size = { width: region.w, height: region.h };
        const wanted = sharp(jpeg)
          .autoOrient()
          .extract({ left: region.x, top: region.y, ...size });
        expect(
          difference(await picture.rgb(region, size), await wanted.raw().toBuffer()),
        ).toBeLessThan(0.5);
      }),
      { seed: 1, numRuns: 6 },
    );
  },
);

test('small views of a large turned frame are true, each in a buffer of its own', async () => {
  const jpeg = await (await photo(3600, 2400)).withMetadata({ orientation: 8 }).toBuffer();
  const { picture } = await open(jpeg);
  const size = { width: 224, height: 224 };
  const view = await picture.rgb(whole(picture), size);
  const wanted = sharp(jpeg)
    .autoOrient()
    .resize({ ...size, fit: 'fill' });
  expect(difference(view, await wanted.raw().toBuffer())).toBeLessThan(1.5);
  expect(view.buffer.byteLength).toBe(224 * 224 * 3);

  const corner = await picture.rgb({ x: 900, y: 1800, w: 1500, h: 1800 }, size);
  const cropped = sharp(jpeg)
    .autoOrient()
    .extract({ left: 900, top: 1800, width: 1500, height: 1800 })
    .resize({ ...size, fit: 'fill' });
  expect(difference(corner, await cropped.raw().toBuffer())).toBeLessThan(1.5);
});

test('shrinking blends fine stripes into grey', async () => {
  const [width, height] = [3200, 16];
  const stripes = Buffer.alloc(width * height * 3, Buffer.from([0, 0, 0, 255, 255, 255]));
  const { picture } = await open(
    await editFrame({ data: stripes, width, height }).jpeg().toBuffer(),
  );
  const view = await picture.rgb(whole(picture), { width: 301, height: 2 });
  expect(difference(view, Buffer.alloc(view.length, 128))).toBeLessThan(5);
});

const adobeRgbMark = (bigEndian: boolean) => {
  const exif = { 0x8769: pointerTo({ 0xa005: pointerTo({ 0x0001: ascii('R03') }) }) };
  return segment(0xe1, 'Exif\0\0', buildTiff(exif, { bigEndian }));
};

test('a HEIF is turned once, though both its container and its EXIF say so', async () => {
  // Stored 128 by 64 with a red left half and a blue right one, to be turned clockwise.
  const { picture } = await open(readFileSync(join(__dirname, 'turned.heic')));
  expect([picture.width, picture.height]).toEqual([64, 128]);
  expect(difference(await colourAt(picture, 30, 10), [255, 0, 0])).toBeLessThan(6);
  expect(difference(await colourAt(picture, 30, 110), [0, 0, 255])).toBeLessThan(6);
});

test('a saved JPEG is upright and has no metadata', async () => {
  const { picture, files } = await open(
    await (await photo()).withMetadata({ orientation: 6 }).toBuffer(),
  );
  await picture.saveJpeg(whole(picture), { width: 100, height: 150 }, 'new/folder/small.jpg');
  const saved = await sharp(files.nativePath('new/folder/small.jpg')).metadata();
  expect(saved).toMatchObject({ format: 'jpeg', width: 100, height: 150 });
  expect(saved.exif).toBeUndefined();
});

describe.each([320, LARGE])('at %i pixels a side', (side) => {
  test.each([
    ['grey', () => plain(90, 90, 90, side).toColourspace('b-w'), [90, 90, 90]],
    ['CMYK', () => plain(180, 90, 60, side).toColourspace('cmyk'), [180, 90, 60]],
    ['Display P3', () => plain(220, 40, 20, side).withIccProfile('p3'), [220, 40, 20]],
  ])('a %s JPEG gives sRGB', async (_, make, wanted) => {
    const { picture } = await open(await make().toBuffer());
    expect(difference(await colourAt(picture, 8, 8), wanted)).toBeLessThan(8);
  });

  test.each([false, true])(
    "a camera's Adobe RGB gives sRGB (big-endian: %s)",
    async (bigEndian) => {
      const jpeg = await plain(177, 100, 57, side).toBuffer();
      const { picture } = await open(withSegment(jpeg, adobeRgbMark(bigEndian)));
      expect(difference(await colourAt(picture, 8, 8), [200, 100, 50])).toBeLessThan(5);
    },
  );

  test('a file that is empty, foreign, cut short or broken in the middle is refused', async () => {
    const jpeg = await (await photo(side, side)).toBuffer();
    const half = Math.floor(jpeg.length / 2);
    const broken = Buffer.from(jpeg).fill('ffd9', half, half + 200, 'hex');
    for (const content of [Buffer.alloc(0), Buffer.from('notes'), jpeg.subarray(0, half), broken]) {
      await expect(open(content)).rejects.toHaveProperty('message');
    }
  });

  test('stray bytes between the segments of a whole JPEG do no harm', async () => {
    const stray = Buffer.concat([segment(0xfe, 'note'), Buffer.from([1, 2, 3])]);
    const { picture } = await open(withSegment(await plain(90, 90, 90, side).toBuffer(), stray));
    expect(difference(await colourAt(picture, 8, 8), [90, 90, 90])).toBeLessThan(2);
  });
});

test('a frame keeps its pixels while others come and go, a second release included', async () => {
  const grey = async (level: number) =>
    (await open(await plain(level, level, level, LARGE).toBuffer())).picture;
  const first = await grey(40);
  const lastView = colourAt(first, 8, 8);
  first.release();
  first.release();
  const others = [await grey(120), await grey(200)];
  const views = [await lastView, ...(await Promise.all(others.map((one) => colourAt(one, 8, 8))))];
  expect(
    difference(
      Uint8Array.from(views, ([red]) => red!),
      [40, 120, 200],
    ),
  ).toBeLessThan(2);
});

test('a picture of more than 200 megapixels is refused from its header', async () => {
  const jpeg = await plain(0, 0, 0).toBuffer();
  const size = jpeg.indexOf('ffc0', 0, 'hex') + 5;
  jpeg.writeUInt16BE(15_000, size);
  jpeg.writeUInt16BE(15_000, size + 2);
  await expect(open(jpeg)).rejects.toThrow('larger than 200 megapixels');
});
