import { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/context/PaletteContext';
import { traceLine } from '@/rules/mapMarks';
import type { Viewpoint } from '@/rules/mercator';
import type { Position, Size } from '@/types/geometry';

type Props = { route: Position[][]; view: Viewpoint; size: Size };

/** It starts at a ring and ends at a dot. */
export function RouteLine({ route, view, size }: Props) {
  const { action, card } = useColors();
  const lines = route.map((line) => traceLine(line, view, size));
  const [start, end] = [lines[0]?.[0], lines.at(-1)?.at(-1)];
  if (!start || !end) return null;
  const path = lines
    .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  return (
    <G testID="map.route" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={card} strokeWidth={8} />
      <Path d={path} stroke={action} strokeWidth={4} />
      <Circle cx={end.x} cy={end.y} r={7} fill={action} stroke={card} strokeWidth={2} />
      <Circle cx={start.x} cy={start.y} r={5} fill={card} stroke={action} strokeWidth={3} />
    </G>
  );
}
