import Papa from 'papaparse';

export type Dialect = { delimiter: string; newline: '\n' | '\r' };

export type CsvRow = {
  cells: string[];
  /** Where in the text the next row starts. */
  end: number;
  /** Its quotes do not pair up, so it may have swallowed the rows after it. */
  broken: boolean;
};

/** Parsed within a frame where there is no JIT, and far longer than any row. */
const SLICE_CHARS = 64 * 1024;

/** The whole rows in the slice of text that begins at `start`. */
export function rowsFrom(text: string, start: number, dialect: Dialect, limit?: number): CsvRow[] {
  // Papa drops a byte-order mark without counting it.
  const from = text[start] === Papa.BYTE_ORDER_MARK ? start + 1 : start;
  const rows: CsvRow[] = [];
  Papa.parse<string[]>(text.slice(from, from + SLICE_CHARS), {
    ...dialect,
    step({ data, meta, errors }, parser) {
      const end = from + meta.cursor;
      const isCutShort = meta.cursor >= SLICE_CHARS && end < text.length;
      if (!isCutShort) rows.push({ cells: data, end, broken: errors.length > 0 });
      if (rows.length === limit) parser.abort();
    },
  });
  return rows;
}
