import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chip';
import { Segments } from '@/components/kit/Segments';
import { Sheet } from '@/components/kit/Sheet';
import { StepperRow } from '@/components/kit/StepperRow';
import { t } from '@/i18n/t';

const USUAL_SCORES = [0, 50, 60, 70, 80, 90];

type Props = { minScore: number | undefined; onChange(minScore: number | undefined): void };

export function ScoreFilter({ minScore, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function choose(score: number | undefined) {
    onChange(score);
    close();
  }

  return (
    <>
      <Chip
        menu
        testID="filter.score"
        selected={minScore !== undefined}
        label={minScore ? t('trip.filter.scoreFrom', { score: minScore }) : t('trip.filter.score')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          onClose={close}
          title={t('trip.filter.scoreTitle')}
          footer={<Button testID="filter.score.done" label={t('common.done')} onPress={close} />}
        >
          <Segments
            testID="filter.from"
            label={t('trip.filter.scoreTitle')}
            options={USUAL_SCORES.map((value) => ({
              value,
              label: value ? `${value}` : t('trip.filter.anyScore'),
            }))}
            value={minScore ?? 0}
            onChange={(score) => choose(score || undefined)}
          />
          <StepperRow
            flush
            testID="filter.score.exact"
            label={t('trip.filter.atLeast')}
            value={minScore ?? 0}
            min={0}
            max={100}
            step={5}
            onChange={(score) => onChange(score || undefined)}
          />
        </Sheet>
      )}
    </>
  );
}
