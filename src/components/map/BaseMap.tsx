import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/kit/IconButton';
import { ThemeScope } from '@/components/kit/ThemeScope';
import { useDevice } from '@/context/DeviceContext';
import { useColors, usePaletteName } from '@/context/PaletteContext';
import { useSize } from '@/hooks/useSize';
import { t } from '@/i18n/t';
import { pictureTiles, townsIn } from '@/map/atlas';
import type { MapCamera, MapPin } from '@/ports/map';
import { tilesIn } from '@/rules/mapGround';
import { pinBox, townsToName } from '@/rules/mapMarks';
import {
  CLOSEST_ZOOM,
  fitView,
  limitView,
  project,
  unproject,
  widestZoom,
  type Viewpoint,
} from '@/rules/mercator';
import type { Box, Position, Size } from '@/types/geometry';

import { TownName } from './Pins';
import { ScaleBar } from './ScaleBar';
import { TileMap } from './TileMap';

/** What to bring into view, and how close to go at most. */
export type MapFocus = { positions: Position[]; zoom: number };

type Props = {
  /** The map goes there whenever this is a new object. */
  focus: MapFocus;
  route?: Position[][];
  pinsAt(zoom: number): MapPin[];
  onPress?(position: Position): void;
  /** Gives the map's middle, from the start. */
  onMove?(position: Position): void;
  /** It cannot be moved, so that a page around it scrolls freely. */
  still?: boolean;
  /** Buttons for the corners. */
  children?: ReactNode;
};

/** Where buttons and the scale bar stand. */
const corners = ({ width, height }: Size): Box[] => [
  { x: 0, y: 0, w: 60, h: 60 },
  { x: width - 60, y: 0, w: 60, h: 60 },
  { x: 0, y: height - 44, w: 124, h: 44 },
  { x: width - 60, y: height - 120, w: 60, h: 120 },
];

function namesIn(view: Viewpoint, size: Size, pins: MapPin[], onPress: Props['onPress']): MapPin[] {
  const towns = tilesIn(view, size).flatMap(({ key }) => townsIn(key));
  const taken = [...corners(size), ...pins.map((pin) => pinBox(pin, view, size))];
  return townsToName(towns, view, size, taken).map(({ name, lat, lon }) => ({
    id: `${lat} ${lon}`,
    lat,
    lon,
    view: <TownName name={name} />,
    onPress: () => onPress?.({ lat, lon }),
  }));
}

function SizedMap({
  size,
  focus,
  route = [],
  pinsAt,
  onPress,
  onMove,
  still,
}: Props & { size: Size }) {
  const { NativeMap } = useDevice();
  const colors = useColors();
  const [moved, setMoved] = useState<{ focus: MapFocus; view: Viewpoint; camera?: MapCamera }>();
  const held = moved?.focus === focus ? moved : undefined;
  const fitted = useMemo(() => fitView(focus.positions, size, focus.zoom), [focus, size]);
  const view = held?.view ?? fitted;
  const camera = useMemo(() => ({ ...unproject(view), zoom: view.zoom }), [view]);

  useEffect(() => void onMove?.(unproject(view)), [onMove, view]);

  const move = (next: Viewpoint, reported?: MapCamera) =>
    setMoved({ focus, view: next, camera: reported });
  const zoomBy = (levels: number) => move(limitView({ ...view, zoom: view.zoom + levels }, size));

  const pins = pinsAt(view.zoom);
  // On a picture of the whole world, a lone town would pass for where the trip was.
  const names = still && focus.positions.length === 0 ? [] : namesIn(view, size, pins, onPress);
  const shared = { route, onPress, still };
  return (
    <>
      {NativeMap ? (
        <NativeMap
          {...shared}
          tiles={pictureTiles()}
          camera={held?.camera ?? camera}
          onCameraChange={(next) => move({ ...project(next), zoom: next.zoom }, next)}
          routeColor={colors.action}
          pins={[...names, ...pins]}
        />
      ) : (
        <TileMap {...shared} view={view} size={size} onMove={move} names={names} pins={pins} />
      )}
      <ScaleBar view={view} />
      {!still && (
        <View className="absolute bottom-3 right-3 gap-2">
          <IconButton
            testID="map.zoomIn"
            variant="floating"
            icon="plus"
            label={t('map.zoomIn')}
            disabled={view.zoom >= CLOSEST_ZOOM}
            onPress={() => zoomBy(1)}
          />
          <IconButton
            testID="map.zoomOut"
            variant="floating"
            icon="minus"
            label={t('map.zoomOut')}
            disabled={view.zoom <= widestZoom(size)}
            onPress={() => zoomBy(-1)}
          />
        </View>
      )}
    </>
  );
}

/** The offline map, with town names and a scale bar. It fills its parent. */
export function BaseMap({ children, ...props }: Props) {
  const { size, onLayout } = useSize();
  const around = usePaletteName();
  // The picture tiles of a native map are light in both themes.
  const palette = useDevice().NativeMap ? 'day' : around;
  return (
    <ThemeScope
      palette={palette}
      testID="map"
      onLayout={onLayout}
      className="flex-1 overflow-hidden"
    >
      {size && <SizedMap {...props} size={size} />}
      {children}
    </ThemeScope>
  );
}
