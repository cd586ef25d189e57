import { useRef, useState } from 'react';

import { useAppSelector } from '@/store/store';
import type { Burst } from '@/types/culling';
import type { Mark } from '@/types/photo';

import { useMarks } from './useMarks';
import { useViewerPhotos } from './useViewerData';

/** Photos are read in a window that moves this many frames at a time. */
const STRIDE = 3;

function windowRound(ids: string[], index: number): string[] {
  const from = Math.floor(index / STRIDE) * STRIDE;
  return ids.slice(Math.max(0, from - STRIDE), from + 3 * STRIDE);
}

export type Culling = ReturnType<typeof useCulling>;

/** Goes through photos in a fixed order and marks them. The place past the last is the end page. */
export function useCulling(ids: string[], startId?: string) {
  const marks = useMarks();
  const autoAdvance = useAppSelector((state) => state.viewer.autoAdvance);
  const [index, setIndex] = useState(() => Math.max(0, ids.indexOf(startId ?? '')));
  // Taps can come faster than the screen draws, so each reads the place that the last one left.
  const cursor = useRef({ index, advanced: false });
  const photos = useViewerPhotos(windowRound(ids, index));

  function goTo(wanted: number, advanced = false): void {
    cursor.current = { index: Math.min(ids.length, Math.max(0, wanted)), advanced };
    setIndex(cursor.current.index);
  }

  function mark(tapped: Mark): void {
    const { index: at, advanced } = cursor.current;
    const id = ids[at];
    if (id === undefined) return;
    const isSet = marks.markOf({ id, mark: photos.data?.[id]?.mark ?? 'none' }) === tapped;
    // A run of taps must pass through a frame that has the mark already, and not clear it.
    const next = isSet && !advanced ? 'none' : tapped;
    marks.set(id, next, () => goTo(at));
    if (autoAdvance && next !== 'none') goTo(at + 1, true);
    else goTo(at);
  }

  return {
    ids,
    index,
    photos,
    marks,
    mark,
    goTo: (wanted: number) => goTo(wanted),
    step: (by: 1 | -1) => goTo(cursor.current.index + by),

    undo(): void {
      const at = ids.indexOf(marks.undo() ?? '');
      if (at >= 0) goTo(at);
    },

    pickBest(photoId: string, { members, taxonId }: Burst): void {
      marks.pickBest(photoId, { photoId, taxonId });
      const passed = new Set([photoId, ...members.map((member) => member.id)]);
      if (autoAdvance) goTo(ids.findLastIndex((id) => passed.has(id)) + 1, true);
    },
  };
}
