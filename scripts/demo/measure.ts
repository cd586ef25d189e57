import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { saveBirdCrop, saveThumbnail } from '@/photos/thumbnails';
import type { DemoBird, DemoFrame } from '@/types/demo';

import { createNodeFiles } from '../../dev/node/files';
import { createNodePixels } from '../../dev/node/pixels';
import { SAMPLES } from '../../dev/samples/catalog';
import { speciesId } from '../../dev/samples/speciesId';
import type { openRealAnalyzer } from '../../test/support/realAnalyzer';
import { SMALL_JPEG, type Staged } from './stage';

type Analyze = Awaited<ReturnType<typeof openRealAnalyzer>>['analyze'];

/** The name that the photo's credit gives, whatever the models make of it. */
function creditedName({ scene }: Staged) {
  const { scientificName } = SAMPLES[scene.sample];
  if (!scientificName) return {};
  const name = { taxonId: speciesId(scientificName), confidence: 1 };
  return { ...name, candidates: [name] };
}

/** Runs staged frames through the app's own analyzer and thumbnail cutter. */
export function createMeasurer(analyze: Analyze, scratchFolder: string) {
  const files = createNodeFiles(scratchFolder);
  const pixels = createNodePixels(files);
  /** By their paths under assets/. */
  const pictures = new Map<string, Buffer>();

  async function measure(staged: Staged): Promise<DemoFrame> {
    const { exposure, jpeg } = staged;
    const asset = (ending: string) => `demo/pictures/${exposure.name.replace('.', `${ending}.`)}`;
    async function keep(path: string, ending: string): Promise<string> {
      pictures.set(asset(ending), await sharp(files.nativePath(path)).jpeg(SMALL_JPEG).toBuffer());
      return asset(ending);
    }

    pictures.set(asset(''), jpeg);
    await files.write(exposure.name, jpeg);
    const picture = await pixels.open(exposure.name);
    const birds: DemoBird[] = [];
    for (const finding of await analyze(files.nativePath(exposure.name), exposure)) {
      const crop = await keep(
        await saveBirdCrop(picture, finding, randomUUID()),
        `-bird${birds.length + 1}`,
      );
      birds.push({ ...finding, ...creditedName(staged), trackId: null, crop });
    }
    const thumb = await keep(await saveThumbnail(picture, randomUUID()), '-thumb');
    const { width, height } = picture;
    picture.release();
    return { ...exposure, width, height, picture: asset(''), bytes: jpeg.length, thumb, birds };
  }

  return { measure, pictures };
}
