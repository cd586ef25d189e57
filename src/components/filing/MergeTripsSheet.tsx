import { tripWhen } from '@/components/journal/tripWords';
import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useMergeTrips } from '@/hooks/useMergeTrips';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import type { Trip } from '@/types/trip';

export function MergeTripsSheet({ trip, onClose }: { trip: Trip; onClose(): void }) {
  const { neighbours, merge } = useMergeTrips(trip.id);

  function choose(other: Trip) {
    onClose();
    merge.run(other.id);
  }

  return (
    <Sheet testID="merge.sheet" title={t('filing.merge')} onClose={onClose}>
      <Loaded query={neighbours}>
        {(others) =>
          others.length === 0 ? (
            <Text tone="soft">{t('filing.mergeNone')}</Text>
          ) : (
            <>
              <Text tone="soft">{t('filing.mergeChoose', { name: tripTitle(trip) })}</Text>
              <RowCard>
                {others.map(({ trip: other, side }) => (
                  <ListRow
                    key={other.id}
                    testID={`merge.${side}`}
                    icon={side === 'before' ? 'step-backward' : 'step-forward'}
                    label={tripTitle(other)}
                    detail={tripWhen(other)}
                    onPress={() => choose(other)}
                  />
                ))}
              </RowCard>
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
