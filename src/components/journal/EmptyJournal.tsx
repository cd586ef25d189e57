import { DemoButton } from '@/components/demo/DemoButton';
import { ImportButton } from '@/components/import/ImportButton';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Screen';
import { useTripControls } from '@/hooks/useTripControls';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';

export function EmptyJournal() {
  const navigation = useAppNavigation();
  const { start } = useTripControls();

  function startInField() {
    navigation.navigate('Tabs', { screen: 'Field' });
    void start.run();
  }

  return (
    <Page>
      <EmptyState
        testID="journal.empty"
        art="journal"
        title={t('journal.emptyTitle')}
        message={t('journal.empty')}
      >
        <Button
          testID="journal.startTrip"
          icon="play"
          label={t('field.startTrip')}
          busy={start.busy}
          onPress={startInField}
        />
        <ImportButton testID="journal.import" />
        <DemoButton />
      </EmptyState>
    </Page>
  );
}
