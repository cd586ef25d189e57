import type { LastBird } from '@/db/pocket';
import { formatTime, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { LockCard, NetworkState } from '@/ports/phone';
import type { CameraStatus } from '@/types/camera';
import type { Trip } from '@/types/trip';

type Facts = {
  trip: Trip;
  camera: CameraStatus;
  network: NetworkState;
  bird: LastBird | null;
  /** The phone's, since the card stands under the phone's own clock. */
  utcOffsetMin: number;
};

function linkWords({ camera: { state, server, problem }, network }: Facts): string {
  if (problem || server === 'portBusy') return t('checks.cameraProblem');
  // One wording for both, or the card would flicker between them all through a burst.
  if (state === 'connected' || state === 'receiving') return t('checks.cameraConnected');
  if (network.hotspot === 'off' && !network.address) return t('checks.hotspotOff');
  return t(`pocket.card.${state}`);
}

function latestWords({ bird, trip: { lastPhotoAt }, utcOffsetMin }: Facts): string {
  if (bird) {
    const { commonName, score, arrivedAt } = bird;
    const scored = score === null ? t('photo.noScore') : t('photo.score', { score });
    return joinFacts(commonName, scored, formatTime(arrivedAt, utcOffsetMin));
  }
  if (lastPhotoAt === null) return t('pocket.card.noPhotos');
  return t('pocket.card.lastPhoto', { time: formatTime(lastPhotoAt, utcOffsetMin) });
}

export function wordCard(facts: Facts): LockCard {
  const standby = facts.trip.state === 'standby' && t('pocket.card.standby');
  return { title: joinFacts(standby, linkWords(facts)), body: latestWords(facts) };
}
