import { AppState, Platform } from 'react-native';

import type { PhonePort } from '@/ports/phone';
import { SECOND } from '@/utils/time';

const BEAT_MS = SECOND / 2;
const SUSPENDED_AFTER_MS = 2 * SECOND;

/** iOS never says that it suspended the app, but its timers stand still. Gives the verdict. */
function watchForSuspension(): () => boolean {
  let lastBeatAt = Date.now();
  let suspended = false;
  function beat(): void {
    suspended ||= Date.now() - lastBeatAt > SUSPENDED_AFTER_MS;
    lastBeatAt = Date.now();
  }
  const timer = setInterval(beat, BEAT_MS);
  return () => {
    clearInterval(timer);
    beat();
    return suspended;
  };
}

export const onWake: PhonePort['onWake'] = (listener) => {
  let endAbsence: (() => boolean) | null = null;

  function follow(state: string): void {
    if (state === 'background') {
      // Android stops timers too, but leaves the listening socket alone.
      endAbsence ??= Platform.OS === 'ios' ? watchForSuspension() : () => false;
    } else if (state === 'active' && endAbsence) {
      const suspended = endAbsence();
      endAbsence = null;
      listener({ suspended });
    }
  }

  follow(AppState.currentState);
  const changes = AppState.addEventListener('change', follow);
  return () => {
    changes.remove();
    endAbsence?.();
  };
};
