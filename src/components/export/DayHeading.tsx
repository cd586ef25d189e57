import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/kit/Chip';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { TextField } from '@/components/kit/TextField';
import type { ReviewedDay } from '@/exports/checklistReview';
import { usePlaces } from '@/hooks/usePlaces';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { DayChoices } from '@/types/exports';
import { PLACE_NAME_LENGTH } from '@/types/place';

type Props = { day: ReviewedDay; showError: boolean; onChoose(change: DayChoices): void };

function placeHint({ located, position }: ReviewedDay): string {
  if (located) return t('exporting.placeOptional');
  return t(position ? 'exporting.placeSaved' : 'exporting.placeUnknown');
}

/** When and where one checklist was. Saved places are offered if the photos don't say where. */
export function DayHeading({ day, showError, onChoose }: Props) {
  const places = usePlaces().data ?? [];
  return (
    <View className="gap-2 py-3">
      <SectionHeading title={formatDateTime(day.firstPhotoAt, day.utcOffsetMin)} />
      <TextField
        testID="checklist.place"
        label={t('exporting.place')}
        value={day.placeName}
        onChangeText={(name) => onChoose({ place: { name, position: null } })}
        maxLength={PLACE_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        hint={placeHint(day)}
        error={showError && day.needsPlace ? t('exporting.placeMissing') : null}
      />
      {!day.located && places.length > 0 && (
        <View className="-mx-4">
          <ChipRow>
            {places.map(({ id, name, lat, lon }) => (
              <Chip
                key={id}
                testID="checklist.savedPlace"
                icon="bookmark"
                label={name}
                selected={day.position?.lat === lat && day.position.lon === lon}
                onPress={() => onChoose({ place: { name, position: { lat, lon } } })}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}
