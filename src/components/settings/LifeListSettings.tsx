import { ListRow } from '@/components/kit/ListRow';
import { useLifeCounts } from '@/hooks/useLifeList';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';

import { SettingsCard } from './SettingsCard';

export function LifeListSettings() {
  const navigation = useAppNavigation();
  const count = useLifeCounts().data?.seenBefore;
  return (
    <SettingsCard title={t('lifeList.title')}>
      <ListRow
        testID="settings.seenBefore"
        icon="binoculars"
        label={t('seenBefore.bring')}
        detail={count ? t('seenBefore.count', { count }) : t('seenBefore.bringDetail')}
        onPress={() => navigation.navigate('SeenBefore')}
      />
    </SettingsCard>
  );
}
