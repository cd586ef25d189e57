import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import type { IconName } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t, type CopyKey } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { Birdless } from '@/types/photoFilter';

const LOOKS = {
  waiting: { title: 'photo.state.pending', icon: 'hourglass-half' },
  failed: { title: 'photo.state.failed', icon: 'exclamation-triangle' },
  unsupported: { title: 'photo.state.unsupported', icon: 'image' },
  noBird: { title: 'photo.noBird', icon: 'image' },
} as const satisfies Record<Birdless, { title: CopyKey; icon: IconName }>;

function RetryAll({ tripId }: { tripId: string }) {
  const core = useCore();
  const toast = useToast();

  const retry = useAction(async () => {
    const listFailed = () => core.journal.photoIds({ tripId, birdless: 'failed' });
    await core.photos.retry(await listFailed());
    // A file with no picture in it stays failed, which would look like a dead button.
    const count = (await listFailed()).length;
    if (count > 0) toast(t('trip.stillDamaged', { count }), { tone: 'error' });
  });

  return (
    <Button
      testID="birds.retryAll"
      variant="outlined"
      size="compact"
      icon="redo"
      label={t('trip.retryAll')}
      busy={retry.busy}
      onPress={retry.run}
      className="mb-2"
    />
  );
}

/** The photos of a trip that are under no bird, grouped by why. */
export function BirdlessGroups({ tripId, headed }: { tripId: string; headed: boolean }) {
  const navigation = useAppNavigation();
  const { data: groups = [] } = useCoreQuery(
    ['journal.birdless', tripId],
    (core) => core.journal.birdless(tripId),
    ['photos'],
  );
  if (groups.length === 0) return null;
  return (
    <View className="gap-2 pt-1">
      {headed && <SectionHeading title={t('trip.otherPhotos')} />}
      {groups.map(({ kind, frames, thumbPath }) => (
        <Card key={kind} flush className="px-2">
          <View className="pr-2">
            <ListRow
              flush
              testID={`birds.${kind}`}
              label={t(LOOKS[kind].title)}
              detail={t('common.photos', { count: frames })}
              left={<Thumbnail path={thumbPath} size={56} icon={LOOKS[kind].icon} />}
              onPress={() => navigation.navigate('Viewer', { filter: { tripId, birdless: kind } })}
            />
          </View>
          {kind === 'failed' && <RetryAll tripId={tripId} />}
        </Card>
      ))}
    </View>
  );
}
