import * as Speech from 'expo-speech';

import type { SpeechPort } from '@/ports/phone';
import { SECOND } from '@/utils/time';

import { phoneExtras } from '../../modules/phone-extras';
import { logError } from './logError';
import { within } from './within';

/** A line that is cut off by a call, or lost by the engine, never reports its end. */
const LONGEST_LINE_MS = 20 * SECOND;

function say(text: string): Promise<true> {
  return new Promise((resolve) => {
    const ended = () => resolve(true);
    // Android takes `en-US` for a language of that name.
    Speech.speak(text, { language: 'en', onDone: ended, onStopped: ended, onError: ended });
  });
}

export const phoneSpeech: SpeechPort = {
  async speak(text) {
    await phoneExtras?.setSpeaking?.(true).catch(logError);
    const ended = await within(LONGEST_LINE_MS, say(text));
    if (!ended) await Speech.stop().catch(logError);
    await phoneExtras?.setSpeaking?.(false).catch(logError);
  },
  async route() {
    if (!phoneExtras) return 'unknown';
    return (await phoneExtras.hasEarbuds()) ? 'earbuds' : 'speaker';
  },
};
