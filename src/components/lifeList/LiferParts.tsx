import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chip';
import { FirstPill } from '@/components/kit/PhotoPills';
import { Pill } from '@/components/kit/Pill';
import { Text } from '@/components/kit/Text';
import { RenameSheet } from '@/components/naming/RenameSheet';
import { useRename } from '@/hooks/useRename';
import type { Verdicts } from '@/hooks/useVerdicts';
import { formatPercent } from '@/i18n/format';
import { t } from '@/i18n/t';
import { otherLikelyNames } from '@/rules/lifeList';
import type { LifeSpecies, PendingLifer } from '@/types/lifeList';

type Props = { lifer: PendingLifer };

export function LiferPills({ lifer: { seenBefore, namedByUser, sure, confidence } }: Props) {
  const percent = formatPercent(confidence);
  const certainty = t(sure ? 'lifeList.sure' : 'lifeList.unsure', { percent });
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      <FirstPill kind="lifer" pending seenBefore={seenBefore} />
      <Pill
        testID="lifer.certainty"
        tone={sure ? 'success' : 'warning'}
        label={namedByUser ? t('lifeList.namedByYou') : certainty}
      />
    </View>
  );
}

/** Choosing a name corrects every bird of the species in the lifer's trip. */
export function OtherNames({ lifer }: Props) {
  const rename = useRename();
  // The lifer itself, because a list may hand this card to another while the sheet is open.
  const [renaming, setRenaming] = useState<PendingLifer | null>(null);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="detail" tone="soft">
        {t('lifeList.couldBe')}
      </Text>
      {otherLikelyNames(lifer).map((name) => (
        <View key={name.taxonId} className="max-w-full">
          <Chip
            testID="lifer.otherName"
            label={name.commonName}
            disabled={rename.busy}
            onPress={() => rename.run(lifer.detectionIds, name)}
          />
        </View>
      ))}
      <Chip
        testID="lifer.rename"
        icon="search"
        label={t('lifeList.otherName')}
        onPress={() => setRenaming(lifer)}
      />
      {renaming && (
        <RenameSheet
          detectionIds={renaming.detectionIds}
          candidates={renaming.candidates}
          onClose={() => setRenaming(null)}
        />
      )}
    </View>
  );
}

export function VerdictButtons({
  species,
  verdicts,
}: {
  species: LifeSpecies;
  verdicts: Verdicts;
}) {
  return (
    <View className="flex-row gap-2">
      <Button
        testID="lifer.dismiss"
        variant="outlined"
        label={t('lifeList.dismiss')}
        onPress={() => verdicts.dismiss.run(species)}
        className="flex-1"
      />
      <Button
        testID="lifer.confirm"
        icon="check"
        label={t('lifeList.confirm')}
        onPress={() => verdicts.confirm.run(species)}
        className="flex-1"
      />
    </View>
  );
}
