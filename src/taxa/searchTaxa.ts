import type { Db } from '@/db/database';
import {
  findByTerms,
  findKnownWords,
  findNearWords,
  FIT,
  type SearchScope,
  type Term,
} from '@/db/taxaSearch';

import { foldName } from './foldName';
import { closestWords, halves, swaps, variants } from './spelling';

/** Both are past the longest bird name. */
const MAX_LETTERS = 60;
const MAX_WORDS = 7;

const MIN_LETTERS_TO_MEND = 3;
const MAX_WORDS_TO_MEND = 3;
/** Fuse is slow with no JIT, so SQL narrows some 15,000 words to this many first. */
const NEAR_WORDS = 40;
const MEANINGS = 4;

/** The terms with likely meanings for words that no bird's name has; null if none was found. */
async function mend(db: Db, terms: Term[]): Promise<Term[] | null> {
  const known = await findKnownWords(
    db,
    terms.flatMap(({ typed, meant }) => [
      typed,
      ...meant,
      ...swaps(typed),
      ...halves(typed).flat(),
    ]),
  );
  const isKnown = (word: string) => known.has(word);
  // With no other word to check a guess against, "swans" must not become "Swainson's".
  if (terms.length === 1 && terms[0]?.meant.some(isKnown)) return null;
  const unknown = terms.filter(
    ({ typed }) => typed.length >= MIN_LETTERS_TO_MEND && !isKnown(typed),
  );

  const meanings = new Map<string, string[]>();
  for (const { typed, meant } of unknown.slice(0, MAX_WORDS_TO_MEND)) {
    const likely = new Set([
      ...halves(typed)
        .filter((pair) => pair.every(isKnown))
        .map((pair) => pair.join(' ')),
      ...[...meant, ...swaps(typed)].filter(isKnown),
      ...closestWords(typed, await findNearWords(db, typed, NEAR_WORDS)).slice(0, MEANINGS),
    ]);
    if (likely.size > 0) meanings.set(typed, [...likely].map(foldName));
  }
  if (meanings.size === 0) return null;
  return terms.map(({ typed, meant }) => ({ typed, meant: meanings.get(typed) ?? meant }));
}

/**
 * The ids of the taxa that a query finds by name, family or order, best first. It forgives typos,
 * plurals, accents and hyphens, and knows eBird's names. Give `ids` to search a list of your own.
 */
export async function searchTaxa(db: Db, query: string, scope: SearchScope): Promise<number[]> {
  const folded = foldName(query.trim().slice(0, MAX_LETTERS));
  if (!folded) return [];
  const terms = folded.split(' ', MAX_WORDS).map((typed) => ({ typed, meant: variants(typed) }));

  const hits = await findByTerms(db, terms, scope);
  // "Robbin" starts the Latin "robbinsi", but whoever types it means a robin.
  const mended = hits.some(({ fit }) => fit < FIT.latinStart) ? null : await mend(db, terms);
  return (mended ? await findByTerms(db, mended, scope) : hits).map(({ id }) => id);
}
