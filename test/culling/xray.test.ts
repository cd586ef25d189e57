import { focusVerdict, litCells, ON_BIRD_FROM } from '@/rules/xray';
import type { FocusMap } from '@/types/detection';

/** One row of cells: B is sharp bird, b soft bird, G sharp ground, and a dot has no edges. */
function mapOf(row: string): FocusMap {
  const cells = [...row];
  return {
    box: { x: 0, y: 0, w: 1, h: 1 },
    columns: cells.length,
    rows: 1,
    focus: cells.map((cell) => ({ B: 90, G: 90, b: 20 })[cell] ?? -1),
    mask: cells.map((cell) => (/b/i.test(cell) ? 100 : 0)),
  };
}

it.each([
  [0.7, '.BB.', 'sharp'],
  [0.7, 'Bbb.', 'headOnly'],
  [0.69, '.BB.', 'fair'],
  [0.5, '.bb.', 'fair'],
  [0.49, '.bB.', 'onBody'],
  [0.49, '.bbG', 'onSurroundings'],
  [0.49, '.bb.', 'soft'],
])('a head of sharpness %s over %s is "%s"', (sharpness, row, verdict) => {
  expect(focusVerdict({ sharpness }, mapOf(row))).toBe(verdict);
});

it('lights the bird and a sharp branch, but not the sky beside them', () => {
  const lit = litCells(mapOf('..GGBBGG..GGGGGG..')).map((cell) =>
    cell >= ON_BIRD_FROM ? '#' : '.',
  );
  expect(lit.join('')).toBe('....##......##....');
});
