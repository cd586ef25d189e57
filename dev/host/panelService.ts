import { setTimeout as delay } from 'node:timers/promises';

import type { Topic } from '@/events';
import { totalBytes } from '@/models/packFiles';

import type { FileHost } from '../fileHost/fileHost';
import { readManifest, STARTER_PACK_DIR } from '../node/pack';
import type { PanelState } from '../panel/panelState';
import { offeredSamples } from '../samples/offered';
import type { Voice } from '../standIns/speech';
import type { DevPhone } from './devPhone';
import { createPanelCamera } from './panelCamera';
import { createSwitches } from './switches';

const LINES_SHOWN = 4;
const SPEECH_MS_PER_LETTER = 75;
const TOPICS_SHOWN: Topic[] = ['settings', 'models'];

export type PanelService = ReturnType<typeof createPanelService>;

/** The browser makes the sound. The core need only wait about as long as the line lasts. */
export const speakingPace: Voice = (text) => delay(text.length * SPEECH_MS_PER_LETTER);

function describePack(packDir: string): PanelState['pack'] {
  const manifest = readManifest(packDir);
  return {
    starter: packDir === STARTER_PACK_DIR,
    speciesCount: manifest.speciesCount,
    bytes: totalBytes(manifest.files),
  };
}

/** What the dev panel calls across the bridge. Its event says only that `state` has changed. */
export function createPanelService(devPhone: DevPhone, fileHost: FileHost, packDir: string) {
  const { app, standIns } = devPhone;
  const { clock, location, lockCard, speech } = standIns;
  const switches = createSwitches(devPhone, fileHost);
  const pack = describePack(packDir);
  const samples = offeredSamples(packDir);

  return {
    camera: createPanelCamera(devPhone),
    set: switches.set,
    restartApp: () => devPhone.relaunch(),
    async advanceClock(ms: number): Promise<void> {
      clock.advance(ms);
      standIns.phone.wake();
    },
    async state(): Promise<PanelState> {
      await devPhone.launched();
      const { core } = app();
      return {
        switches: await switches.read(),
        pack,
        samples,
        modelsReady: (await core.models.status()).installed !== null,
        announcing: (await core.settings.get()).announce,
        login: await core.camera.login(),
        now: clock.now(),
        utcOffsetMin: clock.utcOffsetMin(clock.now()),
        tracking: location.status().tracking,
        lines: speech.lines
          .map((text, index) => ({ number: index + 1, text }))
          .slice(-LINES_SHOWN)
          .reverse(),
        lockCard: lockCard.current(),
      };
    },
    subscribe(listener: (event?: unknown) => void) {
      const stops = [
        standIns.subscribe(listener),
        app().core.subscribe((event) => {
          const topics = event.type === 'changed' ? event.topics : [];
          if (topics.some((topic) => TOPICS_SHOWN.includes(topic))) listener();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
