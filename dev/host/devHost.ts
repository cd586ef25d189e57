import { startFileHost } from '../fileHost/fileHost';
import type { NodePortsOptions } from '../node/ports';
import { startDevPhone } from './devPhone';
import { createPanelService } from './panelService';
import { type ServerOptions, startServer } from './server';

export type DevHostOptions = NodePortsOptions &
  Pick<ServerOptions, 'port' | 'web'> & {
    /** The pack that the file host offers for download. */
    hostedPackDir: string;
  };

/** All that runs in Node behind the web app: the core, the file host and the page's server. */
export async function startDevHost({ port, web, hostedPackDir, ...options }: DevHostOptions) {
  const fileHost = await startFileHost({ packDir: hostedPackDir });
  const phone = await startDevPhone({ fileHostUrl: fileHost.url, ...options }).catch(
    async (error: unknown) => {
      await fileHost.close();
      throw error;
    },
  );
  const panel = createPanelService(phone, fileHost, hostedPackDir);
  const server = await startServer({
    port,
    web,
    dataDir: options.dataDir,
    async services() {
      await phone.launched();
      return { core: phone.app().core, panel };
    },
  });
  phone.onQuit(server.dropPages);

  return {
    url: server.url,
    phone,
    fileHost,
    async close(): Promise<void> {
      await server.close();
      await phone.close();
      await fileHost.close();
    },
  };
}
