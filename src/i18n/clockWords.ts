import type { Body } from '@/types/cameraClock';
import { DAY, MINUTE, SECOND } from '@/utils/time';

import { formatDuration } from './format';
import { t } from './t';

/** 2 days 1 h 5 min */
export function shiftAmount(shiftMs: number): string {
  const ms = Math.abs(shiftMs);
  const [days, seconds] = [Math.floor(ms / DAY), Math.floor((ms % MINUTE) / SECOND)];
  const parts = [
    days > 0 && t('cameraClock.days', { count: days }),
    ms % DAY >= MINUTE && formatDuration(ms % DAY),
    seconds > 0 && t('cameraClock.seconds', { count: seconds }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** 1 h later */
export function shiftWords(shiftMs: number): string {
  return t(shiftMs > 0 ? 'cameraClock.later' : 'cameraClock.earlier', {
    amount: shiftAmount(shiftMs),
  });
}

/** For the middle of a sentence. */
export function cameraName({ cameraModel }: Body): string {
  return cameraModel ?? t('cameraClock.camera');
}
