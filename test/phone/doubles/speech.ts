import type { SpeechOptions } from 'expo-speech';

import type { System } from './system';

type Ending = 'onDone' | 'onStopped' | 'onError';

/** expo-speech, after SpeechModule.swift and SpeechModule.kt. */
export function createSpeech(system: System) {
  const audio = { sessionActive: false, earbuds: true };
  const heard: string[] = [];
  const queue: Record<Ending, () => void>[] = [];

  const end = (how: Ending = 'onDone') => queue.shift()?.[how]();

  const library = {
    speak(text: string, options: SpeechOptions & Record<Ending, () => void>) {
      const mute = !system.android && !system.inFront() && !audio.sessionActive;
      if (!mute) heard.push(text);
      queue.push(options);
    },
    stop: async () => end('onStopped'),
  };

  return { library, audio, heard, end, queued: () => queue.length };
}
