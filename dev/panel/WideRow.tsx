import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/kit/Text';

type Props = { title: string; children: ReactNode };

/** A row of a section whose control needs the whole width. */
export function WideRow({ title, children }: Props) {
  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="strong">{title}</Text>
      {children}
    </View>
  );
}
