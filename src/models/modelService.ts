import type { ServiceContext } from '@/serviceContext';
import { createSerial } from '@/utils/serial';

import type { DownloadPhase, ModelStatus, Progress } from './modelStatus';
import { downloadPack } from './packDownload';
import { progressOnDisk, totalBytes } from './packFiles';
import { openPackStore } from './packStore';

const PROGRESS_EVERY_MS = 250;
const NO_PROGRESS: Progress = { doneBytes: 0, totalBytes: null };

export async function createModelService(context: ServiceContext) {
  const { ports, events, settings } = context;
  const store = await openPackStore(context);
  const unfinished = ports.pack ? null : store.incoming();
  const inTurn = createSerial();

  let progress = unfinished ? await progressOnDisk(ports.files, unfinished) : NO_PROGRESS;
  /** Null when there is no download to speak of. */
  let phase: DownloadPhase | null = progress.doneBytes > 0 ? { state: 'paused' } : null;
  let run: { controller: AbortController; ended: Promise<void> } | null = null;
  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  let { wifiOnly } = settings.current();

  const canDownload = () => !ports.pack && ports.phone.canAnalyze();

  function announce(): void {
    clearTimeout(progressTimer);
    progressTimer = undefined;
    events.changed('models');
  }

  function enter(next: DownloadPhase | null): void {
    phase = next;
    if (!next) progress = NO_PROGRESS;
    announce();
    events.changed('storage');
  }

  function onProgress(latest: Progress): void {
    progress = latest;
    progressTimer ??= setTimeout(announce, PROGRESS_EVERY_MS);
  }

  function start(): void {
    const controller = new AbortController();
    const { signal } = controller;
    const ended = downloadPack(context, { store, signal, onProgress }).then((reason) => {
      run = null;
      enter(reason && (signal.aborted ? { state: 'paused' } : { state: 'failed', reason }));
    });
    run = { controller, ended };
    enter({ state: 'downloading' });
  }

  async function stop(): Promise<void> {
    run?.controller.abort();
    await run?.ended;
  }

  /** Starts or holds a download that the user wants, as the network allows. */
  async function proceed(): Promise<void> {
    const isWanted = () => canDownload() && settings.current().modelsWanted;
    if (!isWanted()) return;
    const allowed = !wifiOnly || (await ports.network.state()).type === 'wifi';
    if (!allowed) await stop();
    // The download may have finished meanwhile.
    if (run || !isWanted()) return;
    if (allowed) start();
    else enter({ state: 'waitingForWifi' });
  }

  async function want(): Promise<void> {
    if (!canDownload() || run) return;
    await settings.update({ modelsWanted: true });
    await proceed();
  }

  const giveUp = (clear: () => Promise<void>) =>
    inTurn(async () => {
      await stop();
      await settings.update({ modelsWanted: false });
      await clear();
      enter(null);
    });

  function status(): ModelStatus {
    const pack = store.installed()?.manifest;
    const installed = pack
      ? { version: pack.version, bytes: totalBytes(pack.files), speciesCount: pack.speciesCount }
      : null;
    const atRest = {
      doneBytes: installed?.bytes ?? 0,
      totalBytes: installed?.bytes ?? null,
      installed,
    };
    if (!ports.phone.canAnalyze()) return { state: 'unsupported', ...atRest };
    if (!phase) return { state: installed ? 'ready' : 'absent', ...atRest };
    return { ...phase, ...progress, installed };
  }

  const reconsider = () => void inTurn(proceed).catch(ports.onError);
  const subscriptions = [
    ports.network.onChange(reconsider),
    ports.phone.onWake(reconsider),
    events.onChanged(['settings'], () => {
      if (wifiOnly === settings.current().wifiOnly) return;
      ({ wifiOnly } = settings.current());
      reconsider();
    }),
  ];
  context.onClose(() => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return inTurn(stop);
  });
  await inTurn(proceed);

  const api = {
    status: async () => status(),
    /** The files of the pack in use, each with its source and licence. */
    files: async () => store.installed()?.manifest.files ?? [],
    /** Agrees to the download, resumes it or tries it again. It resolves once that is under way. */
    download: () => inTurn(async () => (status().state === 'ready' ? undefined : want())),
    /** Takes the host's present pack, fetching the files that are missing, changed or damaged. */
    redownload: () => inTurn(want),
    pause: () =>
      inTurn(async () => {
        await stop();
        await settings.update({ modelsWanted: false });
        const nothingToResume = !phase || (store.installed() && !store.incoming());
        enter(nothingToResume ? null : { state: 'paused' });
      }),
    /** Gives up a download and what has come of it. The pack in use stays. */
    cancel: () => giveUp(store.dropIncoming),
    /** Deletes the models and any unfinished download. */
    remove: () => giveUp(store.clear),
  };

  /** The pack in use, and what has come of another. */
  const bytesOnPhone = () =>
    (status().installed?.bytes ?? 0) + (store.incoming() ? progress.doneBytes : 0);

  return { installed: store.installed, bytesOnPhone, api };
}
