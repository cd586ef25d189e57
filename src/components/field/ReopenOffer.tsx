import { Button } from '@/components/kit/Button';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n/t';
import type { SightingKey } from '@/types/firsts';

import { FeedStrip } from './FeedStrip';

type Props = SightingKey & { name: string };

export function ReopenOffer({ tripId, taxonId, name }: Props) {
  const core = useCore();
  const toast = useToast();
  const reopen = useAction(async () => {
    if (await core.firsts.reopen(taxonId, tripId)) toast(t('feed.reopened', { name }));
  });

  return (
    <FeedStrip tone="soft" message={t('feed.dismissedEarlier', { name })}>
      <Button
        testID="feed.reopen"
        variant="text"
        size="compact"
        icon="undo"
        label={t('lifeList.reopen')}
        busy={reopen.busy}
        onPress={reopen.run}
      />
    </FeedStrip>
  );
}
