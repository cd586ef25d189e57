import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import getPort from 'get-port';

const PROJECT_DIR = resolve(__dirname, '../..');
const POLL_MS = 250;
const OUTPUT_KEPT = 8000;

export const EXPORT_DIR = join(PROJECT_DIR, 'dev', 'dist');

function runExpo(args: string[], mode: 'development' | 'production') {
  const child = fork(require.resolve('expo/bin/cli'), args, {
    cwd: PROJECT_DIR,
    execArgv: ['--require', join(__dirname, 'leash.js')],
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    env: {
      ...process.env,
      NODE_ENV: mode,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Unused here, but nativewind reads the phones' app config, which wants one in production.
      PINFEATHER_FILE_HOST: 'http://127.0.0.1',
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => (output = `${output}${chunk}`.slice(-OUTPUT_KEPT)));
  }
  return {
    child,
    exited: once(child, 'exit'),
    failure: (what: string) => new Error(`${what}\n${output.trim()}`),
  };
}

/** Builds the web app into `EXPORT_DIR`. */
export async function exportWebApp(): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev'];
  const { exited, failure } = runExpo(args, 'production');
  const [code] = await exited;
  if (code !== 0) throw failure('The web app could not be built.');
}

export async function startMetro() {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const args = ['start', 'dev', '--web', '--localhost', '--port', String(port)];
  const { child, exited, failure } = runExpo(args, 'development');

  async function frontPage(): Promise<string> {
    while (child.connected) {
      const response = await fetch(url).catch(() => null);
      if (response?.ok) return response.text();
      await delay(POLL_MS);
    }
    throw failure('Metro could not start.');
  }

  return {
    url,
    /** Resolves once the app's bundle is built, so that the first visit need not wait. */
    async warm(): Promise<void> {
      const [, script = ''] = /<script src="([^"]+)"/.exec(await frontPage()) ?? [];
      const bundle = await fetch(new URL(script, url));
      await bundle.arrayBuffer();
      if (!bundle.ok) throw failure('The web app could not be built.');
    },
    /** Resolves, with what went wrong, if Metro ends by itself. */
    ended: exited.then(() => failure('Metro has stopped.')),
    async stop(): Promise<void> {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
