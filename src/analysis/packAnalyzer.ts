import type { InstalledPack } from '@/models/manifest';
import type { CorePorts } from '@/ports/core';
import type { Lineage } from '@/types/taxon';

import type { Analyzer } from './analyzer';
import { createOnnxAnalyzer } from './onnx/onnxAnalyzer';

type Sources = { installed(): InstalledPack | null; lineages(): Promise<Lineage[]> };

/** Runs whichever pack is installed, loading its models when they are first needed. */
export function createPackAnalyzer(ports: CorePorts, { installed, lineages }: Sources): Analyzer {
  let loaded: { pack: InstalledPack; analyzer: Analyzer } | null = null;

  async function release(): Promise<void> {
    const old = loaded;
    loaded = null;
    await old?.analyzer.release();
  }

  async function current(): Promise<Analyzer> {
    const pack = installed();
    if (!pack) throw new Error('No model pack is installed.');
    if (loaded?.pack === pack) return loaded.analyzer;
    await release();
    const analyzer = await createOnnxAnalyzer({
      pack,
      files: ports.files,
      inference: ports.inference,
      lineages: await lineages(),
      newId: () => ports.random.uuid(),
    });
    loaded = { pack, analyzer };
    return analyzer;
  }

  /** An update removes the old pack's files, even while they are being loaded. */
  async function withModels<Result>(
    work: (analyzer: Analyzer) => Promise<Result>,
  ): Promise<Result> {
    const pack = installed();
    try {
      return await work(await current());
    } catch (error) {
      if (installed() === pack) throw error;
      return withModels(work);
    }
  }

  return {
    analyze: (photo) => withModels((analyzer) => analyzer.analyze(photo)),
    prepare: () => withModels(async () => {}),
    release,
  };
}
