import { ImportButton } from '@/components/import/ImportButton';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Screen';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';

export function EmptyLifeList({ seenBefore: count }: { seenBefore: number }) {
  const navigation = useAppNavigation();
  return (
    <Page>
      <EmptyState
        testID="lifeList.empty"
        art="nest"
        title={t('lifeList.emptyTitle')}
        message={t('lifeList.empty')}
      >
        <Button
          testID="lifeList.field"
          icon="binoculars"
          label={t('lifeList.goToField')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Field' })}
        />
        <ImportButton testID="lifeList.import" />
        <Button
          testID="lifeList.seenBefore"
          variant="text"
          icon="tasks"
          label={count > 0 ? t('seenBefore.count', { count }) : t('seenBefore.bring')}
          onPress={() => navigation.navigate('SeenBefore')}
        />
      </EmptyState>
    </Page>
  );
}
