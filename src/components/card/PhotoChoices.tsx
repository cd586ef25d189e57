import { ScrollView, View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { ThumbBadge } from '@/components/kit/ThumbBadge';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { Touchable } from '@/components/kit/Touchable';
import { birdThumb } from '@/components/photos/birdThumb';
import { t } from '@/i18n/t';
import type { CardPhoto } from '@/types/report';

type Props = { choices: CardPhoto[]; chosen: CardPhoto; onChoose(photo: CardPhoto): void };

export function PhotoChoices({ choices, chosen, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label={t('card.photo')} className="gap-1.5">
      <Text variant="label">{t('card.photo')}</Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {choices.map((photo) => (
          <Touchable
            key={photo.bird.id}
            testID="card.choice"
            role="radio"
            aria-checked={photo === chosen}
            aria-label={photo.bird.commonName}
            onPress={() => onChoose(photo)}
          >
            <Thumbnail path={birdThumb(photo)} size={56}>
              {photo === chosen && (
                <>
                  <View className="absolute inset-0 rounded-thumb border-2 border-action" />
                  <ThumbBadge corner="topRight" icon="check" label={t('card.chosen')} />
                </>
              )}
            </Thumbnail>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
