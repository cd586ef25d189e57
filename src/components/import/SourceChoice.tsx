import { useState } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { ChoiceTile } from '@/components/kit/ChoiceTile';
import { Note } from '@/components/kit/Note';
import { Screen } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Text } from '@/components/kit/Text';
import { useDevice } from '@/context/DeviceContext';
import { useImports } from '@/hooks/useImports';
import type { Select } from '@/hooks/useImportScan';
import { t } from '@/i18n/t';
import type { ImportSource } from '@/types/photo';

import { ImportProgress } from './ImportProgress';
import { LibrarySheet } from './LibrarySheet';
import { pickFrom, SOURCE_ICONS } from './sources';

const ROWS = [
  ['cardReader', 'usb'],
  ['library', 'files'],
] as const;

type Props = { onChoose(source: ImportSource, select: Select): void };

export function SourceChoice({ onChoose }: Props) {
  const { pickers } = useDevice();
  const jobs = useImports();
  const [inLibrary, setInLibrary] = useState(false);

  function choose(source: ImportSource, select: Select) {
    setInLibrary(false);
    onChoose(source, select);
  }

  const openPicker = (source: ImportSource) =>
    choose(source, async () => {
      const picked = await pickFrom(pickers, source);
      return picked.length > 0 ? { picked } : null;
    });

  return (
    <Screen testID="import.sources">
      {jobs.length > 0 && (
        <RowCard>
          {jobs.map((job) => (
            <ImportProgress key={job.id} job={job} />
          ))}
        </RowCard>
      )}
      <SectionHeading title={t('imports.from')} />
      <View className="gap-2">
        {ROWS.map((row) => (
          <View key={row[0]} className="flex-row gap-2">
            {row.map((source) => (
              <ChoiceTile
                key={source}
                testID={`import.${source}`}
                icon={SOURCE_ICONS[source]}
                label={t(`imports.source.${source}`)}
                detail={t(`imports.sourceHint.${source}`)}
                onPress={() =>
                  source === 'library' && pickers.library ? setInLibrary(true) : openPicker(source)
                }
              />
            ))}
          </View>
        ))}
      </View>
      <Text variant="detail" tone="soft">
        {t('imports.promise')}
      </Text>
      <Note title={t('imports.usbTitle')} message={t('imports.usb')} />
      {inLibrary && pickers.library && (
        <LibrarySheet
          library={pickers.library}
          onPick={() => openPicker('library')}
          onSelect={(select) => choose('library', select)}
          onClose={() => setInLibrary(false)}
        />
      )}
    </Screen>
  );
}
