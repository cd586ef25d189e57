import { createBackOff } from '@/analysis/onnx/backOff';
import { ANY_BIRD_ID } from '@/types/taxon';

const [ARDEA, COCHLEARIUS, ALCEDO, HERONS, KINGFISHERS] = [10, 20, 30, 100, 200];
const backOff = createBackOff([
  { id: 1, scientificName: 'Ardea cinerea', genusId: ARDEA, familyId: HERONS },
  { id: 2, scientificName: 'Ardea purpurea', genusId: ARDEA, familyId: HERONS },
  { id: 3, scientificName: 'Cochlearius cochlearius', genusId: COCHLEARIUS, familyId: HERONS },
  { id: 4, scientificName: 'Alcedo atthis', genusId: ALCEDO, familyId: KINGFISHERS },
  { id: 5, scientificName: 'Alcedo meninting', genusId: ALCEDO, familyId: KINGFISHERS },
  { id: 6, scientificName: 'Alcedo hercules', genusId: ALCEDO, familyId: KINGFISHERS },
]);
const BIRDNESS = 0.97;

/** `chances` are those of species 1, 2, 3 and so on. */
function name(chances: number[], trust = { species: 1, genus: 1, family: 1 }) {
  const leaders = chances.map((probability, at) => ({ speciesId: at + 1, probability }));
  return backOff({ leaders, trust }, BIRDNESS);
}

test.each([
  ['the species at exactly 0.5', [0.5, 0.3, 0.2], 1, 0.5],
  ['the genus that its species share', [0.4, 0.35, 0.25], ARDEA, 0.75],
  ['a genus that outweighs the first species', [0.4, 0, 0, 0.3, 0.3], ALCEDO, 0.6],
  ['the family', [0.3, 0.1, 0.3, 0.3], HERONS, 0.7],
  ['any bird, as surely as it is one', [0.2, 0.1, 0.1, 0.3], ANY_BIRD_ID, BIRDNESS],
])('names %s', (_, chances, taxonId, confidence) => {
  expect(name(chances)).toMatchObject({ taxonId, confidence: expect.closeTo(confidence) });
});

test('a bird that may be unknown to the pack gets a broader name, however clear the winner', () => {
  const naming = name([1], { species: 0.3, genus: 0.6, family: 0.9 });
  expect(naming).toEqual({
    taxonId: ARDEA,
    confidence: 0.6,
    candidates: [{ taxonId: 1, confidence: 0.3 }],
  });
});

test('a genus of one species is passed over', () => {
  expect(name([0, 0, 1], { species: 0.3, genus: 0.6, family: 0.9 }).taxonId).toBe(HERONS);
});

test('the candidates are the five likeliest species that the taxon list has', () => {
  const { candidates } = name([0.02, 0.03, 0.04, 0.05, 0.06, 0.1, 0.7]);
  expect(candidates.map(({ taxonId }) => taxonId)).toEqual([6, 5, 4, 3, 2]);
});
