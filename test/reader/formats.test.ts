import sharp from 'sharp';

import { readPhoto } from '@/photos/reader/readPhoto';

import { box, buildHeif } from '../support/cameraFiles/boxes';
import { cameraJpeg } from '../support/cameraFiles/jpeg';
import { cameraRaw } from '../support/cameraFiles/raw';
import type { Shot } from '../support/cameraFiles/shot';
import { factsOf, sourceOf } from '../support/cameraFiles/source';
import { ascii, buildTiff, joined } from '../support/cameraFiles/tiff';
import { FILE_TYPES, fileOfType, near, noiseJpeg, RAW_TYPES } from './pictures';

const SHOT: Shot = {
  model: 'EOS Test',
  serial: '0420017',
  time: '2026-05-01T07:12:03.45',
  zone: '-03:30',
  orientation: 6,
  shutterS: 1 / 2000,
  focalMm: 560,
  iso: 1600,
  stars: 4,
  position: { lat: -33.8568, lon: -70.6483 },
  focus: { x: 0.25, y: 0.125 },
};

let jpeg: Buffer;
beforeAll(async () => {
  jpeg = await noiseJpeg(96, 64);
});

test.each(FILE_TYPES)('a %s file gives every fact', async (fileType) => {
  expect(await factsOf(fileOfType(fileType, jpeg, SHOT))).toMatchObject({
    fileType,
    model: 'EOS Test',
    serial: '0420017',
    cameraTime: '2026-05-01T07:12:03.450',
    utcOffsetMin: -210,
    orientation: 6,
    shutterS: 1 / 2000,
    focalMm: 560,
    iso: 1600,
    stars: 4,
    position: { lat: expect.closeTo(-33.8568, 6), lon: expect.closeTo(-70.6483, 6) },
    focusPoint: near(0.875, 0.25),
    truncated: false,
  });
});

test.each(['jpeg', 'heif', 'nef'] as const)('byte order changes nothing in a %s', async (type) => {
  const bigEndian = fileOfType(type, jpeg, { ...SHOT, bigEndian: true });
  expect(await factsOf(bigEndian)).toEqual(await factsOf(fileOfType(type, jpeg, SHOT)));
});

test('a JPEG without metadata is a whole, upright photo', async () => {
  const { fileType, orientation, truncated, oversized, ...rest } = await factsOf(jpeg);
  expect([fileType, orientation, truncated, oversized]).toEqual(['jpeg', 1, false, false]);
  expect(new Set(Object.values(rest))).toEqual(new Set([null]));
});

test.each<[string, () => Uint8Array | Promise<Uint8Array>]>([
  ['an empty file', () => joined()],
  ['text', () => joined('<?xpacket begin=""?>')],
  ['a "._" file', () => joined('\0\x05\x16\x07\0\x02\0\0Mac OS X        ')],
  ['a catalogue', () => joined('D:\\DCIM\\100CANON\0', Buffer.alloc(300))],
  ['an MP4 video', () => joined(box('ftyp', 'mp42\0\0\0\0mp42hvc1CAEP'), box('mdat', 'heic'))],
  ['a QuickTime video', () => box('ftyp', 'qt  \0\0\0\0qt  niko')],
  ['an AVIF picture', () => box('ftyp', 'avif\0\0\0\0mif1avif')],
  [
    'a Canon RAW video',
    () => joined(cameraRaw('cr3', jpeg).toString('latin1').replace('CanonCR3', 'CanonCRM')),
  ],
  ['a PNG', () => sharp(jpeg).png().toBuffer()],
  ['a TIFF exported from a NEF', () => buildTiff({ 0x010f: ascii('NIKON CORPORATION') })],
])('%s is no photo', async (_, build) => {
  expect(await readPhoto(sourceOf(await build()))).toBeNull();
});

describe('a HEIF is turned exactly once', () => {
  const size = { width: 6000, height: 4000 };
  const focus = { x: 0.25, y: 0.125 };

  test.each([
    [0, 1],
    [1, 8],
    [2, 3],
    [3, 6],
  ])('by %i quarter turns of its container alone', async (quarterTurns, orientation) => {
    expect(await factsOf(buildHeif({}, { size, quarterTurns }))).toMatchObject({ orientation });
  });

  test.each([
    ['the container', undefined, 3],
    ['EXIF', 6, undefined],
    ['both', 6, 3],
  ])('when the turn is stated by %s', async (_, orientation, quarterTurns) => {
    const heif = buildHeif({ maker: 'sony', focus, orientation }, { size, quarterTurns });
    expect(await factsOf(heif)).toMatchObject({ orientation: 6, focusPoint: near(0.875, 0.25) });
  });

  test('and mirrored after the turn', async () => {
    const selfie = buildHeif({}, { size, quarterTurns: 1, mirrorAxis: 0 });
    expect((await factsOf(selfie)).orientation).toBe(5);
  });
});

describe('reading by range', () => {
  async function expectFewSmallReads(bytes: Uint8Array): Promise<void> {
    const source = sourceOf(bytes);
    expect((await readPhoto(source))?.truncated).toBe(false);
    expect(source.reads.length).toBeLessThanOrEqual(3);
    expect(source.reads.reduce((sum, { length }) => sum + length, 0)).toBeLessThan(200_000);
  }

  test.each(RAW_TYPES)('leaves the sensor data of a %s unread', async (type) => {
    await expectFewSmallReads(cameraRaw(type, jpeg, SHOT, Buffer.alloc(2_000_000)));
  });

  test('leaves most of a JPEG unread', async () => {
    await expectFewSmallReads(cameraJpeg(await noiseJpeg(1500, 1000), SHOT));
  });

  test('passes on a failure of the storage, however late', async () => {
    const whole = sourceOf(joined(cameraJpeg(jpeg, SHOT), Buffer.alloc(300_000)));
    const pulledCard: typeof whole.read = (range) =>
      range.offset === 0 ? whole.read(range) : Promise.reject(new Error('card removed'));
    await expect(readPhoto({ size: whole.size, read: pulledCard })).rejects.toThrow('card removed');
  });
});
