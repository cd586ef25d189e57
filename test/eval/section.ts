import type { PackModels } from '@/analysis/onnx/packModels';
import type { Picture } from '@/ports/pixels';
import type { Finding } from '@/types/detection';
import type { Lineage } from '@/types/taxon';

import type { Circumstances } from '../support/realAnalyzer';

export type EvalContext = {
  /** Holds birds/, camera-files/ and formats/. */
  dataDir: string;
  packDir: string;
  threads: number | undefined;
  models: PackModels;
  lineages: Lineage[];
  openPicture(path: string): Promise<Picture>;
  /** Without circumstances, a photo is analysed only once however many sections ask. */
  analyze(path: string, circumstances?: Circumstances): Promise<Finding[]>;
  /** Thins a list evenly to the size that was asked for, for a quick run. */
  sample<Item>(items: Item[]): Item[];
};

type Target = { atLeast?: number; atMost?: number };

/** `value` is a share, 0–1, of `count` cases. */
export type Figure = Target & { name: string; value: number; count: number; misses?: string[] };

export type Section = (context: EvalContext) => Promise<Figure[]>;

type Options<Item> = Target & { label?: (item: Item) => string };

export function share<Item>(
  name: string,
  items: Item[],
  isHit: (item: Item) => boolean,
  { label, ...target }: Options<Item> = {},
): Figure {
  const hitsAreBad = target.atMost !== undefined;
  return {
    name,
    value: items.filter(isHit).length / items.length,
    count: items.length,
    misses: label && items.filter((item) => isHit(item) === hitsAreBad).map(label),
    ...target,
  };
}

/** The mean of the shares that are right among the true cases and among the false ones. */
export function balancedAccuracy<Item extends { truth: boolean; answer: boolean }>(
  name: string,
  items: Item[],
  options: Options<Item> = {},
): Figure {
  const isRight = ({ truth, answer }: Item) => truth === answer;
  const tally = (truth: boolean) => {
    const cases = items.filter((item) => item.truth === truth);
    return { right: cases.filter(isRight).length, of: cases.length };
  };
  const [yes, no] = [tally(true), tally(false)];
  const counts = `${yes.right} of ${yes.of} yes, ${no.right} of ${no.of} no`;
  return {
    ...share(`${name} (${counts})`, items, isRight, options),
    value: (yes.right / yes.of + no.right / no.of) / 2,
  };
}
