import { createCore } from '@/core';

import { createNodePorts, type NodePortsOptions } from '../node/ports';
import { createSignal } from '../standIns/signal';
import { createStandIns } from '../standIns/standIns';

export type DevPhone = Awaited<ReturnType<typeof startDevPhone>>;

/** A pretend phone with the app's core running on it and listening for a camera. */
export async function startDevPhone(options: NodePortsOptions) {
  const standIns = options.standIns ?? createStandIns(options);
  const quitting = createSignal();

  async function launch(ftp: NodePortsOptions['ftp']) {
    const { ports } = createNodePorts({ ...options, standIns, ftp });
    const running = await createCore(ports);
    await running.core.camera.listen();
    return { ...running, ports };
  }

  let app = await launch(options.ftp);
  let launched: Promise<unknown> = Promise.resolve();

  return {
    standIns,
    /** Each relaunch makes a new one. */
    app: () => app,
    /** Resolves once no relaunch is under way. */
    launched: () => launched,
    onQuit: quitting.subscribe,
    /** Quits the app and opens it again, with its data and the phone as they were. */
    async relaunch(meanwhile?: () => unknown): Promise<void> {
      launched = launched.then(async () => {
        const { port } = await app.core.camera.login();
        quitting.emit();
        await app.close();
        await meanwhile?.();
        app = await launch({ ...options.ftp, port });
      });
      await launched;
    },
    close: () => launched.then(() => app.close()),
  };
}
