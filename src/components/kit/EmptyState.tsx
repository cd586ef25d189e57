import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Art, type Motif } from './art/Art';
import { Text } from './Text';

type Props = {
  art: Motif;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Smaller art, for part of a screen. */
  compact?: boolean;
  /** Buttons. */
  children?: ReactNode;
  testID?: string;
};

export function EmptyState({ art, title, message, compact, children, testID }: Props) {
  return (
    <View testID={testID} className="grow items-center justify-center gap-4 p-4">
      <Art motif={art} width={compact ? 148 : 220} />
      <View className="w-full max-w-80 gap-1.5">
        <Text role="heading" variant={compact ? 'section' : 'title'} className="text-center">
          {title}
        </Text>
        <Text tone="soft" className="text-center">
          {message}
        </Text>
      </View>
      {!!children && <View className="w-full max-w-80 gap-2 pt-1">{children}</View>}
    </View>
  );
}
