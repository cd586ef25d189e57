import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { createPackModels } from '@/analysis/onnx/packModels';
import type { Finding } from '@/types/detection';

import { createNodeInference } from '../../dev/node/inference';
import { openRealAnalyzer } from '../support/realAnalyzer';
import type { EvalContext, Figure } from './section';
import { SECTIONS } from './sections';

const USAGE = `Usage: npm run eval -- DATA [SECTION…] [--pack DIR] [--limit N] [--threads N] [--misses] [--json]
DATA holds birds/, camera-files/ and formats/. Sections: ${[...SECTIONS.keys()].join(', ')}.`;

const countSchema = z.coerce.number().int().positive().optional();

function thin<Item>(items: Item[], limit = Infinity): Item[] {
  const step = Math.max(1, items.length / limit);
  return items.filter((_, at) => Math.floor(at / step) > Math.floor((at - 1) / step));
}

function describe({ name, value, count, atLeast, atMost }: Figure): string {
  const percent = (part: number) => `${Number((100 * part).toFixed(1))}%`;
  const line = `${percent(value).padStart(7)} of ${String(count).padEnd(5)} ${name}`;
  const target = atLeast ?? atMost;
  if (target === undefined) return line;
  const [sign, met] = atMost === undefined ? ['≥', value >= target] : ['≤', value <= target];
  return `${line}: ${met ? 'meets' : 'MISSES'} ${sign} ${percent(target)}`;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      pack: { type: 'string' },
      limit: { type: 'string' },
      threads: { type: 'string' },
      misses: { type: 'boolean' },
      json: { type: 'boolean' },
    },
  });
  const [data, ...chosen] = positionals;
  if (!data || !existsSync(join(data, 'birds')) || !chosen.every((name) => SECTIONS.has(name))) {
    throw new Error(USAGE);
  }
  const [limit, threads] = [countSchema.parse(values.limit), countSchema.parse(values.threads)];
  const inference = createNodeInference({ threads });
  const real = await openRealAnalyzer(values.pack, inference);
  const analysed = new Map<string, Finding[]>();
  const context: EvalContext = {
    dataDir: resolve(data),
    packDir: real.pack.folder,
    threads,
    models: createPackModels(real.pack, real.files, await inference.load()),
    lineages: real.lineages,
    openPicture: real.pixels.open,
    async analyze(path, circumstances) {
      if (circumstances) return real.analyze(path, circumstances);
      const findings = analysed.get(path) ?? (await real.analyze(path));
      analysed.set(path, findings);
      return findings;
    },
    sample: (items) => thin(items, limit),
  };

  for (const [section, measure] of SECTIONS) {
    if (chosen.length > 0 && !chosen.includes(section)) continue;
    if (!values.json) console.log(section);
    for (const { misses, ...figure } of await measure(context)) {
      const listed = values.misses ? misses : undefined;
      if (values.json) console.log(JSON.stringify({ section, ...figure, misses: listed }));
      else console.log([describe(figure), ...(listed ?? [])].join('\n\t\t'));
    }
  }
  await context.models.release();
  await real.release();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
