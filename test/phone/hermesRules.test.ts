import { Linter } from 'eslint';

const rules: Linter.RulesRecord = jest.requireActual('../../scripts/hermesRules');
const complaints = (code: string) =>
  new Linter().verify(code, { rules }).map(({ message }) => message);

test.each([
  'Buffer.from(text)',
  'crypto.randomUUID()',
  'new Worker(url)',
  'new Float16Array(1)',
  'new Intl.RelativeTimeFormat()',
  'new TextDecoder("latin1")',
  'Map.groupBy(items, key)',
  'items.toSorted()',
  'seen.difference(known)',
  'byId.values().some(Boolean)',
  'signal.throwIfAborted()',
])('the linter refuses %s', (code) => {
  expect(complaints(code)).toEqual([expect.stringContaining('Hermes')]);
});

test.each([
  'new Intl.DateTimeFormat()',
  'new TextDecoder()',
  'new TextDecoder("utf-8", { fatal: true })',
  'Object.values(byId).map(String)',
  '[...byId.values()].sort()',
  'z.union([a, b])',
])('the linter allows %s', (code) => {
  expect(complaints(code)).toEqual([]);
});
