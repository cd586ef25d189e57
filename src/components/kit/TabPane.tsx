import { clsx } from 'clsx';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InSightContext } from '@/hooks/useIsShown';

import { passThrough } from './touch';

type Props = { shown: boolean; children: ReactNode };

function Pane({ shown, children }: Props) {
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

const staysHidden = (before: Props, after: Props) => !before.shown && !after.shown;

/** Fills its parent. It is drawn when first shown, and then rests in place behind the other tabs. */
export const TabPane = memo(Pane, staysHidden);
