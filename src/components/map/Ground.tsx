import { G, Path, Rect, type PathProps } from 'react-native-svg';

import { useColors, useMapColors } from '@/context/PaletteContext';
import { outlinesIn, withoutCuts } from '@/map/atlas';
import { shoreStrength, tilesIn } from '@/rules/mapGround';
import type { Viewpoint } from '@/rules/mercator';
import { TILE_UNITS, type MapLayer } from '@/types/atlas';
import type { Size } from '@/types/geometry';

/** Further out rivers are clutter, and closer in they are too coarse to trust. */
const showsRivers = (zoom: number) => zoom >= 4 && zoom <= 9;

/** Land and water from the bundled tiles, as outlines, which stay crisp at any zoom. */
export function Ground({ view, size }: { view: Viewpoint; size: Size }) {
  const colors = useMapColors();
  const { accent } = useColors();
  const strength = shoreStrength(view.zoom);
  if (strength === 0) return null;
  const tiles = tilesIn(view, size);

  const draw = (layer: MapLayer, look: PathProps, lineWidth = 0) =>
    tiles.map(({ key, left, top, side }) => {
      const path = outlinesIn(key)[layer];
      const scale = side / TILE_UNITS;
      return path ? (
        <Path
          key={`${left} ${top}`}
          d={lineWidth > 0 ? withoutCuts(path) : path}
          transform={`translate(${left.toFixed(2)} ${top.toFixed(2)}) scale(${scale})`}
          fill="none"
          fillRule="evenodd"
          strokeLinejoin="round"
          strokeWidth={lineWidth / scale}
          {...look}
        />
      ) : null;
    });

  // Fills come after their shores, which leaves only the outer half of each line.
  return (
    <G testID="map.ground">
      <Rect {...size} fill={colors.water} />
      {draw('land', { stroke: colors.shallows }, Math.min(12, 1.5 * view.zoom))}
      {draw('land', { stroke: colors.shore }, 1.6)}
      {draw('land', { fill: colors.land })}
      {showsRivers(view.zoom) && draw('rivers', { stroke: colors.shore }, 0.6)}
      {draw('lakes', { stroke: colors.shore }, 1.4)}
      {draw('lakes', { fill: colors.water })}
      {draw('borders', { stroke: accent, strokeOpacity: 0.6 }, 0.9)}
      {strength < 1 && <Rect {...size} fill={colors.land} fillOpacity={1 - strength} />}
    </G>
  );
}
