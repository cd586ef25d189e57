import { AppFrame } from '@/components/kit/AppFrame';
import { OverlayProvider } from '@/components/kit/OverlayProvider';
import { DataProvider } from '@/context/DataProvider';
import type { Core } from '@/core';
import { AppNavigator } from '@/navigation/AppNavigator';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { StartupGate } from '@/navigation/StartupGate';
import type { Device } from '@/ports/device';

type Props = { core: Core; device: Device };

export function App({ core, device }: Props) {
  return (
    <AppFrame>
      <DataProvider core={core} device={device}>
        <StartupGate>
          <NavigationRoot>
            <OverlayProvider>
              <AppNavigator />
            </OverlayProvider>
          </NavigationRoot>
        </StartupGate>
      </DataProvider>
    </AppFrame>
  );
}
