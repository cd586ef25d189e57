import { open, readFile } from 'node:fs/promises';

import { decompress, FORMAT_RGB } from '@julusian/jpeg-turbo';
import sharp, { type Metadata, type SharpOptions } from 'sharp';

import type { FilesPort } from '@/ports/files';
import { hasTooManyPixels, MAX_MEGAPIXELS } from '@/rules/storage';
import type { Size } from '@/types/geometry';

import { borrow, type Loan } from '../memory';
import { type Bitmap, isSensorSized, toBitmap } from './bitmap';
import { NO_TURN, type Turn, turnOf } from './orientation';

/** After `giveBack`, the bitmap's memory may hold another frame. */
type Pixels = { bitmap: Bitmap; giveBack?(): void };

/** The pixels as they are stored. Turning the whole frame would cost more than decoding it. */
export type Decoded = Pixels & { turn: Turn; adobeRgb: boolean };

/** Oddities that some cameras and phones write into whole, healthy pictures. */
const HARMLESS_WARNING = /extraneous bytes before marker|Invalid SOS parameters/;

/** EXIF's interoperability index "R03", in both byte orders: Adobe RGB, with no profile attached. */
const ADOBE_RGB_MARKS = ['010002000400000052303300', '000100020000000452303300'];

function refuseOversize({ width, height }: Size): void {
  if (hasTooManyPixels({ width, height })) {
    throw new Error(`The picture is larger than ${MAX_MEGAPIXELS} megapixels.`);
  }
}

const isMarkedAdobeRgb = ({ icc, exif }: Metadata) =>
  !icc && ADOBE_RGB_MARKS.some((mark) => exif?.includes(mark, 0, 'hex'));

/** Newer profiles write their name in UTF-16, older ones in ASCII. */
const hasSrgbProfile = ({ icc }: Metadata) =>
  ['sRGB', 's\0R\0G\0B'].some((name) => icc?.includes(name));

function isCameraJpeg(metadata: Metadata): boolean {
  const { format, space, icc } = metadata;
  const isSrgb = space === 'srgb' && (!icc || hasSrgbProfile(metadata));
  return format === 'jpeg' && isSrgb && isSensorSized(metadata);
}

async function borrowFile(nativePath: string): Promise<Loan> {
  const file = await open(nativePath);
  try {
    const { bytes, giveBack } = borrow((await file.stat()).size);
    return { bytes: bytes.subarray(0, (await file.read(bytes)).bytesRead), giveBack };
  } finally {
    await file.close();
  }
}

/** Unlike sharp, it decodes into memory that is used again. Null at any oddity, for sharp to judge. */
async function decodeWithTurbo(nativePath: string, size: Size): Promise<Pixels | null> {
  const jpeg = await borrowFile(nativePath);
  const { bytes, giveBack } = borrow(3 * size.width * size.height);
  try {
    const { data, width, height } = await decompress(jpeg.bytes, bytes, { format: FORMAT_RGB });
    return { bitmap: { data, info: { width, height, channels: 3 } }, giveBack };
  } catch {
    return null;
  } finally {
    jpeg.giveBack();
  }
}

async function decodeWithSharp(nativePath: string, metadata: Metadata): Promise<Pixels> {
  // Converting sRGB to sRGB changes nothing and takes several times as long as the decode.
  const ignoreIcc = hasSrgbProfile(metadata);
  const read = (failOn: SharpOptions['failOn']) =>
    toBitmap(sharp(nativePath, { ignoreIcc, failOn }));
  const bitmap = await read('warning').catch((error: Error) => {
    if (!HARMLESS_WARNING.test(error.message)) throw error;
    return read('error');
  });
  return { bitmap };
}

async function decodeJpeg(nativePath: string): Promise<Decoded> {
  const metadata = await sharp(nativePath, { limitInputPixels: false, failOn: 'error' }).metadata();
  refuseOversize(metadata);
  const fast = isCameraJpeg(metadata) ? await decodeWithTurbo(nativePath, metadata) : null;
  const pixels = fast ?? (await decodeWithSharp(nativePath, metadata));
  return { ...pixels, turn: turnOf(metadata.orientation), adobeRgb: isMarkedAdobeRgb(metadata) };
}

/** sharp's build has no HEVC. libheif applies the container's turn, which EXIF only repeats. */
async function decodeWithLibheif(bytes: Buffer): Promise<Decoded> {
  // Loaded only when needed: it is WebAssembly, which benchmarks without a JIT cannot run.
  const { default: decodeHeif } = await import('heic-decode');
  const images = await decodeHeif.all({ buffer: bytes });
  try {
    const main = images.reduce((a, b) => (b.width * b.height > a.width * a.height ? b : a));
    refuseOversize(main);
    const { data, width, height } = await main.decode();
    const rgba = sharp(data, { raw: { width, height, channels: 4 } });
    // Dropped here, or every later shrink would multiply by it.
    const bitmap = await toBitmap(rgba.removeAlpha());
    return { bitmap, turn: NO_TURN, adobeRgb: false };
  } finally {
    images.dispose();
  }
}

export async function decode(files: FilesPort, path: string): Promise<Decoded> {
  const nativePath = files.nativePath(path);
  const isHeif =
    new TextDecoder().decode(await files.read(path, { offset: 4, length: 4 })) === 'ftyp';
  return isHeif ? decodeWithLibheif(await readFile(nativePath)) : decodeJpeg(nativePath);
}
