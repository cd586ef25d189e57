import { useEffect } from 'react';

import { FileByDateOffer } from '@/components/filing/TripOffers';
import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { useCore } from '@/context/CoreContext';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { formatDate, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import { useAppNavigation } from '@/navigation/routes';

import { FailureList } from './FailureList';
import { ResultSummary } from './ResultSummary';

/** How an import ended. Leaving it takes the import off its Journal card. */
export function ImportOutcome({ jobId }: { jobId: string }) {
  const core = useCore();
  const navigation = useAppNavigation();
  const query = useCoreQuery(['imports.result', jobId], ({ imports }) => imports.result(jobId), [
    'photos',
    'trips',
  ]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        core.imports.dismiss(jobId).catch(console.warn);
      }),
    [core, navigation, jobId],
  );

  const trips = query.data?.trips ?? [];
  const only = trips.length === 1 ? trips[0]?.trip : null;
  const joined = trips.filter(({ trip }) => trip.endedBy !== 'import');
  const footer = (
    <Button
      testID="import.finish"
      size="main"
      label={t(only ? 'imports.openTrip' : 'common.done')}
      // The import may have been opened from that trip, which must not then lie under itself.
      onPress={() => (only ? navigation.popTo('Trip', { tripId: only.id }) : navigation.goBack())}
    />
  );

  return (
    <Screen testID="import.result" footer={footer}>
      <Loaded query={query}>
        {(result) =>
          result && (
            <>
              <ResultSummary result={result} />
              {trips.length > 0 && (
                <>
                  {joined.map(({ trip }) => (
                    <FileByDateOffer key={trip.id} tripId={trip.id} />
                  ))}
                  <SectionHeading title={t('imports.trips', { count: trips.length })} />
                  <RowCard>
                    {trips.map(({ trip, photos }) => (
                      <ListRow
                        key={trip.id}
                        testID="import.trip"
                        label={tripTitle(trip)}
                        detail={joinFacts(
                          formatDate(trip.startedAt, trip.utcOffsetMin),
                          t('common.photos', { count: photos }),
                        )}
                        onPress={() => navigation.push('Trip', { tripId: trip.id })}
                      />
                    ))}
                  </RowCard>
                </>
              )}
              {result.files.failed > 0 && <FailureList jobId={jobId} count={result.files.failed} />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
