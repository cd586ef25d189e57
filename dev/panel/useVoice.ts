import { useEffect, useRef } from 'react';

import type { PanelState } from './panelState';

/** Says each new line aloud. The browser queues them, so they never overlap. */
export function useVoice(lines: PanelState['lines'] | undefined): void {
  const heardUpTo = useRef<number | null>(null);
  const isSpeaker = useRef(false);

  // With several tabs open, only the one that holds this lock speaks.
  useEffect(() => {
    let letGo = () => {};
    const unmounted = new Promise<void>((resolve) => (letGo = resolve));
    void navigator.locks.request('voice', () => {
      isSpeaker.current = true;
      return unmounted;
    });
    return letGo;
  }, []);

  useEffect(() => {
    if (!lines) return;
    const latest = lines[0]?.number ?? 0;
    const heard = heardUpTo.current ?? latest;
    heardUpTo.current = Math.max(heard, latest);
    if (!isSpeaker.current) return;
    for (const { text } of lines.filter(({ number }) => number > heard).reverse()) {
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'en' }));
    }
  }, [lines]);
}
