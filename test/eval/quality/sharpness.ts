import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { expand, overlap } from '@/rules/boxes';
import { unscoredReason } from '@/rules/score';
import type { Box } from '@/types/geometry';

import {
  addNoise,
  defocus,
  editFrame,
  flatten,
  type Frame,
  inlay,
  shake,
  soften,
  toFrame,
} from '../../support/faults';
import { keyOf, valPhotos } from '../photoSets';
import { type EvalContext, type Section, share } from '../section';

/** Each photo is analysed nine times, so only one in so many of each set is taken. */
const ONE_IN = { cub: 12, 'frames-europe': 3 };
const NOISE_LEVEL = 10;

/** The photo with each fault put in. The blur is mild: 1% of the head's size, or 0.8 pixels. */
async function versionsOf(plain: Frame, bird: Box, head: Box, angle: number) {
  const width = Math.max(0.8, 0.01 * head.w * plain.width);
  const [defocused, verySoft] = [await defocus(plain, width), await soften(plain, 2.5 * width)];
  return {
    plain,
    defocused,
    shaken: await shake(plain, 1.3 * width, angle),
    noisy: addNoise(plain, NOISE_LEVEL),
    softNoisy: addNoise(defocused, NOISE_LEVEL),
    flat: await flatten(plain, 0.3),
    sharpHead: inlay(plain, verySoft, head),
    softHead: inlay(defocused, plain, head),
    softBird: inlay(verySoft, inlay(verySoft, plain, expand(bird, -0.1)), head),
  };
}

type Version = keyof Awaited<ReturnType<typeof versionsOf>>;
type Case = { key: string; sharpness: Map<string, number | undefined> };

async function measureCases(context: EvalContext, folder: string): Promise<Case[]> {
  const cases: Case[] = [];
  for (const [set, step] of Object.entries(ONE_IN)) {
    for (const { key, path } of (await valPhotos(context, set)).filter(
      (_, at) => at % step === 0,
    )) {
      const [main] = await context.analyze(path);
      if (!main?.headBox || unscoredReason(main)) continue;
      const versions = await versionsOf(
        await toFrame(sharp(path)),
        main.bbox,
        main.headBox,
        cases.length,
      );
      const sharpness: Case['sharpness'] = new Map();
      for (const [version, frame] of Object.entries(versions)) {
        const file = join(folder, `${cases.length}-${version}.jpg`);
        await editFrame(frame).jpeg({ quality: 92 }).toFile(file);
        const same = (await context.analyze(file)).find(
          ({ bbox }) => overlap(bbox, main.bbox) > 0.4,
        );
        sharpness.set(version, same?.sharpness);
      }
      cases.push({ key, sharpness });
    }
  }
  return cases;
}

export const sharpness: Section = async (context) => {
  const folder = await mkdtemp(join(tmpdir(), 'pinfeather-'));
  const cases = await measureCases(context, folder).finally(() => rm(folder, { recursive: true }));
  // A bird that the fault made the analyzer lose counts as a miss.
  const of = (photo: Case, version: Version) => photo.sharpness.get(version) ?? NaN;
  const pair = (name: string, sharper: Version, softer: Version) =>
    share(`Sharper head wins: ${name}`, cases, (photo) => of(photo, sharper) > of(photo, softer), {
      atLeast: 0.95,
      label: (photo) =>
        `${photo.key} ${of(photo, sharper).toFixed(2)} against ${of(photo, softer).toFixed(2)}`,
    });
  const steady = (name: string, version: Version) =>
    share(
      `${name} moves sharpness by under 0.1`,
      cases,
      (photo) => Math.abs(of(photo, version) - of(photo, 'plain')) < 0.1,
      { label: keyOf },
    );
  return [
    pair('defocus', 'plain', 'defocused'),
    pair('shake', 'plain', 'shaken'),
    pair('soft but noisy', 'plain', 'softNoisy'),
    pair('sharp but noisy', 'noisy', 'defocused'),
    pair('sharp but flat', 'flat', 'defocused'),
    pair('sharp head on a soft body', 'sharpHead', 'softHead'),
    share(
      'A soft bird on a sharp background is soft',
      cases,
      (photo) => of(photo, 'softBird') < 0.5,
      { label: keyOf },
    ),
    steady('Noise', 'noisy'),
    steady('Low contrast', 'flat'),
  ];
};
