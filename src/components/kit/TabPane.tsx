import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InSightContext } from '@/hooks/useIsShown';

import { passThrough } from './touch';

/** Fills its parent. It is drawn when first shown, and then keeps its place behind the other tabs. */
export function TabPane({ shown, children }: { shown: boolean; children: ReactNode }) {
  const [visited, setVisited] = useState(shown);
  if (shown && !visited) setVisited(true);
  if (!visited) return null;
  return (
    <View
      role="tabpanel"
      collapsable={false}
      aria-hidden={!shown}
      className={clsx('absolute inset-0', !shown && 'opacity-0 web:invisible')}
      style={!shown && passThrough.all}
    >
      <InSightContext value={shown}>{children}</InSightContext>
    </View>
  );
}
