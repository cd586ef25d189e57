import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Note } from '@/components/kit/Note';
import { Sheet } from '@/components/kit/Sheet';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { useExportOptions, useShareExport } from '@/hooks/useExports';
import { formatDate, formatDuration, formatTime, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { ExportOverview } from '@/types/exports';
import type { Trip } from '@/types/trip';

import { ShareFooter } from './ShareFooter';

type Props = {
  trip: Trip;
  route: NonNullable<ExportOverview['route']>;
  onBack(): void;
  onClose(): void;
};

export function TrackSheet({ trip, route, ...sheet }: Props) {
  const { options, change } = useExportOptions();
  const { stopAtLastPhoto } = options;
  const share = useShareExport((core) => core.exports.track(trip.id, { stopAtLastPhoto }));
  const { from, lastPhotoAt } = route;
  const to = (stopAtLastPhoto && lastPhotoAt) || route.to;
  const time = (at: number) => formatTime(at, trip.utcOffsetMin);

  const footer = (
    <ShareFooter
      discloses={t('exporting.trackLocation')}
      label={t('exporting.shareTrack')}
      busy={share.busy}
      onPress={share.run}
    />
  );

  return (
    <Sheet {...sheet} testID="track.sheet" title={t('exporting.track')} footer={footer}>
      <RowCard>
        <ListRow
          testID="track.period"
          icon="route"
          label={t('exporting.period', { from: time(from), to: time(to) })}
          detail={joinFacts(formatDate(from, trip.utcOffsetMin), formatDuration(to - from))}
        />
        {lastPhotoAt !== null && (
          <SwitchRow
            testID="track.stop"
            icon="flag-checkered"
            label={t('exporting.stop')}
            detail={t('exporting.stopDetail', { time: time(lastPhotoAt) })}
            value={stopAtLastPhoto}
            onChange={(on) => change({ stopAtLastPhoto: on })}
          />
        )}
      </RowCard>
      <Note title={t('exporting.geotagTitle')} message={t('exporting.geotag')} />
    </Sheet>
  );
}
