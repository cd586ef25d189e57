import { listImportFiles, relocateImportFiles } from '@/db/importFiles';
import { changeJob, findJob, listUnseenJobs, noteCopies } from '@/db/importJobs';
import { findImportResult, listFailures } from '@/db/importResults';
import type { Intake } from '@/photos/intake';
import type { Announcer } from '@/pocket/announcer';
import type { Picked } from '@/ports/device';
import type { Sweeper } from '@/removal/sweeper';
import { findAgain } from '@/rules/cardFiles';
import { daySpan, type Day } from '@/rules/daySpan';
import type { ServiceContext } from '@/serviceContext';
import type { Filing } from '@/trips/filing';
import type { ImportOptions, ImportResult } from '@/types/import';
import type { Paging } from '@/types/paging';

import { createClosingLines } from './closingLines';
import { copiesAmong, createDrafts } from './drafts';
import { listPicked } from './listPicked';
import { createRunner } from './runner';

type Parts = { intake: Intake; filing: Filing; sweeper: Sweeper; announcer: Announcer };

export function createImportService(context: ServiceContext, parts: Parts) {
  const { ports, db, events } = context;
  const { intake, filing, sweeper, announcer } = parts;
  const drafts = createDrafts(context, filing, sweeper);
  const closingLines = createClosingLines(context, announcer);
  const runner = createRunner(context, { intake, sweeper, onComplete: closingLines.expect });

  const api = {
    /** For asking the photo library for a day's photos. */
    daySpan: async (day: Day) => daySpan(day, ports.clock.now(), ports.clock.utcOffsetMin),
    scan: drafts.scan,
    estimate: drafts.estimate,
    discard: drafts.discard,

    /** Turns a scan into a running job of the same id. */
    async start(id: string, options: ImportOptions): Promise<void> {
      await drafts.saveAsJob(id, options);
      events.changed('imports');
      runner.wake();
    },

    pause: runner.pause,
    resume: runner.resume,
    cancel: runner.cancel,

    /** Points a paused job at its files in what was picked again; false if none is there. */
    async relocate(id: string, picked: Picked[]): Promise<boolean> {
      await noteCopies(db, id, copiesAmong(picked));
      const listed = await listImportFiles(db, id);
      const found = findAgain(listed, (await listPicked(ports.files, picked))?.photos ?? []);
      if (!found.some(Boolean)) return false;
      const whereabouts = listed.map(({ position }, index) => {
        const { path = null, temporary = false } = found[index] ?? {};
        return { position, path, temporary };
      });
      await relocateImportFiles(db, id, whereabouts);
      return true;
    },

    get: (id: string) => findJob(db, id),
    /** Those under way, and those whose result the user has yet to see. */
    current: () => listUnseenJobs(db),
    failures: (id: string, page: Paging) => listFailures(db, id, page),

    async result(id: string): Promise<ImportResult | null> {
      const job = await findJob(db, id);
      return job && findImportResult(db, job);
    },

    /** Takes a complete import out of `current`. */
    async dismiss(id: string): Promise<void> {
      if (await changeJob(db, id, ['complete'], { seen: true })) events.changed('imports');
    },
  };

  return {
    api,
    /** Resolves when no import is running. */
    idle: runner.idle,
    hold: runner.hold,
    summarized: closingLines.idle,
    start: runner.start,
  };
}
