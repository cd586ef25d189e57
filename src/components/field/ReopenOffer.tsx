import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n/t';
import type { SightingKey } from '@/types/firsts';

type Props = SightingKey & { name: string };

export function ReopenOffer({ tripId, taxonId, name }: Props) {
  const core = useCore();
  const toast = useToast();
  const reopen = useAction(async () => {
    if (await core.firsts.reopen(taxonId, tripId)) toast(t('feed.reopened', { name }));
  });

  return (
    <View className="flex-row items-center border-t border-divider pl-3">
      <Text variant="caption" tone="soft" className="flex-1 py-2">
        {t('feed.dismissedEarlier', { name })}
      </Text>
      <Button
        testID="feed.reopen"
        variant="text"
        size="compact"
        icon="undo"
        label={t('lifeList.reopen')}
        busy={reopen.busy}
        onPress={reopen.run}
      />
    </View>
  );
}
