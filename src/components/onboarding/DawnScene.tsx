import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Songbird } from '@/components/kit/art/Songbird';
import { ochre, palettes } from '@/theme';

const REEDS = [
  { x: -22, top: 96, lean: -3 },
  { x: 14, top: 70, lean: -4 },
  { x: 32, top: 98, lean: 2 },
  { x: 52, top: 128, lean: 7 },
  { x: 290, top: 122, lean: -6 },
  { x: 308, top: 84, lean: -1 },
  { x: 338, top: 104, lean: 5 },
];

/** A bird in the viewfinder at sunrise. It fills its parent and stands on the bottom edge. */
export function DawnScene() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 320 200"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      {[290, 220, 160, 112].map((radius) => (
        <Circle key={radius} cx={160} cy={190} r={radius} fill={ochre[500]} opacity={0.16} />
      ))}
      <Path
        d="M250 -8q7 -7 13 1q7 -7 14 -1M278 14q5 -5 9 1q5 -5 10 -1M52 -62q6 -6 11 1q6 -6 12 -1M196 -124q5 -5 9 1q5 -5 10 -1"
        fill="none"
        stroke={ochre[400]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={246} cy={172} r={26} fill={palettes.day.gold} />
      <Path
        d="M-400 176H-60C10 152 70 160 130 174S260 176 380 160L720 176V200H-400Z"
        fill={ochre[700]}
      />
      <Path
        d="M-400 188H-60C40 176 120 194 200 190S320 178 380 186H720V204H-400Z"
        fill={ochre[800]}
      />
      {REEDS.map(({ x, top, lean }) => (
        <G key={x} fill={ochre[800]} transform={`rotate(${lean} ${x} 200)`}>
          <Rect x={x - 1} y={top - 10} width={2} height={210 - top} rx={1} />
          <Rect x={x - 4} y={top} width={8} height={28} rx={4} />
          <Path
            d={`M${x} 200Q${x + 2} ${top + 56} ${x + 16} ${top + 36}Q${x + 7} ${top + 62} ${x + 4} 200Z`}
          />
        </G>
      ))}
      <Path
        d="M86 196C104 160 134 142 208 131"
        fill="none"
        stroke={ochre[800]}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Songbird transform="translate(86 22) scale(1.35)" bare={ochre[200]} />
      <Path
        d="M76 40V22H94M206 22H224V40M224 130V148H206M94 148H76V130"
        fill="none"
        stroke={ochre[50]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
