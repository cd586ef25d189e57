import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LeadCard } from '@/components/kit/Card';
import { Appear } from '@/components/kit/motion';
import { Text } from '@/components/kit/Text';
import { formatCount } from '@/i18n/format';

type Props = { count: number; label: string; detail: string; art: ReactNode; testID: string };

export function BigCount({ count, label, detail, art, testID }: Props) {
  return (
    <LeadCard className="flex-row items-center gap-3">
      <View className="flex-1 items-start">
        <Appear key={count} pop>
          <Text testID={testID} variant="display" tabular>
            {formatCount(count)}
          </Text>
        </Appear>
        <Text variant="strong">{label}</Text>
        <Text variant="detail" tone="soft">
          {detail}
        </Text>
      </View>
      {art}
    </LeadCard>
  );
}
