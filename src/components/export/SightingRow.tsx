import { View } from 'react-native';

import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { Chip } from '@/components/kit/Chip';
import { Text } from '@/components/kit/Text';
import { Thumbnail } from '@/components/kit/Thumbnail';
import type { ReviewedSighting } from '@/exports/checklistReview';
import { joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { DayChoices } from '@/types/exports';

type Props = { sighting: ReviewedSighting; onChoose(change: DayChoices): void };

export function SightingRow({ sighting, onChoose }: Props) {
  const { taxonId, form, forms, relation, ticked, certainty, frames, thumbPath } = sighting;
  return (
    <View className="border-t border-divider">
      <CheckboxRow
        flush
        testID="checklist.species"
        label={form.commonName}
        detail={joinFacts(
          t(`exporting.certainty.${certainty}`),
          t('common.photos', { count: frames }),
        )}
        checked={ticked}
        onChange={(on) => onChoose({ ticked: { [taxonId]: on } })}
        right={<Thumbnail path={thumbPath} size={48} />}
      />
      {ticked && relation !== 'same' && (
        <View className="pb-2 pl-9">
          <Text variant="detail" tone="soft">
            {relation === 'lump'
              ? t('exporting.lump')
              : t('exporting.split', { name: form.scientificName })}
          </Text>
          {relation === 'lump' && (
            <View className="flex-row flex-wrap gap-x-2">
              {forms.map(({ scientificName, commonName }) => (
                <Chip
                  key={scientificName}
                  testID="checklist.form"
                  label={commonName}
                  selected={scientificName === form.scientificName}
                  onPress={() => onChoose({ forms: { [taxonId]: scientificName } })}
                />
              ))}
            </View>
          )}
        </View>
      )}
    </View>
  );
}
