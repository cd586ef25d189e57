import { copyFileSync, linkSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { originalPath } from '@/photos/paths';
import { saveBirdCrop, saveThumbnail } from '@/photos/thumbnails';
import type { Box, Size } from '@/types/geometry';

import { createNodeFiles } from '../../../dev/node/files';
import { createNodePixels } from '../../../dev/node/pixels';
import type { SampleName } from '../../../dev/samples/catalog';
import { samplePath } from '../../../dev/samples/shots';

type Percents = [x: number, y: number, w: number, h: number];

/** Where each sample's birds and their heads are. */
const BIRDS = {
  'common-kingfisher': [{ bird: [28, 9, 35, 79], head: [37, 9, 26, 22] }],
  'purple-heron': [{ bird: [5, 5, 60, 81], head: [44, 54, 21, 14] }],
  'eurasian-spoonbill': [
    { bird: [36, 26, 50, 49], head: [36, 26, 17, 13] },
    { bird: [8, 11, 28, 64], head: [11, 11, 14, 19] },
  ],
  'northern-harrier': [{ bird: [4, 7, 62, 61], head: [42, 52, 12, 16] }],
  'tawny-owl': [{ bird: [53, 20, 27, 74], head: [53, 20, 21, 22] }],
  'greylag-goose': [{ bird: [35, 8, 38, 84], head: [42, 8, 13, 24] }],
  'mute-swan': [
    { bird: [70, 19, 19, 43], head: [72, 19, 10, 13] },
    { bird: [15, 24, 17, 41], head: [19, 24, 9, 12] },
  ],
  'eurasian-nuthatch': [{ bird: [40, 35, 14, 31], head: [45, 55, 9, 11] }],
  'collared-aracari': [{ bird: [4, 13, 37, 76], head: [13, 13, 28, 18] }],
  'scarlet-macaw': [{ bird: [22, 13, 69, 80], head: [22, 13, 28, 27] }],
  'no-bird-squirrel': [],
} satisfies { [Name in SampleName]?: { bird: Percents; head: Percents }[] };

export type Scene = Size & {
  sample: SampleName;
  picturePath: string;
  thumbPath: string;
  birds: { bbox: Box; headBox: Box; cropPath: string }[];
};

const toBox = ([x, y, w, h]: Percents): Box => ({ x: x / 100, y: y / 100, w: w / 100, h: h / 100 });

/** Puts each sample into app storage with its thumbnails, as analysis would. */
export async function storeScenes(dataDir: string): Promise<Scene[]> {
  const pixels = createNodePixels(createNodeFiles(dataDir));
  return Promise.all(
    (Object.keys(BIRDS) as (keyof typeof BIRDS)[]).map(async (sample) => {
      const picturePath = originalPath(sample, 'sample.jpg');
      mkdirSync(dirname(join(dataDir, picturePath)), { recursive: true });
      copyFileSync(samplePath(sample), join(dataDir, picturePath));

      const picture = await pixels.open(picturePath);
      const birds = [];
      for (const [index, { bird, head }] of BIRDS[sample].entries()) {
        const boxes = { bbox: toBox(bird), headBox: toBox(head) };
        const cropPath = await saveBirdCrop(picture, boxes, `${sample}-${index}`);
        birds.push({ ...boxes, cropPath });
      }
      const thumbPath = await saveThumbnail(picture, sample);
      const { width, height } = picture;
      picture.release();
      return { sample, picturePath, thumbPath, width, height, birds };
    }),
  );
}

/** The same files under a trip's own names, so that deleting one trip leaves the others whole. */
export function linkScene(dataDir: string, scene: Scene, tripId: string): Scene {
  function link(path: string): string {
    const own = path.replace(/\.jpg$/, `-${tripId}.jpg`);
    linkSync(join(dataDir, path), join(dataDir, own));
    return own;
  }
  return {
    ...scene,
    picturePath: link(scene.picturePath),
    thumbPath: link(scene.thumbPath),
    birds: scene.birds.map((bird) => ({ ...bird, cropPath: link(bird.cropPath) })),
  };
}
