import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Text } from '@/components/kit/Text';

type SectionProps = { title: string; children: ReactNode; testID?: string };

export function Section({ title, children, testID }: SectionProps) {
  return (
    <View testID={testID} className="gap-2">
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

type Props = SectionProps & {
  /** Says what the rows, as they are now set, come to. */
  footnote?: string;
  /** Notes under the card. */
  after?: ReactNode;
};

/** A headed card of rows. */
export function SettingsCard({ children, footnote, after, ...section }: Props) {
  return (
    <Section {...section}>
      <RowCard>{children}</RowCard>
      {!!footnote && (
        <Text variant="caption" tone="soft" className="px-1">
          {footnote}
        </Text>
      )}
      {after}
    </Section>
  );
}
