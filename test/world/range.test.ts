import fc from 'fast-check';

import { heedPicture } from '@/analysis/onnx/range/heedPicture';
import { createRangePrior } from '@/analysis/onnx/range/rangePrior';
import { rangeTableSchema, zonesAround } from '@/analysis/onnx/range/rangeTable';
import type { SpeciesNamer } from '@/analysis/onnx/speciesNamer';
import { isSure, MIN_CONFIDENCE } from '@/rules/score';
import type { Position } from '@/types/geometry';

import { samplePath } from '../../dev/samples/shots';
import { speciesId } from '../../dev/samples/speciesId';
import { afterTest } from '../support/cleanups';
import { bundledList, openRealAnalyzer } from '../support/realAnalyzer';
import { BERLIN, JANUARY, JUNE, SAN_FRANCISCO } from './support/whereAndWhen';

const table = rangeTableSchema.parse(require('../../dev/starter-pack/range.json'));
const labelOf = (scientificName: string) => ({ id: speciesId(scientificName), scientificName });
const zoneNames = (lat: number, lon: number) =>
  zonesAround(table, { lat, lon }).map((zone) => table.zones[zone]?.name);

async function weightOf(name: string, place: Position, takenAt: number | null): Promise<number> {
  const logits = await createRangePrior(table, [labelOf(name)])(place, takenAt);
  return Math.exp(logits?.[0] ?? NaN);
}

describe('the range table', () => {
  it('gives each living species one range', () => {
    const living = bundledList().taxa.filter((row) => row[1] === 'species' && !row[9]);
    const listed = table.ranges.flatMap(([, ids]) => ids);
    expect(listed.sort()).toEqual(living.map(([id]) => id).sort());
    expect(table.ranges.every(([letters]) => letters.length === table.zones.length)).toBe(true);
  });

  it.each([
    ['London', 51.5, -0.1, 'Britain, Ireland'],
    ['Reykjavík', 64.1, -21.9, 'Northern Europe'],
    ['Tenerife', 28.3, -16.6, 'North Africa, Canaries, Madeira'],
    ['Addis Ababa', 9, 38.7, 'East Africa'],
    ['Delhi', 28.6, 77.2, 'Indian subcontinent'],
    ['Taipei', 25, 121.5, 'China, Taiwan'],
    ['Sapporo', 43.1, 141.4, 'Japan, Korea'],
    ['Cairns', -16.9, 145.8, 'Australia'],
    ['Taveuni, on the date line', -16.8, 180, 'Pacific islands'],
    ['Honolulu', 21.3, -157.9, 'Hawaii'],
    ['Houston', 29.8, -95.4, 'South-eastern US'],
    ['Manaus', -3.1, -60, 'Guianas, Amazonian Brazil'],
  ])('puts %s in one zone', (_place, lat, lon, zone) => {
    expect(zoneNames(lat, lon)).toEqual([zone]);
  });

  it('counts both sides of a border', () => {
    expect(zoneNames(26.2, -98.2)).toEqual(['South-eastern US', 'Mexico']);
  });
});

describe('the prior', () => {
  it('parts look-alikes by continent', async () => {
    expect(await weightOf('Circus cyaneus', BERLIN, JANUARY)).toBe(1);
    expect(await weightOf('Circus hudsonius', BERLIN, JANUARY)).toBeLessThan(0.05);
    expect(await weightOf('Circus cyaneus', SAN_FRANCISCO, JANUARY)).toBeLessThan(0.05);
    expect(await weightOf('Circus hudsonius', SAN_FRANCISCO, JANUARY)).toBe(1);
  });

  it('doubts a migrant out of season, but less than a stray, and not without a date', async () => {
    const inWinter = await weightOf('Apus apus', BERLIN, JANUARY);
    expect(inWinter).toBeLessThan(0.5);
    expect(inWinter).toBeGreaterThan(await weightOf('Chaetura pelagica', BERLIN, JANUARY));
    expect(await weightOf('Apus apus', BERLIN, JUNE)).toBe(1);
    expect(await weightOf('Apus apus', BERLIN, null)).toBe(1);
  });

  it('never rules a bird out', async () => {
    const prior = createRangePrior(table, ['Ara macao', 'Apus apus'].map(labelOf));
    const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
    const place = fc.record({ lat: degrees(90), lon: degrees(180) });
    await fc.assert(
      fc.asyncProperty(place, fc.maxSafeInteger(), async (position, takenAt) => {
        const logits = (await prior(position, takenAt)) ?? [0];
        return logits.every((logit) => logit <= 0 && logit > -10);
      }),
    );
  });

  it('says nothing on the open sea, or of a species that the table lacks', async () => {
    const prior = createRangePrior(table, [{ id: 1, scientificName: 'Avis nova' }]);
    expect(await prior({ lat: 35, lon: -45 }, JUNE)).toBeNull();
    expect((await prior(BERLIN, JUNE))?.[0]).toBe(0);
  });

  it('is worked out once for a zone and month', async () => {
    const prior = createRangePrior(table, [labelOf('Apus apus')]);
    const first = await prior(BERLIN, JUNE);
    await prior(SAN_FRANCISCO, JUNE);
    expect(await prior({ lat: 52.4, lon: 13.1 }, JUNE + 3_600_000)).toBe(first);
  });

  it('lowers a stray in the starter pack, and keeps its name', async () => {
    const real = await openRealAnalyzer();
    afterTest(real.release);
    const macawAt = async (position: Position) =>
      (await real.analyze(samplePath('scarlet-macaw'), { position }))[0]?.candidates[0];
    const [wild, caged] = [await macawAt({ lat: 9, lon: -84 }), await macawAt(BERLIN)];
    expect([wild?.taxonId, caged?.taxonId]).toEqual(Array(2).fill(speciesId('Ara macao')));
    expect(caged?.confidence).toBeLessThan(wild?.confidence ?? 0);
  });
});

describe('a name that the place decides', () => {
  /** The confidence in the second of two species, which only the place favours. */
  async function confidenceInLocal(strayChance: number): Promise<number> {
    const namer: SpeciesNamer = {
      labels: [],
      look: async () => new Float32Array(),
      wantsAnotherLook: () => false,
      async rank(_looks, prior) {
        const leader = prior
          ? { speciesId: 2, probability: 0.95 }
          : { speciesId: 1, probability: strayChance };
        return { leaders: [leader], trust: { species: 1, genus: 1, family: 1 } };
      },
    };
    const { leaders, trust } = await heedPicture(namer).rank([], Float32Array.of(-5, 0));
    return (leaders[0]?.probability ?? 0) * trust.species;
  }

  it('is sure when the picture was in doubt', async () => {
    expect(isSure(await confidenceInLocal(0.6))).toBe(true);
  });

  it('is only possible when the picture was sure of another', async () => {
    const confidence = await confidenceInLocal(0.9);
    expect(isSure(confidence)).toBe(false);
    expect(confidence).toBeGreaterThan(MIN_CONFIDENCE);
  });
});
