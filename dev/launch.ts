import { resolve } from 'node:path';
import { env, platform } from 'node:process';

import getPort from 'get-port';
import open from 'open';

import { parseOptions, runCommand, userPath } from './cli/command';
import { lanAddress } from './fileHost/lanAddress';
import { startDevHost } from './host/devHost';
import { startMetro } from './host/expo';
import { speakingPace } from './host/panelService';
import { claimDataFolder } from './node/dataFolder';
import { LOOPBACK } from './node/loopback';
import { readManifest, STARTER_PACK_DIR } from './node/pack';
import { stopRequest } from './node/stopRequest';

const WEB_PORT = 8421;
const FTP_PORT = 2121;
const EVERY_INTERFACE = '0.0.0.0';

const USAGE = `Usage: npm run dev -- [--data DIR] [--pack DIR] [--lan] [--no-open]

  --data DIR  where the app keeps its photos and database (.data)
  --pack DIR  the model pack that the app downloads (the starter pack)
  --lan       let a real camera on the local network reach the FTP server
  --no-open   do not open a browser`;

const OPTIONS = {
  data: { type: 'string', default: resolve(__dirname, '../.data') },
  pack: { type: 'string', default: STARTER_PACK_DIR },
  lan: { type: 'boolean' },
  'no-open': { type: 'boolean' },
} as const;

async function openBrowser(url: string): Promise<void> {
  const { BROWSER, CI, DISPLAY, WAYLAND_DISPLAY, WSL_DISTRO_NAME } = env;
  const hasDesktop = platform !== 'linux' || DISPLAY || WAYLAND_DISPLAY || WSL_DISTRO_NAME;
  // The address has been printed, so a browser that will not open costs nothing.
  if (hasDesktop && !CI && BROWSER !== 'none') (await open(url)).on('error', () => {});
}

runCommand(USAGE, async (args) => {
  const { values } = parseOptions(args, OPTIONS);
  const dataDir = userPath(values.data);
  const hostedPackDir = userPath(values.pack);
  const { speciesCount } = readManifest(hostedPackDir);
  const address = values.lan ? lanAddress() : LOOPBACK;
  const ftpHost = values.lan ? EVERY_INTERFACE : LOOPBACK;
  claimDataFolder(dataDir);

  console.log('Starting Pinfeather. The first start takes about a minute.');
  const stopped = stopRequest();
  const metro = await startMetro();
  const host = await startDevHost({
    dataDir,
    hostedPackDir,
    web: { bundlerUrl: metro.url },
    port: await getPort({ host: LOOPBACK, port: WEB_PORT }),
    ftp: { host: ftpHost, port: await getPort({ host: ftpHost, port: FTP_PORT }) },
    network: { address },
  });
  host.phone.standIns.speech.setVoice(speakingPace);

  async function serve(): Promise<never> {
    await metro.warm();
    const { port, user, password } = await host.phone.app().core.camera.login();
    console.log(`
  Pinfeather  ${host.url}
  Camera FTP  host ${address}, port ${port}, user ${user}, password ${password}
  Send a shot curl -T bird.jpg ftp://${user}:${password}@${address}:${port}/
  Models      ${hostedPackDir} (${speciesCount} species)
  Data        ${dataDir}

Press Ctrl+C to stop.`);
    if (!values['no-open']) await openBrowser(host.url);
    throw await metro.ended;
  }

  try {
    await Promise.race([serve(), stopped]);
  } finally {
    await Promise.all([host.close(), metro.stop()]);
  }
});
