import { and, or, sql, type SQL } from 'drizzle-orm';

import type { Db } from './database';
import { among } from './queryTools';
import { lifeEntries } from './schema/firsts';
import { taxa, taxonAliases, taxonEdition, taxonFamilies } from './schema/taxa';

/** One folded word of a query, and whole words that it may stand for, likeliest first. */
export type Term = { typed: string; meant: string[] };

export type SearchScope = {
  /** Searches only these taxa, retired or not. Otherwise, all of the current list. */
  ids?: readonly number[];
  limit?: number;
};

/** How a word can fit a taxon. Lower is better, and the words of a query add up. */
export const FIT = {
  groupName: -1,
  lastWord: 0,
  word: 1,
  latinWord: 2,
  wordStart: 3,
  nameEnd: 4,
  inFamily: 8,
  latinStart: 100,
} as const;

/** Puts every fit of a word's likelier meaning ahead of the next meaning. */
const NEXT_MEANING = 10;

/** Among equals, these lead: whoever types "robin" is likelier to want the European or American. */
const WIDESPREAD = [
  'Common',
  'Eurasian',
  'European',
  'American',
  'Northern',
  'Great',
  'Grey',
  'House',
];

const fit = (name: keyof typeof FIT) => sql.raw(String(FIT[name]));

/** Null where the word does not fit. Folded words hold only letters, so none acts as a wildcard. */
function wordFit(word: string, whole: boolean): SQL {
  const anywhere = `%${word}%`;
  const alone = `% ${word} %`;
  const start = whole ? alone : `% ${word}%`;
  return sql`coalesce(
    case when english like ${anywhere} then case
      when english in (${`${word} family`}, ${`${word} sp`}) then ${fit('groupName')}
      when ' ' || english like ${`% ${word}`} then ${fit('lastWord')}
      when ' ' || english || ' ' like ${alone} then ${fit('word')}
      when ' ' || english || ' ' like ${start} then ${fit('wordStart')}
      when english like ${`%${word}`} and ${word.length} > 2 then ${fit('nameEnd')} end end,
    case
      when latin like ${anywhere} and ' ' || latin || ' ' like ${alone} then ${fit('latinWord')}
      when family in (select name from ${taxonFamilies} where ' ' || searchText || ' ' like ${start})
        then ${fit('inFamily')}
      when latin like ${anywhere} and ' ' || latin like ${start} then ${fit('latinStart')} end)`;
}

function termFit({ typed, meant }: Term): SQL {
  const fits = meant.map((word, place) => sql`${wordFit(word, true)} + ${place * NEXT_MEANING}`);
  return sql`coalesce(${sql.join([wordFit(typed, false), ...fits], sql`, `)}, null)`;
}

/** A cheap test that spares nearly every name the full one. */
function mightFit({ typed, meant }: Term): SQL {
  const holdsAny = (column: SQL) =>
    or(...[typed, ...meant].map((word) => sql`${column} like ${`%${word}%`}`));
  return sql`(${holdsAny(sql`english`)} or ${holdsAny(sql`latin`)}
    or family in (select name from ${taxonFamilies} where ${holdsAny(sql`searchText`)}))`;
}

/** The taxa with a name that every term fits, best first. */
export async function findByTerms(db: Db, terms: Term[], { ids, limit = -1 }: SearchScope) {
  const inScope = ids ? among(taxa.id, ids) : sql`not retired`;
  const phrase = terms.map(({ typed }) => typed).join('');
  const rows = await db.values<[number, number]>(sql`
    with names as (
      select id, foldedName as english, scientificName as latin, family, 0 as isAlias
      from ${taxa} where ${inScope}
      union all
      select id, iif(kind = 'english', name, ''), iif(kind = 'english', '', name), family, 1
      from ${taxonAliases} join ${taxa} on id = taxonId where ${inScope}
    ), hits as materialized (
      select *, ${sql.join(terms.map(termFit), sql` + `)} + isAlias * 0.5 as fit
      from names where ${and(...terms.map(mightFit))}
    )
    select id, min(fit) from hits join ${taxa} using (id)
    where fit is not null
    group by id
    order by
      sum(${phrase} in (replace(english, ' ', ''), replace(lower(latin), ' ', ''))) = 0,
      extinct,
      min(fit),
      id not in (select taxonId from ${lifeEntries}),
      not ${among(sql`substr(commonName, 1, instr(commonName, ' ') - 1)`, WIDESPREAD)},
      foldedName like '% % %',
      sequence
    limit ${limit}`);
  return rows.map((row) => ({ id: row[0], fit: row[1] }));
}

const vocabulary = sql`${taxonEdition}, json_each(${taxonEdition.words})`;

/** Those of `words` that occur in some bird's name. */
export async function findKnownWords(db: Db, words: string[]): Promise<Set<string>> {
  const rows = await db.values<[string]>(
    sql`select value from ${vocabulary} where ${among(sql`value`, words)}`,
  );
  return new Set(rows.flat());
}

/** The words in birds' names that share most pairs of letters with `word`, commonest first. */
export async function findNearWords(db: Db, word: string, limit: number): Promise<string[]> {
  const pairs = Array.from(word.slice(1), (_, at) => `%${word.slice(at, at + 2)}%`);
  const shared = [`${word.slice(0, 1)}%`, ...pairs, `%${word.slice(-1)}`].map(
    (pattern) => sql`(value like ${pattern})`,
  );
  const rows = await db.values<[string]>(sql`
    select value from (
      select key, value from ${vocabulary}
      where length(value) - ${word.length} between -2 and 4
        and (value like ${`${word.slice(0, 1)}%`} or value like ${`%${word.slice(-2)}`})
      order by 2 * (${sql.join(shared, sql` + `)}) - abs(length(value) - ${word.length}) desc, key
      limit ${limit})
    order by key`);
  return rows.flat();
}
