import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** False in a part of a screen that is kept out of sight. */
export const InSightContext = createContext(true);

function watchApp(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False behind another screen or tab, and while the phone is locked in a pocket. */
export function useIsShown(): boolean {
  const inFront = useSyncExternalStore(watchApp, () => AppState.currentState !== 'background');
  const inSight = useContext(InSightContext);
  return useIsFocused() && inSight && inFront;
}
