import { pause } from '@/utils/pause';
import { SECOND } from '@/utils/time';

/** This many uploads during one frame's analysis are more than the models can keep up with. */
const RUSH_UPLOADS = 2;
const LULL_MS = 150;
const LONGEST_WAIT_MS = SECOND;

/**
 * A camera that empties its buffer goes first, since a photo is safe only once it has arrived.
 * The newest frame is still named every second or so.
 */
export function watchForRush(uploadsSoFar: () => number) {
  let seen = uploadsSoFar();
  const isOn = () => uploadsSoFar() - seen >= RUSH_UPLOADS;

  async function giveWay(): Promise<void> {
    if (!isOn()) return;
    for (let waited = 0; waited < LONGEST_WAIT_MS && uploadsSoFar() > seen; waited += LULL_MS) {
      seen = uploadsSoFar();
      await pause(LULL_MS);
    }
  }

  return { isOn, giveWay };
}
