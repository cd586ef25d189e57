import { readPhoto } from '@/photos/reader/readPhoto';

import { box } from '../support/cameraFiles/boxes';
import { cameraJpeg, segment, withListedPreview, withSegment } from '../support/cameraFiles/jpeg';
import { cameraRaw } from '../support/cameraFiles/raw';
import { factsOf, sourceOf } from '../support/cameraFiles/source';
import { joined } from '../support/cameraFiles/tiff';
import { FILE_TYPES, fileOfType, noise, noiseJpeg, RAW_TYPES } from './pictures';

const SHOT = { time: '2026-05-01T07:12:03' };

let small: Buffer;
let large: Buffer;
let thumbnail: Buffer;
beforeAll(async () => {
  thumbnail = await noiseJpeg(12, 8);
  small = cameraJpeg(await noiseJpeg(36, 24), SHOT, thumbnail);
  large = cameraJpeg(await noiseJpeg(1500, 1000), SHOT, thumbnail);
});

const isTruncated = async (bytes: Uint8Array) => (await factsOf(bytes)).truncated;

/** The lengths short of the whole at which a file passes for a whole photo. */
async function cutsMissed(bytes: Uint8Array): Promise<number[]> {
  const missed: number[] = [];
  for (let length = 0; length < bytes.length; length++) {
    const facts = await readPhoto(sourceOf(bytes.subarray(0, length)));
    if (facts && !facts.truncated) missed.push(length);
  }
  return missed;
}

describe('a whole JPEG is whole', () => {
  test.each<[string, () => Uint8Array]>([
    ['one zero', () => Buffer.alloc(1)],
    ['zeros up to the edge of a read', () => Buffer.alloc(16 * 1024 - 1)],
    ['megabytes of zeros', () => Buffer.alloc(3_000_000)],
    ['megabytes of 0xFF', () => Buffer.alloc(3_000_000, 0xff)],
    ['a video', () => joined(box('ftyp', 'mp42'), box('mdat', noise(3_000_000)))],
    ["a maker's text trailer", () => joined('Image_UTC_Data1777619523000SEFH\0\0\0\0SEFT')],
    ['stale picture data', () => large.subarray(10_000, 300_000)],
    ['a second picture', () => large],
  ])('with %s after it', async (_, trailer) => {
    expect(await isTruncated(joined(large, trailer()))).toBe(false);
    expect(await isTruncated(joined(small, trailer()))).toBe(false);
  });

  test('with its listed preview, and after an editor dropped that', async () => {
    const listed = withListedPreview(small, large, 0);
    const dropped = listed.subarray(0, -large.length);
    expect(await isTruncated(listed)).toBe(false);
    expect(await isTruncated(dropped)).toBe(false);
    expect(await isTruncated(joined(dropped, 'a new trailer'))).toBe(false);
  });

  test('with stray bytes between its segments', async () => {
    const untidy = withSegment(small, joined(segment(0xfe, 'note'), '\0\0\0\xff\xff'));
    expect(await factsOf(untidy)).toMatchObject({ make: 'Canon', truncated: false });
  });

  test('with megabytes of segments before the picture', async () => {
    const depthMap = Array<Buffer>(250).fill(segment(0xe4, noise(65_000)));
    expect(await isTruncated(withSegment(large, joined(...depthMap)))).toBe(false);
  });
});

describe('a cut JPEG is truncated', () => {
  test("at any byte, the thumbnail's end marker included", async () => {
    expect(await cutsMissed(small)).toEqual([]);
  });

  test('at any byte of a progressive picture', async () => {
    const progressive = await noiseJpeg(36, 24, { progressive: true });
    expect(await isTruncated(progressive)).toBe(false);
    expect(await cutsMissed(progressive)).toEqual([]);
  });

  test('at any byte of a listed preview, bar the very end of the photo', async () => {
    const listed = withListedPreview(thumbnail, thumbnail, 16);
    expect(await cutsMissed(listed)).toEqual([listed.length - thumbnail.length - 16]);
  });

  test('when large, and keeps its facts', async () => {
    for (const length of [20_000, 600_000, large.length - 2, large.length - 1]) {
      expect(await factsOf(large.subarray(0, length))).toMatchObject({
        cameraTime: '2026-05-01T07:12:03.000',
        truncated: true,
      });
    }
  });

  test('when the rest of its space was never written', async () => {
    expect(await isTruncated(Buffer.from(large).fill(0, large.length - 100_000))).toBe(true);
  });
});

test.each(FILE_TYPES.filter((type) => type !== 'jpeg' && type !== 'rw2'))(
  'a %s file cut at any byte never passes as whole',
  async (type) => {
    expect(await cutsMissed(fileOfType(type, thumbnail, SHOT))).toEqual([]);
  },
);

test('an RW2 cut before its sensor data is truncated', async () => {
  expect(await cutsMissed(cameraRaw('rw2', thumbnail, SHOT, Buffer.alloc(1)))).toEqual([]);
});

test.each(FILE_TYPES)('bytes after a whole %s do not make it truncated', async (type) => {
  expect(await isTruncated(joined(fileOfType(type, thumbnail, SHOT), noise(99)))).toBe(false);
});

test.each(RAW_TYPES)('a %s without its sensor data keeps its facts and preview', async (type) => {
  const cut = cameraRaw(type, thumbnail, SHOT, Buffer.alloc(500)).subarray(0, -500);
  expect(await factsOf(cut)).toMatchObject({
    cameraTime: '2026-05-01T07:12:03.000',
    preview: { width: 12, height: 8 },
    truncated: true,
  });
});
