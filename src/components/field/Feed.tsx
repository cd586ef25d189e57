import { View } from 'react-native';

import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/LoadState';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';

import { ConnectCamera } from './ConnectCamera';
import { FeedCard } from './FeedCard';

export function Feed({ tripId }: { tripId: string }) {
  const feed = useCoreQuery(['field.feed', tripId], (core) => core.field.feed(tripId), [
    'photos',
    'lifeList',
  ]);
  return (
    <Loaded query={feed}>
      {(rows) =>
        rows.length === 0 ? (
          <EmptyState
            compact
            testID="field.noPhotos"
            art="camera"
            title={t('field.noPhotosTitle')}
            message={t('field.noPhotos')}
          >
            <ConnectCamera />
          </EmptyState>
        ) : (
          <>
            <View testID="field.feed" className="gap-2">
              {rows.map((row) => (
                <FeedCard key={row.key} row={row} />
              ))}
            </View>
            <ConnectCamera />
          </>
        )
      }
    </Loaded>
  );
}
