import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/context/PaletteContext';
import { ochre, type Palette } from '@/theme';

import { Feather } from './FeatherMark';
import { Songbird } from './Songbird';

const pen = (stroke: string, strokeWidth: number) =>
  ({ fill: 'none', stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' }) as const;

const MOTIFS = {
  bird: (colors) => (
    <>
      <Path
        d="M22 134C70 128 120 124 182 106M146 116C156 118 166 124 172 132"
        {...pen(colors.action, 4)}
      />
      <Path
        d="M166 110C164 98 170 90 180 86C183 97 177 106 166 110ZM46 131C40 122 30 120 22 122C27 131 37 134 46 131Z"
        fill={ochre[400]}
      />
      <Songbird transform="translate(42 24) scale(1.18)" bare={colors.ink} />
    </>
  ),
  camera: (colors) => (
    <>
      <Path
        d="M80 82L86 70H114L120 82ZM56 76H70V84H56Z"
        fill={ochre[500]}
        stroke={ochre[500]}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Rect x={46} y={80} width={108} height={66} rx={11} fill={ochre[500]} />
      <Circle cx={100} cy={113} r={26} fill={ochre[50]} />
      <Circle cx={100} cy={113} r={20} fill={ochre[900]} />
      <Circle cx={100} cy={113} r={11} fill={ochre[700]} />
      <Circle cx={107} cy={106} r={3.5} fill={ochre[50]} />
      <Circle cx={140} cy={93} r={4} fill={colors.gold} />
      <Path
        d="M152 66A12 12 0 0 1 164 78M153 55A22 22 0 0 1 175 77M154 44A32 32 0 0 1 186 76"
        {...pen(colors.accent, 3.5)}
      />
      <Songbird transform="translate(62 13) scale(0.66)" bare={colors.ink} />
    </>
  ),
  journal: (colors) => (
    <>
      <Rect x={30} y={52} width={140} height={86} rx={7} fill={ochre[500]} />
      <Path d="M100 52C82 42 58 42 38 46V128C58 124 82 124 100 133Z" fill="white" />
      <Path d="M100 52C118 42 142 42 162 46V128C142 124 118 124 100 133Z" fill={ochre[50]} />
      <Path
        d="M112 80Q130 73 150 75M112 94Q130 87 150 89M112 108Q122 104 134 103M100 53V132M52 109L90 105"
        {...pen(ochre[200], 2.5)}
      />
      <Path d="M136 43H148V66L142 61L136 66Z" fill={colors.gold} />
      <Songbird transform="translate(43 60) scale(0.55)" bare={ochre[800]} />
    </>
  ),
  nest: (colors) => (
    <>
      <Path d="M20 138C70 138 130 132 182 116" {...pen(colors.action, 4)} />
      <Path d="M166 120C164 108 170 100 180 96C183 107 177 116 166 120Z" fill={ochre[400]} />
      <Ellipse cx={100} cy={88} rx={50} ry={13} fill={ochre[800]} />
      <Ellipse cx={76} cy={80} rx={14} ry={19} fill={ochre[50]} transform="rotate(-18 76 80)" />
      <Ellipse cx={124} cy={80} rx={14} ry={19} fill="white" transform="rotate(18 124 80)" />
      <Ellipse cx={100} cy={76} rx={16} ry={22} fill={colors.gold} />
      <Path
        d="M47 86C70 100 130 100 153 86C153 118 130 134 100 134S47 118 47 86Z"
        fill={ochre[500]}
      />
      <Path
        d="M41 92C66 110 110 110 140 102M60 114C90 122 134 114 159 94M80 125C100 128 122 124 144 114"
        {...pen(ochre[300], 2.5)}
      />
    </>
  ),
  search: (colors) => (
    <>
      <Path d="M124 104L154 134" {...pen(colors.action, 13)} />
      <Circle cx={93} cy={73} r={42} fill={colors.card} stroke={colors.action} strokeWidth={7} />
      <G transform="translate(63 43) scale(0.6)">
        <Feather light={ochre[300]} dark={ochre[500]} />
      </G>
    </>
  ),
  map: (colors) => (
    <>
      <Path
        d="M38 56L79 44L121 56L162 44V124L121 136L79 124L38 136Z"
        fill="white"
        stroke={ochre[500]}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M79 46L121 58V134L79 122Z" fill={ochre[50]} />
      <Path
        d="M55 114C62 88 84 84 94 98S122 112 130 90"
        {...pen(ochre[500], 3)}
        strokeDasharray="1 7"
      />
      <Circle cx={55} cy={114} r={5} fill={ochre[600]} />
      <Path
        d="M130 86C118 70 112 61 112 50A18 18 0 0 1 148 50C148 61 142 70 130 86Z"
        fill={ochre[400]}
      />
      <Circle cx={130} cy={50} r={7} fill={colors.gold} />
    </>
  ),
  feather: (colors) => (
    <>
      <G transform="translate(42 18) scale(1.2)">
        <Feather light={ochre[300]} dark={ochre[500]} />
      </G>
      <Path
        d="M22 72H52Q62 72 62 64T52 60M32 86H58M126 116H166Q176 116 176 124T166 128"
        {...pen(colors.accent, 3)}
      />
    </>
  ),
} satisfies Record<string, (colors: Palette) => ReactNode>;

export type Motif = keyof typeof MOTIFS;

type Props = { motif: Motif; width?: number };

export function Art({ motif, width = 220 }: Props) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 200 160">
      <Circle cx={100} cy={80} r={76} fill={colors.tint} opacity={0.7} />
      {MOTIFS[motif](colors)}
    </Svg>
  );
}
