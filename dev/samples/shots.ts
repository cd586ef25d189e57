import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import type { Position } from '@/types/geometry';
import { toWallClock } from '@/utils/time';

import type { SampleName } from './catalog';
import { ascii, type Directory, rational, short, withExif } from './exif';

/** What a camera writes into a shot. Null leaves a tag out. */
export type Exposure = {
  /** UTC milliseconds; now, unless given. */
  takenAt?: number | null;
  /** The zone of the camera's clock; UTC, unless given. */
  utcOffsetMin?: number;
  /** False is a body that writes its wall clock and no zone. */
  writesZone?: boolean;
  shutterS?: number | null;
  focalMm?: number;
  iso?: number;
  make?: string;
  model?: string;
  serial?: string;
  /** The Exif value, 1–8. The pixels are not turned. */
  orientation?: number;
  position?: Position;
};

/** How a sample's picture is altered. */
export type Look = {
  /** Rescales it to this many pixels across. */
  width?: number;
  /** With `width`, crops it about the middle to this many pixels down. */
  height?: number;
  /** The sigma of a Gaussian blur, in pixels of the result. */
  blur?: number;
  /** Moves the frame sideways by this part of its width (±0.05), as a hand does in a burst. */
  drift?: number;
};

export const FULL_SIZE: Look = { width: 6000, height: 4000 };
export const SAMPLES_DIR = join(__dirname, 'photos');

const MOST_DRIFT = 0.05;
const JPEG_QUALITY = 92;

export const samplePath = (name: SampleName) => join(SAMPLES_DIR, `${name}.jpg`);

function zoneText(offsetMin: number): string {
  const hoursAndMinutes = toWallClock(0, Math.abs(offsetMin)).slice(11, 16);
  return `${offsetMin < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function timeTags(exposure: Exposure): Directory {
  const { takenAt = Date.now(), utcOffsetMin = 0, writesZone = true } = exposure;
  if (takenAt === null) return {};
  const [date = '', time, milliseconds = ''] = toWallClock(takenAt, utcOffsetMin).split(/[T.]/);
  return {
    0x9003: ascii(`${date.replaceAll('-', ':')} ${time}`),
    0x9011: writesZone ? ascii(zoneText(utcOffsetMin)) : undefined,
    0x9291: ascii(milliseconds),
  };
}

function gpsTags({ lat, lon }: Position): Directory {
  const angle = (degrees: number) =>
    rational([Math.floor(degrees), 1], [(degrees % 1) * 60e6, 1e6], [0, 1]);
  return {
    1: ascii(lat < 0 ? 'S' : 'N'),
    2: angle(Math.abs(lat)),
    3: ascii(lon < 0 ? 'W' : 'E'),
    4: angle(Math.abs(lon)),
  };
}

const seconds = (value: number) => rational(value < 0.3 ? [1, 1 / value] : [value * 10, 10]);

/** Makes a JPEG a new shot without encoding it again. No two results have the same bytes. */
export function stamp(jpeg: Uint8Array, exposure: Exposure = {}): Buffer {
  const { shutterS = 1 / 2000, position } = exposure;
  return withExif(jpeg, {
    0x010f: ascii(exposure.make ?? 'Canon'),
    0x0110: ascii(exposure.model ?? 'Canon EOS R5'),
    0x0112: short(exposure.orientation ?? 1),
    0x8769: {
      ...timeTags(exposure),
      0x829a: shutterS === null ? undefined : seconds(shutterS),
      0x8827: short(exposure.iso ?? 800),
      0x920a: rational([(exposure.focalMm ?? 500) * 10, 10]),
      0xa420: ascii(randomBytes(16).toString('hex')),
      0xa431: ascii(exposure.serial ?? '012345678901'),
    },
    0x8825: position && gpsTags(position),
  });
}

async function render(name: SampleName, { width, height, blur, drift }: Look): Promise<Buffer> {
  const original = await readFile(samplePath(name));
  if (!width && !blur && drift === undefined) return original;

  const picture = sharp(original);
  if (drift !== undefined) {
    const size = await picture.metadata();
    picture.extract({
      left: Math.floor(size.width * (MOST_DRIFT + drift)),
      top: 0,
      width: Math.floor(size.width * (1 - 2 * MOST_DRIFT)),
      height: size.height,
    });
  }
  if (width) picture.resize({ width, height });
  if (blur) picture.blur(blur);
  return picture.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false }).toBuffer();
}

const rendered = new Map<string, Promise<Buffer>>();

/** A sample as a camera would send it. Each look is encoded once, so more shots cost little. */
export async function sampleShot(name: SampleName, shot: Exposure & Look = {}): Promise<Buffer> {
  const key = JSON.stringify([name, shot.width, shot.height, shot.blur, shot.drift]);
  const picture = rendered.get(key) ?? render(name, shot);
  rendered.set(key, picture);
  return stamp(await picture, shot);
}
