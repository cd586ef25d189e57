import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Score } from './Score';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';

type Props = {
  commonName: string;
  scientificName?: string;
  thumbPath: string | null;
  detail?: string;
  pills?: ReactNode;
  /** Null shows a dash; leave it out to show no score. */
  score?: number | null;
  right?: ReactNode;
  gold?: boolean;
  onPress?(): void;
  className?: string;
  testID?: string;
};

export function SpeciesRow({
  commonName,
  scientificName,
  thumbPath,
  detail,
  pills,
  score,
  right,
  ...card
}: Props) {
  return (
    <Card {...card} flush>
      <View className="flex-row items-center gap-3 p-3">
        <Thumbnail path={thumbPath} size={56} icon="feather-alt" />
        <View className="flex-1">
          <Text variant="strong">{commonName}</Text>
          {!!scientificName && (
            <Text variant="latin" tone="soft">
              {scientificName}
            </Text>
          )}
          {!!detail && (
            <Text variant="caption" tone="soft">
              {detail}
            </Text>
          )}
          {!!pills && <View className="flex-row flex-wrap gap-1.5 pt-1.5">{pills}</View>}
        </View>
        {score !== undefined && <Score score={score} />}
        {right ??
          (card.onPress && score === undefined && (
            <Icon name="chevron-right" size={14} tone="hint" />
          ))}
      </View>
    </Card>
  );
}
