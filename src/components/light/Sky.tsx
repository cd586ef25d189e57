import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { fitSunArc, type SunCourse } from '@/rules/sunArc';
import { ochre } from '@/theme';

import { SunPath } from './SunPath';

const [WIDTH, HEIGHT] = [320, 84];
const GLOW_RADII = [150, 104, 66, 36];
const GLOW = { day: 0.13, golden: 0.2, twilight: 0.12, night: 0 };
const STARS = 'M44 11h0M74 7h0M108 13h0M150 -40h0M186 -60h0M214 -38h0M216 8h0M250 13h0M282 8h0';
const REEDS = [
  { x: 12, height: 20, lean: -5 },
  { x: 20, height: 27, lean: 1 },
  { x: 28, height: 16, lean: 8 },
  { x: 297, height: 17, lean: -7 },
  { x: 306, height: 24, lean: 2 },
];

/** The sky of the light panel, with the sun's arc under whatever is written on it. */
export function Sky({ course, children }: { course: SunCourse; children: ReactNode }) {
  const arc = fitSunArc(course, { x: 10, y: 16, w: WIDTH - 20, h: HEIGHT - 26 });
  const { sun, horizonY } = arc;
  return (
    <View>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        {GLOW_RADII.map((r) => (
          <Circle
            key={r}
            cx={sun.x}
            cy={sun.y}
            r={r}
            fill={ochre[500]}
            opacity={GLOW[course.phase]}
          />
        ))}
        {course.phase === 'night' && (
          <Path d={STARS} stroke={ochre[300]} strokeWidth={1.8} strokeLinecap="round" />
        )}
        <Rect x={0} y={horizonY} width={WIDTH} height={HEIGHT} fill={ochre[900]} />
        {REEDS.map(({ x, height, lean }) => (
          <G key={x} fill={ochre[900]} transform={`translate(${x} ${horizonY}) rotate(${lean})`}>
            <Rect x={-0.6} y={-height} width={1.2} height={height + 1} />
            <Rect x={-2} y={3 - height} width={4} height={9} rx={2} />
          </G>
        ))}
        <Line x1={0} x2={WIDTH} y1={horizonY} y2={horizonY} stroke={ochre[600]} />
        <SunPath arc={arc} />
      </Svg>
      {children}
      <View style={{ aspectRatio: WIDTH / HEIGHT }} />
    </View>
  );
}
