import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { useCorePages } from '@/hooks/useCorePages';
import { t } from '@/i18n/t';

export function FailureList({ jobId, count }: { jobId: string; count: number }) {
  const failures = useCorePages(
    ['imports.failures', jobId],
    (core, page) => core.imports.failures(jobId, page),
    ['photos'],
    { pageSize: 25 },
  );
  return (
    <>
      <SectionHeading title={t('imports.failures')} />
      <Loaded query={failures}>
        {(listed) => (
          <>
            <RowCard>
              {listed.map(({ relativePath, error }, index) => (
                <ListRow
                  key={index}
                  testID="import.failure"
                  label={relativePath.split('/').slice(-2).join(' / ')}
                  detail={t(`imports.error.${error}`)}
                />
              ))}
            </RowCard>
            {listed.length < count && (
              <Button
                variant="outlined"
                label={t('imports.showMore')}
                onPress={failures.loadMore}
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
