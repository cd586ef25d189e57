import { once } from 'node:events';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { type IncomingMessage, request, type RequestOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import NodeSocket, { WebSocketServer } from 'ws';

import { connectBridge } from '../../dev/bridge/client';
import { startServer } from '../../dev/host/server';
import { createSignal } from '../../dev/standIns/signal';
import { afterTest, scratchFolder } from '../support/cleanups';

async function start(bundlerUrl?: string) {
  const home = scratchFolder();
  const dataDir = join(home, '.data');
  mkdirSync(dataDir);
  writeFileSync(join(dataDir, 'inside.txt'), 'inside');
  writeFileSync(join(home, 'outside.txt'), 'outside');

  const { emit, subscribe } = createSignal<unknown>();
  const birds = {
    subscribe,
    nest: {
      echo: async (...args: unknown[]) => args.map((arg) => (arg === undefined ? 'none' : arg)),
      fail: () => Promise.reject(new Error('No eggs.')),
      wait: () => new Promise(() => {}),
    },
  };
  const web = bundlerUrl ? { bundlerUrl } : { folder: join(home, 'web') };
  const server = await startServer({ dataDir, web, services: async () => ({ birds }) });
  afterTest(server.close);

  const socket = (origin = server.url) => new NodeSocket(`${server.url}/bridge`, { origin });
  const page = () => connectBridge(socket() as unknown as WebSocket)<typeof birds>('birds');

  /** Unlike fetch, this sends the path and the headers exactly as given. */
  async function ask(path: string, options: RequestOptions = {}, body?: string) {
    const asked = request(server.url, { path, agent: false, ...options }).end(body);
    const [response] = (await once(asked, 'response')) as [IncomingMessage];
    return { status: response.statusCode, body: await text(response) };
  }

  return { home, dataDir, server, emit, socket, page, ask };
}

describe('the bridge', () => {
  test('carries arguments, results and failures', async () => {
    const { nest } = (await start()).page();
    expect(await nest.echo({ a: [1] }, undefined, null)).toEqual([{ a: [1] }, 'none', null]);
    await expect(nest.fail()).rejects.toThrow('No eggs.');
    await expect(nest.hasOwnProperty('echo')).rejects.toThrow('There is no birds.nest.hasOwn');
  });

  test('sends events to every page that listens', async () => {
    const { page, emit } = await start();
    const pages = [page(), page(), page()];
    const heard: unknown[] = [];
    const stops = pages.map((one, index) =>
      one.subscribe((song) => heard.push(`${index} ${song}`)),
    );
    const roundTrip = () => Promise.all(pages.map(({ nest }) => nest.echo()));
    await roundTrip();
    stops[1]?.();
    emit('tweet');
    await roundTrip();
    expect(heard.sort()).toEqual(['0 tweet', '2 tweet']);
  });

  test('fails a waiting call when the link is lost', async () => {
    const { page, server } = await start();
    const { nest } = page();
    const waiting = nest.wait();
    await nest.echo();
    server.dropPages();
    await expect(waiting).rejects.toThrow('lost');
  });
});

test('another site gets neither the bridge nor a file', async () => {
  const { socket, ask } = await start();
  await expect(once(socket('http://other.test'), 'open')).rejects.toThrow('403');
  for (const headers of [{ Origin: 'http://other.test' }, { Host: 'other.test' }]) {
    expect(await ask('/files/inside.txt', { headers })).toMatchObject({ status: 403 });
  }
});

test('only files of the data folder are served', async () => {
  const { ask, home } = await start();
  expect(await ask('/files/inside.txt')).toEqual({ status: 200, body: 'inside' });
  for (const path of ['../outside.txt', '%2e%2e%2foutside.txt', join(home, 'outside.txt')]) {
    expect((await ask(`/files/${path}`)).status).toBeGreaterThanOrEqual(400);
  }
});

test('an upload keeps its folders and modified time, and cannot leave its place', async () => {
  const { ask, home, dataDir } = await start();
  const put = (path: string) => ask(`/uploads/${path}`, { method: 'PUT' }, 'photo');

  const { body: path } = await put('card/DCIM/M%C3%B6we%20%231.jpg?modifiedAt=1777000000000');
  expect(path).toBe('picked/card/DCIM/Möwe #1.jpg');
  expect(statSync(join(dataDir, path))).toMatchObject({ size: 5, mtimeMs: 1777000000000 });

  for (const climbing of ['../../new.txt', '..%2f..%2fnew.txt', '..%5cnew.txt']) {
    expect(await put(climbing)).toMatchObject({ status: 400 });
  }
  expect(readdirSync(home)).toEqual(['.data', 'outside.txt']);
});

test('a tab that closes abruptly does not bring the host down', async () => {
  const metro = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  afterTest(() => metro.close());
  await once(metro, 'listening');
  const { server, ask } = await start(`http://127.0.0.1:${(metro.address() as AddressInfo).port}`);

  const tab = new NodeSocket(`${server.url}/hot`);
  const [[atMetro], [response]] = await Promise.all([
    once(metro, 'connection'),
    once(tab, 'upgrade'),
  ]);
  (response as IncomingMessage).socket.resetAndDestroy();
  await once(atMetro as NodeSocket, 'close');

  expect(await ask('/files/inside.txt')).toMatchObject({ status: 200 });
});
