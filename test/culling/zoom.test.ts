import fc from 'fast-check';

import { centreOf, contains } from '@/rules/boxes';
import { closeUpRegion, limitNudge, NO_NUDGE, place, pointUnder, ZOOM_MODES } from '@/rules/zoom';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const sizes = (min: number, max: number) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const boxes = fc
  .record({ x: between(0, 1), y: between(0, 1), w: between(0.01, 1), h: between(0.01, 1) })
  .map(({ x, y, w, h }) => ({ x: x * (1 - w), y: y * (1 - h), w, h }));
const birds = fc.record({ bbox: boxes, headBox: boxes, usual: fc.constant(null) });
const nudges = fc.record({ scale: between(0, 99), x: between(-1e5, 1e5), y: between(-1e5, 1e5) });
const [pictures, stages] = [sizes(2600, 9000), sizes(100, 900)];

it('puts the head in the middle of the stage, wherever it is in the picture', () => {
  fc.assert(
    fc.property(pictures, birds, stages, (picture, bird, stage) => {
      const middle = { x: stage.width / 2, y: stage.height / 2 };
      const under = pointUnder(place('head', picture, bird, stage), NO_NUDGE, middle);
      expect(under.x).toBeCloseTo(centreOf(bird.headBox).x, 6);
      expect(under.y).toBeCloseTo(centreOf(bird.headBox).y, 6);
    }),
    { seed: 1 },
  );
});

it('shows all of the bird in Bird zoom', () => {
  fc.assert(
    fc.property(pictures, birds, boxes, stages, (picture, bird, usual, stage) => {
      const inBurst = { ...bird, usual: { bird: usual, head: null } };
      const { x, y, w, h } = place('bird', picture, inBurst, stage);
      const view = { x: -x / w, y: -y / h, w: stage.width / w, h: stage.height / h };
      const { bbox } = bird;
      expect(contains(view, bbox)).toBe(true);
      expect(contains(view, { x: bbox.x + bbox.w, y: bbox.y + bbox.h })).toBe(true);
    }),
    { seed: 2 },
  );
});

it('never lets the picture leave the stage, and cuts a close-up of all that shows', () => {
  const modes = fc.constantFrom(...ZOOM_MODES);
  const spots = fc.record({ x: between(0, 1), y: between(0, 1) });
  fc.assert(
    fc.property(
      modes,
      pictures,
      birds,
      stages,
      nudges,
      spots,
      (mode, picture, bird, stage, wanted, spot) => {
        const placement = place(mode, picture, bird, stage);
        const nudge = limitNudge(placement, wanted);
        const under = (x: number, y: number) =>
          pointUnder(placement, nudge, { x: x * stage.width, y: y * stage.height });
        const whole = { x: 0, y: 0, w: 1, h: 1 };
        expect(contains(whole, under(0.5, 0.5))).toBe(true);

        const region = closeUpRegion(placement, nudge, picture) ?? whole;
        const seen = under(spot.x, spot.y);
        expect(contains(region, seen)).toBe(contains(whole, seen));
      },
    ),
    { seed: 3 },
  );
});
