import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';

import type { Check } from './checks';

const ICONS = {
  hotspot: 'wifi',
  camera: 'camera',
  storage: 'sd-card',
  location: 'location-arrow',
  model: 'feather-alt',
} as const;

const QUIET = { box: 'border-line', tone: 'hint' } as const;

// A problem is the only solid disc, so it stands out without relying on its colour.
const LOOKS = {
  ok: { box: 'border-success-tint bg-success-tint', tone: 'success' },
  problem: { box: 'border-warning bg-warning', tone: 'card' },
  todo: QUIET,
  optional: QUIET,
} as const;

export function CheckBadge({ check, small }: { check: Check; small?: boolean }) {
  const { box, tone } = LOOKS[check.level];
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full border',
        small ? 'h-[22px] w-[22px]' : 'h-9 w-9',
        box,
      )}
    >
      <Icon name={ICONS[check.id]} size={small ? 10 : 15} tone={tone} />
    </View>
  );
}
