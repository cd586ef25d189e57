import { unscoredReason } from '@/rules/score';
import type { Photo } from '@/types/photo';

import { t } from './t';

type Facts = Pick<Photo, 'analysisState' | 'error' | 'detections'>;
type Named = Pick<Photo, 'analysisState'> & { detections: { commonName: string }[] };

/** The main bird's name, or how the photo stands when it has none. */
export function photoTitle({ analysisState, detections }: Named): string {
  if (analysisState !== 'done') return t(`photo.state.${analysisState}`);
  return detections[0]?.commonName ?? t('photo.noBird');
}

/** Why a failed photo, or a bird that was found, has no score. */
export function whyUnscored({ analysisState, error, detections: [bird] }: Facts): string | null {
  if (analysisState === 'failed') return t(`photo.error.${error ?? 'analysisFailed'}`);
  if (!bird || bird.score !== null) return null;
  return t(unscoredReason(bird) === 'tooSmall' ? 'photo.tooSmall' : 'photo.notClear');
}
