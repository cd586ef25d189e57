import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COAST_S, DOUBLE_TAP_MS, TAP_SLOP } from '@/components/kit/touch';
import { dragged, toWorld, worldPoints, zoomed, type Viewpoint } from '@/rules/mercator';
import type { Point, Size } from '@/types/geometry';

export const MAP_GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
/** How far past the map's edges the ground is drawn, so that a drag uncovers no blank. */
export const OVERDRAW = 160;

type Options = {
  live: SharedValue<Viewpoint>;
  size: Size;
  /** At rest, and on the way whenever the drawn ground is running out. */
  onMove(view: Viewpoint): void;
  onTap(at: Point): void;
};

/** Pan, pinch, double tap and tap. All that moves runs on the UI thread. */
export function useMapGestures({ live, size, onMove, onTap }: Options) {
  const told = useSharedValue<Viewpoint | null>(null);

  function follow(view: Viewpoint): void {
    'worklet';
    const from = told.get() ?? live.get();
    const travel = Math.hypot(view.x - from.x, view.y - from.y) * worldPoints(view.zoom);
    const runningOut = travel > 0.75 * OVERDRAW || Math.abs(view.zoom - from.zoom) > 0.6;
    live.set(view);
    told.set(runningOut ? view : from);
    if (runningOut) scheduleOnRN(onMove, view);
  }

  function glideTo(view: Viewpoint): void {
    'worklet';
    live.set(withTiming(view, MAP_GLIDE));
    told.set(null);
    scheduleOnRN(onMove, view);
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_SLOP / 2)
    .onChange(({ changeX, changeY }) => {
      follow(dragged(live.get(), { x: changeX, y: changeY }, size));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const seconds = Math.min(COAST_S, OVERDRAW / Math.hypot(velocityX, velocityY));
      glideTo(dragged(live.get(), { x: velocityX * seconds, y: velocityY * seconds }, size));
    });

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2 || !(scaleChange > 0)) return;
      follow(zoomed(live.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, size));
    })
    .onEnd(() => glideTo(dragged(live.get(), { x: 0, y: 0 }, size)));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .onEnd(({ x, y }, success) => {
      if (success) glideTo(zoomed(live.get(), 1, { x, y }, size));
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, success) => {
      if (success) scheduleOnRN(onTap, toWorld({ x, y }, live.get(), size));
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
}
