import { groupBy } from '@/utils/collections';

import { keyOf, type LabelledPhoto, valPhotos } from './photoSets';
import { type EvalContext, type Section, share } from './section';

const FRAME_GAP_MS = 100;

/** Sends the photos a tenth of a second apart. Says of each but the first if it kept a track. */
async function shoot(context: EvalContext, photos: LabelledPhoto[], startedAt: number) {
  const steps = [];
  let before: (string | null)[] = [];
  for (const [at, { key, path }] of photos.entries()) {
    const findings = await context.analyze(path, { takenAt: startedAt + at * FRAME_GAP_MS });
    const tracks = findings.map(({ trackId }) => trackId);
    if (at > 0) steps.push({ key, linked: tracks.some((id) => before.includes(id)) });
    before = tracks;
  }
  return steps;
}

export const bursts: Section = async (context) => {
  const frames = await valPhotos({ ...context, sample: (all) => all }, 'bursts');
  frames.sort((a, b) => (a.frame ?? 0) - (b.frame ?? 0));
  const related: Awaited<ReturnType<typeof shoot>> = [];
  for (const burst of groupBy(frames, (photo) => photo.burst).values()) {
    related.push(...(await shoot(context, burst, (related.length + 1) * 60_000)));
  }
  // In order of name, so that neighbours are often close relatives in like surroundings.
  const bySpecies = groupBy(await valPhotos(context, 'frames-europe'), (photo) => photo.species);
  const strangers = [...bySpecies.values()].map(([photo]) => photo);
  const unrelated = await shoot(context, strangers, 0);
  return [
    share('Bird followed into the next frame, bursts', related, (step) => step.linked, {
      label: keyOf,
    }),
    share('Unrelated frames kept apart, frames-europe', unrelated, (step) => !step.linked, {
      label: keyOf,
    }),
  ];
};
