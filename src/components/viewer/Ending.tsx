import { ScrollView, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { MARK_LOOKS } from '@/components/kit/PhotoPills';
import { SpeciesRow } from '@/components/kit/SpeciesRow';
import { Text } from '@/components/kit/Text';
import { birdThumb } from '@/components/photos/birdThumb';
import { BUTTON_MARKS } from '@/components/stage/MarkButton';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useTripSpecies } from '@/hooks/useTripSpecies';
import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import { nextToCull } from '@/rules/cullOrder';
import type { SightingKey } from '@/types/firsts';
import type { Mark } from '@/types/photo';
import type { PhotoFilter } from '@/types/photoFilter';

/** The trip's next species that still has frames to mark. */
function NextBird({ tripId, taxonId }: SightingKey) {
  const navigation = useAppNavigation();
  const next = nextToCull(useTripSpecies(tripId).data ?? [], taxonId);
  if (!next) return null;
  const filter = { tripId, taxonId: next.taxon.id };
  return (
    <View className="gap-1.5">
      <Text variant="heading" tone="soft">
        {t('viewer.nextBird')}
      </Text>
      <SpeciesRow
        testID="viewer.nextSpecies"
        commonName={next.taxon.commonName}
        thumbPath={birdThumb(next.best)}
        detail={t('viewer.toMark', { count: next.frames - next.marked })}
        onPress={() =>
          navigation.replace('Viewer', { filter, photoId: next.firstUnmarkedId ?? undefined })
        }
      />
    </View>
  );
}

type Props = { ids: string[]; filter: PhotoFilter; onGoTo(index: number): void };

export function Ending({ ids, filter: { tripId, taxonId }, onGoTo }: Props) {
  const navigation = useAppNavigation();
  const { data: marks } = useCoreQuery(
    ['viewer.marks', ids],
    (core) => core.viewer.marks(ids),
    ['photos'],
    { fleeting: true },
  );
  const countOf = (mark: Mark) => marks?.filter((one) => one === mark).length ?? 0;
  const firstUnmarked = marks?.indexOf('none') ?? -1;

  return (
    <ScrollView
      testID="viewer.ending"
      alwaysBounceVertical={false}
      contentContainerClassName="grow justify-center gap-3 px-4 pb-14 pt-3"
    >
      <Text role="heading" variant="title" className="text-center">
        {t('viewer.endTitle')}
      </Text>
      <View className="flex-row pb-1">
        {BUTTON_MARKS.map((mark) => (
          <View
            key={mark}
            accessible
            testID={`viewer.count.${mark}`}
            className="flex-1 items-center"
          >
            <Text variant="score" tone={MARK_LOOKS[mark].tone}>
              {marks ? formatCount(countOf(mark)) : '–'}
            </Text>
            <Text variant="caption" tone="soft">
              {t(`viewer.count.${mark}`)}
            </Text>
          </View>
        ))}
      </View>
      {tripId !== undefined && taxonId !== undefined && (
        <NextBird tripId={tripId} taxonId={taxonId} />
      )}
      {firstUnmarked >= 0 && (
        <Button
          testID="viewer.toUnmarked"
          variant="outlined"
          label={t('viewer.toUnmarked', { count: countOf('none') })}
          onPress={() => onGoTo(firstUnmarked)}
        />
      )}
      <Button
        testID="viewer.done"
        variant="outlined"
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </ScrollView>
  );
}
