import { useLayoutEffect } from 'react';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COAST_S } from '@/components/kit/touch';
import { GLIDE, type Pages } from '@/components/stage/useZoomGestures';

/** The share of its width that a page must travel to turn. */
const TURNS_AT = 0.25;

type Options = { index: number; last: number; pageWidth: number; onIndex(index: number): void };

/** `position` counts in pages. A swipe slides it; any other change of `index` cuts straight there. */
export function usePages({ index, last, pageWidth, onIndex }: Options) {
  const position = useSharedValue(index);
  const page = useSharedValue(index);
  const dragged = useSharedValue(0);

  useLayoutEffect(() => {
    if (page.get() === index) return;
    page.set(index);
    position.set(index);
  }, [index, page, position]);

  function drag(by: number): void {
    'worklet';
    if (by === 0) return;
    dragged.set(dragged.get() + by);
    position.set(clamp(page.get() - dragged.get() / pageWidth, -0.1, last + 0.1));
  }

  function giveBack(by: number): number {
    'worklet';
    const was = dragged.get();
    const used = was * by < 0 ? clamp(by, -Math.abs(was), Math.abs(was)) : 0;
    drag(used);
    return by - used;
  }

  function release(velocity: number): void {
    'worklet';
    const travel = (dragged.get() + velocity * COAST_S) / pageWidth;
    const turn = Math.abs(travel) > TURNS_AT ? Math.sign(travel) : 0;
    const target = clamp(page.get() - turn, 0, last);
    if (target !== page.get()) scheduleOnRN(onIndex, target);
    dragged.set(0);
    page.set(target);
    position.set(withTiming(target, GLIDE));
  }

  const pages: Pages = { drag, giveBack, release };
  return { position, pages };
}
