import { pause } from '@/utils/pause';
import { SECOND } from '@/utils/time';

// A camera that empties its buffer goes first, since a photo is safe only once it has arrived.

/** This many uploads during one frame's analysis are more than the models can keep up with. */
const RUSH_UPLOADS = 2;
const LULL_MS = 150;
const LONGEST_WAIT_MS = SECOND;
/** Filing more than this at once would hold up the name of the bird behind them. */
const MOST_UNFILED = 30;

type Count = () => number;

async function lull(uploadsSoFar: Count): Promise<void> {
  for (let waited = 0; waited < LONGEST_WAIT_MS; waited += LULL_MS) {
    const seen = uploadsSoFar();
    await pause(LULL_MS);
    if (uploadsSoFar() === seen) return;
  }
}

/** For analysis, from the start of a frame. In a rush, one is still named every second or so. */
export function watchForRush(uploadsSoFar: Count) {
  const before = uploadsSoFar();
  const isOn = () => uploadsSoFar() - before >= RUSH_UPLOADS;
  return { isOn, giveWay: async () => (isOn() ? lull(uploadsSoFar) : undefined) };
}

/** To call at each upload: the first of a rush is filed at once, and the others together. */
export function paceFiling(uploadsSoFar: Count, fileAll: () => void): () => void {
  let lastAt = -Infinity;
  let filedUpTo = 0;
  let awaitingLull = false;

  function file(): void {
    filedUpTo = uploadsSoFar();
    fileAll();
  }

  return () => {
    const followsClosely = performance.now() - lastAt < LULL_MS;
    lastAt = performance.now();
    if (!followsClosely || uploadsSoFar() - filedUpTo >= MOST_UNFILED) return file();
    if (awaitingLull) return;
    awaitingLull = true;
    void lull(uploadsSoFar).then(() => {
      awaitingLull = false;
      file();
    });
  };
}
