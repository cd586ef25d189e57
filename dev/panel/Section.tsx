import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Text } from '@/components/kit/Text';

type Props = { title: string; children: ReactNode };

export function Section({ title, id, children }: Props & { id?: string }) {
  return (
    <View id={id} className="gap-1">
      <SectionHeading title={title} />
      <RowCard>{children}</RowCard>
    </View>
  );
}

/** A row of a section whose control needs the whole width. */
export function WideRow({ title, children }: Props) {
  return (
    <View className="gap-2 px-4 py-3">
      <Text variant="strong">{title}</Text>
      {children}
    </View>
  );
}
