import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { TextField } from '@/components/kit/TextField';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { fromTown } from '@/i18n/mapWords';
import { t } from '@/i18n/t';
import { nearestTown } from '@/map/atlas';
import type { Position } from '@/types/geometry';
import { PLACE_NAME_LENGTH, placeSchema, type Place, type PlaceDraft } from '@/types/place';

/** A place being picked. Until `name` is set, the nearest town's stands in. */
export type Spot = Position & { id?: string; name?: string };

type Props = {
  spot: Spot;
  onName(name: string): void;
  onCancel(): void;
  onSaved(place: Place): Promise<void>;
};

export function PlaceForm({ spot, onName, onCancel, onSaved }: Props) {
  const core = useCore();
  const [tried, setTried] = useState(false);
  const save = useAction(
    async (draft: PlaceDraft) => onSaved(await core.places.save(draft)),
    t('places.saveFailed'),
  );
  const { lat, lon } = spot;
  const town = useMemo(() => nearestTown({ lat, lon }), [lat, lon]);
  const name = spot.name ?? town?.name ?? '';
  const draft = placeSchema.safeParse({ ...spot, name });

  function submit(): void {
    setTried(true);
    if (draft.success && !save.busy) void save.run(draft.data);
  }

  return (
    <>
      <TextField
        testID="places.name"
        label={t('places.name')}
        value={name}
        onChangeText={onName}
        maxLength={PLACE_NAME_LENGTH}
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
        error={tried && !draft.success ? t('places.nameMissing') : null}
        hint={fromTown(spot, town)}
      />
      <View className="flex-row gap-2">
        <Button
          testID="places.cancel"
          variant="outlined"
          size="main"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          testID="places.save"
          size="main"
          label={t('places.save')}
          busy={save.busy}
          onPress={submit}
          className="flex-1"
        />
      </View>
    </>
  );
}
