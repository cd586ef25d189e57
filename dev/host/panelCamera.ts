import { readFile } from 'node:fs/promises';

import type { Picked } from '@/ports/device';

import { sendShots, type Shot } from '../camera/testCamera';
import { SAMPLES, type SampleName } from '../samples/catalog';
import { type Exposure, type Look, sampleShot } from '../samples/shots';
import { speciesId } from '../samples/speciesId';
import type { DevPhone } from './devPhone';
import { isPickedPath } from './fileRoutes';

const BURST_GAP_MS = 100;

const SOFT = { blur: 4.5, shutterS: 1 / 60 };

/** One frame is sharp, one soft and three just miss, so there is something to cull. */
const BURST: (Look & Exposure)[] = [
  { drift: -0.012, blur: 2.4 },
  { drift: -0.006, blur: 1.6 },
  { drift: 0 },
  { drift: 0.007, ...SOFT },
  { drift: 0.011, blur: 2 },
];

/** The dev panel's camera. Every shot goes to the app by FTP, as a real camera's does. */
export function createPanelCamera({ app, standIns: { analyzer, clock } }: DevPhone) {
  let lastNumber = 0;

  const send = async (shots: Iterable<Shot> | AsyncIterable<Shot>) =>
    sendShots(await app().core.camera.login(), shots);

  async function expose(sample: SampleName, shot: Look & Exposure = {}): Promise<Shot> {
    const { takenAt = clock.now(), blur = 0 } = shot;
    const { scientificName } = SAMPLES[sample];
    const stored = await app().core.photos.ids();
    lastNumber = Math.max(lastNumber, stored.length) + 1;
    const name = `IMG_${String(lastNumber).padStart(4, '0')}.JPG`;
    const sharpness = 0.9 / (1 + blur / 3);
    analyzer.script(
      name,
      scientificName ? [{ taxonId: speciesId(scientificName), sharpness }] : [],
    );
    const utcOffsetMin = clock.utcOffsetMin(clock.now());
    return { name, bytes: await sampleShot(sample, { ...shot, takenAt, utcOffsetMin }) };
  }

  async function* burst(sample: SampleName) {
    const start = clock.now();
    for (const [index, frame] of BURST.entries()) {
      yield await expose(sample, { ...frame, takenAt: start + index * BURST_GAP_MS });
    }
  }

  async function* readEach(copies: Picked[]) {
    for (const { name, path } of copies) {
      yield { name, bytes: await readFile(app().ports.files.nativePath(path)) };
    }
  }

  return {
    sendSample: async (sample: SampleName) => send([await expose(sample)]),
    sendSoft: async (sample: SampleName) => send([await expose(sample, SOFT)]),
    sendBurst: (sample: SampleName) => send(burst(sample)),
    async sendDamaged(sample: SampleName): Promise<void> {
      const { name, bytes } = await expose(sample);
      await send([{ name, bytes: bytes.subarray(0, bytes.length / 3) }]);
    },
    /** Sends files that the page has uploaded, unchanged. */
    async sendOwn(copies: Picked[]): Promise<void> {
      if (!copies.every(({ path }) => isPickedPath(path)))
        throw new Error('Choose the files again.');
      try {
        await send(readEach(copies));
      } finally {
        for (const { path } of copies) await app().ports.files.remove(path);
      }
    },
  };
}
