import { AppState } from 'react-native';

import { createSerial } from '@/utils/serial';

import { logError } from './logError';

type Controls = { start(): Promise<unknown>; stop?(): Promise<unknown> };

/**
 * Switches something that the system lets an app start only while it is in front. A photo can
 * begin a trip with the phone in a pocket; the start then waits until the app is opened.
 */
export function createFrontSwitch({ start, stop }: Controls) {
  const inTurn = createSerial();
  let wanted = false;
  let on = false;

  const settle = () =>
    inTurn(async () => {
      const next = wanted;
      if (next === on || (next && AppState.currentState === 'background')) return;
      await (next ? start() : stop?.());
      on = next;
    });

  AppState.addEventListener('change', () => void settle().catch(logError));

  return (next: boolean): Promise<void> => {
    wanted = next;
    return settle();
  };
}
