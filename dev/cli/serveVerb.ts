import type { Core } from '@/core';

import { stopRequest } from '../node/stopRequest';
import { withCore } from './cliCore';
import { parseOptions, UsageError } from './command';
import { printEvents, printLine } from './output';
import { FOLDER_OPTIONS, parseFolders, parsePosition, type Verb } from './verb';

const HIGHEST_PORT = 65_535;

const OPTIONS = {
  ...FOLDER_OPTIONS,
  port: { type: 'string', default: '2121' },
  at: { type: 'string' },
  announce: { type: 'boolean', default: false },
} as const;

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= HIGHEST_PORT) return Number(text);
  throw new UsageError(`--port needs a number from 0 to ${HIGHEST_PORT}, not "${text}".`);
}

async function getReady(core: Core, announce: boolean): Promise<void> {
  await core.settings.update({ announce });
  const { server } = await core.camera.listen();
  const { port, user, password } = await core.camera.login();
  if (server !== 'listening') {
    throw new Error(`Port ${port} is not free. Choose another, or --port 0 for any free one.`);
  }
  await core.trips.start();
  printLine({ event: 'ready', port, user, password });
}

export const serveVerb: Verb = {
  name: 'serve',
  usage: '[--port N] [--at LAT,LON] [--announce]',
  does: 'Starts a trip, or goes on with the open one, and takes photos by FTP on loopback.',
  async run(args) {
    const { values } = parseOptions(args, OPTIONS);
    const options = {
      ...parseFolders(values),
      ftp: { port: parsePort(values.port) },
      assumedPosition: parsePosition(values.at),
    };
    const stopped = stopRequest();
    await withCore(options, async ({ core }) => {
      const ready = getReady(core, values.announce);
      const printed = printEvents(core, options.dataDir, ready);
      await ready;
      await stopped;
      await printed();
    });
  },
};
