import { t } from '@/i18n/t';
import type { FirstKind } from '@/types/firsts';
import type { Mark } from '@/types/photo';

import { Pill } from './Pill';

export const MARK_LOOKS = {
  pick: { icon: 'check', tone: 'success' },
  flag: { icon: 'flag', tone: 'warning' },
  reject: { icon: 'times', tone: 'error' },
} as const;

export const FIRST_ICONS = {
  lifer: 'star',
  yearFirst: 'calendar-alt',
  tripFirst: 'feather-alt',
} as const;

type FirstProps = {
  kind: FirstKind;
  /** The lifer has not been confirmed yet. */
  pending?: boolean;
  /** The user had seen this species before photographing it. */
  seenBefore?: boolean;
};

export function FirstPill({ kind, pending, seenBefore }: FirstProps) {
  const icon = FIRST_ICONS[kind];
  if (kind !== 'lifer') {
    return <Pill testID="pill.first" icon={icon} label={t(`photo.first.${kind}`)} />;
  }
  const lifer = pending ? 'photo.possibleLifer' : 'photo.first.lifer';
  return (
    <Pill
      testID="pill.first"
      tone="gold"
      icon={icon}
      label={t(seenBefore ? 'photo.firstPhoto' : lifer)}
    />
  );
}

export function BestPill() {
  return <Pill testID="pill.best" tone="solid" icon="award" label={t('photo.best')} />;
}

export function MarkPill({ mark }: { mark: Mark }) {
  if (mark === 'none') return null;
  return <Pill testID="pill.mark" {...MARK_LOOKS[mark]} label={t(`photo.mark.${mark}`)} />;
}
