import { Circle, G, Path } from 'react-native-svg';

import type { SunArc } from '@/rules/sunArc';
import { ochre, palettes } from '@/theme';
import type { Point } from '@/types/geometry';

const { gold } = palettes.lead;

const line = (points: Point[]) => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

/** The sun on its path, which is gold through the golden hours. `weight` scales the strokes. */
export function SunPath({ arc, weight = 1 }: { arc: SunArc; weight?: number }) {
  const { points, travelled, golden, sun, risen } = arc;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2 * weight}>
      <Path d={line(points)} stroke={ochre[300]} strokeDasharray={[0.1, 5 * weight]} />
      <Path d={line(travelled)} stroke={ochre[300]} />
      {golden.length > 0 && (
        <Path d={golden.map(line).join('')} stroke={gold} strokeWidth={4 * weight} />
      )}
      {risen && <Circle cx={sun.x} cy={sun.y} r={14 * weight} fill={gold} opacity={0.22} />}
      <Circle
        cx={sun.x}
        cy={sun.y}
        r={(risen ? 8 : 6) * weight}
        fill={risen ? gold : ochre[900]}
        stroke={risen ? gold : ochre[100]}
      />
    </G>
  );
}
