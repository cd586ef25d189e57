import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { t } from '@/i18n/t';
import type { TripSummary } from '@/types/journal';

import { ExportSheet } from './ExportSheet';

export function ExportButton({ summary, className }: { summary: TripSummary; className?: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="trip.export"
        variant="outlined"
        icon="file-export"
        label={t('exporting.title')}
        onPress={() => setOpen(true)}
        className={className}
      />
      {open && <ExportSheet summary={summary} onClose={() => setOpen(false)} />}
    </>
  );
}
