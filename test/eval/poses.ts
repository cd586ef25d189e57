import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { analyseSets, keyOf } from './photoSets';
import { balancedAccuracy, type EvalContext, type Section } from './section';

/** Model-labelled from contact sheets: yes, no, or empty where the picture left it in doubt. */
type Row = { photo: string; hidden: string; occluded: string };

async function answers(context: EvalContext, column: keyof Row, field: 'headHidden' | 'occluded') {
  const text = await readFile(join(__dirname, 'pose-labels.csv'), 'utf8');
  const cases = [];
  for (const row of context.sample(parse<Row>(text, { header: true }).data)) {
    if (!row[column]) continue;
    const [main] = await context.analyze(join(context.dataDir, 'birds', row.photo));
    cases.push({ key: row.photo, truth: row[column] === 'yes', answer: main?.[field] ?? false });
  }
  return cases;
}

export const flight: Section = async (context) => {
  const photos = await analyseSets(context, 'frames-europe', 'frames-rated');
  const cases = photos.flatMap(({ key, inFlight: truth, main }) =>
    typeof truth === 'boolean' ? [{ key, truth, answer: main?.inFlight ?? false }] : [],
  );
  return [balancedAccuracy('In flight', cases, { atLeast: 0.9, label: keyOf })];
};

export const cover: Section = async (context) => {
  const options = { atLeast: 0.85, label: keyOf };
  return [
    balancedAccuracy('Head hidden', await answers(context, 'hidden', 'headHidden'), options),
    balancedAccuracy('Branch across', await answers(context, 'occluded', 'occluded'), options),
  ];
};
