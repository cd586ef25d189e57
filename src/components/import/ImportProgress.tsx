import { View } from 'react-native';

import { IconButton } from '@/components/kit/IconButton';
import { ProgressBar } from '@/components/kit/Progress';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useImportControls } from '@/hooks/useImportControls';
import { joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { ImportJob } from '@/types/import';

import { progressOf, troubleWith } from './importWords';
import { PauseOrResume } from './PauseOrResume';

/** An import in brief, as part of a card. */
export function ImportProgress({ job }: { job: ImportJob }) {
  const navigation = useAppNavigation();
  const { dismiss } = useImportControls(job);
  const complete = job.state === 'complete';
  const trouble = troubleWith(job);
  return (
    <View testID="import.brief" className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Touchable
          testID="import.open"
          className="min-h-12 flex-1 justify-center"
          onPress={() => navigation.navigate('Import', { jobId: job.id })}
        >
          <Text variant="strong">{t(`imports.state.${job.state}`)}</Text>
          <Text variant={complete ? 'label' : 'detail'} tone={complete ? 'action' : 'soft'} tabular>
            {complete
              ? t('imports.seeResult')
              : joinFacts(progressOf(job), t(`imports.source.${job.source}`))}
          </Text>
        </Touchable>
        {complete ? (
          <IconButton
            testID="import.dismiss"
            icon="times"
            tone="hint"
            label={t('imports.dismiss')}
            className="-mr-3"
            onPress={dismiss.run}
          />
        ) : (
          <PauseOrResume job={job} size="compact" />
        )}
      </View>
      {!complete && <ProgressBar label={t('imports.progressLabel')} value={job.done / job.total} />}
      {!!trouble && (
        <Text testID="import.trouble" variant="detail" tone="warning">
          {trouble}
        </Text>
      )}
    </View>
  );
}
