import Fuse from 'fuse.js';

/** About one wrong letter in three, and a match must begin at the start of the word. */
const FUSE_OPTIONS = { includeScore: true, threshold: 0.34, distance: 4 };
/** Fuse ignores what follows a match, so "egrit" would suit "egretta" as well as "egret". */
const COST_PER_EXTRA_LETTER = 0.02;
const NEARLY_AS_GOOD = 0.1;

const ENDINGS: [typed: RegExp, meant: string][] = [
  [/^gre$/, 'gray'],
  [/geese$/, 'goose'],
  [/mice$/, 'mouse'],
  [/([^s])s$/, '$1'],
  [/(ch|sh|s|x|o)es$/, '$1'],
  [/ies$/, 'y'],
];

/** What else the word may stand for: its singular, or "gray" when "grey" is half typed. */
export function variants(word: string): string[] {
  return ENDINGS.filter(([ending]) => ending.test(word))
    .map(([ending, meant]) => word.replace(ending, meant))
    .filter((variant) => variant.length > 2);
}

/** The word with two neighbouring letters swapped, in every way. Fuse counts that as two slips. */
export function swaps(word: string): string[] {
  return Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word.charAt(at) + word.slice(at + 2),
  );
}

/** The word as two of three letters or more, in every way. */
export function halves(word: string): [string, string][] {
  return Array.from(word.slice(5), (_, at) => [word.slice(0, at + 3), word.slice(at + 3)]);
}

/** The candidates that `word` is likeliest to be a misspelling of, not just the start of. */
export function closestWords(word: string, candidates: string[]): string[] {
  const ranked = new Fuse(
    candidates.filter((candidate) => !candidate.startsWith(word)),
    FUSE_OPTIONS,
  )
    .search(word)
    .map(({ item, score = 0 }) => ({
      item,
      cost: score + COST_PER_EXTRA_LETTER * Math.max(0, item.length - word.length - 1),
    }))
    .sort((a, b) => a.cost - b.cost);
  const limit = (ranked[0]?.cost ?? 0) + NEARLY_AS_GOOD;
  return ranked.filter(({ cost }) => cost <= limit).map(({ item }) => item);
}
