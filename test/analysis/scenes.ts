import { join } from 'node:path';

import sharp from 'sharp';

import type { Box } from '@/types/geometry';

import type { SampleName } from '../../dev/samples/catalog';
import { samplePath } from '../../dev/samples/shots';
import { scratchFolder } from '../support/cleanups';

const FRAME = { width: 3000, height: 2000 };

/** A plain frame with sample photos set into it, each at a place of its own. Gives its path. */
export async function sceneOf(...parts: [SampleName, Box][]): Promise<string> {
  const layers = parts.map(async ([name, { x, y, w, h }]) => ({
    left: Math.round(x * FRAME.width),
    top: Math.round(y * FRAME.height),
    input: await sharp(samplePath(name))
      .resize(Math.round(w * FRAME.width), Math.round(h * FRAME.height))
      .toBuffer(),
  }));
  const path = join(scratchFolder(), 'scene.jpg');
  await sharp({ create: { ...FRAME, channels: 3, background: '#d8d4c0' } })
    .composite(await Promise.all(layers))
    .toFile(path);
  return path;
}
