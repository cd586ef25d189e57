import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '@/ports/device';

import app from '../../app.json';
import { encodePath, ROUTES } from '../host/routes';
import { browserPickers } from './pickers';

/** The dev panel stands in for the system's settings, and listens for this on the top window. */
export const OPEN_SETTINGS_EVENT = 'pinfeather:open-settings';

const isTyping = ({ target, key }: KeyboardEvent) =>
  key !== 'Escape' && target instanceof Element && target.matches('input, textarea');

export const browserDevice: Device = {
  appVersion: app.expo.version,
  fileUri: (path) => `${location.origin}${ROUTES.files}/${encodePath(path)}`,
  pickers: browserPickers,
  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  viewStorage: AsyncStorage,
  NativeMap: null,
  keepScreenOn() {},
  haptic() {},
  openSystemSettings: () => void window.top?.dispatchEvent(new Event(OPEN_SETTINGS_EVENT)),
  onKey(listener) {
    function onKeyDown(event: KeyboardEvent): void {
      const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
      if (!isShortcut && !isTyping(event)) listener(event.key);
    }
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  },
};
