import fc from 'fast-check';

import { parseCameraTime } from '@/photos/reader/cameraTime';

import { cameraJpeg, segment, withSegment } from '../support/cameraFiles/jpeg';
import { canonNote, nikonNote, sonyNote } from '../support/cameraFiles/makerNotes';
import type { Shot } from '../support/cameraFiles/shot';
import { factsOf } from '../support/cameraFiles/source';
import {
  ascii,
  type Fields,
  integers,
  joined,
  long,
  opaque,
  rational,
  signedLong,
} from '../support/cameraFiles/tiff';
import { noiseJpeg } from './pictures';
import { readInZone } from './readInZone';

const FOCUS = { x: 0.5, y: 0.5, frame: { width: 6000, height: 4000 } };

let jpeg: Buffer;
beforeAll(async () => {
  jpeg = await noiseJpeg(24, 16);
});

const read = (shot: Shot) => factsOf(cameraJpeg(jpeg, shot));

describe('capture time', () => {
  test.each([
    ['', '000'],
    ['.07', '070'],
    ['.5', '500'],
    ['.894', '894'],
    ['.123456', '123'],
    ['.  ', '000'],
  ])('sub-seconds "%s" are %s ms', async (written, millis) => {
    const { cameraTime } = await read({ time: `2026-05-01T07:12:03${written}` });
    expect(cameraTime).toBe(`2026-05-01T07:12:03.${millis}`);
  });

  test.each([
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '2026:02:30 10:00:00',
    '2026:13:01 10:00:00',
    '2026:05:01 25:00:00',
    '',
  ])('"%s" is no time', async (time) => {
    expect((await read({ time })).cameraTime).toBeNull();
  });

  test('any real time comes back as the camera wrote it', () => {
    const years = { min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true };
    const keepsClock = fc.property(fc.date(years), (date) => {
      const clock = date.toISOString().slice(0, -1);
      const written = clock.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
      expect(parseCameraTime(written, clock.slice(20))).toBe(clock);
    });
    fc.assert(keepsClock, { seed: 1 });
  });

  test("is not moved by the phone's zone, even in the hour that its clocks skip", async () => {
    const photo = cameraJpeg(jpeg, { time: '2026-03-08T02:30:00' });
    expect(readInZone('America/New_York', photo)).toMatchObject({
      cameraTime: '2026-03-08T02:30:00.000',
      utcOffsetMin: null,
    });
  });
});

describe('zone', () => {
  test.each([
    ['+05:45', 345],
    ['-00:00', 0],
    ['-09:30', -570],
    ['   :  ', null],
    ['+25:00', null],
  ])('"%s" is %s', async (zone, minutes) => {
    expect((await read({ zone })).utcOffsetMin).toBe(minutes);
  });

  test('is not taken from the last edit', async () => {
    expect((await read({ tags: { photo: { 0x9010: ascii('+02:00') } } })).utcOffsetMin).toBeNull();
  });

  test("Nikon's has summer time added", async () => {
    const worldTime = opaque((_, little) => joined(integers(2, [-300], little), '\x01\0'));
    const facts = await read({ maker: 'nikon', note: nikonNote(FOCUS, { 0x0024: worldTime }) });
    expect(facts).toMatchObject({ utcOffsetMin: null, makerUtcOffsetMin: -240 });
  });

  test.each([
    ['already holds summer time', signedLong(16, 120, 19, 60), 120],
    ['is null until a city is chosen', signedLong(16, 0, 32766, 0), null],
  ])("Canon's %s", async (_, timeInfo, minutes) => {
    const facts = await read({ note: canonNote(FOCUS, { 0x0035: timeInfo }) });
    expect(facts).toMatchObject({ utcOffsetMin: null, makerUtcOffsetMin: minutes });
  });
});

test.each<[string, Fields]>([
  ['a void status', { 9: ascii('V') }],
  ['0, 0', { 2: rational(0, 1, 0, 1, 0, 1), 4: rational(0, 1, 0, 1, 0, 1) }],
  ['zero denominators', { 2: rational(0, 0, 0, 0, 0, 0) }],
  ['a latitude past the pole', { 2: rational(91, 1, 0, 1, 0, 1) }],
  ['no longitude', { 4: undefined }],
])('GPS with %s is no position', async (_, gps) => {
  expect((await read({ position: { lat: 52, lon: 6 }, tags: { gps } })).position).toBeNull();
});

test('a position on the equator counts', async () => {
  const position = { lat: 0, lon: 36.5 };
  expect(await read({ position, tags: { gps: { 9: ascii('A') } } })).toMatchObject({ position });
});

test('blank and impossible values are left out', async () => {
  const photo = { 0x829a: rational(1, 0), 0x920a: rational(0, 1) };
  const facts = await read({ model: 'E-P3   \0\0', serial: '  ', orientation: 9, tags: { photo } });
  expect(facts).toMatchObject({
    model: 'E-P3',
    serial: null,
    orientation: 1,
    shutterS: null,
    focalMm: null,
  });
});

test.each([
  ['<xmp:Rating>3</xmp:Rating>', 3],
  ['<rdf:Description xmp:Rating="5"/>', 5],
  ['<xmp:Rating>0</xmp:Rating>', null],
  ['<xmp:Rating>-1</xmp:Rating>', null],
])('%s gives the stars %s', async (packet, stars) => {
  const rated = withSegment(jpeg, segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', packet));
  expect((await factsOf(rated)).stars).toBe(stars);
});

test('the maker note fills in stars and serial number', async () => {
  const sony = await read({ maker: 'sony', note: sonyNote(FOCUS, { 0x2002: long(2) }) });
  const nikon = await read({ maker: 'nikon', note: nikonNote(FOCUS, { 0x001d: ascii('60012') }) });
  expect([sony.stars, nikon.serial]).toEqual([2, '60012']);
});
