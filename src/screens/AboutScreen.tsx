import { View } from 'react-native';

import {
  licenceIn,
  LOOK_CREDITS,
  MAP_CREDITS,
  modelCredits,
  SOFTWARE_CREDITS,
} from '@/about/credits';
import { CreditsCard } from '@/components/about/CreditsCard';
import { PrivacyCard } from '@/components/about/PrivacyCard';
import { FeatherMark } from '@/components/kit/art/FeatherMark';
import { LeadCard } from '@/components/kit/Card';
import { Screen } from '@/components/kit/Screen';
import { Text } from '@/components/kit/Text';
import { useDevice } from '@/context/DeviceContext';
import { DEMO_CREDITS } from '@/demo/credits';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useTaxaStatus } from '@/hooks/useTaxaStatus';
import { t } from '@/i18n/t';

export function AboutScreen() {
  const { appVersion } = useDevice();
  const taxa = useTaxaStatus().data;
  const files = useCoreQuery(['models.files'], (core) => core.models.files(), ['models']).data;
  const taxonList = taxa
    ? [{ title: taxa.title, licence: licenceIn(taxa.credit)?.name, note: taxa.credit }]
    : [];

  return (
    <Screen testID="about.screen">
      <LeadCard className="flex-row items-center gap-3">
        <FeatherMark size={56} />
        <View className="flex-1">
          <Text variant="title">{t('common.appName')}</Text>
          <Text testID="about.version" variant="detail" tone="soft">
            {t('about.version', { version: appVersion })}
          </Text>
        </View>
      </LeadCard>
      <PrivacyCard />
      <CreditsCard title={t('about.demoPhotos')} credits={Object.values(DEMO_CREDITS)} />
      <CreditsCard title={t('models.title')} credits={modelCredits(files ?? [])} />
      <CreditsCard title={t('about.data')} credits={[...taxonList, ...MAP_CREDITS]} />
      <CreditsCard title={t('about.look')} credits={LOOK_CREDITS} />
      <CreditsCard title={t('about.software')} credits={SOFTWARE_CREDITS} />
    </Screen>
  );
}
