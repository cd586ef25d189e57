import { findLastBird } from '@/db/pocket';
import type { Topic } from '@/events';
import type { LockCard, Unsubscribe } from '@/ports/phone';
import type { ServiceContext } from '@/serviceContext';
import type { CameraStatus } from '@/types/camera';
import type { Trip } from '@/types/trip';
import { SECOND } from '@/utils/time';
import { createWorker } from '@/utils/worker';

import { wordCard } from './cardWords';

/** After each look the card rests, so a burst redraws it once or twice and not for every frame. */
export const CARD_REST_MS = 2 * SECOND;

const TOPICS: Topic[] = ['trips', 'photos', 'camera', 'network'];

type Sources = { openTrip(): Promise<Trip | null>; cameraStatus(): CameraStatus };

/** Keeps the camera's state and the last bird on the lock screen while a trip is open. */
export function createLockCard({ ports, db, events, onClose }: ServiceContext, sources: Sources) {
  const { clock, lockCard, network } = ports;
  let shown: LockCard | null = null;
  let endRest: Unsubscribe | null = null;
  let changedInRest = false;

  async function compose(): Promise<LockCard | null> {
    const trip = await sources.openTrip();
    if (!trip) return null;
    return wordCard({
      trip,
      bird: await findLastBird(db, trip.id),
      network: await network.state(),
      camera: sources.cameraStatus(),
      utcOffsetMin: clock.utcOffsetMin(clock.now()),
    });
  }

  const worker = createWorker(async () => {
    const card = await compose();
    if (card?.title === shown?.title && card?.body === shown?.body) return false;
    await (card ? lockCard.show(card) : lockCard.hide());
    shown = card;
    return false;
  }, ports.onError);

  function look(): void {
    changedInRest = false;
    endRest?.();
    endRest = clock.alarm(clock.now() + CARD_REST_MS, () => {
      endRest = null;
      if (changedInRest) look();
    });
    worker.wake();
  }

  const unsubscribe = events.subscribe((event) => {
    if (event.type !== 'changed' || !event.topics.some((topic) => TOPICS.includes(topic))) return;
    const tripItselfChanged = event.topics.includes('trips') && !event.topics.includes('photos');
    if (endRest && !tripItselfChanged) changedInRest = true;
    else look();
  });

  onClose(async () => {
    unsubscribe();
    endRest?.();
    await worker.stop();
    if (shown) await lockCard.hide().catch(ports.onError);
  });

  worker.wake();
  return { idle: worker.idle };
}
