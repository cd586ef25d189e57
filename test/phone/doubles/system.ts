import { mkdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { scratchFolder } from '../../support/cleanups';

export type Platform = 'ios' | 'android';
export type System = ReturnType<typeof createSystem>;

const VOLUME = '1A2B-3C4D:';
const CARD_TREE = `content://com.android.externalstorage.documents/tree/${encodeURIComponent(VOLUME)}`;

/** What the doubles share: the phone's folders, a memory card, and whether the app is in front. */
export function createSystem(platform: Platform) {
  const android = platform === 'android';
  const root = scratchFolder();
  const [documents, cache, card] = ['My Documents', 'cache', 'card'].map((name) => {
    mkdirSync(join(root, name));
    return join(root, name);
  }) as [string, string, string];

  const listeners = new Set<(state: string) => void>();
  const AppState = {
    currentState: 'active',
    addEventListener(_: 'change', listener: (state: string) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  function enter(state: 'active' | 'background'): void {
    for (const step of android ? [state] : ['inactive', state]) {
      AppState.currentState = step;
      listeners.forEach((listener) => listener(step));
    }
  }

  /** Android reaches a card only through its document provider. */
  function uriOf(path: string): string {
    if (!android || !path.startsWith(card)) {
      return pathToFileURL(path).href.replace(/[[\]|^]/g, encodeURIComponent);
    }
    const id = encodeURIComponent(VOLUME + relative(card, path));
    return path === card ? CARD_TREE : `${CARD_TREE}/document/${id}`;
  }

  function pathOf(uri: string): string {
    if (android && /[[\]|^ ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
    if (!uri.startsWith(CARD_TREE)) return fileURLToPath(uri).replace(/\/$/, '');
    const id = decodeURIComponent(/\/document\/([^/]+)/.exec(uri)?.[1] ?? VOLUME);
    return join(card, id.slice(VOLUME.length));
  }

  const inFront = () => AppState.currentState === 'active';
  return { platform, android, documents, cache, card, AppState, enter, inFront, uriOf, pathOf };
}

export type Answer = 'granted' | 'denied';

/** iOS asks once, and Android twice. */
export function createPermission({ android, inFront }: System) {
  const state = { answer: 'granted' as Answer | Promise<Answer>, status: 'undetermined', asked: 0 };

  async function get() {
    const granted = state.status === 'granted';
    return {
      status: state.status,
      granted,
      canAskAgain: granted || state.asked < (android ? 2 : 1),
    };
  }

  async function request() {
    const { granted, canAskAgain } = await get();
    if (!granted && canAskAgain && inFront()) {
      state.asked += 1;
      state.status = await state.answer;
    }
    return get();
  }

  return { state, get, request };
}
