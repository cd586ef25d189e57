import { useState } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { Note } from '@/components/kit/Note';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useExportOptions, useShareExport } from '@/hooks/useExports';
import { t } from '@/i18n/t';
import { SIDECAR_NAMINGS } from '@/types/exports';
import type { Trip } from '@/types/trip';

import { ShareFooter } from './ShareFooter';

type Props = { trip: Trip; photos: number; onBack(): void; onClose(): void };

export function SidecarSheet({ trip, photos, ...sheet }: Props) {
  const { options, change } = useExportOptions();
  const [folders, setFolders] = useState(0);
  const share = useShareExport(async (core) => {
    const zip = await core.exports.sidecars(trip.id, options.naming);
    setFolders(zip.folders.length);
    return zip;
  });
  const label = t('exporting.shareSidecars');

  return (
    <Sheet
      {...sheet}
      testID="sidecars.sheet"
      title={t('exporting.sidecars')}
      footer={<ShareFooter label={label} busy={share.busy} onPress={share.run} />}
    >
      {folders > 0 ? (
        <Note
          testID="sidecars.folders"
          icon="folder"
          title={t('exporting.foldersTitle')}
          message={t('exporting.folders', { count: folders })}
        />
      ) : (
        <Text variant="detail" tone="soft">
          {t('exporting.zip', { count: photos })} {t('exporting.ratings')}
        </Text>
      )}
      <View role="radiogroup" aria-label={t('exporting.software')}>
        <RowCard>
          {SIDECAR_NAMINGS.map((naming) => (
            <CheckboxRow
              radio
              key={naming}
              testID={`sidecars.naming.${naming}`}
              label={t(`exporting.naming.${naming}`)}
              detail={t(`exporting.example.${naming}`)}
              checked={naming === options.naming}
              onChange={() => change({ naming })}
            />
          ))}
        </RowCard>
      </View>
      <Note message={t(`exporting.caveat.${options.naming}`)} />
      <Note tone="warning" title={t('exporting.copyTitle')} message={t('exporting.copy')} />
    </Sheet>
  );
}
