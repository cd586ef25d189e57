import { formatShutter, formatShutterValue } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { Lesson, PoseSpeeds, SpeedRange } from '@/types/coach';

export const poseKey = (inFlight: boolean) => (inFlight ? 'flight' : 'perched');

export function tipText({ cause, commonName, inFlight, frames, usedS, neededS }: Lesson): string {
  const pose = poseKey(inFlight);
  const lost = {
    frames: t('common.frames', { count: frames }),
    subject: t(`coach.subject.${pose}`, { name: commonName }),
  };
  if (cause === 'focusOffHead') return t(`coach.tip.focusOffHead.${pose}`, lost);
  if (cause === 'other' || usedS === null) return t('coach.tip.other', lost);
  return t('coach.tip.slowShutter', {
    ...lost,
    used: formatShutter(usedS),
    needed: formatShutter(neededS),
  });
}

export function rangeText({ from, to }: SpeedRange): string {
  if (from === to) return formatShutter(from);
  return t('coach.speedRange', { slowest: formatShutterValue(to), fastest: formatShutter(from) });
}

export function usedText({ frames, chart }: PoseSpeeds): string {
  if (!chart) return t(frames === 0 ? 'coach.noFrames' : 'coach.noSpeeds');
  const range = rangeText(chart.range);
  return chart.range.from === chart.range.to
    ? t('coach.usedOne', { speed: range })
    : t('coach.used', { median: formatShutter(chart.medianS), range });
}
