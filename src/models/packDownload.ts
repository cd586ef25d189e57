import type { ServiceContext } from '@/serviceContext';

import { createHostClient, FetchError } from './hostClient';
import { MANIFEST_NAME, manifestSchema } from './manifest';
import type { FetchFailure, Progress } from './modelStatus';
import { fetchPackFiles } from './packFiles';
import { MODELS_FOLDER, type PackStore } from './packStore';

type Options = { store: PackStore; signal: AbortSignal; onProgress(progress: Progress): void };

/** Installs the pack that the host now offers. Gives null on success, or else why not. */
export async function downloadPack(
  { ports, settings }: ServiceContext,
  { store, signal, onProgress }: Options,
): Promise<FetchFailure | null> {
  const host = createHostClient(ports, signal);
  try {
    const pack = await store.begin(
      await host.fetchIndex(MANIFEST_NAME, MODELS_FOLDER, manifestSchema),
    );
    await fetchPackFiles({
      files: ports.files,
      host,
      pack,
      previous: store.installed(),
      onProgress,
    });
    await store.install(pack);
    await settings.update({ modelsWanted: false });
    return null;
  } catch (error) {
    if (error instanceof FetchError) return error.reason;
    // All else that is done here is writing to the phone, which fails when it is full.
    ports.onError(error);
    return 'noSpace';
  }
}
