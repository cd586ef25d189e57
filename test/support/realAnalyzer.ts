import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import type { AnalyzerPhoto } from '@/analysis/analyzer';
import { createOnnxAnalyzer } from '@/analysis/onnx/onnxAnalyzer';
import type { TaxonList } from '@/taxa/taxonList';
import type { Lineage } from '@/types/taxon';

import { createNodeFiles } from '../../dev/node/files';
import { createNodeInference } from '../../dev/node/inference';
import { readPack, STARTER_PACK_DIR } from '../../dev/node/pack';
import { createNodePixels } from '../../dev/node/pixels';

/** A photo without a time belongs to no burst. */
export type Circumstances = Partial<Pick<AnalyzerPhoto, 'takenAt' | 'position' | 'focusPoint'>>;

export const bundledList = (): TaxonList => require('../../assets/taxa/taxa.json');

export function bundledLineages(): Lineage[] {
  const { taxa } = bundledList();
  const parents = new Map(taxa.map(([id, , parentId]) => [id, parentId]));
  return taxa.flatMap(([id, rank, genusId, scientificName]) => {
    const familyId = genusId && parents.get(genusId);
    return rank === 'species' && genusId && familyId
      ? [{ id, scientificName, genusId, familyId }]
      : [];
  });
}

/** The app's analyzer on photo files, without the rest of the core. */
export async function openRealAnalyzer(
  packDir = STARTER_PACK_DIR,
  inference = createNodeInference(),
) {
  const files = createNodeFiles(process.cwd());
  const pixels = createNodePixels(files);
  const [pack, lineages] = [readPack(packDir), bundledLineages()];
  const analyzer = await createOnnxAnalyzer({
    pack,
    files,
    inference,
    lineages,
    newId: randomUUID,
  });

  async function analyze(path: string, { takenAt, position, focusPoint }: Circumstances = {}) {
    const picture = await pixels.open(path);
    try {
      return await analyzer.analyze({
        id: path,
        name: basename(path),
        picture,
        takenAt: takenAt ?? 0,
        dated: takenAt !== undefined,
        position: position ?? null,
        focusPoint: focusPoint ?? null,
      });
    } finally {
      picture.release();
    }
  }

  return { analyze, release: analyzer.release, pack, files, pixels, lineages };
}
