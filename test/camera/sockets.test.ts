import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Connection } from '@/ports/sockets';
import { pause } from '@/utils/pause';

import { dial } from '../../dev/camera/controlChannel';
import { createNodeFiles } from '../../dev/node/files';
import { afterTest, scratchFolder } from '../support/cleanups';
import { until } from '../support/until';
import { ADAPTERS, PHONES, type Adapter } from './support/adapters';
import { HOST } from './support/testServer';

const LIMITS = { maxBytes: 1e9, idleMs: 30_000 };
const PATH = 'new folder/upload';

async function setUp(adapter: Adapter) {
  const files = createNodeFiles(scratchFolder());
  const sockets = adapter.create(files);
  const accepted: Connection[] = [];
  const listener = await sockets.listen({ host: HOST, port: 0 }, (made) => accepted.push(made));
  const at = { host: HOST, port: listener.port };
  const peer = await dial(at);
  await until(() => accepted.length > 0);
  const connection = accepted[0] as Connection;
  afterTest(() => {
    peer.destroy();
    connection.destroy();
    return listener.close();
  });
  const holds = (bytes: Buffer) => readFileSync(files.nativePath(PATH)).equals(bytes);
  return { files, sockets, listener, at, peer, connection, holds };
}

async function startPeerServer(onSocket: (socket: Socket) => void) {
  const server = createServer(onSocket).listen(0, HOST);
  await once(server, 'listening');
  afterTest(() => server.close());
  return { host: HOST, port: (server.address() as AddressInfo).port };
}

describe.each(ADAPTERS)('the sockets port on $name', (adapter) => {
  test('gives both addresses as dotted IPv4', async () => {
    const { connection } = await setUp(adapter);
    expect([connection.localAddress, connection.remoteAddress]).toEqual([HOST, HOST]);
  });

  test('reads text that came early, and characters split between packets', async () => {
    const { peer, connection } = await setUp(adapter);
    const bytes = Buffer.from('Grünfink 鷺');
    let heard = '';
    peer.write(bytes.subarray(0, -1));
    await pause(20);
    connection.readText((piece) => (heard += piece));
    await until(() => heard);
    peer.end(bytes.subarray(-1));
    await connection.closed;
    expect(heard).toBe('Grünfink 鷺');
  });

  test.each(['', 'Grünfink\r\n'.repeat(50_000)])('sends all before it ends (%#)', async (last) => {
    const { peer, connection } = await setUp(adapter);
    connection.write('first ');
    connection.end(last);
    expect(await text(peer)).toBe(`first ${last}`);
    await connection.closed;
  });

  test.each([0, 1, 2, 3, 3_000_001])('puts %i bytes into a file', async (size) => {
    const { peer, connection, holds } = await setUp(adapter);
    const bytes = randomBytes(size);
    const receiving = connection.receiveInto(PATH, LIMITS);
    peer.end(bytes);
    expect(await receiving).toEqual({ bytes: size, outcome: 'closed' });
    expect(holds(bytes)).toBe(true);
  });

  test.each([0, 50_000])('holds %i bytes and the close that came first', async (size) => {
    const { peer, connection, holds } = await setUp(adapter);
    const bytes = randomBytes(size);
    await once(peer.end(bytes), 'finish');
    await pause(20);
    expect(await connection.receiveInto(PATH, LIMITS)).toEqual({ bytes: size, outcome: 'closed' });
    expect(holds(bytes)).toBe(true);
  });

  test('tells a reset right behind the data from a close', async () => {
    const { peer, connection } = await setUp(adapter);
    const receiving = connection.receiveInto(PATH, LIMITS);
    peer.write(randomBytes(1000), () => peer.resetAndDestroy());
    expect((await receiving).outcome).toBe('broken');
  });

  test('gives up on a silent peer', async () => {
    const { connection } = await setUp(adapter);
    const received = await connection.receiveInto(PATH, { ...LIMITS, idleMs: 20 });
    expect(received).toEqual({ bytes: 0, outcome: 'broken' });
  });

  test('counts its own destroy as broken', async () => {
    const { connection } = await setUp(adapter);
    const receiving = connection.receiveInto(PATH, LIMITS);
    connection.destroy();
    expect((await receiving).outcome).toBe('broken');
  });

  test.each([
    [1000, 'closed'],
    [1001, 'tooLarge'],
  ])('with room for 1000 bytes, %i end as %s', async (size, outcome) => {
    const { peer, connection } = await setUp(adapter);
    peer.end(randomBytes(size));
    await pause(20);
    const received = await connection.receiveInto(PATH, { ...LIMITS, maxBytes: 1000 });
    expect(received.outcome).toBe(outcome);
  });

  test('says when the file cannot be written', async () => {
    const { files, peer, connection } = await setUp(adapter);
    await files.write('new folder', 'a file is in the way');
    peer.end('bytes');
    expect((await connection.receiveInto(PATH, LIMITS)).outcome).toBe('writeFailed');
    await connection.closed;
  });

  test('takes any call on a connection that has closed', async () => {
    const { peer, connection } = await setUp(adapter);
    connection.readText(() => undefined);
    peer.end();
    await connection.closed;
    expect(() => {
      connection.write('late');
      connection.end('later');
      connection.destroy();
    }).not.toThrow();
  });

  test('keeps connections when the listener closes, and frees its port', async () => {
    const { sockets, listener, at, peer, connection } = await setUp(adapter);
    await expect(sockets.listen(at, () => undefined)).rejects.toThrow();
    await listener.close();
    await (await sockets.listen(at, () => undefined)).close();
    connection.end('still here');
    expect(await text(peer)).toBe('still here');
  });

  test('connects out, and loses nothing that the peer sends at once', async () => {
    const { sockets, holds } = await setUp(adapter);
    const bytes = randomBytes(5000);
    const connection = await sockets.connect(await startPeerServer((peer) => peer.end(bytes)));
    expect(await connection.receiveInto(PATH, LIMITS)).toEqual({ bytes: 5000, outcome: 'closed' });
    expect(holds(bytes)).toBe(true);
  });

  test('rejects when nothing listens', async () => {
    const { sockets, peer } = await setUp(adapter);
    // The test's own client holds this port, so nothing else can be listening on it.
    await expect(sockets.connect({ host: HOST, port: peer.localPort ?? 0 })).rejects.toThrow();
  });
});

test.each(PHONES)('on $name, upload bytes are never decoded in JavaScript', async (adapter) => {
  const { peer, connection } = await setUp(adapter);
  const bytes = randomBytes(200_000);
  const from = Buffer.from.bind(Buffer) as (...args: unknown[]) => Buffer<ArrayBuffer>;
  const callers: string[] = [];
  const spy = jest.spyOn(Buffer, 'from').mockImplementation((...args: unknown[]) => {
    callers.push(
      new Error().stack?.split('\n').find((line) => /node:fs|Socket\.js/.test(line)) ?? '',
    );
    return from(...args);
  });
  afterTest(() => spy.mockRestore());
  peer.end(bytes);
  expect((await connection.receiveInto(PATH, LIMITS)).bytes).toBe(bytes.length);
  expect(callers.filter((caller) => caller.includes('Socket.js'))).toEqual([]);
});
