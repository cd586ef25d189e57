import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/kit/Chip';
import { usePhotoFilter } from '@/hooks/usePhotoFilter';
import { t } from '@/i18n/t';
import type { Mark } from '@/types/photo';
import type { PhotoFilter } from '@/types/photoFilter';

import { ScoreFilter } from './ScoreFilter';
import { SpeciesFilter } from './SpeciesFilter';

const MARK_ORDER: Mark[] = ['pick', 'flag', 'reject', 'none'];

export function PhotoFilters({ tripId }: { tripId: string }) {
  const { filter, setFilter } = usePhotoFilter(tripId);
  const { marks = [], minScore, taxonId, firstsOnly = false } = filter;
  const change = (part: PhotoFilter) => setFilter({ ...filter, ...part });

  function toggle(mark: Mark) {
    const next = MARK_ORDER.filter((each) => marks.includes(each) !== (each === mark));
    change({ marks: next.length > 0 ? next : undefined });
  }

  return (
    <View className="-mt-1">
      <ChipRow>
        {MARK_ORDER.map((mark) => (
          <Chip
            key={mark}
            testID={`filter.${mark}`}
            label={t(`photo.mark.${mark}`)}
            selected={marks.includes(mark)}
            onPress={() => toggle(mark)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          testID="filter.firsts"
          label={t('trip.filter.firsts')}
          selected={firstsOnly}
          onPress={() => change({ firstsOnly: firstsOnly ? undefined : true })}
        />
        <ScoreFilter minScore={minScore} onChange={(score) => change({ minScore: score })} />
        <SpeciesFilter
          tripId={tripId}
          taxonId={taxonId}
          onChange={(id) => change({ taxonId: id })}
        />
      </ChipRow>
    </View>
  );
}
