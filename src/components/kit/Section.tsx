import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from './Card';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

type SectionProps = { title: string; children: ReactNode; id?: string; testID?: string };

export function Section({ title, children, ...view }: SectionProps) {
  return (
    <View {...view} className="gap-2">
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
export function SectionCard({ children, footnote, after, ...section }: Props) {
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
