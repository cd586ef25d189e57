import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchApp(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False behind another screen, and while the phone is locked in a pocket. */
export function useIsShown(): boolean {
  const inFront = useSyncExternalStore(watchApp, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
