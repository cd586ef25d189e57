import { existsSync } from 'node:fs';
import { constants } from 'node:os';
import { basename } from 'node:path';

import type { RunningCore } from '@/core';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { ImportJob } from '@/types/import';

import { stopRequest } from '../node/stopRequest';
import { withCore } from './cliCore';
import { parseOptions, UsageError, userPath } from './command';
import { printEvents } from './output';
import { FOLDER_OPTIONS, parseFolders, parsePosition, type Verb } from './verb';

const OPTIONS = { ...FOLDER_OPTIONS, at: { type: 'string' } } as const;
const PROGRESS_EVERY = 25;
const EVERYTHING = { pairs: 'both', previewsOnly: false } as const;
const OBSTACLES = { noRoom: 'a full disk', sourceMissing: 'files that are no longer there' };

/** What a shell reports for a program that a signal ended. */
const exitCodeFor = (signal: NodeJS.Signals) => 128 + constants.signals[signal];

function reportProgress({ core }: RunningCore, jobId: string): void {
  const counts = { saved: 0, analyzed: 0 };
  core.subscribe(async ({ type }) => {
    if (type !== 'saved' && type !== 'analyzed') return;
    counts[type] += 1;
    if (counts[type] % PROGRESS_EVERY !== 0) return;
    const job = await core.imports.get(jobId).catch(() => null);
    if (job) console.error(`Imported ${job.done} of ${job.total}, analysed ${counts.analyzed}…`);
  });
}

async function reportResult({ core }: RunningCore, { id, total }: ImportJob): Promise<void> {
  for (const failure of await core.imports.failures(id, { offset: 0, limit: total })) {
    console.error(`${failure.relativePath}: ${t(`imports.error.${failure.error}`)}`);
  }
  const result = await core.imports.result(id);
  if (!result) return;
  const { added, joined, duplicate, skipped, failed } = result.files;
  console.error(
    `Files: ${added} added, ${joined} joined to a photo, ${duplicate} already here, ` +
      `${skipped} skipped, ${failed} failed.`,
  );
}

/** A file that fails is reported and changes no exit code; an import that cannot go on does. */
async function importAll(running: RunningCore, paths: string[]): Promise<void> {
  const { imports } = running.core;
  const picked = paths.map((path) => ({ path, name: basename(path), temporary: false }));
  const scan = await imports.scan('files', { picked });
  if (!scan) throw new Error(t('imports.tooMany'));
  const size = formatBytes((await imports.estimate(scan.id, EVERYTHING))?.bytes ?? 0);
  console.error(`Found ${t('imports.files', { count: scan.files })}, with ${size} to copy.`);

  reportProgress(running, scan.id);
  await imports.start(scan.id, EVERYTHING);
  await running.idle();

  const job = await imports.get(scan.id);
  if (!job) return;
  await reportResult(running, job);
  await imports.dismiss(job.id);
  if (job.state === 'complete') return;
  const cause = job.obstacle ? OBSTACLES[job.obstacle] : 'an error';
  throw new Error(`Stopped at ${job.done} of ${job.total} by ${cause}. Run it again to go on.`);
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
