import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COAST_S, DOUBLE_TAP_MS, TAP_SLOP } from '@/components/kit/touch';
import type { Zoom } from '@/hooks/useZoom';
import { isNudged, limitNudge, pointUnder, scaleAbout, type Placement } from '@/rules/zoom';
import type { Point } from '@/types/geometry';

export const GLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };

const DOUBLE_TAP_SCALE = 4;

/** Worklets that turn the page. */
export type Pages = {
  /** Takes a sideways move that the picture has no use for. */
  drag(by: number): void;
  /** Takes what it needs of a move to bring a dragged page back, and gives the rest. */
  giveBack(by: number): number;
  release(velocity: number): void;
};

type Options = {
  zoom: Zoom;
  placement: Placement;
  pages?: Pages;
  /** The point is in the picture, 0–1. */
  onTap?(point: Point): void;
  /** Says whether a bird is there, in which case a double tap goes to its head. */
  claimBird(point: Point): boolean;
};

/** Pinch, pan, swipe and taps. All that moves runs on the UI thread. */
export function useZoomGestures({ zoom, placement, pages, onTap, claimBird }: Options) {
  const { nudge, settle, setMode } = zoom;
  const intent = useSharedValue<'unknown' | 'swipe' | 'pan' | 'pinch'>('unknown');

  function toggleZoom(at: Point): void {
    if (zoom.mode !== 'full' || isNudged(zoom.settled)) return setMode('full');
    if (claimBird(pointUnder(placement, zoom.settled, at))) return setMode('head');
    const closer = scaleAbout(placement, zoom.settled, at, DOUBLE_TAP_SCALE);
    nudge.set(withTiming(closer, GLIDE));
    settle(closer);
  }

  function comeToRest(velocityX: number, velocityY: number): void {
    'worklet';
    const { scale, x, y } = nudge.get();
    if (intent.get() === 'pinch' && scale < 1.05 * placement.minScale) {
      scheduleOnRN(setMode, 'full');
      return;
    }
    const rest = limitNudge(placement, {
      scale,
      x: x + velocityX * COAST_S,
      y: y + velocityY * COAST_S,
    });
    nudge.set(withTiming(rest, GLIDE));
    scheduleOnRN(settle, rest);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      intent.set('pinch');
      nudge.set(scaleAbout(placement, nudge.get(), { x: focalX, y: focalY }, scaleChange));
    })
    .onEnd(() => comeToRest(0, 0));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => intent.set('unknown'))
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const from = limitNudge(placement, nudge.get());
      if (numberOfPointers > 1) intent.set('pinch');
      if (intent.get() === 'unknown') {
        if (changeX === 0 && changeY === 0) return;
        // Until the picture is moved by hand, sideways means the next frame, in Head zoom too.
        const sideways = placement.minScale === 1 || Math.abs(changeX) > Math.abs(changeY);
        intent.set(pages && sideways && !isNudged(from) ? 'swipe' : 'pan');
      }
      if (intent.get() === 'swipe') return pages?.drag(changeX);
      const turning = intent.get() === 'pan' ? pages : undefined;
      const x = from.x + (turning ? turning.giveBack(changeX) : changeX);
      const to = limitNudge(placement, { scale: from.scale, x, y: from.y + changeY });
      nudge.set(to);
      turning?.drag(x - to.x);
    })
    .onEnd(({ velocityX, velocityY }) => {
      // A pan that only runs into the picture's edge must not fling the page over.
      pages?.release(intent.get() === 'swipe' ? velocityX : 0);
      if (intent.get() === 'pan') comeToRest(velocityX, velocityY);
      else if (intent.get() === 'pinch') comeToRest(0, 0);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .onEnd(({ x, y }, success) => {
      if (success) scheduleOnRN(toggleZoom, { x, y });
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, success) => {
      if (success && onTap) scheduleOnRN(onTap, pointUnder(placement, nudge.get(), { x, y }));
    });

  // A page with no picture keeps its own buttons and scrolling.
  const zoomable = placement.maxScale > 1;
  for (const zooming of [pinch, doubleTap, tap]) zooming.enabled(zoomable);
  const upOrDown = zoomable ? TAP_SLOP : 2 * placement.stage.height;
  pan.activeOffsetX([-TAP_SLOP, TAP_SLOP]).activeOffsetY([-upOrDown, upOrDown]);

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
}
