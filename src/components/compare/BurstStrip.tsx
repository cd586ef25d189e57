import { clsx } from 'clsx';
import { FlatList, View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { MARK_LOOKS } from '@/components/kit/PhotoPills';
import { Text } from '@/components/kit/Text';
import { ThumbBadge } from '@/components/kit/ThumbBadge';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { Touchable } from '@/components/kit/Touchable';
import { birdThumb } from '@/components/photos/birdThumb';
import { joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { BurstMember } from '@/types/culling';

/** With its border and margins. */
const TILE = 66;
const TILES_IN_VIEW = 5;

type Props = {
  members: BurstMember[];
  chosenIds: string[];
  bestId?: string;
  /** The frame to have in view at first. */
  startId: string;
  onToggle(photoId: string): void;
};

export function BurstStrip({ members, chosenIds, bestId, startId, onToggle }: Props) {
  const start = members.findIndex((member) => member.id === startId);
  return (
    <View className="-mx-2">
      <FlatList
        horizontal
        data={members}
        keyExtractor={(member) => member.id}
        getItemLayout={(_, index) => ({ index, length: TILE, offset: TILE * index })}
        initialScrollIndex={
          start < TILES_IN_VIEW ? 0 : Math.min(start - 2, members.length - TILES_IN_VIEW)
        }
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 7 }}
        renderItem={({ item: { id, mark, bird, thumbPath }, index }) => {
          const chosen = chosenIds.includes(id);
          return (
            <Touchable
              testID="compare.frame"
              role="checkbox"
              aria-checked={chosen}
              aria-label={joinFacts(
                t('bursts.frame', { number: index + 1 }),
                bird.score !== null && t('photo.score', { score: bird.score }),
                id === bestId && t('photo.best'),
                t(`photo.mark.${mark}`),
              )}
              onPress={() => onToggle(id)}
              className={clsx(
                'mx-px rounded-control border-2 p-0.5',
                chosen ? 'border-action' : 'border-header',
              )}
            >
              <Thumbnail path={birdThumb({ bird, thumbPath })} className="h-10 w-14 rounded-thumb">
                {mark !== 'none' && (
                  <ThumbBadge
                    corner="topRight"
                    label={t(`photo.mark.${mark}`)}
                    {...MARK_LOOKS[mark]}
                  />
                )}
              </Thumbnail>
              <View className="w-14 flex-row items-center gap-0.5 px-0.5">
                <Text variant="caption" tone="soft" maxFontSizeMultiplier={1.15} className="grow">
                  {index + 1}
                </Text>
                {id === bestId && <Icon name="award" size={11} tone="gold" />}
                <Text variant="pill" maxFontSizeMultiplier={1.15}>
                  {bird.score ?? '–'}
                </Text>
              </View>
            </Touchable>
          );
        }}
      />
    </View>
  );
}
