import type { ServiceContext } from '@/serviceContext';
import type { CameraServerState } from '@/types/camera';
import { pause } from '@/utils/pause';
import { createSerial } from '@/utils/serial';
import { SECOND } from '@/utils/time';

import type { FtpServer } from './ftp/server';

const RETRY_MS = 5 * SECOND;
/** Phones let go of a port on another thread, a moment after its listener closes. */
const RELEASE_MS = 100;

/** Once asked to listen, keeps the server up: through a busy port, and after a suspension. */
export function keepListening(
  { ports, onClose }: ServiceContext,
  server: FtpServer,
  onChange: () => void,
) {
  const inOrder = createSerial();
  let state: CameraServerState = 'stopped';
  let closed = false;
  let cancelRetry = () => {};

  async function start(): Promise<void> {
    if (closed) return;
    cancelRetry();
    try {
      await server.start();
      state = 'listening';
    } catch {
      state = 'portBusy';
      cancelRetry = ports.clock.alarm(ports.clock.now() + RETRY_MS, () => void inOrder(start));
    }
    onChange();
  }

  // iOS takes a suspended app's sockets away without a word.
  const stopWatching = ports.phone.onWake(({ suspended }) => {
    inOrder(async () => {
      if (state === 'stopped') return;
      if (suspended) await server.stop().then(() => pause(RELEASE_MS));
      await start();
    }).catch(ports.onError);
  });

  onClose(() => {
    closed = true;
    stopWatching();
    return inOrder(async () => {
      cancelRetry();
      state = 'stopped';
      await server.stop();
    });
  });

  return { state: () => state, listen: () => inOrder(start) };
}
