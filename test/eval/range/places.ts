import type { Position } from '@/types/geometry';

import { createNameJudge } from '../naming';
import { analyseSets } from '../photoSets';
import { type EvalContext, type Figure, type Section, share } from '../section';

const GERMANY = { lat: 51, lon: 10 };
/** Only asia's place is recorded. The others' is the middle of where the set comes from. */
const HOMES = {
  asia: { lat: 24.45, lon: 118.38 },
  'uk-garden': { lat: 52.5, lon: -1.9 },
  'frames-europe': GERMANY,
};
const WORLD_PACK_TARGET = 0.9;

async function judgeTwice(context: EvalContext, set: string, position: Position) {
  const judge = createNameJudge(context.lineages);
  const judged = [];
  for (const photo of await analyseSets(context, set)) {
    const takenAt = photo.takenAt ? Date.parse(photo.takenAt) : undefined;
    const [main] = await context.analyze(photo.path, { position, takenAt });
    judged.push({ alone: judge(photo), placed: judge({ ...photo, main }) });
  }
  return judged;
}

export const places: Section = async (context) => {
  const figures: Figure[] = [];
  const all = [];
  for (const [set, home] of Object.entries(HOMES)) {
    const photos = await judgeTwice(context, set, home);
    const hasTarget = set === 'frames-europe' && context.models.has('embedder');
    all.push(...photos);
    figures.push(
      share(`Top-1 without a place, ${set}`, photos, ({ alone }) => alone.firstIsRight),
      share(`Top-1 with the place, ${set}`, photos, ({ placed }) => placed.firstIsRight, {
        atLeast: hasTarget ? WORLD_PACK_TARGET : undefined,
        label: ({ placed }) => placed.text,
      }),
    );
  }
  for (const way of ['alone', 'placed'] as const) {
    const judged = all.map((photo) => photo[way]);
    const how = way === 'alone' ? 'without a place' : 'with the place';
    figures.push(
      share(`Sure and right ${how}`, judged, ({ sure, right }) => sure && right),
      share(`Sure and wrong ${how}`, judged, ({ sure, right }) => sure && !right),
    );
  }
  return figures;
};

/** North American birds that the picture alone is sure of, as if they had turned up in Germany. */
export const strays: Section = async (context) => {
  const photos = (await judgeTwice(context, 'cub', GERMANY))
    .filter(({ alone }) => alone.sure && alone.right)
    .map(({ placed }) => placed);
  return [
    share('A stray keeps its name', photos, ({ asSpecies, right }) => asSpecies && right),
    share('A stray is named as another', photos, ({ asSpecies, right }) => asSpecies && !right),
    share('A stray is sure as another', photos, ({ sure, right }) => sure && !right, { atMost: 0 }),
  ];
};
