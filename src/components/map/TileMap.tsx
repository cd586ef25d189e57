import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { passThrough } from '@/components/kit/touch';
import { Touchable } from '@/components/kit/Touchable';
import { useMapColors } from '@/context/PaletteContext';
import type { MapPin } from '@/ports/map';
import { pinBox } from '@/rules/mapMarks';
import { project, shortWay, toScreen, unproject, type Viewpoint } from '@/rules/mercator';
import type { Point, Position, Size } from '@/types/geometry';

import { Grid } from './Grid';
import { Ground } from './Ground';
import { RouteLine } from './RouteLine';
import { MAP_GLIDE, OVERDRAW, useMapGestures } from './useMapGestures';

const ANCHOR = { width: 280, height: 80 };
/** Further than a step of the zoom buttons, the map jumps: there is no ground drawn to fly over. */
const LONGEST_GLIDE = 1.5;

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: -OVERDRAW, top: -OVERDRAW },
  anchor: { ...ANCHOR, position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
});

type Moving = { live: SharedValue<Viewpoint>; size: Size; children: ReactNode };

/** Drawn for one view, and slid and stretched to follow the fingers until the next is drawn. */
function Drawing({ view, live, size, children }: Moving & { view: Viewpoint }) {
  const following = useAnimatedStyle(() => {
    const { x, y } = toScreen(view, live.get(), size);
    const scale = 2 ** (live.get().zoom - view.zoom);
    return {
      transform: [
        { translateX: x - size.width / 2 },
        { translateY: y - size.height / 2 },
        { scale },
      ],
    };
  });
  return (
    <Animated.View style={[styles.sheet, passThrough.all, following]}>{children}</Animated.View>
  );
}

function Anchor({ at, live, size, children }: Moving & { at: Point }) {
  const following = useAnimatedStyle(() => {
    const { x, y } = toScreen(at, live.get(), size);
    return { transform: [{ translateX: x - ANCHOR.width / 2 }, { translateY: y - ANCHOR.height }] };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.anchor, following]}>
      {children}
    </Animated.View>
  );
}

type Props = {
  view: Viewpoint;
  size: Size;
  onMove(view: Viewpoint): void;
  route: Position[][];
  /** Touches pass through these to the ground. */
  names: MapPin[];
  pins: MapPin[];
  onPress?(position: Position): void;
  still?: boolean;
};

/** The app's own map view. It fills its parent. */
export function TileMap({ view, size, onMove, route, names, pins, onPress, still }: Props) {
  const { land } = useMapColors();
  const live = useSharedValue({ ...view });
  const [reached] = useState(() => new WeakSet([view]));
  const gestures = useMapGestures({
    live,
    size,
    onMove(next) {
      reached.add(next);
      onMove(next);
    },
    onTap: (at) => onPress?.(unproject(at)),
  });

  useEffect(() => {
    if (reached.has(view)) return;
    const from = live.get();
    const to = { ...view, x: from.x + shortWay(view.x - from.x) };
    const { x, y } = toScreen(to, from, { width: 0, height: 0 });
    const near = Math.abs(to.zoom - from.zoom) <= LONGEST_GLIDE && Math.hypot(x, y) <= OVERDRAW;
    live.set(near ? withTiming(to, MAP_GLIDE) : to);
  }, [live, reached, view]);

  const drawn = { width: size.width + 2 * OVERDRAW, height: size.height + 2 * OVERDRAW };
  const frame = { x: OVERDRAW, y: OVERDRAW, w: size.width, h: size.height };
  const anchored = (pin: MapPin, pressable: boolean) => (
    <Anchor key={pin.id} at={project(pin)} live={live} size={size}>
      {pressable ? (
        <Touchable aria-label={pin.label} onPress={() => pin.onPress?.()}>
          {pin.view}
        </Touchable>
      ) : (
        <View style={passThrough.all}>{pin.view}</View>
      )}
    </Anchor>
  );

  return (
    <View className="flex-1" style={{ backgroundColor: land }}>
      {/* A new key, so that a drawing never shows with the last one's transform. */}
      <Drawing key={`${view.x} ${view.y} ${view.zoom}`} view={view} live={live} size={size}>
        <Svg aria-hidden {...drawn}>
          <Ground view={view} size={drawn} />
          <Grid
            view={view}
            size={drawn}
            frame={frame}
            taken={pins.map((pin) => pinBox(pin, view, drawn))}
          />
          <RouteLine route={route} view={view} size={drawn} />
        </Svg>
      </Drawing>
      {still ? (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onPress?.(unproject(view))}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GestureDetector gesture={gestures}>
          <View testID="map.surface" collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
      {names.map((name) => anchored(name, false))}
      {pins.map((pin) => anchored(pin, !!pin.onPress))}
    </View>
  );
}
