import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/kit/Pill';
import { t } from '@/i18n/t';
import type { TripSummary } from '@/types/journal';

function pillsOf({ trip, lifers, possibleLifers }: TripSummary) {
  const lifer = { tone: 'gold', icon: 'star' } as const;
  const pills: (ComponentProps<typeof Pill> | false)[] = [
    trip.state === 'active' && { label: t('field.active'), tone: 'success', icon: 'circle' },
    trip.state === 'standby' && { label: t('field.standby'), tone: 'warning', icon: 'pause' },
    trip.isDemo && { label: t('demo.title') },
    lifers > 0 && { label: t('journal.lifers', { count: lifers }), ...lifer },
    possibleLifers > 0 && {
      label: t('journal.possibleLifers', { count: possibleLifers }),
      ...lifer,
    },
  ];
  return pills.filter((pill) => pill !== false);
}

export function TripPills({ summary, className }: { summary: TripSummary; className?: string }) {
  const pills = pillsOf(summary);
  if (pills.length === 0) return null;
  return (
    <View className={clsx('shrink flex-row flex-wrap gap-1.5', className)}>
      {pills.map((pill) => (
        <Pill key={pill.label} testID="trip.pill" {...pill} />
      ))}
    </View>
  );
}
