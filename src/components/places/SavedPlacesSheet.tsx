import { View } from 'react-native';

import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { IconButton } from '@/components/kit/IconButton';
import { Loaded } from '@/components/kit/LoadState';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useAllowLocation } from '@/hooks/useAllowLocation';
import { useHere, usePlaces } from '@/hooks/usePlaces';
import { useSettings } from '@/hooks/useSettings';
import { fromTown } from '@/i18n/mapWords';
import { t } from '@/i18n/t';
import { nearestTown } from '@/map/atlas';
import { lacksAccess } from '@/rules/report';
import type { Place } from '@/types/place';

type Props = { onChoose(placeId: string | null): void; onClose(): void };

export function SavedPlacesSheet({ onChoose, onClose }: Props) {
  const core = useCore();
  const confirm = useConfirm();
  const query = usePlaces();
  const here = useHere().data;
  const allow = useAllowLocation();
  const chosenId = useSettings().settings.lightPlaceId;
  const needsLocation = !!here && lacksAccess(here);

  const remove = useAction(async ({ id, name }: Place) => {
    const agreed = await confirm({
      title: t('places.deleteTitle', { name }),
      message: t('places.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await core.places.remove(id);
  });

  async function chooseHere(): Promise<void> {
    if (needsLocation) await allow.run();
    onChoose(null);
  }

  return (
    <Sheet testID="places.sheet" title={t('places.saved')} onClose={onClose}>
      <Loaded query={query}>
        {(places) => (
          <View>
            <Text variant="detail" tone="soft">
              {t(places.length > 0 ? 'places.choose' : 'places.none')}
            </Text>
            <CheckboxRow
              radio
              flush
              testID="places.here"
              label={t('places.here')}
              detail={t(needsLocation ? 'places.hereNeedsLocation' : 'places.hereDetail')}
              checked={chosenId === null && !needsLocation}
              onChange={chooseHere}
            />
            {places.map((place) => (
              <View
                key={place.id}
                testID="places.row"
                className="flex-row items-center border-t border-divider"
              >
                <View className="flex-1">
                  <CheckboxRow
                    radio
                    flush
                    testID="places.choose"
                    label={place.name}
                    detail={fromTown(place, nearestTown(place))}
                    checked={place.id === chosenId}
                    onChange={() => onChoose(place.id)}
                  />
                </View>
                <IconButton
                  testID="places.delete"
                  icon="trash-alt"
                  tone="hint"
                  label={t('places.delete', { name: place.name })}
                  onPress={() => remove.run(place)}
                  className="-mr-3"
                />
              </View>
            ))}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
