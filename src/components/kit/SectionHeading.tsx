import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = { title: string; right?: ReactNode; className?: string; testID?: string };

export function SectionHeading({ title, right, className, testID }: Props) {
  return (
    <View testID={testID} className={clsx('min-h-8 flex-row items-center gap-2 pt-2', className)}>
      <Text role="heading" variant="heading" tone="soft" className="flex-1">
        {title}
      </Text>
      {right}
    </View>
  );
}
