import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useCore } from '@/context/CoreContext';
import type { CloseUp, CloseUpRequest } from '@/types/culling';

import { useIsShown } from './useIsShown';

/** Fewer than the core keeps, so that the file of each is still there. */
const REMEMBERED = 24;

export const isSameCut = (a: CloseUpRequest, b: CloseUpRequest) =>
  a.photoId === b.photoId && JSON.stringify(a.region) === JSON.stringify(b.region);

/**
 * Has close-ups cut, most urgent first, and gives the latest. It asks for one at a time, so no work
 * is queued for frames that the user has already left.
 */
export function useCloseUps(wanted: CloseUpRequest[]): CloseUp[] {
  const core = useCore();
  const shown = useIsShown();
  const [cuts, setCuts] = useState<CloseUp[]>([]);
  const busy = useRef(false);
  const next = wanted.find((request) => !cuts.some((cut) => isSameCut(cut, request)));

  useEffect(() => {
    if (!next || !shown || busy.current) return;
    busy.current = true;
    void core.viewer
      .closeUp(next)
      .catch((error: unknown) => console.warn('A close-up could not be cut.', error))
      .then((path) => {
        busy.current = false;
        setCuts((earlier) => [...earlier, { ...next, path: path ?? null }].slice(-REMEMBERED));
      });
  }, [core, next, shown, cuts]);

  // Another screen's close-ups may push these out of the core's cache.
  useFocusEffect(useCallback(() => () => setCuts([]), []));

  return cuts;
}
