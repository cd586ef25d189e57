import { nextToCull } from '@/rules/cullOrder';

const groups = (...unmarked: boolean[]) =>
  unmarked.map((left, id) => ({ taxon: { id }, firstUnmarkedId: left ? 'photo' : null }));

test.each([
  ['starts at the first species with frames left', groups(false, true, true), undefined, 1],
  ['passes over finished species', groups(true, true, false, true), 1, 3],
  ['goes round to the top', groups(true, false, true), 2, 0],
  ['never offers the species that was just culled', groups(false, true), 1, undefined],
  ['starts over when that species was renamed away', groups(true, true), 9, 0],
])('culling bird by bird %s', (_, all, after, expected) => {
  expect(nextToCull(all, after)?.taxon.id).toBe(expected);
});
