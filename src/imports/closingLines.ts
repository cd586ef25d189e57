import { hasWaitingPhotos, listAnalysedIds } from '@/db/importResults';
import type { Announcer } from '@/pocket/announcer';
import type { ServiceContext } from '@/serviceContext';
import { createWorker } from '@/utils/worker';

/** Sums up each import that ends in this run, once its last photo is analysed. */
export function createClosingLines(context: ServiceContext, announcer: Announcer) {
  const { ports, db, events, onClose } = context;
  const awaited = new Set<string>();

  const worker = createWorker(async () => {
    for (const jobId of awaited) {
      if (await hasWaitingPhotos(db, jobId)) continue;
      awaited.delete(jobId);
      await announcer.summarizeImport(await listAnalysedIds(db, jobId));
    }
    return false;
  }, ports.onError);
  onClose(worker.stop);
  onClose(events.onChanged(['photos'], worker.wake));

  return {
    idle: worker.idle,
    expect(jobId: string): void {
      awaited.add(jobId);
      worker.wake();
    },
  };
}
