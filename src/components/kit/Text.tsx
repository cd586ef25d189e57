import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';

import { useColors } from '@/context/PaletteContext';
import type { Role } from '@/theme';

import type { FontName } from './fonts';

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

function face(fontFamily: FontName, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const textStyles = {
  display: face('Inter-ExtraBold', 40, 46, -1),
  score: { ...face('Inter-ExtraBold', 28, 34, -0.6), ...TABULAR },
  title: face('Inter-Bold', 24, 30, -0.4),
  figure: { ...face('Inter-ExtraBold', 22, 28, -0.4), ...TABULAR },
  section: face('Inter-Bold', 18, 24, -0.2),
  header: face('Inter-SemiBold', 18, 24, -0.2),
  strong: face('Inter-SemiBold', 16, 22, -0.1),
  body: face('Inter-Regular', 16, 23, -0.1),
  label: face('Inter-SemiBold', 14, 20),
  detail: face('Inter-Regular', 14, 20),
  latin: face('Inter-Italic', 14, 20),
  heading: { ...face('Inter-ExtraBold', 13, 18, 0.6), textTransform: 'uppercase' },
  pill: face('Inter-Bold', 13, 18),
  caption: face('Inter-Regular', 13, 18),
  mono: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Role;
  /** Digits of one width, for numbers that change or line up. */
  tabular?: boolean;
};

export function Text({ variant = 'body', tone = 'ink', tabular, style, ...text }: Props) {
  const colors = useColors();
  const base = textStyles[variant];
  return (
    <NativeText
      // Large type is already legible, so it grows less than body text.
      maxFontSizeMultiplier={base.fontSize >= 18 ? 1.4 : 2}
      {...text}
      style={[base, { color: colors[tone] }, tabular && TABULAR, style]}
    />
  );
}
