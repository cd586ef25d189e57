import { G, Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '@/context/PaletteContext';
import { t } from '@/i18n/t';
import { gridOf, shoreStrength, type GridLine } from '@/rules/mapGround';
import { overlap } from '@/rules/mapMarks';
import type { Viewpoint } from '@/rules/mercator';
import type { Box, Size } from '@/types/geometry';

/** Figures keep out of the corners, where the buttons and the scale bar are. */
const CORNER = 60;
const FIGURE = { w: 70, h: 13 };

function figureOf({ degrees, decimals }: GridLine, above: 'n' | 'e', below: 's' | 'w'): string {
  const side = degrees < 0 ? below : above;
  return t(`map.degrees.${side}`, { degrees: Math.abs(degrees).toFixed(decimals) });
}

type Props = {
  view: Viewpoint;
  size: Size;
  /** The part that is in sight, along whose edges the figures stand. */
  frame: Box;
  /** Where pins stand. */
  taken: Box[];
};

/** Survey paper, ruled in latitude and longitude, for where the tiles have nothing more to show. */
export function Grid({ view, size, frame, taken }: Props) {
  const colors = useColors();
  const strength = 1 - shoreStrength(view.zoom);
  if (strength === 0) return null;
  const { meridians, parallels } = gridOf(view, size);

  const rules = (main: boolean) =>
    [
      ...meridians.filter((line) => line.main === main).map(({ at }) => `M${at} 0V${size.height}`),
      ...parallels.filter((line) => line.main === main).map(({ at }) => `M0 ${at}H${size.width}`),
    ].join('');
  const figured = (lines: GridLine[], from: number, to: number) =>
    lines.filter(({ main, at }) => main && at > from + CORNER && at < to - CORNER);
  const figures = [
    ...figured(meridians, frame.x, frame.x + frame.w - FIGURE.w).map((line) => ({
      x: line.at + 4,
      y: frame.y + 15,
      text: figureOf(line, 'e', 'w'),
    })),
    ...figured(parallels, frame.y, frame.y + frame.h).map((line) => ({
      x: frame.x + 6,
      y: line.at - 4,
      text: figureOf(line, 'n', 's'),
    })),
  ].filter(({ x, y }) => !taken.some((box) => overlap(box, { ...FIGURE, x, y: y - FIGURE.h })));
  const type = { fill: colors.hint, fontFamily: 'Inter-Regular', fontSize: FIGURE.h };

  return (
    <G testID="map.grid">
      <Path d={rules(false)} stroke={colors.accent} strokeOpacity={0.13 * strength} />
      <Path d={rules(true)} stroke={colors.accent} strokeOpacity={0.4 * strength} />
      {figures.map(({ text, ...at }) => (
        <SvgText key={text} {...type} {...at} fillOpacity={strength}>
          {text}
        </SvgText>
      ))}
    </G>
  );
}
