import { tallyImport } from '@/db/pocket';
import { listStandings } from '@/db/standings';
import { withNews, type BirdNews, type Line } from '@/rules/announcements';
import type { ServiceContext } from '@/serviceContext';
import { createWorker } from '@/utils/worker';

import { SAMPLE_LINE, wordImport, wordLine } from './spokenWords';

export type Announcer = ReturnType<typeof createAnnouncer>;

/** Speaks one line at a time. Lines wait in memory only, so a relaunch is silent. */
export function createAnnouncer({ ports, db, events, settings, onClose }: ServiceContext) {
  const { speech } = ports;
  let lines: Line[] = [];
  let summaries: string[] = [];
  let speaking = false;
  let sampleDue = false;

  async function canBeHeard(): Promise<boolean> {
    const { announce, useSpeaker } = settings.current();
    return announce && (useSpeaker || (await speech.route()) !== 'speaker');
  }

  /** While a line waited, its bird may have been renamed, dismissed or rejected. */
  async function wordIfStillTrue(line: Line): Promise<string | null> {
    const [standing] = await listStandings(db, line, [line.taxonId]);
    if (!standing?.firstKind) return null;
    const claimsBest = line.reason === 'best' || line.reason === 'firstScore';
    if (claimsBest && (standing.bestScore ?? -1) < (line.score ?? 0)) return null;
    return wordLine(line, standing);
  }

  async function say(text: string): Promise<void> {
    speaking = true;
    events.emit({ type: 'spoken', text });
    await speech.speak(text).catch(ports.onError);
    speaking = false;
    worker.wake();
  }

  const worker = createWorker(async () => {
    if (sampleDue && !speaking) say(SAMPLE_LINE).catch(ports.onError);
    sampleDue = false;
    if (speaking || lines.length + summaries.length === 0) return false;
    if (!(await canBeHeard())) [lines, summaries] = [[], []];
    const line = lines.shift();
    const text = line ? await wordIfStillTrue(line) : summaries.shift();
    // Not awaited: closing the app must not wait for the end of a sentence.
    if (text) say(text).catch(ports.onError);
    return true;
  }, ports.onError);
  onClose(worker.stop);

  const api = {
    canBeHeard,
    /** Asked for, so it needs no earbuds. A line that is being spoken is sample enough. */
    async sample(): Promise<void> {
      sampleDue = true;
      worker.wake();
    },
  };

  return {
    api,
    /** Resolves when the next line, if any, has begun. */
    idle: worker.idle,

    hear(news: BirdNews): void {
      if (!settings.current().announce) return;
      lines = withNews(lines, news, settings.current().beatMargin);
      worker.wake();
    },

    /** Closes an import with one line. Photos of the open trip have spoken for themselves. */
    async summarizeImport(photoIds: string[]): Promise<void> {
      if (!settings.current().announce || !ports.phone.canAnalyze()) return;
      const tally = await tallyImport(db, photoIds);
      if (tally.photos > 0) summaries.push(wordImport(tally));
      worker.wake();
    },
  };
}
