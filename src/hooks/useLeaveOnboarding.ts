import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import { useSettings } from './useSettings';

export function useLeaveOnboarding() {
  const root = useContext(NavigationContainerRefContext);
  const { update } = useSettings();
  const leave = () => update({ onboarded: true });

  /** The trip opens once the tabs have taken Onboarding's place, so that Back leads to them. */
  async function leaveForTrip(tripId: string): Promise<void> {
    const stop = root?.addListener('state', openOverTabs);
    function openOverTabs() {
      if (!root?.getRootState()?.routeNames.includes('Tabs')) return;
      stop?.();
      root.navigate('Trip', { tripId });
    }
    openOverTabs();
    if (!(await leave())) stop?.();
  }

  return { leave, leaveForTrip };
}
