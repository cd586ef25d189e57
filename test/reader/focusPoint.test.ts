import { cameraJpeg } from '../support/cameraFiles/jpeg';
import {
  canonAfInfo,
  type CanonArea,
  canonNote,
  type Maker,
  MAKERS,
  nikonAfInfo,
  nikonNote,
  sonyNote,
} from '../support/cameraFiles/makerNotes';
import { cameraRaw } from '../support/cameraFiles/raw';
import type { Shot } from '../support/cameraFiles/shot';
import { factsOf } from '../support/cameraFiles/source';
import {
  ascii,
  type Encode,
  type Fields,
  joined,
  opaque,
  rational,
  short,
  signedLong,
  signedRational,
} from '../support/cameraFiles/tiff';
import { near, noise, noiseJpeg } from './pictures';

const frame = { width: 6000, height: 4000 };
const focus = { x: 0.25, y: 0.125, frame };

async function pointOf(shot: Shot, width = 48, height = 32) {
  return (await factsOf(cameraJpeg(await noiseJpeg(width, height), shot))).focusPoint;
}

describe.each(Object.keys(MAKERS) as Maker[])('%s', (maker) => {
  test.each([
    [1, 0.25, 0.125],
    [3, 0.75, 0.875],
    [6, 0.875, 0.25],
    [8, 0.125, 0.75],
  ])('orientation %i puts the point at %f, %f', async (orientation, x, y) => {
    expect(await pointOf({ maker, focus, orientation })).toEqual(near(x, y));
  });

  test('manual focus has no point', async () => {
    const note = MAKERS[maker].note({ ...focus, frame: { width: 48, height: 32 }, manual: true });
    expect(await pointOf({ maker, note })).toBeNull();
  });

  test('pixels that software turned upright have no point', async () => {
    expect(await pointOf({ maker, focus }, 32, 48)).toBeNull();
  });

  test('a ruined note costs no other field', async () => {
    const note: Encode = (offset, little) =>
      joined(MAKERS[maker].note(focus)(offset, little).subarray(0, 20), noise(200));
    const shot = { maker, note, time: '2026-05-01T07:12:03', iso: 800, orientation: 6 };
    expect(await factsOf(cameraJpeg(await noiseJpeg(48, 32), shot))).toMatchObject({
      cameraTime: '2026-05-01T07:12:03.000',
      iso: 800,
      orientation: 6,
      focusPoint: null,
      truncated: false,
    });
  });
});

test.each<[Maker, Fields]>([
  ['sony', { 0x2027: short(0, 0, 0, 0) }],
  ['sony', { 0x2027: short(6000, 4000, 0, 0) }],
  ['nikon', { 0x00b7: nikonAfInfo('0400', { x: 0, y: 0, frame }) }],
  ['fujifilm', { 0x1023: short(0, 0) }],
  ['olympus', { 0x0305: signedRational(...Array<number>(10).fill(0)) }],
  ['panasonic', { 0x004d: rational(0xffffffff, 1024, 0xffffffff, 1024) }],
  ['canon', { 0x0026: canonAfInfo({ width: 0, height: 0 }, [{ x: 0, y: 0, inFocus: true }]) }],
])('what %s writes for "no point" is not the corner', async (maker, fields) => {
  expect(await pointOf({ maker, note: MAKERS[maker].note(focus, fields) })).toBeNull();
});

describe('Canon', () => {
  const upperRight = { x: 1500, y: 1000, inFocus: true };
  const idle = Array<CanonArea>(17).fill({ x: -2000, y: -1500 });

  function canonPoint(areas: CanonArea[], valid?: number, extra?: Fields) {
    const note = canonNote(focus, { 0x0026: canonAfInfo(frame, areas, valid), ...extra });
    return pointOf({ note });
  }

  test('y points up on an EOS', async () => {
    expect(await canonPoint([upperRight])).toEqual(near(0.75, 0.25));
  });

  test('y points down on a body that records as a compact', async () => {
    const shotInfo = short(...Array<number>(26).fill(0), 250);
    expect(await canonPoint([upperRight], 1, { 0x0004: shotInfo })).toEqual(near(0.75, 0.75));
  });

  test('several areas in focus give the middle of their box', async () => {
    const areas = [upperRight, upperRight, ...idle, { x: 300, y: 200, inFocus: true }];
    expect(await canonPoint(areas)).toEqual(near(0.65, 0.35));
  });

  test('areas past the valid count are ignored, unless the body counts none', async () => {
    const leftover = { x: -2000, y: 0, inFocus: true };
    expect(await canonPoint([upperRight, leftover], 1)).toEqual(near(0.75, 0.25));
    expect(await canonPoint([upperRight], 0)).toEqual(near(0.75, 0.25));
  });

  test('with none in focus, only a lone selected area counts', async () => {
    const selected = { x: -1500, y: -1000, selected: true };
    expect(await canonPoint([...idle, selected])).toEqual(near(0.25, 0.75));
    expect(await canonPoint([selected, { ...selected, x: 0 }])).toBeNull();
  });
});

describe('Nikon', () => {
  test.each(['0100', '0101', '0301', '0400'] as const)('version %s', async (version) => {
    const noteWith = (valid: boolean) =>
      nikonNote(focus, { 0x00b7: nikonAfInfo(version, focus, valid) });
    expect(await pointOf({ maker: 'nikon', note: noteWith(true) })).toEqual(near(0.25, 0.125));
    expect(await pointOf({ maker: 'nikon', note: noteWith(false) })).toBeNull();
  });

  test.each([
    ['DX', 1024, 718, 539, 359, 1, near(0.124, 0.13)],
    ['1:1', 1797, 424, 400, 400, 1, near(0.076, 0.077)],
    ['16:9', 878, 4504, 516, 290, 8, near(0.878, 0.894)],
    ['1:1 with the point outside it', 500, 424, 400, 400, 1, null],
  ])('image area %s', async (_, x, y, width, height, orientation, point) => {
    const note = nikonNote({ x: x / 8256, y: y / 5504, frame: { width: 8256, height: 5504 } });
    const shot: Shot = { maker: 'nikon', note, orientation };
    const raw = cameraRaw('nef', await noiseJpeg(width, height), shot);
    expect(await pointOf(shot, width, height)).toEqual(point);
    expect((await factsOf(raw)).focusPoint).toEqual(point);
  });
});

describe('after software has rewritten the file', () => {
  const bySoftware = (name: string): Shot => ({ focus, tags: { main: { 0x0131: ascii(name) } } });

  test.each(['Adobe Photoshop Lightroom Classic 13.0', 'Digital Photo Professional', 'GIMP 2.10'])(
    'an export from %s has no point',
    async (name) => {
      expect(await pointOf(bySoftware(name))).toBeNull();
    },
  );

  test.each(['Ver.01.00', 'Version 1.3', 'Canon EOS R5 v2.00', 'Digital Camera X-H2S Ver7.00'])(
    'the firmware "%s" is no editor',
    async (name) => {
      expect(await pointOf(bySoftware(name))).toEqual(near(0.25, 0.125));
    },
  );

  test('a crop to a shape that no camera offers has no point', async () => {
    expect(await pointOf({ note: canonNote({ ...focus, y: 0.5 }) }, 80, 32)).toBeNull();
  });

  test('a shot held upside down has a point only while its pixels are as shot', async () => {
    const note = sonyNote(focus, { 0x9400: opaque(joined(Buffer.alloc(0x29), '\x1b')) });
    expect(await pointOf({ maker: 'sony', note, orientation: 3 })).toEqual(near(0.75, 0.875));
    expect(await pointOf({ maker: 'sony', note, orientation: 1 })).toBeNull();
  });

  test("a scaled-down Fujifilm picture has no point, since that counts in the old size's pixels", async () => {
    const shotAt = (pixelsPerCm: number): Shot => {
      const photo = { 0xa20e: rational(pixelsPerCm, 1), 0xa210: short(3), 0xa405: short(600) };
      return { maker: 'fujifilm', focus, focalMm: 400, tags: { photo } };
    };
    expect(await pointOf(shotAt(20))).toEqual(near(0.25, 0.125));
    expect(await pointOf(shotAt(40))).toBeNull();
  });

  test.each<[string, Shot]>([
    ['moved, as its footer shows', { note: (at, little) => canonNote(focus)(at + 70, little) }],
    [
      'moved by Windows',
      {
        maker: 'sony',
        note: (at, little) => sonyNote(focus)(at - 40, little),
        tags: { photo: { 0xea1d: signedLong(40) } },
      },
    ],
    [
      'left in the other byte order',
      { maker: 'sony', bigEndian: true, note: (at) => sonyNote(focus)(at, true) },
    ],
  ])('a note that was %s is still read', async (_, shot) => {
    expect(await pointOf(shot)).toEqual(near(0.25, 0.125));
  });
});
