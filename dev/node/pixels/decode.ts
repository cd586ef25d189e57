import { readFile } from 'node:fs/promises';

import sharp, { type Metadata, type SharpOptions } from 'sharp';

import type { FilesPort } from '@/ports/files';
import { hasTooManyPixels, MAX_MEGAPIXELS } from '@/rules/storage';
import type { Size } from '@/types/geometry';

import { NO_TURN, type Turn, turnOf } from './orientation';

export type Bitmap = { data: Uint8Array; info: Size & { channels: 1 | 2 | 3 | 4 } };

/** The pixels as they are stored. Turning the whole frame would cost more than decoding it. */
export type Decoded = { bitmap: Bitmap; turn: Turn; adobeRgb: boolean };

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

async function decodeWithSharp(nativePath: string): Promise<Decoded> {
  const metadata = await sharp(nativePath, { limitInputPixels: false, failOn: 'error' }).metadata();
  refuseOversize(metadata);
  // Converting sRGB to sRGB changes nothing and takes several times as long as the decode.
  const ignoreIcc = hasSrgbProfile(metadata);
  const read = (failOn: SharpOptions['failOn']) =>
    sharp(nativePath, { ignoreIcc, failOn }).raw().toBuffer({ resolveWithObject: true });
  const bitmap = await read('warning').catch((error: Error) => {
    if (!HARMLESS_WARNING.test(error.message)) throw error;
    return read('error');
  });
  return { bitmap, turn: turnOf(metadata.orientation), adobeRgb: isMarkedAdobeRgb(metadata) };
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
    // Dropped here, or every later shrink would multiply by it.
    const bitmap = await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { bitmap, turn: NO_TURN, adobeRgb: false };
  } finally {
    images.dispose();
  }
}

/** sharp reads the file itself, which spares the event loop the twenty turns that `readFile` takes. */
export async function decode(files: FilesPort, path: string): Promise<Decoded> {
  const nativePath = files.nativePath(path);
  const isHeif =
    new TextDecoder().decode(await files.read(path, { offset: 4, length: 4 })) === 'ftyp';
  return isHeif ? decodeWithLibheif(await readFile(nativePath)) : decodeWithSharp(nativePath);
}
