import { useState } from 'react';
import { View } from 'react-native';

import { ExportSheet } from '@/components/export/ExportSheet';
import { Button } from '@/components/kit/Button';
import { Footer } from '@/components/kit/Screen';
import { t } from '@/i18n/t';
import type { TripSummary } from '@/types/journal';

type Props = {
  summary: TripSummary;
  /** Left out once every bird is marked, which makes Export the next step. */
  onCull?(): void;
};

export function BirdsFooter({ summary, onCull }: Props) {
  const [exporting, setExporting] = useState(false);
  return (
    <Footer>
      <View className="flex-row gap-2">
        <Button
          testID="trip.export"
          size="main"
          variant={onCull ? 'outlined' : 'filled'}
          icon="file-export"
          label={t('exporting.title')}
          onPress={() => setExporting(true)}
          className={onCull ? undefined : 'flex-1'}
        />
        {onCull && (
          <Button
            testID="birds.cull"
            size="main"
            label={t('trip.cullBirds')}
            onPress={onCull}
            className="flex-1"
          />
        )}
      </View>
      {exporting && <ExportSheet summary={summary} onClose={() => setExporting(false)} />}
    </Footer>
  );
}
