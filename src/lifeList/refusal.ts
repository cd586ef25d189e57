import type { ListRefusal } from '@/types/seenBefore';

/** Ends the reading of a file that the user has to mend or replace. */
export class ListRefused extends Error {
  constructor(readonly refusal: ListRefusal) {
    super(refusal.reason);
  }
}
