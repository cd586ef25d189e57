import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Polyline, Rect } from 'react-native-svg';

import type { SunArc } from '@/rules/sunArc';
import { ochre, palettes } from '@/theme';
import type { Point } from '@/types/geometry';

const { gold } = palettes.lead;

const listed = (points: Point[]) => points.map(({ x, y }) => `${x},${y}`).join(' ');

/** The sun on its path, which is gold through the golden hours. `weight` scales the strokes. */
export function SunPath({ arc, weight = 1 }: { arc: SunArc; weight?: number }) {
  const { points, travelled, sun, risen, goldenY, horizonY } = arc;
  const golden = useId();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2 * weight}>
      <Defs>
        <ClipPath id={golden}>
          <Rect x={0} y={goldenY} width="100%" height={horizonY - goldenY} />
        </ClipPath>
      </Defs>
      <Polyline points={listed(points)} stroke={ochre[300]} strokeDasharray={[0.1, 5 * weight]} />
      <Polyline points={listed(travelled)} stroke={ochre[300]} />
      <Polyline
        points={listed(points)}
        stroke={gold}
        strokeWidth={4 * weight}
        clipPath={`url(#${golden})`}
      />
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
