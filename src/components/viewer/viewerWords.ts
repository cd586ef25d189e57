import { formatExactTime, formatShutter, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { Detection, Photo } from '@/types/photo';

/** The exposure, or the time for a file that has none. */
export function exposureLine({ shutterS, focalMm, iso, takenAt, utcOffsetMin }: Photo): string {
  const exposure = joinFacts(
    !!shutterS && formatShutter(shutterS),
    !!iso && t('viewer.iso', { iso: `${iso}` }),
    !!focalMm && t('viewer.focal', { mm: `${Math.round(focalMm)}` }),
  );
  return exposure || formatExactTime(takenAt, utcOffsetMin);
}

/** It rules out only what the file lets it rule out. */
export function whySoft({ shutterS, focusPoint }: Photo, bird: Detection) {
  const cause = bird.softCause;
  if (cause === 'none') return null;
  const title = t(`viewer.soft.${cause}`);
  if (cause === 'focusOffHead') return { title, detail: t('viewer.why.offHead') };
  if (shutterS === null) return { title, detail: t('viewer.why.unknown') };

  const used = formatShutter(shutterS);
  if (cause === 'slowShutter') {
    const figures = { used, needed: formatShutter(bird.neededShutterS) };
    return {
      title,
      detail: t(bird.inFlight ? 'viewer.why.flight' : 'viewer.why.perched', figures),
    };
  }
  const wasOnHead = focusPoint && bird.headBox;
  return { title, detail: t(wasOnHead ? 'viewer.why.neither' : 'viewer.why.notShutter', { used }) };
}
