import type { ImportTally } from '@/db/pocket';
import type { Standing } from '@/db/standings';
import { t } from '@/i18n/t';
import type { Line } from '@/rules/announcements';

type Species = Pick<Standing, 'commonName' | 'lifeState' | 'seenBefore'>;

function liferWording({ lifeState, seenBefore }: Species) {
  if (seenBefore) return 'firstPhoto';
  return lifeState === 'confirmed' ? 'lifer' : 'possibleLifer';
}

export function wordLine({ reason, score, sure }: Line, species: Species): string {
  const wording = reason === 'lifer' ? liferWording(species) : reason;
  const name = species.commonName;
  const doubtsName = !sure && wording !== 'possibleLifer' && wording !== 'lifer';
  return t(`pocket.${wording}`, {
    name: doubtsName ? t('pocket.possible', { name }) : name,
    // A name too unsure to score makes no first, which leaves size as the only reason.
    score: score === null ? t('pocket.tooSmall') : t('pocket.score', { score }),
  });
}

export const SAMPLE_LINE = t('pocket.best', {
  name: t('pocket.sampleBird'),
  score: t('pocket.score', { score: 88 }),
});

export function wordImport({ photos, species, toConfirm }: ImportTally): string {
  const facts = [
    t('common.photos', { count: photos }),
    species > 0 && t('common.species', { count: species }),
    toConfirm > 0 && t('pocket.toConfirm', { count: toConfirm }),
  ];
  return t('pocket.imported', { facts: facts.filter(Boolean).join(', ') });
}
