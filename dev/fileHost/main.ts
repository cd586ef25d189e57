import { parseArgs } from 'node:util';

import { totalBytes } from '@/models/packFiles';

import { readManifest } from '../node/pack';
import { stopRequest } from '../node/stopRequest';
import { startFileHost } from './fileHost';
import { lanAddress } from './lanAddress';

const USAGE = 'Usage: npm run host -- --pack DIR [--host ADDRESS] [--port N]';
/** Fixed, because the address is built into the app. */
const DEFAULT_PORT = '8750';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      pack: { type: 'string' },
      host: { type: 'string' },
      port: { type: 'string', default: DEFAULT_PORT },
    },
  });
  if (!values.pack) throw new Error('Name the folder of a model pack with --pack.');
  const { version, files, speciesCount } = readManifest(values.pack);
  const stopped = stopRequest();
  const host = await startFileHost({
    packDir: values.pack,
    host: values.host ?? lanAddress(),
    port: Number(values.port),
  });

  const megabytes = Math.ceil(totalBytes(files) / 1e6);
  console.log(
    `Serving pack ${version} (${speciesCount} species, ${megabytes} MB) and the taxon list.\n` +
      'Put the phone on the same network as this computer, and build the app with:\n\n' +
      `  PINFEATHER_FILE_HOST=${host.url}\n\nPress Ctrl+C to stop.`,
  );
  await stopped;
  await host.close();
}

main().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(1);
  },
);
