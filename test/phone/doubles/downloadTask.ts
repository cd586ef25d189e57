import { appendFileSync, renameSync, truncateSync, writeFileSync } from 'node:fs';
import { type ClientRequest, get, type IncomingMessage } from 'node:http';
import { join } from 'node:path';

import type { System } from './system';

type Target = { uri: string };
type Progress = (progress: { bytesWritten: number }) => void;

/** After FileSystemDownloadTask.swift and FileSystemDownloadTask.kt. */
export function createDownloadTask({ android, pathOf, cache }: System) {
  return class FileSystemDownloadTask {
    listeners = new Set<Progress>();
    request?: ClientRequest;
    cancelled = false;

    addListener(_: 'progress', listener: Progress) {
      this.listeners.add(listener);
      return { remove: () => this.listeners.delete(listener) };
    }
    start(url: string, to: Target) {
      return this.transfer(url, to, 0);
    }
    async resume(url: string, to: Target, resumeData: string) {
      if (!android) throw new Error('Invalid resume data');
      return this.transfer(url, to, Number(resumeData));
    }
    cancel(): void {
      this.cancelled = true;
      this.release();
    }
    release(): void {
      this.request?.destroy();
    }

    async transfer(url: string, to: Target, offset: number): Promise<string> {
      const headers = offset > 0 ? { Range: `bytes=${offset}-` } : {};
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        this.request = get(url, { headers, agent: false }, resolve).on('error', reject);
      });
      const status = response.statusCode ?? 0;
      if (status >= 300) {
        const reason = `${android ? '' : 'server returned '}HTTP ${status}`;
        throw new Error(`Unable to download a file: ${reason}`);
      }

      const path = android ? pathOf(to.uri) : join(cache, 'download.tmp');
      let bytesWritten = status === 206 ? offset : 0;
      if (status === 206) truncateSync(path, offset);
      else writeFileSync(path, '');
      try {
        for await (const chunk of response) {
          appendFileSync(path, chunk);
          bytesWritten += chunk.length;
          this.listeners.forEach((listener) => listener({ bytesWritten }));
        }
      } catch (error) {
        // Android's loop can return on a cancel without settling the promise.
        if (android && this.cancelled) return new Promise(() => {});
        throw error;
      }
      renameSync(path, pathOf(to.uri));
      return to.uri;
    }
  };
}
