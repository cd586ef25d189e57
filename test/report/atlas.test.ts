import fc from 'fast-check';
import sharp from 'sharp';

import { fromTown } from '@/i18n/mapWords';
import { nearestTown, outlinesIn, pictureTiles, townsIn, withoutCuts } from '@/map/atlas';
import { tilesIn } from '@/rules/mapGround';
import {
  gatherPins,
  nameBox,
  overlap,
  pinBox,
  routeLengthM,
  townsToName,
  traceLine,
} from '@/rules/mapMarks';
import { fitView, project, TILE_POINTS } from '@/rules/mercator';
import type { Box, Position } from '@/types/geometry';

const PHONE = { width: 390, height: 640 };
const MINSMERE = { lat: 52.2472, lon: 1.6177 };

const collide = (boxes: Box[]) =>
  boxes.some((box, index) => boxes.slice(index + 1).some((other) => overlap(box, other)));

async function groundAt(position: Position) {
  const { maxZoom, base64 } = pictureTiles();
  const [x, y] = [project(position).x * 2 ** maxZoom, project(position).y * 2 ** maxZoom];
  const [left, top] = [Math.floor((x % 1) * TILE_POINTS), Math.floor((y % 1) * TILE_POINTS)];
  const png = Buffer.from(base64(maxZoom, Math.floor(x), Math.floor(y)), 'base64');
  const [red, , blue] = await sharp(png)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red! > blue! ? 'land' : 'water';
}

test.each([
  ['the Sahara', 'land', 23, 15],
  ['Chukotka, west of the date line', 'land', 67.5, 179.5],
  ['Chukotka, east of it', 'land', 67.5, -179.5],
  ['Antarctica', 'land', -82, 40],
  ['the Norwegian Sea', 'water', 67.5, 0],
  ['the Pacific, level with Fiji', 'water', -16.5, -120],
  ['the Caspian', 'water', 42, 50.5],
  ['Lake Victoria', 'water', -1.4, 32.8],
])('%s is %s', async (_, ground, lat, lon) => {
  expect(await groundAt({ lat, lon })).toBe(ground);
});

test('no shore runs along the cut of a tile, through the Mediterranean', async () => {
  async function inkOnCut(path: string) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="400 -14 200 12">
      <path d="${path}" fill="none" stroke="black" stroke-width="4"/></svg>`;
    return (await sharp(Buffer.from(svg)).stats()).channels[3]?.max;
  }
  const { land = '' } = outlinesIn('4/8/6');
  expect(await inkOnCut(land)).toBe(255);
  expect(await inkOnCut(withoutCuts(land))).toBe(0);
});

test('a place is told from its nearest town, if there is one', () => {
  expect(fromTown(MINSMERE, nearestTown(MINSMERE)!)).toBe('5 km north-east of Leiston');
  expect(nearestTown({ lat: 78.2, lon: 15.8 })?.name).toBe('Longyearbyen');
  expect(nearestTown({ lat: -16.6, lon: -179.95 })?.name).toBe('Labasa');
  expect(nearestTown({ lat: 30, lon: -40 })).toBeNull();
});

test('town names cover neither each other nor a pin', () => {
  for (let zoom = 2; zoom <= 10; zoom += 0.5) {
    const view = { ...project(MINSMERE), zoom };
    const pin = pinBox(MINSMERE, view, PHONE);
    const towns = tilesIn(view, PHONE).flatMap(({ key }) => townsIn(key));
    const named = townsToName(towns, view, PHONE, [pin]);
    expect(named.length).toBeGreaterThan(1);
    expect(collide([pin, ...named.map((town) => nameBox(town, view, PHONE))])).toBe(false);
  }
});

test('pins never pile up, none is lost, and the first one leads', () => {
  const offset = fc.integer({ min: -100, max: 100 }).map((step) => step / 1e4);
  const pin = fc.record({ lat: offset, lon: offset });
  fc.assert(
    fc.property(fc.array(pin, { minLength: 1, maxLength: 100, size: 'max' }), (pins) => {
      const view = fitView(pins, PHONE, 16);
      const groups = gatherPins(pins, view.zoom);
      expect(new Set(groups.flat()).size).toBe(pins.length);
      expect(groups[0]?.[0]).toBe(pins[0]);
      expect(collide(groups.map(([lead]) => pinBox(lead, view, PHONE)))).toBe(false);
    }),
  );
});

test('a walk over the date line is one short line', () => {
  const walk = [179.995, 179.999, -179.996].map((lon) => ({ lat: -16.8, lon, t: 0, accuracyM: 8 }));
  expect(routeLengthM([walk])).toBeCloseTo(959, 0);
  const fromAfar = traceLine(walk, { x: 0.5, y: 0.5, zoom: 2 }, PHONE);
  expect(fromAfar.at(-1)!.x - fromAfar[0]!.x).toBeCloseTo(0, 1);
});

test('fixes that wander round a hide add no distance', () => {
  const wander = [0, 1, 0, 1, 0].map((step) => ({
    lat: step * 1.2e-4,
    lon: 0,
    t: 0,
    accuracyM: 8,
  }));
  expect(routeLengthM([wander])).toBe(0);
});
