import { useState } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { CameraClockSheet } from '@/components/filing/CameraClockSheet';
import { MergeTripsSheet } from '@/components/filing/MergeTripsSheet';
import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { closing, Sheet } from '@/components/kit/Sheet';
import { useDeleteTrip } from '@/hooks/useDeleteTrip';
import { useRemoveDemo } from '@/hooks/useDemo';
import { usePickBest } from '@/hooks/usePickBest';
import { useScoreAgain } from '@/hooks/useScoreAgain';
import { useTripControls } from '@/hooks/useTripControls';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import type { TripSummary } from '@/types/journal';

import { RenameTripDialog } from './RenameTripDialog';

/** Mounted from the tap that opens it until whatever was chosen in it is over. */
export function TripMenu({ summary, onClose }: { summary: TripSummary; onClose(): void }) {
  const { trip } = summary;
  const [step, setStep] = useState<'menu' | 'export' | 'rename' | 'merge' | 'clock'>('menu');
  const { end } = useTripControls();
  const pickBest = usePickBest();
  const scoreAgain = useScoreAgain(summary);
  const remove = useDeleteTrip();
  const removeDemo = useRemoveDemo();

  const closeAnd = closing(onClose);

  if (step === 'export') return <ExportSheet summary={summary} onClose={onClose} />;
  if (step === 'rename') return <RenameTripDialog trip={trip} onClose={onClose} />;
  if (step === 'merge') return <MergeTripsSheet trip={trip} onClose={onClose} />;
  if (step === 'clock') return <CameraClockSheet tripId={trip.id} onClose={onClose} />;
  return (
    <Sheet testID="tripMenu" title={tripTitle(trip)} onClose={onClose}>
      <RowCard>
        {trip.state !== 'ended' && (
          <ListRow
            testID="tripMenu.end"
            icon="stop"
            label={t('field.endTrip')}
            right={null}
            onPress={closeAnd(end.run)}
          />
        )}
        {summary.cover?.bird && (
          <ListRow
            testID="tripMenu.pickBest"
            icon="magic"
            label={t('bursts.pickBest')}
            detail={t('bursts.inTrip')}
            onPress={closeAnd(() => pickBest.run({ tripId: trip.id }))}
          />
        )}
        <ListRow
          testID="tripMenu.export"
          icon="file-export"
          label={t('exporting.title')}
          detail={t('exporting.menuDetail')}
          onPress={() => setStep('export')}
        />
        <ListRow
          testID="tripMenu.rename"
          icon="pen"
          label={t('journal.rename')}
          onPress={() => setStep('rename')}
        />
        {!trip.isDemo && (
          <ListRow
            testID="tripMenu.merge"
            icon="link"
            label={t('filing.merge')}
            onPress={() => setStep('merge')}
          />
        )}
        {!trip.isDemo && summary.photos > 0 && (
          <ListRow
            testID="tripMenu.clock"
            icon="clock"
            label={t('cameraClock.title')}
            detail={t('cameraClock.menuDetail')}
            onPress={() => setStep('clock')}
          />
        )}
        {scoreAgain.offered && (
          <ListRow
            testID="tripMenu.scoreAgain"
            icon="redo"
            label={t('journal.scoreAgain')}
            detail={t('journal.scoreAgainDetail')}
            onPress={closeAnd(scoreAgain.run)}
          />
        )}
        <ListRow
          testID="tripMenu.delete"
          icon="trash-alt"
          tone="error"
          label={t(trip.isDemo ? 'demo.remove' : 'journal.delete')}
          right={null}
          onPress={closeAnd(() => (trip.isDemo ? removeDemo.run(trip.id) : remove.run(trip)))}
        />
      </RowCard>
    </Sheet>
  );
}
