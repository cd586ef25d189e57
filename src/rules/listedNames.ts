import type { ListedBird, ListedName, ListReport, SkipReason, Split } from '@/types/seenBefore';
import type { NameMatch, TaxonName } from '@/types/taxon';

/** The species that a listed subspecies, group or form belongs to. */
export function speciesNames({ scientificName, commonName }: ListedName): ListedName {
  return {
    scientificName: scientificName.split(/\s+/, 2).join(' '),
    commonName: commonName.replace(/\(.*/, '').trim(),
  };
}

/** Null where the name stands for one wild species. A slash between its subspecies still does. */
export function whyNoSpecies(listed: ListedName): SkipReason | null {
  const kind = listed.scientificName ? 'scientificName' : 'commonName';
  const name = listed[kind];
  if (/\s[x×]\s|\(hybrid\)/i.test(name)) return 'hybrid';
  if (/\bsp\./i.test(name) || speciesNames(listed)[kind].includes('/')) return 'unresolved';
  return /\(domestic/i.test(name) ? 'domestic' : null;
}

export type MatchedBird = { bird: ListedBird; match: NameMatch | undefined };

/** What a file comes to, given the species that are seen before already. */
export function reportOn(listed: MatchedBird[], seen: ReadonlySet<number>): ListReport {
  const counted = listed.filter(({ bird }) => !bird.skipped);
  const named = new Map<number, NameMatch & { bird: ListedBird }>();
  for (const { bird, match } of counted) {
    if (match && !named.has(match.species.id)) named.set(match.species.id, { ...match, bird });
  }

  const added: TaxonName[] = [];
  const splits: Split[] = [];
  for (const { bird, species, alternatives } of named.values()) {
    // A file that lists both halves of a split leaves no doubt about either.
    const meanings = [species, ...alternatives.filter(({ id }) => !named.has(id))];
    if (meanings.length > 1) splits.push({ listed: bird, species: meanings });
    // Any meaning will do, so that importing again keeps what the user chose in the review.
    if (!meanings.some(({ id }) => seen.has(id))) added.push(species);
  }

  return {
    added,
    known: named.size - added.length,
    splits,
    unmatched: counted.flatMap(({ bird, match }) => (match ? [] : bird)),
    skipped: listed.flatMap(({ bird }) => (bird.skipped ? bird : [])),
  };
}
