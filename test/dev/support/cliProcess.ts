import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

import { scripts } from '../../../package.json';
import type { PhotoLine } from '../../../dev/cli/output';
import { afterTest } from '../../support/cleanups';
import { until } from '../../support/until';

const PROJECT_DIR = resolve(__dirname, '../../..');

type Ready = { event: 'ready'; port: number; user: string; password: string };
type EventLine = { event: string; photo?: PhotoLine };

/** Runs what `npm run cli` runs, without npm in between, so that a signal reaches it directly. */
export function startCli<Line = EventLine>(args: string[], typedIn = PROJECT_DIR) {
  const child = spawn(process.execPath, [...scripts.cli.split(' ').slice(1), ...args], {
    cwd: PROJECT_DIR,
    env: { ...process.env, INIT_CWD: typedIn },
  });
  const lines: Line[] = [];
  let stderr = '';
  createInterface(child.stdout).on('line', (line) => lines.push(JSON.parse(line) as Line));
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const ended = once(child, 'close').then(() => ({ code: child.exitCode, lines, stderr }));

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }
  afterTest(() => stop('SIGKILL'));

  return {
    lines,
    ended,
    stop,
    until: (condition: () => unknown) =>
      until(() => {
        if (child.exitCode !== null) throw new Error(`It exited with ${child.exitCode}: ${stderr}`);
        return condition();
      }),
  };
}

export async function serve(dataDir: string, ...args: string[]) {
  const cli = startCli(['serve', '--data', dataDir, '--port', '0', ...args]);
  await cli.until(() => cli.lines.length > 0);
  return { ...cli, login: cli.lines[0] as Ready };
}

export async function list(dataDir: string): Promise<PhotoLine[]> {
  const { code, lines, stderr } = await startCli<PhotoLine>(['list', '--data', dataDir]).ended;
  if (code !== 0) throw new Error(stderr);
  return lines;
}
