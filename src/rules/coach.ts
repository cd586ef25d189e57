import type { Coaching, FrameTally, Lesson, LossCause, SpeciesSpeeds } from '@/types/coach';
import type { Taxon } from '@/types/taxon';
import { groupBy } from '@/utils/collections';
import { sumOf } from '@/utils/numbers';

import { neededShutter } from './softCause';
import { countFrames, medianSpeed, speedChart } from './speedChart';

export const LOW_SCORE_BELOW = 50;

/** In the order that settles a tie. */
const LOSS_CAUSES: LossCause[] = ['slowShutter', 'focusOffHead', 'other'];

/** The frames of one bird in one pose. */
type Subject = { taxon: Taxon; inFlight: boolean; neededS: number; tallies: FrameTally[] };

const lostTo = (cause: LossCause, tallies: FrameTally[]) =>
  tallies.filter((tally) => tally.lost && tally.softCause === cause);

const mostFramesFirst = (a: { frames: number }, b: { frames: number }) => b.frames - a.frames;

function subjectsOf(taxon: Taxon, tallies: FrameTally[]): Subject[] {
  return [true, false].map((inFlight) => ({
    taxon,
    inFlight,
    neededS: neededShutter(taxon, inFlight),
    tallies: tallies.filter((tally) => tally.inFlight === inFlight),
  }));
}

function lessonOf(cause: LossCause, subjects: Subject[]): Lesson | null {
  const lessons = subjects.map(({ taxon, inFlight, neededS, tallies }) => {
    const lost = lostTo(cause, tallies);
    const figures = { frames: countFrames(lost), usedS: medianSpeed(lost), neededS };
    return { cause, commonName: taxon.commonName, inFlight, ...figures };
  });
  return lessons.sort(mostFramesFirst)[0] ?? null;
}

function speedsOf(taxon: Taxon, subjects: Subject[]): SpeciesSpeeds {
  const poses = subjects.map(({ inFlight, neededS, tallies }) => ({
    inFlight,
    neededS,
    frames: countFrames(tallies),
    chart: speedChart(tallies, neededS),
  }));
  return { taxon, frames: countFrames(poses), poses };
}

const softWhenSlower = ({ poses }: SpeciesSpeeds) =>
  sumOf(poses, (pose) => pose.chart?.slower.soft ?? 0);

export type TripTallies = {
  tallies: FrameTally[];
  /** Rejected photos with no bird: lost, but to no cause. */
  birdlessRejects: number;
};

/** What a trip teaches. The birds that suffered most from slow speeds are listed first. */
export function coach({ tallies, birdlessRejects }: TripTallies, taxa: Taxon[]): Coaching {
  const byTaxon = groupBy(tallies, (tally) => tally.taxonId);
  const subjects = taxa.flatMap((taxon) => subjectsOf(taxon, byTaxon.get(taxon.id) ?? []));
  const causes = LOSS_CAUSES.map((cause) => ({
    cause,
    frames: countFrames(lostTo(cause, tallies)),
  }))
    .filter(({ frames }) => frames > 0)
    .sort(mostFramesFirst);

  return {
    lost: countFrames(tallies.filter((tally) => tally.lost)) + birdlessRejects,
    causes,
    lesson: causes[0] ? lessonOf(causes[0].cause, subjects) : null,
    species: [...groupBy(subjects, (subject) => subject.taxon)]
      .map(([taxon, poses]) => speedsOf(taxon, poses))
      .filter(({ frames }) => frames > 0)
      .sort((a, b) => softWhenSlower(b) - softWhenSlower(a) || mostFramesFirst(a, b)),
  };
}
