import type { FirstKind, Ledger, LifeEntry, LifeState, TripFirst } from '@/types/firsts';

/** The earliest capture of a species in one year of one ledger. */
export type YearOpener = Omit<TripFirst, 'kind'> & { ledger: Ledger };

/**
 * A species' life entry, from its year openers in capture order. What the user decided stays for as
 * long as a photo bears it out.
 */
export function lifeEntryOf(openers: YearOpener[], stored?: LifeEntry): LifeEntry | null {
  const earliest = openers.find(({ ledger }) => ledger !== 'demo');
  if (!earliest) return null;
  const blank = { taxonId: earliest.taxonId, coverPhotoId: null, confirmedAt: null };
  const lifer = openers.find(({ ledger }) => ledger === 'real');
  return lifer && stored?.state !== 'dismissed'
    ? { ...blank, state: 'pending', ...stored, firstPhotoId: lifer.photoId }
    : { ...blank, state: 'dismissed', firstPhotoId: earliest.photoId };
}

/**
 * A species' lifer and year firsts, from its year openers in capture order. A trip that holds
 * several, as one across New Year can, keeps the earliest, which is also the highest.
 */
export function highFirstsOf(openers: YearOpener[], state: LifeState | null): TripFirst[] {
  const ledgers: Ledger[] = state === 'dismissed' ? ['demo'] : ['demo', 'real'];
  return ledgers
    .flatMap((ledger) =>
      openers
        .filter((opener) => opener.ledger === ledger)
        .map(({ tripId, taxonId, photoId }, index): TripFirst => {
          return { tripId, taxonId, photoId, kind: index === 0 ? 'lifer' : 'yearFirst' };
        }),
    )
    .filter((first, index, all) => all.findIndex((f) => f.tripId === first.tripId) === index);
}

/** How a species stands, seen from one photo. */
export type FirstStanding = {
  /** What the photo's trip holds. */
  firstKind: FirstKind | null;
  lifeState: LifeState | null;
  seenThatYear: boolean;
};

/** The first that a photo made. Taking one over from a later photo is no news. */
export function newFirst(
  before: FirstStanding,
  { firstKind }: FirstStanding,
  tripIsOpen: boolean,
): FirstKind | null {
  if (firstKind === null || firstKind === before.firstKind) return null;
  if (firstKind === 'lifer' && before.lifeState === null) return 'lifer';
  if (firstKind === 'yearFirst' && !before.seenThatYear) return 'yearFirst';
  if (before.firstKind !== null) return null;
  // A camera whose clock was reset takes over every first, and its birds are still new to the trip.
  return firstKind === 'tripFirst' || tripIsOpen ? 'tripFirst' : null;
}
