import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { ThumbBadge } from '@/components/kit/ThumbBadge';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { Touchable } from '@/components/kit/Touchable';
import { birdThumb } from '@/components/photos/birdThumb';
import type { Verdicts } from '@/hooks/useVerdicts';
import { formatDate } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { PendingLifer } from '@/types/lifeList';

import { LiferPills, OtherNames, VerdictButtons } from './LiferParts';

type Props = { lifer: PendingLifer; verdicts: Verdicts };

export function LiferCard({ lifer, verdicts }: Props) {
  const navigation = useAppNavigation();
  const { taxonId, commonName, best } = lifer;
  const lookCloser = t('lifeList.lookCloser', { name: commonName });
  const filter = { tripId: best.tripId, taxonId };
  return (
    <Card gold flush testID="lifer.card" className="gap-1.5 p-3">
      <View className="flex-row items-start gap-3">
        <Touchable
          testID="lifer.photo"
          aria-label={lookCloser}
          onPress={() => navigation.navigate('Viewer', { filter, photoId: best.id })}
        >
          <Thumbnail path={birdThumb(best)} size={120}>
            <ThumbBadge corner="bottomRight" icon="search-plus" label={lookCloser} />
          </Thumbnail>
        </Touchable>
        <Touchable
          testID="lifer.open"
          onPress={() => navigation.navigate('Species', { taxonId })}
          className="flex-1"
        >
          <Text variant="strong">{commonName}</Text>
          <Text variant="latin" tone="soft">
            {lifer.scientificName}
          </Text>
          <Text variant="caption" tone="soft">
            {formatDate(lifer.firstAt, lifer.utcOffsetMin)}
          </Text>
          <LiferPills lifer={lifer} />
        </Touchable>
      </View>
      <OtherNames lifer={lifer} />
      <VerdictButtons species={lifer} verdicts={verdicts} />
    </Card>
  );
}
