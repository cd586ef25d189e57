import type { DEMO_CREDITS } from '@/demo/credits';
import type { SoftCause } from '@/types/detection';
import type { Box, Point } from '@/types/geometry';
import type { Mark } from '@/types/photo';
import { fromWallClock } from '@/utils/time';

// Points and boxes are 0–1 in the source photo. Blur is a standard deviation in its pixels.

/** What a frame has that the others of its burst do not. */
export type Take = {
  defocus?: number;
  /** Along a line at this angle, in degrees. */
  motion?: [width: number, angle: number];
  /** Where the camera focused, and the part of the scene that is sharp as a result. */
  misfocus?: { point: Point; sharp: Box };
  /** What the main bird should be soft from. */
  shows?: SoftCause;
  mark?: Mark;
};

export type Burst = { at: string; speed: number; iso: number; takes: Take[] };

export type Scene = {
  sample: keyof typeof DEMO_CREDITS;
  /** How far along the walk, 0–1. */
  along: number;
  focalMm: number;
  /** The middle of the 3:2 frame, and the share of the photo's height that it takes. */
  framing: Point & { h: number };
  eye: Point;
  /** Whichever of its frames scores best is marked Pick. */
  picked?: boolean;
  bursts: Burst[];
};

export const UTC_OFFSET_MIN = 120;
export const onTheMorning = (time: string) => fromWallClock(`2026-05-09T${time}`, UTC_OFFSET_MIN);
export const STARTED_AT = onTheMorning('05:38:00');
export const ENDED_AT = onTheMorning('08:16:00');

const focusOn = (x: number, y: number, sharp: Box) => ({ point: { x, y }, sharp });
const WING = focusOn(0.31, 0.2, { x: 0.17, y: -0.02, w: 0.27, h: 0.52 });
const PERCH = focusOn(0.69, 0.735, { x: 0.56, y: 0.5, w: 0.5, h: 0.5 });
const GRASS = focusOn(0.66, 0.88, { x: -0.6, y: 0.8, w: 2.2, h: 1 });
const BARK = focusOn(0.365, 0.48, { x: 0.24, y: -2, w: 0.15, h: 5 });
const LEFT_SPOONBILL = focusOn(0.204, 0.168, { x: -0.2, y: -1, w: 0.54, h: 3 });

export const SCENES: Scene[] = [
  {
    sample: 'tawny-owl',
    along: 0.08,
    focalMm: 400,
    framing: { x: 0.51, y: 0.51, h: 0.95 },
    eye: { x: 0.627, y: 0.33 },
    bursts: [
      {
        at: '05:47:12',
        speed: 60,
        iso: 6400,
        takes: [
          { motion: [2.6, 70], shows: 'slowShutter' },
          { motion: [1.1, 80], mark: 'flag' },
          { motion: [3.8, 115], shows: 'slowShutter', mark: 'reject' },
        ],
      },
    ],
  },
  {
    sample: 'mute-swan',
    along: 0.22,
    focalMm: 300,
    framing: { x: 0.52, y: 0.5, h: 0.98 },
    eye: { x: 0.765, y: 0.245 },
    bursts: [{ at: '06:04:40', speed: 500, iso: 2500, takes: [{}, { defocus: 0.8 }] }],
  },
  {
    sample: 'purple-heron',
    along: 0.37,
    focalMm: 600,
    framing: { x: 0.425, y: 0.49, h: 0.95 },
    eye: { x: 0.515, y: 0.58 },
    picked: true,
    bursts: [
      {
        at: '06:23:05',
        speed: 500,
        iso: 800,
        takes: [
          { motion: [3.6, 25], shows: 'slowShutter' },
          { motion: [6, 8], shows: 'slowShutter', mark: 'reject' },
          { motion: [4.6, -20], shows: 'slowShutter' },
        ],
      },
      {
        at: '06:25:48',
        speed: 800,
        iso: 1250,
        takes: [{ motion: [3, 40], shows: 'slowShutter' }, { motion: [1.6, 15] }],
      },
      {
        at: '06:31:27',
        speed: 2500,
        iso: 3200,
        takes: [{ defocus: 0.8 }, {}, { defocus: 2.8, misfocus: WING, shows: 'focusOffHead' }],
      },
    ],
  },
  {
    sample: 'common-kingfisher',
    along: 0.51,
    focalMm: 600,
    framing: { x: 0.49, y: 0.51, h: 0.95 },
    eye: { x: 0.489, y: 0.2 },
    // The longest burst, left unmarked for the newcomer to compare and cull.
    bursts: [
      {
        at: '06:52:19',
        speed: 1000,
        iso: 1000,
        takes: [
          { defocus: 5.4, misfocus: PERCH, shows: 'focusOffHead' },
          { defocus: 2.8 },
          {},
          { defocus: 1.9 },
        ],
      },
    ],
  },
  {
    sample: 'greylag-goose',
    along: 0.64,
    focalMm: 400,
    framing: { x: 0.53, y: 0.5, h: 0.97 },
    eye: { x: 0.495, y: 0.19 },
    picked: true,
    bursts: [
      {
        at: '07:11:56',
        speed: 1250,
        iso: 500,
        takes: [{ defocus: 3.6, misfocus: GRASS, shows: 'focusOffHead' }, {}],
      },
    ],
  },
  {
    sample: 'eurasian-spoonbill',
    along: 0.77,
    focalMm: 500,
    framing: { x: 0.475, y: 0.5, h: 0.99 },
    eye: LEFT_SPOONBILL.point,
    bursts: [
      {
        at: '07:36:33',
        speed: 1000,
        iso: 400,
        takes: [{}, { defocus: 2.6, misfocus: LEFT_SPOONBILL }, { defocus: 3.4, shows: 'other' }],
      },
    ],
  },
  {
    sample: 'no-bird-squirrel',
    along: 0.86,
    focalMm: 500,
    framing: { x: 0.5, y: 0.5, h: 0.95 },
    eye: { x: 0.474, y: 0.41 },
    bursts: [{ at: '07:52:08', speed: 800, iso: 1000, takes: [{}] }],
  },
  {
    sample: 'eurasian-nuthatch',
    along: 0.92,
    focalMm: 600,
    framing: { x: 0.47, y: 0.52, h: 0.75 },
    eye: { x: 0.5, y: 0.61 },
    bursts: [
      {
        at: '08:03:44',
        speed: 1000,
        iso: 1250,
        takes: [{ defocus: 2.8, misfocus: BARK, shows: 'focusOffHead' }, {}],
      },
    ],
  },
];
