import { mainBirdFirst } from '@/rules/mainBird';
import { scoreOf } from '@/rules/score';
import { softCauseOf, type ShutterNeeds } from '@/rules/softCause';
import type { DemoFrame } from '@/types/demo';
import { SOFT_CAUSES } from '@/types/detection';
import { groupBy, leastBy } from '@/utils/collections';

import { SAMPLES } from '../../dev/samples/catalog';
import { bundledList } from '../../test/support/realAnalyzer';
import type { Staged } from './stage';

export type Measured = Pick<Staged, 'scene' | 'take'> & { frame: DemoFrame };

function needsOf(taxonId: number): ShutterNeeds {
  const row = bundledList().taxa.find(([id]) => id === taxonId);
  if (!row) throw new Error(`The taxon list has no ${taxonId}.`);
  return { requiredShutterFlightS: 1 / row[7], requiredShutterPerchedS: 1 / row[8] };
}

/** What the app will make of the frame's main bird. */
function verdictOn(frame: DemoFrame) {
  const scored = frame.birds.map((bird) => ({ ...bird, score: scoreOf(bird) }));
  const [bird] = mainBirdFirst(scored, frame.focusPoint);
  return bird && { ...bird, cause: softCauseOf(bird, frame, needsOf(bird.taxonId)) };
}

/** The frames, with Pick on the best of each scene that asks for it. */
export function withPicks(measured: Measured[]): DemoFrame[] {
  return [...groupBy(measured, ({ scene }) => scene)].flatMap(([scene, own]) => {
    const pick = scene.picked && leastBy(own, ({ frame }) => -(verdictOn(frame)?.score ?? 0));
    return own.map((one) => (one === pick ? { ...one.frame, mark: 'pick' } : one.frame));
  });
}

export function tableOf(measured: Measured[]) {
  return Object.fromEntries(
    measured.map(({ frame, take }) => {
      const { score, cause, inFlight, headHidden, occluded } = verdictOn(frame) ?? {};
      const row = { birds: frame.birds.length, score, cause, staged: take.shows ?? 'none' };
      return [frame.name, { ...row, inFlight, headHidden, occluded }];
    }),
  );
}

/** Each way in which the measurements fail to show what the demo is there to show. */
export function findFaults(measured: Measured[]): string[] {
  const frames = measured.map((one) => ({ ...one, verdict: verdictOn(one.frame) }));
  const faults: string[] = [];

  for (const { scene, take, frame, verdict } of frames) {
    const hasBird = SAMPLES[scene.sample].scientificName !== null;
    if (hasBird && !verdict) faults.push(`No bird was found in ${frame.name}.`);
    if (!hasBird && verdict) faults.push(`A bird was found in ${frame.name}, which has none.`);
    if (verdict && take.shows && ![take.shows, 'none'].includes(verdict.cause)) {
      faults.push(`${frame.name} is staged as ${take.shows} but measured as ${verdict.cause}.`);
    }
  }
  for (const cause of SOFT_CAUSES) {
    if (
      !frames.some(
        ({ take, verdict }) => verdict?.cause === cause && (take.shows ?? 'none') === cause,
      )
    ) {
      faults.push(`No frame staged as ${cause} is measured so.`);
    }
  }
  for (const [{ sample }, own] of groupBy(frames, ({ scene }) => scene)) {
    const hasKeeper = own.some(
      ({ verdict }) => verdict?.cause === 'none' && verdict.score !== null,
    );
    if (SAMPLES[sample].scientificName && !hasKeeper)
      faults.push(`${sample} has no sharp, scored frame.`);
  }
  if (!frames.some(({ frame }) => frame.birds.length > 1))
    faults.push('No frame has several birds.');
  return faults;
}
