import fc from 'fast-check';

import { gridOf, scaleBar, tilesIn } from '@/rules/mapGround';
import {
  FIT_MARGIN,
  fitView,
  limitView,
  project,
  shortWay,
  toScreen,
  toWorld,
  unproject,
  zoomed,
} from '@/rules/mercator';
import { distanceM } from '@/rules/track';

const PHONE = { width: 390, height: 640 };
const MIDDLE = { x: PHONE.width / 2, y: PHONE.height / 2 };

/** Evenly spread, where fast-check's doubles crowd round zero. */
const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
const longitude = fc.oneof(between(-180, 180), fc.constantFrom(-180, -179.999, 179.999, 180));
const position = fc.record({ lat: between(-78, 78), lon: longitude });
const viewAt = (zoom: fc.Arbitrary<number>) =>
  fc.tuple(position, zoom).map(([at, z]) => limitView({ ...project(at), zoom: z }, PHONE));
const onScreen = fc.record({ x: between(0, PHONE.width), y: between(0, PHONE.height) });

test('London lies in its web Mercator tile, and the poles stay on the map', () => {
  const { x, y } = project({ lat: 51.5074, lon: -0.1278 });
  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([511, 340]);
  expect(project({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
  expect(project({ lat: -90, lon: 0 }).y).toBeCloseTo(1);
});

test('a tap gives a valid position, which is drawn back under the finger', () => {
  fc.assert(
    fc.property(
      viewAt(between(0, 18)),
      onScreen,
      fc.integer({ min: -3, max: 3 }),
      (from, tap, laps) => {
        const view = { ...from, x: from.x + laps };
        const tapped = unproject(toWorld(tap, view, PHONE));
        expect(Math.abs(tapped.lon)).toBeLessThanOrEqual(180);
        const drawn = toScreen(project(tapped), view, PHONE);
        expect(Math.hypot(drawn.x - tap.x, drawn.y - tap.y)).toBeLessThan(0.01);
      },
    ),
  );
});

test('zooming keeps the ground under the fingers', () => {
  fc.assert(
    fc.property(viewAt(between(7, 18)), onScreen, between(-2, 2), (view, focal, levels) => {
      const ground = toWorld(focal, view, PHONE);
      const after = toScreen(ground, zoomed(view, levels, focal, PHONE), PHONE);
      expect(Math.hypot(after.x - focal.x, after.y - focal.y)).toBeLessThan(0.01);
    }),
  );
});

test('a fitted view holds every position closely, across the date line too', () => {
  const steps = fc.array(fc.tuple(between(-0.05, 0.05), between(-0.05, 0.05)), { minLength: 1 });
  fc.assert(
    fc.property(position, steps, ({ lat, lon }, offsets) => {
      const walk = offsets.map(([north, east]) => ({
        lat: lat + north,
        lon: shortWay((lon + east) / 360) * 360,
      }));
      const view = fitView(walk, PHONE, 16);
      expect(view.zoom).toBeGreaterThan(10);
      for (const { x, y } of walk.map((at) => toScreen(project(at), view, PHONE))) {
        expect(Math.min(x, PHONE.width - x)).toBeGreaterThan(FIT_MARGIN.side - 0.01);
        expect(y).toBeGreaterThan(FIT_MARGIN.top - 0.01);
        expect(PHONE.height - y).toBeGreaterThan(FIT_MARGIN.bottom - 0.01);
      }
    }),
  );
});

test('the scale bar is as long as the distance that it names', () => {
  fc.assert(
    fc.property(viewAt(between(6, 18)), (view) => {
      const { metres, points } = scaleBar(view);
      const end = unproject(toWorld({ ...MIDDLE, x: MIDDLE.x + points }, view, PHONE));
      expect(distanceM(unproject(view), end) / metres).toBeCloseTo(1, 3);
      expect(String(metres)).toMatch(/^[125]0*$/);
    }),
  );
});

test('the tile drawn at a point of the screen holds that point of the world', () => {
  fc.assert(
    fc.property(viewAt(between(0, 12)), (view) => {
      let covered = 0;
      for (const { key, left, top, side } of tilesIn(view, PHONE)) {
        const [z = 0, x = 0, y = 0] = key.split('/').map(Number);
        const corner = toWorld({ x: left, y: top }, view, PHONE);
        expect(shortWay(corner.x - x / 2 ** z)).toBeCloseTo(0, 9);
        expect(corner.y).toBeCloseTo(y / 2 ** z, 9);
        covered +=
          (Math.min(PHONE.width, left + side) - Math.max(0, left)) *
          (Math.min(PHONE.height, top + side) - Math.max(0, top));
      }
      expect(covered).toBeCloseTo(PHONE.width * PHONE.height, 1);
    }),
  );
});

test('grid lines run on in order across the date line', () => {
  const { meridians } = gridOf({ ...project({ lat: -16.8, lon: 180 }), zoom: 14 }, PHONE);
  const main = meridians.filter((line) => line.main);
  expect(main.map(({ degrees, decimals }) => degrees.toFixed(decimals))).toEqual([
    '179.99',
    '-180.00',
    '-179.99',
  ]);
  expect(main.map(({ at }) => Math.round(at - MIDDLE.x))).toEqual([-117, 0, 117]);
});
