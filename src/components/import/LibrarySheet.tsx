import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { ListRow } from '@/components/kit/ListRow';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import type { Select } from '@/hooks/useImportScan';
import { t } from '@/i18n/t';
import type { Album, PickersPort } from '@/ports/device';
import type { Day } from '@/rules/daySpan';

import { DayChoice } from './DayChoice';

type Props = {
  library: NonNullable<PickersPort['library']>;
  onPick(): void;
  onSelect(select: Select): void;
  onClose(): void;
};

/** Picking photos needs no permission, so the library is asked for only on a day or an album. */
export function LibrarySheet({ library, onPick, onSelect, onClose }: Props) {
  const core = useCore();
  const device = useDevice();
  const toast = useToast();
  const [albums, setAlbums] = useState<Album[] | null>(null);

  async function ifAllowed<Found>(request: Promise<Found | null>): Promise<Found | null> {
    const found = await request;
    const action = { label: t('common.settings'), onPress: () => device.openSystemSettings() };
    if (!found) toast(t('imports.libraryRefused'), { action });
    return found;
  }

  const listAlbums = useAction(async () => setAlbums(await ifAllowed(library.albums())));
  const selectDay = (day: Day) =>
    onSelect(async () => ifAllowed(library.photos(await core.imports.daySpan(day))));

  return (
    <Sheet title={t('imports.source.library')} onClose={onClose}>
      <Button
        testID="library.pick"
        icon="images"
        label={t('imports.choosePhotos')}
        onPress={onPick}
      />
      <SectionHeading title={t('imports.byDay')} />
      <DayChoice onChoose={selectDay} />
      <SectionHeading title={t('imports.byAlbum')} />
      {albums === null && (
        <Button
          testID="library.albums"
          variant="outlined"
          label={t('imports.showAlbums')}
          busy={listAlbums.busy}
          onPress={listAlbums.run}
        />
      )}
      {albums?.length === 0 && <Text tone="soft">{t('imports.noAlbums')}</Text>}
      <View>
        {albums?.map(({ id, title, count }) => (
          <ListRow
            key={id}
            flush
            testID="library.album"
            label={title}
            detail={t('common.photos', { count })}
            onPress={() => onSelect(() => ifAllowed(library.photos({ albumId: id })))}
          />
        ))}
      </View>
    </Sheet>
  );
}
