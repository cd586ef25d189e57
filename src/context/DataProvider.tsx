import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Core } from '@/core';
import type { Device } from '@/ports/device';
import { createMarkDesk } from '@/store/markDesk';
import { createQueryClient, refreshOnChanges } from '@/store/queryClient';
import { createStore } from '@/store/store';

import { CoreContext } from './CoreContext';
import { DeviceContext } from './DeviceContext';
import { MarkDeskContext } from './MarkDeskContext';

type Props = { core: Core; device: Device; children: ReactNode };

/** Everything that screens read: the core, the device, cached queries and the Redux store. */
export function DataProvider({ core, device, children }: Props) {
  const [client] = useState(createQueryClient);
  const [{ store, persistor }] = useState(() => createStore(device.viewStorage));
  const [markDesk] = useState(() => createMarkDesk((changes) => core.marks.set(changes)));

  useEffect(() => refreshOnChanges(client, core), [client, core]);

  return (
    <CoreContext value={core}>
      <DeviceContext value={device}>
        <QueryClientProvider client={client}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <MarkDeskContext value={markDesk}>{children}</MarkDeskContext>
            </PersistGate>
          </Provider>
        </QueryClientProvider>
      </DeviceContext>
    </CoreContext>
  );
}
