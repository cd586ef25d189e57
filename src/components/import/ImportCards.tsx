import { Fragment } from 'react';
import { View } from 'react-native';

import { TripCard } from '@/components/journal/TripCard';
import { Card, Divider } from '@/components/kit/Card';
import { useTripSummary } from '@/hooks/useTripSummary';
import type { ImportJob } from '@/types/import';
import type { TripSummary } from '@/types/journal';
import { groupBy } from '@/utils/collections';

import { ImportProgress } from './ImportProgress';

type Props = { jobs: ImportJob[]; onMenu(summary: TripSummary): void };

function ImportCard({ tripId, jobs, onMenu }: Props & Pick<ImportJob, 'tripId'>) {
  const summary = useTripSummary(tripId ?? '', { enabled: !!tripId, keepPrevious: !!tripId }).data;
  const progress = jobs.map((job, index) => (
    <Fragment key={job.id}>
      {(!!summary || index > 0) && <Divider />}
      <ImportProgress job={job} />
    </Fragment>
  ));
  if (!summary) return <Card flush>{progress}</Card>;
  return (
    <TripCard summary={summary} onMenu={onMenu}>
      {progress}
    </TripCard>
  );
}

/** Each import on the card of its trip, or on one of its own until a photo has been filed. */
export function ImportCards({ jobs, onMenu }: Props) {
  return [...groupBy(jobs, (job) => job.tripId)].map(([tripId, own]) => (
    <View key={own[0].id} className="pb-3">
      <ImportCard tripId={tripId} jobs={own} onMenu={onMenu} />
    </View>
  ));
}
