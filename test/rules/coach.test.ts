import fc from 'fast-check';

import { tipText } from '@/components/coach/coachWords';
import { coach } from '@/rules/coach';
import { isSlower } from '@/rules/softCause';
import { BAR_COUNT, countFrames, medianSpeed, speedChart } from '@/rules/speedChart';
import type { FrameTally } from '@/types/coach';
import type { Taxon } from '@/types/taxon';

const bird = (id: number, commonName: string, flight: number, perched: number): Taxon => ({
  id,
  rank: 'species',
  commonName,
  scientificName: '',
  family: '',
  order: '',
  requiredShutterFlightS: 1 / flight,
  requiredShutterPerchedS: 1 / perched,
});
const TAXA = [bird(1, 'Heron', 1600, 250), bird(2, 'Swift', 4000, 800)];

const tally = (frames: number, facts: Partial<FrameTally> = {}): FrameTally => ({
  taxonId: 1,
  inFlight: false,
  shutterS: 1 / 1000,
  softCause: 'none',
  lost: false,
  frames,
  ...facts,
});
const lost = (frames: number, softCause: FrameTally['softCause'], facts?: Partial<FrameTally>) =>
  tally(frames, { lost: true, softCause, ...facts });
const at = (speed: number, frames = 1) => tally(frames, { shutterS: 1 / speed });
const coachOf = (...tallies: FrameTally[]) => coach({ tallies, birdlessRejects: 0 }, TAXA);

describe('the top cause', () => {
  it('is the commonest cause among lost frames, out of all that were lost', () => {
    const tallies = [
      lost(3, 'slowShutter'),
      lost(4, 'focusOffHead'),
      lost(90, 'none'),
      tally(50, { softCause: 'other' }),
    ];
    expect(coach({ tallies, birdlessRejects: 2 }, TAXA)).toMatchObject({
      lost: 99,
      causes: [
        { cause: 'focusOffHead', frames: 4 },
        { cause: 'slowShutter', frames: 3 },
      ],
    });
  });

  it('goes to shutter, then focus, then other in a tie', () => {
    const { causes } = coachOf(lost(2, 'other'), lost(2, 'focusOffHead'), lost(2, 'slowShutter'));
    expect(causes.map(({ cause }) => cause)).toEqual(['slowShutter', 'focusOffHead', 'other']);
  });

  it('is absent, with its tip, when no lost frame is soft', () => {
    expect(coachOf(lost(5, 'none'), at(30, 9))).toMatchObject({
      lost: 5,
      causes: [],
      lesson: null,
    });
  });

  it('has a tip about the bird and pose that lost the most, in the speeds of those frames', () => {
    const swift = { taxonId: 2, inFlight: true };
    const { lesson } = coachOf(
      lost(4, 'slowShutter', { shutterS: 1 / 60 }),
      lost(2, 'slowShutter', { ...swift, shutterS: 1 / 250 }),
      lost(3, 'slowShutter', { ...swift, shutterS: 1 / 500 }),
      tally(40, { ...swift, shutterS: 1 / 8000 }),
    );
    expect(lesson && tipText(lesson)).toMatch(
      /5 frames of Swift in flight at around 1\/500 s.*1\/4000 s/,
    );
  });

  it.each([
    ['focusOffHead', true, /7 frames of Heron in flight.*continuous autofocus/],
    ['focusOffHead', false, /7 frames of perched Heron.*on the eye/],
    ['other', false, /7 frames of perched Heron.*brace the lens/],
  ] as const)('has its own tip for %s (in flight: %s)', (cause, inFlight, words) => {
    const { lesson } = coachOf(lost(7, cause, { inFlight }));
    expect(lesson && tipText(lesson)).toMatch(words);
  });
});

describe('speeds', () => {
  const stopsOf = (needed: number, ...speeds: number[]) =>
    speedChart(
      speeds.map((speed) => at(speed)),
      1 / needed,
    )?.bars.flatMap((bar) => Array<number>(bar.frames).fill(bar.stop));

  it('gives both needs of a bird, even for a pose with no frame or no known speed', () => {
    expect(coachOf(tally(3, { shutterS: null })).species).toMatchObject([
      {
        taxon: { commonName: 'Heron' },
        poses: [
          { inFlight: true, neededS: 1 / 1600, frames: 0, chart: null },
          { inFlight: false, neededS: 1 / 250, frames: 3, chart: null },
        ],
      },
    ]);
  });

  it('puts the needed speed itself on the fast side', () => {
    expect(stopsOf(2000, 500, 800, 1000, 1999, 2000, 3200, 4000)).toEqual([
      -2, -2, -1, -1, 0, 0, 1,
    ]);
  });

  it('reads a dial’s rounded figures as whole stops', () => {
    expect(stopsOf(250, 30, 60, 125)).toEqual([-3, -2, -1]);
  });

  it('makes room for far speeds, and folds the farthest into the end bars', () => {
    expect(stopsOf(2000, 15, 125, 2000)).toEqual([-4, -4, 0]);
    expect(stopsOf(250, 250, 2000, 32000)).toEqual([0, 3, 3]);
  });

  it('takes a median that was really used', () => {
    expect(medianSpeed([at(250, 1), at(4000, 1), at(500, 5)])).toBe(1 / 500);
    expect(medianSpeed([at(250, 2), at(1000, 2)])).toBe(1 / 1000);
    expect(medianSpeed([at(250, 3), at(1000, 2)])).toBe(1 / 250);
  });

  it('does not count a sharp frame against a slow speed', () => {
    const soft = tally(2, { shutterS: 1 / 60, softCause: 'slowShutter' });
    expect(speedChart([at(60, 7), soft, at(500, 4)], 1 / 250)).toMatchObject({
      range: { from: 1 / 500, to: 1 / 60 },
      slower: { frames: 9, soft: 2 },
    });
  });

  it('puts every frame in exactly one bar, on its own side of the line', () => {
    const speeds = fc.array(fc.integer({ min: 1, max: 32000 }), { minLength: 1 });
    fc.assert(
      fc.property(speeds, fc.constantFrom(250, 800, 2500, 4000), (used, needed) => {
        const bars =
          speedChart(
            used.map((speed) => at(speed)),
            1 / needed,
          )?.bars ?? [];
        expect(bars).toHaveLength(BAR_COUNT);
        expect(countFrames(bars)).toBe(used.length);
        for (const { stop, frames, shutterS } of bars) {
          const held = used.filter(
            (speed) => shutterS && 1 / speed >= shutterS.from && 1 / speed <= shutterS.to,
          );
          expect(held).toHaveLength(frames);
          for (const speed of held) expect(isSlower(1 / speed, 1 / needed)).toBe(stop < 0);
        }
      }),
    );
  });
});
