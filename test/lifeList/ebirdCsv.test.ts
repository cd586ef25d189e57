import fc from 'fast-check';

import { MAX_NAMES, parseEbirdList } from '@/lifeList/ebirdCsv';
import { ListRefused } from '@/lifeList/refusal';
import type { SkipReason } from '@/types/seenBefore';

const SEEDED = { seed: 2026, numRuns: 150 };
const HEADER = ['Common Name', 'Scientific Name', 'Count', 'Countable', 'Date', 'Location'];

const BIRDS: [string, string, SkipReason | null][] = [
  ['Rüppell’s Griffon', 'Gyps rueppelli', null],
  ['Mute Swan', 'Cygnus olor', null],
  ['Fox Sparrow (Red)', 'Passerella iliaca iliaca/zaboria', null],
  ['gull sp.', 'Larinae sp.', 'unresolved'],
  ['Common/Arctic Tern', 'Sterna hirundo/paradisaea', 'unresolved'],
  ['Mallard x Gadwall (hybrid)', 'Anas platyrhynchos x Mareca strepera', 'hybrid'],
  ['Mallard (Domestic type)', 'Anas platyrhynchos (Domestic type)', 'domestic'],
];

const awkwardText = fc.string({ unit: fc.constantFrom(...'aü ,;|\t"\n') });

const observations = fc.array(
  fc.record({
    bird: fc.constantFrom(...BIRDS),
    count: fc.constantFrom('0', '0,00', '1', '10', '1.200', 'X', ''),
    countable: fc.constantFrom('1', '1', '0', 'FALSE'),
    date: fc.constantFrom('2024-02-01', '01/02/2024', '1.2.24', '01 Mär 2024', '45323'),
    // Some are long, so that rows and quotes fall across the parser's slices.
    place: fc.tuple(awkwardText, fc.nat(2500)).map(([text, times]) => text.repeat(times)),
  }),
  { minLength: 1, maxLength: 20 },
);

const savings = fc.record({
  separator: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  columns: fc.shuffledSubarray([...HEADER.keys()], { minLength: HEADER.length }),
  titles: fc.subarray([['My birds, 2024; all of them'], ['Species', '612'], []]),
  letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase' as const),
  mark: fc.constantFrom('', '\uFEFF'),
  sepLine: fc.boolean(),
  emptyRows: fc.boolean(),
  quoteAll: fc.boolean(),
});

test('however a spreadsheet saves the observations, the same birds are read', () =>
  fc.assert(
    fc.asyncProperty(observations, savings, async (seen, saved) => {
      const quote = (cell = '') =>
        saved.quoteAll || /["\n]/.test(cell) || cell.includes(saved.separator)
          ? `"${cell.replaceAll('"', '""')}"`
          : cell;
      const records = seen.map(({ bird: [common, scientific], count, countable, date, place }) => {
        return [common, scientific, count, countable, date, place];
      });
      const table = [HEADER, ...records]
        .map((cells) => saved.columns.map((at) => cells[at]))
        .flatMap((cells) => (saved.emptyRows ? [cells, [], cells.map(() => '')] : [cells]));
      const lines = [...saved.titles, ...table].map((row) => row.map(quote).join(saved.separator));
      if (saved.sepLine) lines.unshift(`sep=${saved.separator}`);
      const read = await parseEbirdList(saved.mark + lines.join(saved.newline)[saved.letterCase]());

      const expected = [...new Set(seen.map((one) => one.bird))].map((bird) => {
        const counts = seen.some(
          (one) => one.bird === bird && one.countable === '1' && !one.count.startsWith('0'),
        );
        return [bird[1].toLowerCase(), bird[2] ?? (counts ? null : expect.stringMatching(/^not/))];
      });
      expect(read.map((one) => [one.scientificName.toLowerCase(), one.skipped])).toEqual(expected);
    }),
    SEEDED,
  ));

test('any text gives birds or a refusal, and never a fault', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', `${HEADER.join()}\n`),
      fc.array(fc.oneof(awkwardText, fc.string({ unit: 'binary' }))),
      async (header, pieces) => {
        const outcome = await parseEbirdList(header + pieces.join('')).catch((error) => error);
        expect(outcome instanceof ListRefused || outcome.length > 0).toBe(true);
      },
    ),
    SEEDED,
  ));

test.each([3, 30_000])('an open quote before %i rows is refused with its row', async (rows) => {
  const text = `Title\n${HEADER.join()}\n,Strix aluco\n"Mute Swan,\n${',Cygnus olor\n'.repeat(rows)}`;
  await expect(parseEbirdList(text)).rejects.toMatchObject({
    refusal: { reason: 'brokenRow', row: 4 },
  });
});

test('different names are read up to their limit', async () => {
  const list = (names: number) =>
    [HEADER.join(), ...Array.from({ length: names }, (_, index) => `Bird ${index}`)].join('\n');
  expect(await parseEbirdList(list(MAX_NAMES))).toHaveLength(MAX_NAMES);
  await expect(parseEbirdList(list(MAX_NAMES + 1))).rejects.toThrow('tooManyNames');
});
