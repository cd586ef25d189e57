import { existsSync } from 'node:fs';
import { constants } from 'node:os';

import type { RunningCore } from '@/core';

import { stopRequest } from '../node/stopRequest';
import { withCore } from './cliCore';
import { parseOptions, UsageError, userPath } from './command';
import { printEvents } from './output';
import { FOLDER_OPTIONS, parseFolders, parsePosition, type Verb } from './verb';

const OPTIONS = { ...FOLDER_OPTIONS, at: { type: 'string' } } as const;
const PROGRESS_EVERY = 25;

/** What a shell reports for a program that a signal ended. */
const exitCodeFor = (signal: NodeJS.Signals) => 128 + constants.signals[signal];

async function importAll({ core, idle }: RunningCore, paths: string[]): Promise<void> {
  let analyzed = 0;
  core.subscribe(({ type }) => {
    if (type !== 'analyzed') return;
    analyzed += 1;
    if (analyzed % PROGRESS_EVERY === 0) console.error(`Analysed ${analyzed}…`);
  });
  const counts = await core.imports.run(paths);
  await idle();
  const outcomes = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  console.error(`Files: ${outcomes.join(', ')}. Photos analysed: ${analyzed}.`);
}

export const importVerb: Verb = {
  name: 'import',
  usage: '[--at LAT,LON] PATH…',
  does: 'Imports files and folders, and exits when all are analysed.',
  async run(args) {
    const { values, positionals } = parseOptions(args, OPTIONS, { allowPositionals: true });
    const options = { ...parseFolders(values), assumedPosition: parsePosition(values.at) };
    const paths = positionals.map(userPath);
    if (paths.length === 0) throw new UsageError('Name the files or folders to import.');
    const missing = paths.find((path) => !existsSync(path));
    if (missing) throw new Error(`There is no file or folder at ${missing}. Nothing was imported.`);

    const stopped = stopRequest();
    return withCore(options, async (running) => {
      const printed = printEvents(running.core, options.dataDir);
      const code = await Promise.race([importAll(running, paths), stopped.then(exitCodeFor)]);
      await printed();
      return code;
    });
  },
};
