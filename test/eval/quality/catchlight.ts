import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { keyOf } from '../photoSets';
import { balancedAccuracy, type Section } from '../section';

/** Model-labelled from contact sheets. Eyes that could go either way are not listed. */
type Row = { file: string; catchlight: 'yes' | 'no' };

export const catchlight: Section = async (context) => {
  const text = await readFile(join(__dirname, 'catchlight-labels.csv'), 'utf8');
  const cases = [];
  for (const row of context.sample(parse<Row>(text.trim(), { header: true }).data)) {
    const [main] = await context.analyze(join(context.dataDir, 'birds/cub', row.file));
    cases.push({
      key: row.file,
      truth: row.catchlight === 'yes',
      answer: main?.catchlight ?? false,
    });
  }
  return [balancedAccuracy('Catchlight', cases, { atLeast: 0.85, label: keyOf })];
};
