import fc from 'fast-check';

import { findAgain, groupShots, queueShots } from '@/rules/cardFiles';
import { daySpan } from '@/rules/daySpan';
import { formatByName, stemOf } from '@/rules/fileNames';
import { PAIR_CHOICES, type CardFile } from '@/types/import';

const SEEDED = { seed: 6, numRuns: 200 };

function fileAt(relativePath: string): CardFile {
  const name = relativePath.split('/').at(-1)!;
  return {
    name,
    relativePath,
    path: relativePath,
    size: 1,
    format: formatByName(name)!,
    temporary: false,
  };
}

const cards = fc
  .uniqueArray(
    fc
      .tuple(
        fc.constantFrom('100', '101', '102'),
        fc.constantFrom('A', 'a', 'B', 'C'),
        fc.constantFrom('JPG', 'HIF', 'CR3', 'dng'),
      )
      .map(([folder, stem, ending]) => `DCIM/${folder}/${stem}.${ending}`),
  )
  .map((paths) => paths.map(fileAt));

test('every file is queued once, and a spare one only after its chosen half', () => {
  fc.assert(
    fc.property(cards, fc.constantFrom(...PAIR_CHOICES), (files, choice) => {
      const queue = queueShots(groupShots(files), choice);
      expect(queue.map(({ path }) => path).sort()).toEqual(files.map(({ path }) => path).sort());
      for (const [index, file] of queue.entries()) {
        if (!file.spare) continue;
        const chosen = queue.slice(0, index).findLast(({ spare }) => !spare)!;
        expect(stemOf(chosen.name)).toBe(stemOf(file.name));
        expect([chosen.format === 'raw', file.format === 'raw']).toEqual([
          choice === 'raw',
          choice === 'jpeg',
        ]);
      }
    }),
    SEEDED,
  );
});

test('files of one name and size are found again in their own folders, from any level', () => {
  const levels = fc.constantFrom('DCIM/', 'Copy/', 'EOS_DIGITAL/DCIM/');
  fc.assert(
    fc.property(cards, levels, (files, top) => {
      const moved = files.map(({ relativePath }) => fileAt(relativePath.replace('DCIM/', top)));
      expect(findAgain(files, [...moved].reverse())).toEqual(moved);
    }),
    SEEDED,
  );
  expect(findAgain([fileAt('DCIM/101/A.JPG')], [fileAt('100/A.JPG')])).toEqual([null]);
});

test("a day runs from midnight to midnight on the phone's clock, also when the clocks change", () => {
  const change = Date.parse('2026-03-29T01:00Z');
  const zone = (at: number) => (at < change ? 60 : 120);
  const span = { from: Date.parse('2026-03-28T23:00Z'), to: Date.parse('2026-03-29T22:00Z') - 1 };
  expect(daySpan({ date: '2026-03-29' }, 0, zone)).toEqual(span);
  expect(daySpan({ daysAgo: 0 }, span.to, zone)).toEqual(span);
  expect(daySpan({ daysAgo: 1 }, span.to + 1, zone)).toEqual(span);
});
