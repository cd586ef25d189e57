import type { AudioRoute, SpeechPort } from '@/ports/phone';

/** Says a line aloud and resolves when it has ended. */
export type Voice = (text: string) => Promise<unknown>;

export type StandInSpeech = SpeechPort & {
  /** Every line that was begun, oldest first. */
  lines: string[];
  /** The lines that have begun and not ended. More than one means that they overlap. */
  speaking(): string[];
  setRoute(route: AudioRoute): void;
  /** From now on, a line does not end until `finish` or `release`. */
  hold(): void;
  /** Ends the line being held. The next one is held again. */
  finish(): void;
  /** Ends the line being held and stops holding. */
  release(): void;
  setVoice(voice: Voice): void;
};

export function createStandInSpeech(changed = () => {}): StandInSpeech {
  const lines: string[] = [];
  const unfinished = new Set<{ text: string; end(): void }>();
  let route: AudioRoute = 'earbuds';
  let holding = false;
  let voice: Voice = async () => {};

  const finish = () => [...unfinished].forEach((line) => line.end());

  return {
    lines,
    speak: (text) =>
      new Promise((resolve) => {
        const line = {
          text,
          end() {
            unfinished.delete(line);
            changed();
            resolve();
          },
        };
        lines.push(text);
        unfinished.add(line);
        changed();
        if (!holding) voice(text).then(line.end, line.end);
      }),
    route: async () => route,
    speaking: () => [...unfinished].map((line) => line.text),
    setRoute(next) {
      route = next;
      changed();
    },
    hold() {
      holding = true;
    },
    finish,
    release() {
      holding = false;
      finish();
    },
    setVoice(next) {
      voice = next;
    },
  };
}
