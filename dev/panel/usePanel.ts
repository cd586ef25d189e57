import { useCallback, useEffect, useState } from 'react';

import { hostLost, hostService } from '../browser/hostLink';
import type { PanelService } from '../host/panelService';
import type { PanelState } from './panelState';

const CLOCK_TICK_MS = 10_000;
/** Moving the clock reports hundreds of fixes at once; one refresh covers them all. */
const GATHER_MS = 30;

export const panel = hostService<PanelService>('panel');

export type Panel = ReturnType<typeof usePanel>;

/** The state of the pretend phone, kept current. */
export function usePanel() {
  const [state, setState] = useState<PanelState | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [connected, setConnected] = useState(true);

  const after = useCallback((work: Promise<unknown>) => {
    work.then(() => panel.state()).then(setState, (error: Error) => setProblem(error.message));
  }, []);

  useEffect(() => {
    let gathering: ReturnType<typeof setTimeout> | undefined;
    const refresh = () => after(Promise.resolve());
    const ticking = setInterval(refresh, CLOCK_TICK_MS);
    const unsubscribe = panel.subscribe(() => {
      clearTimeout(gathering);
      gathering = setTimeout(refresh, GATHER_MS);
    });
    refresh();
    void hostLost.then(() => setConnected(false));
    return () => {
      clearInterval(ticking);
      clearTimeout(gathering);
      unsubscribe();
    };
  }, [after]);

  return {
    state,
    problem,
    connected,
    /** Shows the outcome of a call: the new state, or what went wrong. */
    act(work: Promise<unknown>): void {
      setProblem(null);
      after(work);
    },
  };
}
