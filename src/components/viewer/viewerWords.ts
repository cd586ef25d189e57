import { formatExactTime, formatPercent, formatShutter, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { focusVerdict, separationVerdict } from '@/rules/xray';
import type { Burst } from '@/types/culling';
import type { FocusMap } from '@/types/detection';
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

function standsOut(separation: number, { members }: Burst): string {
  const most = Math.max(separation, ...members.map(({ bird }) => bird.separation ?? 0));
  const [own, best] = [formatPercent(separation), formatPercent(most)];
  const verdict = t(`viewer.separation.${separationVerdict(separation)}`);
  return own === best
    ? t('viewer.separationBest', { verdict, own })
    : t('viewer.separation', { verdict, own, best });
}

export function xrayVerdict(bird: Detection, map: FocusMap | null, burst: Burst | null) {
  const { separation, taxonId } = bird;
  return {
    title: t(`viewer.focus.${focusVerdict(bird, map)}`),
    detail: burst?.taxonId === taxonId && separation !== null ? standsOut(separation, burst) : null,
  };
}
