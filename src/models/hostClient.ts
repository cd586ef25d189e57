import type { z } from 'zod';

import type { CorePorts } from '@/ports/core';
import { roomFor } from '@/rules/storage';
import { SECOND } from '@/utils/time';

import { isIntact, sizeOf } from './fileChecks';
import type { PackBlob } from './manifest';
import type { FetchFailure } from './modelStatus';

export const STALL_MS = 30 * SECOND;
/** A link that breaks after giving some bytes is tried again this often, at once. */
export const QUICK_RETRIES = 3;
const MAX_INDEX_BYTES = 1_000_000;
const TRY_LATER = /^(5..|408|429)$/;

export class FetchError extends Error {
  constructor(readonly reason: FetchFailure) {
    super(`A file could not be fetched: ${reason}.`);
  }
}

export type HostClient = ReturnType<typeof createHostClient>;

type Transfer = { name: string; path: string; maxBytes: number; onProgress?(bytes: number): void };

/** Fetches files from the static host. Each call throws a `FetchError` that says why it failed. */
export function createHostClient(ports: CorePorts, signal: AbortSignal) {
  const { files, clock } = ports;

  async function needRoom(bytes: number): Promise<void> {
    if (bytes > 0 && roomFor(await files.freeBytes()) < bytes) throw new FetchError('noSpace');
  }

  async function explain(error: unknown): Promise<FetchFailure> {
    const status = /(?:answered|status|HTTP)\D{1,8}([45]\d\d)\b/.exec(String(error))?.[1];
    if (status) return TRY_LATER.test(status) ? 'hostBusy' : 'notFound';
    if (roomFor(await files.freeBytes()) <= 0) return 'noSpace';
    return (await ports.network.state()).type === 'none' ? 'offline' : 'unreachable';
  }

  /** One request, given up when it stalls or brings more than it should. */
  async function request(url: string, { path, maxBytes, onProgress }: Transfer) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const watchForStall = () => clock.alarm(clock.now() + STALL_MS, abort);
    let bytes = await sizeOf(files, path);
    let moved = false;
    let stopWatching = watchForStall();

    function report(now: number): void {
      if (now === bytes || controller.signal.aborted) return;
      bytes = now;
      moved = true;
      stopWatching();
      stopWatching = watchForStall();
      if (bytes > maxBytes) abort();
      else onProgress?.(bytes);
    }

    let failure: FetchFailure | null = null;
    signal.addEventListener('abort', abort);
    try {
      if (signal.aborted) abort();
      await files.download(url, path, { signal: controller.signal, onProgress: report });
    } catch (error) {
      failure = await explain(error);
    } finally {
      stopWatching();
      signal.removeEventListener('abort', abort);
    }
    return { moved, failure: bytes > maxBytes ? 'damaged' : failure };
  }

  async function download(transfer: Transfer): Promise<void> {
    if (ports.fileHostUrl === null) throw new FetchError('noHost');
    const url = `${ports.fileHostUrl.replace(/\/$/, '')}/${transfer.name}`;
    for (let retries = 0; ; retries += 1) {
      const { moved, failure } = await request(url, transfer);
      if (!failure) return;
      if (failure === 'damaged') await files.remove(transfer.path);
      const worthRetrying = failure === 'unreachable' && moved && !signal.aborted;
      if (!worthRetrying || retries === QUICK_RETRIES) throw new FetchError(failure);
    }
  }

  /** Goes on from what `folder` holds of the blob, and gives its path once it is intact. */
  async function fetchBlob(
    blob: PackBlob,
    folder: string,
    onProgress?: (bytes: number) => void,
  ): Promise<string> {
    const path = `${folder}/${blob.name}`;
    // The bytes kept from before may be the bad ones, so a mismatch gets one fresh start.
    for (let attempt = 0; attempt < 2; attempt += 1) {
      if ((await sizeOf(files, path)) < blob.bytes) {
        await download({ name: blob.name, path, maxBytes: blob.bytes, onProgress });
      }
      if (await isIntact(files, path, blob)) return path;
      await files.remove(path);
      onProgress?.(0);
    }
    throw new FetchError('damaged');
  }

  async function readJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
    try {
      return schema.parse(JSON.parse(await files.readText(path)));
    } catch {
      throw new FetchError('damaged');
    }
  }

  /** Reads a small JSON file that lists others. It may have changed, so it is never resumed. */
  async function fetchIndex<Value>(name: string, folder: string, schema: z.ZodType<Value>) {
    const path = `${folder}/${name}`;
    await files.remove(path);
    await download({ name, path, maxBytes: MAX_INDEX_BYTES });
    return readJson(path, schema).finally(() => files.remove(path));
  }

  return { fetchIndex, fetchBlob, readJson, needRoom };
}
