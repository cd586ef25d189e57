import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import type { Role } from '@/theme';

type Props = { message: string | null; tone: Role; children: ReactNode };

/** A sentence and its button, along the bottom of a feed card. */
export function FeedStrip({ message, tone, children }: Props) {
  return (
    <View className="flex-row items-center border-t border-divider pl-3">
      <Text variant="caption" tone={tone} className="flex-1 py-2">
        {message}
      </Text>
      {children}
    </View>
  );
}
