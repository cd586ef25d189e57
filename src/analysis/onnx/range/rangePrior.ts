import type { Label, SpeciesPrior } from '../speciesNamer';
import { type RangeTable, rangeWeights, zonesAround } from './rangeTable';

/** A live trip and an import from elsewhere take turns, so one would not be enough. */
const PRIORS_KEPT = 8;

export function createRangePrior(table: RangeTable, labels: Label[]): SpeciesPrior {
  const rangeOf = new Map<number, number>();
  table.ranges.forEach(([, ids], range) => ids.forEach((id) => rangeOf.set(id, range)));
  const ranges = labels.map(({ id }) => rangeOf.get(id) ?? -1);
  const kept = new Map<string, Float32Array>();

  function weigh(zones: number[], month: number | null): Float32Array {
    const logits = rangeWeights(table, zones, month).map(Math.log);
    return Float32Array.from(ranges, (range) => logits[range] ?? 0);
  }

  return async (position, takenAt) => {
    const zones = zonesAround(table, position);
    if (zones.length === 0) return null;
    const month = takenAt === null ? null : new Date(takenAt).getUTCMonth();
    const key = `${zones} ${month}`;
    const prior = kept.get(key) ?? weigh(zones, month);
    if (kept.size > PRIORS_KEPT) kept.clear();
    kept.set(key, prior);
    return prior;
  };
}
