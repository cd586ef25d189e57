import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import type { Finding } from '@/types/detection';

import type { EvalContext } from './section';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const boxSchema = pointSchema.extend({ w: z.number(), h: z.number() });
const labelsSchema = z.object({
  file: z.string(),
  split: z.string(),
  width: z.number(),
  height: z.number(),
  species: z.string().nullish(),
  box: boxSchema.nullish(),
  boxes: z.array(boxSchema).nullish(),
  eye: pointSchema.nullish(),
  inFlight: z.boolean().nullish(),
  rating: z.number().nullish(),
  takenAt: z.string().nullish(),
  burst: z.string().nullish(),
  frame: z.number().nullish(),
});

/** `key` is the set's name and the file, such as `cub/val/001/00001.webp`. */
export type LabelledPhoto = z.infer<typeof labelsSchema> & { key: string; path: string };

/** `main` is the largest bird. */
export type AnalysedPhoto = LabelledPhoto & { findings: Finding[]; main: Finding | undefined };

/** The photos of these sets that nothing was fitted on. */
export async function valPhotos(context: EvalContext, ...sets: string[]): Promise<LabelledPhoto[]> {
  const photos: LabelledPhoto[] = [];
  for (const set of sets) {
    const folder = join(context.dataDir, 'birds', set);
    const lines = (await readFile(join(folder, 'labels.jsonl'), 'utf8')).trim().split('\n');
    const rows = lines.map((line) => labelsSchema.parse(JSON.parse(line)));
    for (const row of context.sample(rows.filter(({ split }) => split === 'val'))) {
      photos.push({ ...row, key: `${set}/${row.file}`, path: join(folder, row.file) });
    }
  }
  return photos;
}

export async function analyseSets(
  context: EvalContext,
  ...sets: string[]
): Promise<AnalysedPhoto[]> {
  const analysed: AnalysedPhoto[] = [];
  for (const photo of await valPhotos(context, ...sets)) {
    const findings = await context.analyze(photo.path);
    analysed.push({ ...photo, findings, main: findings[0] });
  }
  return analysed;
}

export const keyOf = ({ key }: { key: string }) => key;
