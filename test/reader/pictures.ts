import { createCipheriv } from 'node:crypto';

import sharp, { type JpegOptions } from 'sharp';

import type { FileType } from '@/photos/reader/types';

import { buildHeif } from '../support/cameraFiles/boxes';
import { cameraJpeg, sizeOfJpeg } from '../support/cameraFiles/jpeg';
import { cameraRaw, RAW_FORMATS, type RawType } from '../support/cameraFiles/raw';
import type { Shot } from '../support/cameraFiles/shot';

export const RAW_TYPES = Object.keys(RAW_FORMATS) as RawType[];
export const FILE_TYPES: FileType[] = ['jpeg', 'heif', ...RAW_TYPES];

/** The same patternless bytes on every run. */
export function noise(length: number): Buffer {
  const zeros = Buffer.alloc(16);
  return createCipheriv('aes-128-ctr', zeros, zeros).update(Buffer.alloc(length));
}

export function noiseJpeg(width: number, height: number, options?: JpegOptions): Promise<Buffer> {
  const raw = { width, height, channels: 3 } as const;
  return sharp(noise(width * height * 3), { raw })
    .jpeg(options)
    .toBuffer();
}

export function fileOfType(type: FileType, jpeg: Buffer, shot: Shot): Buffer {
  if (type === 'jpeg') return cameraJpeg(jpeg, shot);
  if (type === 'heif') return buildHeif(shot, { size: sizeOfJpeg(jpeg) });
  return cameraRaw(type, jpeg, shot);
}

export function near(x: number, y: number): unknown {
  return { x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) };
}
