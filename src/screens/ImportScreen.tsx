import { ImportOutcome } from '@/components/import/ImportOutcome';
import { ImportReview } from '@/components/import/ImportReview';
import { ImportStatus } from '@/components/import/ImportStatus';
import { SourceChoice } from '@/components/import/SourceChoice';
import { ErrorState, LoadingState } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useImportScan } from '@/hooks/useImportScan';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';

/** From the choice of a source, through what was found and the progress, to the result. */
export function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const jobId = route.params?.jobId ?? '';
  const { scan, look, clear } = useImportScan();
  const query = useCoreQuery(
    ['imports.get', jobId],
    (core) => core.imports.get(jobId),
    ['imports'],
    {
      enabled: jobId !== '',
      fleeting: true,
    },
  );
  const job = query.data;

  if (job?.state === 'complete') return <ImportOutcome jobId={job.id} />;
  if (job) return <ImportStatus job={job} />;
  if (jobId && job === undefined) {
    return (
      <Screen>{query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}</Screen>
    );
  }
  if (look.busy) {
    return (
      <Screen>
        <LoadingState message={t('imports.looking')} />
      </Screen>
    );
  }
  if (!scan) return <SourceChoice onChoose={look.run} />;

  const showProgress = () => {
    navigation.setParams({ jobId: scan.id });
    clear();
  };
  return <ImportReview scan={scan} onStarted={showProgress} onBack={clear} />;
}
