import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';

type Props = { onShowSaved(): void; onDropPin(): void };

export function PlacePrompt({ onShowSaved, onDropPin }: Props) {
  return (
    <>
      <View className="pb-1">
        <Text role="heading" variant="section">
          {t('places.title')}
        </Text>
        <Text variant="detail" tone="soft">
          {t('places.hint')}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          testID="places.saved"
          variant="outlined"
          size="compact"
          icon="bookmark"
          label={t('places.saved')}
          onPress={onShowSaved}
          className="flex-1"
        />
        <Button
          testID="places.dropPin"
          size="compact"
          icon="map-marker-alt"
          label={t('places.pinMiddle')}
          onPress={onDropPin}
          className="flex-1"
        />
      </View>
    </>
  );
}
