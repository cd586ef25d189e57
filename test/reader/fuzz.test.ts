import fc from 'fast-check';

import { readUprightPreview } from '@/photos/reader/embeddedJpeg';
import { readPhoto } from '@/photos/reader/readPhoto';
import type { ByteSource, PhotoFacts } from '@/photos/reader/types';

import { box } from '../support/cameraFiles/boxes';
import { cameraJpeg, withListedPreview } from '../support/cameraFiles/jpeg';
import { type Maker, MAKERS } from '../support/cameraFiles/makerNotes';
import type { Shot } from '../support/cameraFiles/shot';
import { ascii, buildTiff, integers, joined, long } from '../support/cameraFiles/tiff';
import { FILE_TYPES, fileOfType, noiseJpeg } from './pictures';

const SHOT: Shot = {
  time: '2026-05-01T07:12:03.45',
  zone: '+02:00',
  orientation: 6,
  shutterS: 1 / 2000,
  focalMm: 560,
  iso: 1600,
  position: { lat: 52, lon: 6 },
  focus: { x: 0.25, y: 0.25 },
};
const HUGE = 2 ** 33;
const HEIF_START = box('ftyp', 'heic\0\0\0\0mif1');

/** `bytes`, then zeros up to `size`. It rejects once the reader asks for too much. */
function meteredSource(bytes: Uint8Array, size: number): ByteSource {
  let reads = 0;
  return {
    size,
    async read({ offset, length }) {
      const inFile = Number.isInteger(offset + length) && offset >= 0 && offset + length <= size;
      if (!inFile || length > 256 * 1024 || ++reads > 250) {
        throw new Error(`Read ${reads} asked for ${length} bytes at ${offset}.`);
      }
      return Buffer.concat([bytes.subarray(offset, offset + length)], length);
    },
  };
}

function isSound(facts: PhotoFacts, size: number): boolean {
  const { focusPoint, position, preview, cameraTime } = facts;
  const within = (value: number | null | undefined, low: number, high: number) =>
    value === null || value === undefined || (value >= low && value <= high);
  return [
    [1, 2, 3, 4, 5, 6, 7, 8].includes(facts.orientation),
    within(focusPoint?.x, 0, 1) && within(focusPoint?.y, 0, 1),
    within(position?.lat, -90, 90) && within(position?.lon, -180, 180),
    within(facts.utcOffsetMin, -840, 840) && within(facts.makerUtcOffsetMin, -840, 840),
    within(facts.stars, 1, 5),
    [facts.shutterS, facts.focalMm, facts.iso].every((value) => within(value, 0, Number.MAX_VALUE)),
    within(preview && preview.offset + preview.length, 0, size),
    cameraTime === null || !Number.isNaN(Date.parse(cameraTime)),
  ].every(Boolean);
}

async function survives(bytes: Uint8Array, size = bytes.length): Promise<boolean> {
  const facts = await readPhoto(meteredSource(bytes, size));
  if (facts && size !== HUGE) await readUprightPreview(meteredSource(bytes, size), facts);
  return facts === null || isSound(facts, size);
}

/** Bytes that make lengths vanish or explode, change a tag's type, or point back at the start. */
const damage = fc.record({
  at: fc.noBias(fc.nat()),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.uint8Array({ minLength: 1, maxLength: 1, max: 13 }),
    fc
      .tuple(fc.constantFrom(0, 1, 8, 16, 0xffff, 0x7fffffff, 0xffffffff), fc.boolean())
      .map(([value, little]) => integers(4, [value], little)),
  ),
});

async function fuzz(whole: Buffer): Promise<void> {
  const sizes = fc.oneof(fc.constant(whole.length), fc.nat(whole.length), fc.constant(HUGE));
  const damages = fc.array(damage, { minLength: 1, maxLength: 12 });
  const property = fc.asyncProperty(damages, sizes, async (changes, size) => {
    const damaged = Buffer.from(whole);
    for (const { at, bytes } of changes) damaged.set(bytes, at % (whole.length - 4));
    expect(await survives(damaged, size)).toBe(true);
  });
  await fc.assert(property, { seed: 20260501, numRuns: 200 });
}

describe('cut and flipped bytes cause no crash, hang or large read', () => {
  test.each(FILE_TYPES)('in a %s file', async (type) => {
    await fuzz(fileOfType(type, await noiseJpeg(12, 8), SHOT));
  });

  test.each(Object.keys(MAKERS) as Maker[])('in a JPEG from %s', async (maker) => {
    const jpeg = await noiseJpeg(12, 8);
    await fuzz(withListedPreview(cameraJpeg(jpeg, { ...SHOT, maker }, jpeg), jpeg));
  });
});

test.each<[string, () => Uint8Array]>([
  [
    'a directory that is its own child, EXIF and GPS',
    () =>
      buildTiff({
        0x00fe: long(1),
        0x010f: ascii('NIKON'),
        0x014a: long(8, 8, 8),
        0x8769: long(8),
        0x8825: long(8),
      }),
  ],
  ['a directory that follows itself', () => joined('IIRO\x08\0\0\0', '\0\0', '\x08\0\0\0')],
  ['endless empty segments', () => joined('\xff\xd8', '\xff\xe1\0\0'.repeat(100_000))],
  ['endless fill bytes', () => joined('\xff\xd8', Buffer.alloc(1_000_000, 0xff))],
  ['endless empty boxes', () => joined(HEIF_START, '\0\0\0\x08free'.repeat(100_000))],
  [
    'four billion items of parts that take no bytes',
    () => {
      const locations = box('iloc', '\x02\0\0\0\0\0', Buffer.alloc(100_000, 0xff));
      return joined(HEIF_START, box('meta', '\0\0\0\0', locations));
    },
  ],
])('the reader survives %s', async (_, build) => {
  expect(await survives(build())).toBe(true);
  expect(await survives(build(), HUGE)).toBe(true);
});
