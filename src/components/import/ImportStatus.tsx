import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Note } from '@/components/kit/Note';
import { ProgressRing } from '@/components/kit/Progress';
import { Screen } from '@/components/kit/Screen';
import { Text } from '@/components/kit/Text';
import { useImportControls } from '@/hooks/useImportControls';
import { useKeepScreenOn } from '@/hooks/useKeepScreenOn';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { ImportJob } from '@/types/import';

import { progressOf, troubleWith } from './importWords';
import { PauseOrResume } from './PauseOrResume';

export function ImportStatus({ job }: { job: ImportJob }) {
  const navigation = useAppNavigation();
  const { cancel } = useImportControls(job);
  const trouble = troubleWith(job);
  const running = job.state === 'running';
  useKeepScreenOn(running);

  const footer = (
    <>
      <PauseOrResume job={job} size="main" />
      <Button
        testID="import.cancel"
        variant="text"
        label={t('imports.cancel')}
        onPress={() => cancel.run(navigation.goBack)}
      />
    </>
  );

  return (
    <Screen testID="import.status" footer={footer}>
      <View className="grow items-center justify-center gap-1 py-4">
        <ProgressRing
          size={148}
          label={t('imports.progressLabel')}
          value={job.done / job.total}
          tone={trouble ? 'warning' : 'action'}
        />
        <Text
          testID="import.state"
          role="heading"
          variant="title"
          aria-live="polite"
          className="pt-4 text-center"
        >
          {t(`imports.state.${job.state}`)}
        </Text>
        <Text testID="import.progress" variant="section" tone="soft" tabular>
          {progressOf(job)}
        </Text>
        <Text variant="detail" tone="soft" numberOfLines={1} className="max-w-full">
          {job.cursor.split('/').at(-1)}
        </Text>
      </View>
      {!!trouble && <Note testID="import.trouble" tone="warning" message={trouble} />}
      {!trouble && <Note message={t(running ? 'imports.meanwhile' : 'imports.later')} />}
    </Screen>
  );
}
