import type { Photo } from '@/types/photo';

import type { Script } from '../../dev/standIns/fixedAnalyzer';
import { KINGFISHER } from '../support/species';
import { MORNING, type TestCore, type TestShot } from '../support/testCore';

export const kingfisher = (sharpness: number) => [{ taxonId: KINGFISHER, sharpness }];

/** Shoots frames a tenth of a second apart, and gives them as analysed. */
export async function shootBurst<const Frames extends readonly Script[]>(
  app: TestCore,
  frames: Frames,
  shot: TestShot = {},
) {
  const names: string[] = [];
  for (const [index, birds] of frames.entries()) {
    names.push(
      await app.fire({ ...shot, birds, takenAt: (shot.takenAt ?? MORNING) + 100 * index }),
    );
  }
  const photos = (await app.photos()).filter((photo) => names.includes(photo.name));
  return photos as { [Index in keyof Frames]: Photo };
}

/** Every photo's mark in capture order, a letter each: "pfr-". */
export async function marksOf(app: TestCore): Promise<string> {
  return (await app.photos()).map(({ mark }) => (mark === 'none' ? '-' : mark[0])).join('');
}
