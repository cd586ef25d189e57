import { whyNoSpecies } from '@/rules/listedNames';
import { nameKey } from '@/taxa/foldName';
import type { ListedBird, SkipReason } from '@/types/seenBefore';
import { createBreather } from '@/utils/pause';

import { rowsFrom, type Dialect } from './csvRows';
import { ListRefused } from './refusal';

/** eBird's whole list, with every form and hybrid, has under 20,000. */
export const MAX_NAMES = 25_000;

const MAX_ROWS_ABOVE_HEADER = 30;

/** Cells are trimmed, so `\n` serves for `\r\n` too, and for a file that mixes the two. */
const DIALECTS = (['\n', '\r'] as const).flatMap((newline) =>
  [',', ';', '\t', '|'].map((delimiter): Dialect => ({ delimiter, newline })),
);

const NAME_COLUMNS = ['scientificname', 'commonname', 'species'];

/** A table of names with none of these, such as a country's checklist, is nobody's sightings. */
const SIGHTING_COLUMNS = ['count', 'countable', 'date', 'location', 'subid', 'submissionid'];

/** As a spreadsheet may have formatted it. */
const ZERO = /^(0+([.,]0+)?|false|no)$/i;

type Header = { dialect: Dialect; keys: string[]; row: number; end: number; known: number };

/** The row and separator that show most of eBird's columns, which passes over titles and `sep=`. */
function findHeader(text: string): Header {
  let best: Header | null = null;
  for (const dialect of DIALECTS) {
    const top = rowsFrom(text, 0, dialect, MAX_ROWS_ABOVE_HEADER + 1);
    for (const [index, { cells, end, broken }] of top.entries()) {
      // Under the wrong line ending, a whole file reads as one row.
      if (broken || cells.some((cell) => /[\r\n]./.test(cell))) continue;
      const keys = cells.map(nameKey);
      const count = (columns: string[]) => columns.filter((key) => keys.includes(key)).length;
      const [names, others] = [count(NAME_COLUMNS), count(SIGHTING_COLUMNS)];
      if (names > 0 && others > 0 && names + others > (best?.known ?? 0)) {
        best = { dialect, keys, row: index + 1, end, known: names + others };
      }
    }
  }
  if (!best) throw new ListRefused({ reason: text.trim() ? 'notAList' : 'empty' });
  return best;
}

/** No date is read: "seen before" needs none, so no spelling of one can be misread. */
function createRowReader({ keys }: Header) {
  function column(...names: string[]) {
    const at = names.map((name) => keys.indexOf(name)).find((index) => index >= 0) ?? -1;
    return (cells: string[]) => cells[at]?.trim() ?? '';
  }
  const [scientific, common] = [column('scientificname'), column('commonname', 'species')];
  const [count, countable] = [column('count'), column('countable')];

  function whyUncounted(cells: string[]): SkipReason | null {
    if (ZERO.test(countable(cells))) return 'notCountable';
    return ZERO.test(count(cells)) ? 'notSeen' : null;
  }

  return (cells: string[]): ListedBird => ({
    commonName: common(cells),
    scientificName: scientific(cells),
    skipped: whyUncounted(cells),
  });
}

/** Two downloads pasted together repeat the header. */
const isHeader = (bird: ListedBird) =>
  NAME_COLUMNS.includes(nameKey(bird.scientificName || bird.commonName));

/** Each bird of an eBird download once, in the file's order. One row that counts is enough. */
export async function parseEbirdList(text: string): Promise<ListedBird[]> {
  const header = findHeader(text);
  const readRow = createRowReader(header);
  const breathe = createBreather();
  const birds = new Map<string, ListedBird>();
  let { row, end } = header;

  while (end < text.length) {
    await breathe();
    const rows = rowsFrom(text, end, header.dialect);
    if (rows.length === 0) throw new ListRefused({ reason: 'brokenRow', row: row + 1 });
    for (const line of rows) {
      [row, end] = [row + 1, line.end];
      if (line.broken) throw new ListRefused({ reason: 'brokenRow', row });
      const bird = readRow(line.cells);
      const key = (bird.scientificName || bird.commonName).toLowerCase();
      const listed = birds.get(key);
      const isNews = listed ? listed.skipped && !bird.skipped : key && !isHeader(bird);
      if (isNews) birds.set(key, { ...bird, skipped: whyNoSpecies(bird) ?? bird.skipped });
    }
    if (birds.size > MAX_NAMES) throw new ListRefused({ reason: 'tooManyNames' });
  }
  if (birds.size === 0) throw new ListRefused({ reason: 'empty' });
  return [...birds.values()];
}
