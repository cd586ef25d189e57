import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/Section';
import { useLifeCounts } from '@/hooks/useLifeList';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';

export function LifeListSettings() {
  const navigation = useAppNavigation();
  const count = useLifeCounts().data?.seenBefore;
  return (
    <SectionCard title={t('lifeList.title')}>
      <ListRow
        testID="settings.seenBefore"
        icon="tasks"
        label={t('seenBefore.bring')}
        detail={count ? t('seenBefore.count', { count }) : t('seenBefore.bringDetail')}
        onPress={() => navigation.navigate('SeenBefore')}
      />
    </SectionCard>
  );
}
