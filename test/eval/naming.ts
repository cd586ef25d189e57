import { isSure } from '@/rules/score';
import { ANY_BIRD_ID, type Lineage } from '@/types/taxon';
import { z } from 'zod';

import { bundledList } from '../support/realAnalyzer';
import { type AnalysedPhoto, analyseSets } from './photoSets';
import { type Section, share } from './section';

/** Compares a photo's main bird with its label: an eBird species or, in CUB, sometimes a genus. */
export function createNameJudge(lineages: Lineage[]) {
  const byId = new Map(lineages.map((lineage) => [lineage.id, lineage]));
  const ebirdIds = new Map(bundledList().ebirdForms.map(([id, , name]) => [name, id]));

  return ({ key, species, main }: Pick<AnalysedPhoto, 'key' | 'species' | 'main'>) => {
    const truths = lineages.filter(
      ({ id, scientificName }) =>
        `${scientificName} `.startsWith(`${species} `) || id === ebirdIds.get(species ?? ''),
    );
    const first = byId.get(main?.candidates[0]?.taxonId ?? NaN);
    const given = main?.taxonId ?? ANY_BIRD_ID;
    const confidence = main?.confidence ?? 0;
    return {
      truths,
      firstIsRight: truths.some((truth) => truth === first),
      asSpecies: byId.has(given),
      asGroup: given !== ANY_BIRD_ID && !byId.has(given),
      sure: byId.has(given) && isSure(confidence),
      right: truths.some(({ id, genusId, familyId }) => [id, genusId, familyId].includes(given)),
      text: `${key} ${species}: ${first?.scientificName} ${main?.candidates[0]?.confidence.toFixed(2)}`,
    };
  };
}

const label = ({ text }: { text: string }) => text;
const isRight = ({ right }: { right: boolean }) => right;

export const species: Section = async (context) => {
  const cub = (await analyseSets(context, 'cub')).map(createNameJudge(context.lineages));
  const sure = cub.filter((photo) => photo.sure);
  const named = cub.filter((photo) => photo.asSpecies);
  return [
    share('Species top-1, cub', cub, (photo) => photo.firstIsRight, { atLeast: 0.85, label }),
    share('Sure, cub', cub, (photo) => photo.sure, { atLeast: 0.5 }),
    share('Right when sure, cub', sure, isRight, { atLeast: 0.97, label }),
    share('Named to species, cub', cub, (photo) => photo.asSpecies),
    share('Right when named to species, cub', named, isRight),
  ];
};

export const confidence: Section = async (context) => {
  const labels = await context.models.json('labels', z.array(z.object({ id: z.int() })));
  const inPack = new Set(labels.map(({ id }) => id));
  const judge = createNameJudge(context.lineages);
  type Judged = ReturnType<typeof judge>;
  const isKnown = ({ truths }: Judged) => truths.some(({ id }) => inPack.has(id));
  const isSureAndWrong = (photo: Judged) => photo.sure && !photo.right;

  const all: Judged[] = [];
  const bySet = [];
  for (const set of ['world', 'asia', 'uk-garden', 'frames-europe']) {
    const photos = (await analyseSets(context, set)).map(judge);
    const known = photos.filter(isKnown);
    all.push(...photos);
    bySet.push(
      share(`Top-1 of species that the pack knows, ${set}`, known, (photo) => photo.firstIsRight),
      share(`Sure and wrong, ${set}`, photos, isSureAndWrong),
    );
  }
  const unknown = all.filter((photo) => !isKnown(photo));
  const named = all.filter((photo) => photo.asSpecies);
  const grouped = all.filter((photo) => photo.asGroup);
  return [
    ...bySet,
    share('Sure and wrong, all four sets', all, isSureAndWrong, { atMost: 0.03, label }),
    share('Sure of a species that the pack does not know', unknown, isSureAndWrong),
    share('Right when named to species', named, isRight),
    share('Right when named to genus or family', grouped, isRight),
  ];
};
