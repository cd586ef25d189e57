import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import parseRange from 'range-parser';

import { MANIFEST_NAME } from '@/models/manifest';
import { totalBytes } from '@/models/packFiles';
import { EDITION_NAME } from '@/taxa/taxonList';

import { LOOPBACK } from '../node/loopback';
import { readManifest } from '../node/pack';
import type { HostFault } from './faults';
import { hostedFiles, type HostedFile } from './hostedFiles';

const BUNDLED_TAXA_DIR = resolve(__dirname, '../../assets/taxa');
const CHUNK_BYTES = 256 << 10;
const SLOW = { steps: 200, stepMs: 100 };
/** A client throws away what it has not read when a link breaks, so it is given time to read. */
const DROP_AFTER_MS = 30;

export type FileHostOptions = { packDir: string; taxaDir?: string; host?: string; port?: number };

export type FileHost = Awaited<ReturnType<typeof startFileHost>>;

/** Serves a model pack and the taxon list as a static host would, or fails as one can. */
export async function startFileHost(options: FileHostOptions) {
  const { packDir, taxaDir = BUNDLED_TAXA_DIR, host = LOOPBACK, port = 0 } = options;
  const requests: { name: string; range: string | null }[] = [];
  let fault: HostFault = 'none';

  async function send(response: ServerResponse, file: HostedFile, bodyFault: HostFault) {
    const cut = bodyFault === 'drop' || bodyFault === 'stall';
    const bytes = cut ? Math.floor(file.bytes / 2) : file.bytes;
    const highWaterMark =
      bodyFault === 'slow'
        ? Math.ceil(totalBytes(readManifest(packDir).files) / SLOW.steps)
        : CHUNK_BYTES;
    const range = { start: file.offset, end: file.offset + bytes - 1, highWaterMark };

    for await (const chunk of bytes > 0 ? createReadStream(file.path, range) : []) {
      if (bodyFault === 'slow' && fault === 'slow') await sleep(SLOW.stepMs);
      if (response.destroyed) return;
      if (bodyFault === 'wrongBytes') chunk[0] ^= 1;
      await new Promise((written) => response.write(chunk, written));
    }
    if (bodyFault === 'drop') setTimeout(() => response.destroy(), DROP_AFTER_MS);
    else if (!cut) response.end();
  }

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const name = (request.url ?? '').slice(1);
    const { range = null } = request.headers;
    requests.push({ name, range });

    const file = hostedFiles(packDir, taxaDir).get(name);
    if (fault === 'unavailable') return response.writeHead(503).end('Service unavailable');
    if (fault === 'notFound' || !file) return response.writeHead(404).end('Not found');

    const ranges = range && fault !== 'ignoreRange' ? parseRange(file.bytes, range) : null;
    if (ranges === -1)
      return response.writeHead(416, { 'Content-Range': `bytes */${file.bytes}` }).end();
    const asked = Array.isArray(ranges) ? ranges[0] : undefined;
    const { start, end } = asked ?? { start: 0, end: file.bytes - 1 };
    const bytes = end - start + 1;
    response.writeHead(asked ? 206 : 200, {
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'no-cache',
      'Content-Length': bytes,
      'Content-Type': 'application/octet-stream',
      ...(asked && { 'Content-Range': `bytes ${start}-${end}/${file.bytes}` }),
    });

    // The files that list the others arrive whole, so that a fault shows in mid-download.
    const isIndex = name === MANIFEST_NAME || name === EDITION_NAME;
    return send(
      response,
      { ...file, offset: file.offset + start, bytes },
      isIndex ? 'none' : fault,
    );
  }

  const server = createServer((request, response) => {
    answer(request, response).catch((error: unknown) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(500).end(String(error));
    });
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    requests,
    fault: () => fault,
    setFault(next: HostFault): void {
      fault = next;
    },
    async close(): Promise<void> {
      const closed = new Promise((done) => server.close(done));
      server.closeAllConnections();
      await closed;
    },
  };
}
