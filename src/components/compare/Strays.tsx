import { ScrollView, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { birdThumb } from '@/components/photos/birdThumb';
import { MarkButton } from '@/components/stage/MarkButton';
import type { Marks } from '@/hooks/useMarks';
import { useRename } from '@/hooks/useRename';
import { t } from '@/i18n/t';
import type { Burst } from '@/types/culling';

/** Empty or differently named frames in mid-burst. Rename gives a bird the burst's name. */
export function Strays({ burst, marks }: { burst: Burst; marks: Marks }) {
  const { strays, taxonId, commonName } = burst;
  const rename = useRename();
  if (strays.length === 0) return null;
  return (
    <View className="-mx-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-2 px-2"
      >
        {strays.map((stray) => {
          const [bird] = stray.birds;
          return (
            <View
              key={stray.id}
              testID="compare.stray"
              className="w-78 grow flex-row items-center gap-2 rounded-control bg-page"
            >
              <Thumbnail path={birdThumb({ ...stray, bird })} size={48} />
              <View className="flex-1">
                <Text variant="pill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {bird?.commonName ?? t('photo.noBird')}
                </Text>
                <Text variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {t('bursts.stray')}
                </Text>
              </View>
              {bird && (
                <Button
                  testID="compare.renameStray"
                  variant="outlined"
                  size="compact"
                  label={t('bursts.rename')}
                  disabled={rename.busy}
                  onPress={() => rename.run([bird.id], { taxonId, commonName })}
                />
              )}
              <MarkButton
                testID="compare.rejectStray"
                mark="reject"
                isSet={marks.markOf(stray) === 'reject'}
                onPress={() => marks.toggle(stray, 'reject')}
              />
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}
