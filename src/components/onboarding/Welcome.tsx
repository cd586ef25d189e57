import { View } from 'react-native';

import { LeadCard } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';

import { DawnScene } from './DawnScene';

/** Takes whatever height the download leaves, so a small phone needs no scrolling. */
export function Welcome() {
  return (
    <LeadCard flush className="grow">
      <View className="min-h-24 grow">
        <DawnScene />
      </View>
      <View className="gap-1 px-4 pb-[18px] pt-1">
        <Text role="heading" variant="title" className="text-center">
          {t('common.appName')}
        </Text>
        <Text variant="detail" tone="soft" className="text-center">
          {t('onboarding.pitch')}
        </Text>
      </View>
    </LeadCard>
  );
}
