import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import Papa from 'papaparse';

import { createRangePrior } from '@/analysis/onnx/range/rangePrior';
import { rangeTableSchema } from '@/analysis/onnx/range/rangeTable';

import { type Section, share } from '../section';
import { COUNTRIES } from './countryPlaces';

type Row = { scientific_name: string; countries: string };

/** Compares the range table with eBird's country lists, which hold every vagrant and escape too. */
export const countries: Section = async ({ dataDir, models, lineages }) => {
  const text = await readFile(join(dataDir, 'formats', 'species-by-country.csv'), 'utf8');
  const rows = Papa.parse<Row>(text, { header: true, skipEmptyLines: true }).data;
  const listings = new Map(rows.map((row) => [row.scientific_name, row.countries.split(' ')]));
  const species = lineages.filter(({ scientificName }) => listings.has(scientificName));
  const prior = createRangePrior(await models.json('range', rangeTableSchema), species);

  const pairs: { name: string; code: string; listed: boolean; stray: boolean }[] = [];
  for (const { code, positions } of COUNTRIES) {
    const priors = await Promise.all(positions.map((position) => prior(position, null)));
    const best = species.map((_, at) => Math.max(...priors.map((logits) => logits?.[at] ?? NaN)));
    const floor = Math.min(...best);
    species.forEach(({ scientificName: name }, at) => {
      const listed = listings.get(name)?.includes(code) ?? false;
      pairs.push({ name, code, listed, stray: best[at] === floor });
    });
  }

  const listed = pairs.filter((pair) => pair.listed);
  const unlisted = pairs.filter((pair) => !pair.listed);
  const placed = new Set(listed.filter(({ stray }) => !stray).map(({ name }) => name));
  const names = species.map(({ scientificName }) => scientificName);
  return [
    share('Never reported in a country, and a stray there', unlisted, ({ stray }) => stray),
    share('Reported in a country, and no stray there', listed, ({ stray }) => !stray),
    share('Species expected in a country that reports it', names, (name) => placed.has(name)),
  ];
};
