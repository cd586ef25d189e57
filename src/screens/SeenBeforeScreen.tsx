import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { EmptyState } from '@/components/kit/EmptyState';
import { Icon } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { Screen } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Text } from '@/components/kit/Text';
import { BigCount } from '@/components/lifeList/BigCount';
import { ReportSheet } from '@/components/seenBefore/ReportSheet';
import { useListImport } from '@/components/seenBefore/useListImport';
import { useLifeCounts } from '@/hooks/useLifeList';
import { t } from '@/i18n/t';
import type { LifeCounts } from '@/types/lifeList';

function Standing({ seenBefore, toPhotograph }: LifeCounts) {
  const why = t('seenBefore.why');
  if (seenBefore === 0) {
    const title = t('seenBefore.invitation');
    return (
      <EmptyState compact testID="seenBefore.empty" art="journal" title={title} message={why} />
    );
  }
  return (
    <>
      <BigCount
        testID="seenBefore.count"
        count={seenBefore}
        label={t('seenBefore.total')}
        detail={t('seenBefore.toPhotograph', { count: toPhotograph })}
        art={<Icon name="tasks" size={44} tone="gold" />}
      />
      <Text tone="soft">{why}</Text>
    </>
  );
}

export function SeenBeforeScreen() {
  const { report, refusal, choose, clear, closeReport } = useListImport();
  return (
    <Screen
      testID="seenBefore.screen"
      footer={
        <>
          {!!refusal && (
            <Note
              testID="seenBefore.refusal"
              tone="error"
              title={t('seenBefore.refused')}
              message={refusal}
            />
          )}
          <Button
            testID="seenBefore.choose"
            size="main"
            icon="file-import"
            label={t('seenBefore.choose')}
            busy={choose.busy}
            onPress={choose.run}
          />
        </>
      }
    >
      <Loaded query={useLifeCounts()}>
        {(counts) => (
          <>
            <Standing {...counts} />
            <SectionHeading title={t('seenBefore.where')} />
            <RowCard>
              <ListRow
                icon="file-csv"
                label={t('seenBefore.lifeListFile')}
                detail={t('seenBefore.lifeListSteps')}
              />
              <ListRow
                icon="file-archive"
                label={t('seenBefore.dataFile')}
                detail={t('seenBefore.dataSteps')}
              />
            </RowCard>
            {counts.seenBefore > 0 && (
              <Button
                testID="seenBefore.clear"
                variant="destructive"
                label={t('seenBefore.clear')}
                disabled={choose.busy}
                onPress={() => clear.run(counts.seenBefore)}
              />
            )}
          </>
        )}
      </Loaded>
      {report && <ReportSheet report={report} onClose={closeReport} />}
    </Screen>
  );
}
