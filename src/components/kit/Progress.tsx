import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/context/PaletteContext';
import { formatPercent } from '@/i18n/format';
import type { Role } from '@/theme';

import { Text } from './Text';

const STROKE = 6;

type Props = {
  /** From 0 to 1. */
  value: number;
  /** Names it for screen readers. */
  label: string;
  tone?: Role;
  testID?: string;
};

/** Nothing out of nothing is no progress. */
const bounded = (value: number) => Math.min(1, Math.max(0, value || 0));

function reading(label: string, share: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(share * 100),
  } as const;
}

export function ProgressBar({ value, label, tone = 'action', testID }: Props) {
  const colors = useColors();
  const share = bounded(value);
  return (
    <View
      {...reading(label, share)}
      testID={testID}
      className="h-2 overflow-hidden rounded-full bg-tint"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${share * 100}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}

type RingProps = Props & {
  size?: number;
  /** Shown inside, in place of the percentage. */ children?: ReactNode;
};

export function ProgressRing({
  value,
  label,
  tone = 'action',
  size = 72,
  children,
  testID,
}: RingProps) {
  const colors = useColors();
  const share = bounded(value);
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - STROKE / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View {...reading(label, share)} testID={testID} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.tint} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[length * share, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children ?? (
          <Text variant={size > 96 ? 'figure' : 'strong'} tabular maxFontSizeMultiplier={1.2}>
            {formatPercent(share)}
          </Text>
        )}
      </View>
    </View>
  );
}
