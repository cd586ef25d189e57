import { once } from 'node:events';

import { dial } from '../../dev/camera/controlChannel';
import { requestPassivePort } from '../../dev/camera/dataChannel';
import { ADAPTERS } from './support/adapters';
import {
  codes,
  hex,
  LOGIN,
  NEIGHBOUR,
  startTestServer,
  testWithNeighbour,
} from './support/testServer';

const USER = `USER ${LOGIN.user}`;
const PASS = `PASS ${LOGIN.password}`;
const PHOTO = Buffer.from('a photo');

describe.each(ADAPTERS)('logins and limits on $name', (adapter) => {
  test('a wrong user or password gets 530, and the right ones then work', async () => {
    const ftp = await startTestServer(adapter);
    const guest = await ftp.guest();
    expect(await codes(guest, PASS, 'USER anonymous', PASS)).toEqual([503, 331, 530]);
    expect(await codes(guest, USER, 'PASS wren', 'PASS', USER, PASS)).toEqual([
      331, 530, 530, 331, 230,
    ]);
    expect(ftp.problems).toEqual(['wrongUser', 'wrongPassword', 'wrongPassword']);
    expect(await codes(guest, 'QUIT', 'NOOP')).toEqual([221, 0]);
  });

  test('no file command works before login', async () => {
    const guest = await (await startTestServer(adapter)).guest();
    const verbs =
      'STOR APPE RETR DELE LIST NLST SIZE MDTM RNFR RNTO CWD MKD RMD PWD PASV EPSV PORT';
    await guest.command(USER);
    const replies = await codes(guest, ...verbs.split(' ').map((verb) => `${verb} x`));
    expect(new Set(replies)).toEqual(new Set([530]));
  });

  test('answers what clients ask before login, and stays connected', async () => {
    const ftp = await startTestServer(adapter);
    const guest = await ftp.guest();
    expect((await guest.command('FEAT')).text).toMatch(
      /EPSV[^]*MDTM[^]*REST STREAM[^]*SIZE[^]*UTF8/,
    );
    expect(await guest.command('syst')).toEqual({ code: 215, text: 'UNIX Type: L8' });
    const lines = ['AUTH TLS', 'constructor', 'OPTS UTF8 ON', 'NOOP', USER, PASS];
    expect(await codes(guest, ...lines)).toEqual([502, 502, 200, 200, 331, 230]);
    expect(ftp.problems).toEqual(['secureProtocol']);
  });

  test.each(['\x16\x03\x01\x02\x00\x01', 'SSH-2.0-camera\r\n'])(
    'names a secure greeting (%#)',
    async (greeting) => {
      const ftp = await startTestServer(adapter);
      const guest = await ftp.guest();
      guest.socket.write(greeting);
      expect((await guest.reply()).code).toBe(421);
      expect(ftp.problems).toEqual(['secureProtocol']);
    },
  );

  test('answers joined and split commands in order', async () => {
    const guest = await (await startTestServer(adapter)).guest();
    guest.socket.write(`${USER}\r\n${PASS}\r\nPASV\r\nTYPE I\r\nPW`);
    const replies = await Promise.all([1, 2, 3, 4].map(guest.reply));
    replies.push(await guest.command('D'));
    expect(replies.map(({ code }) => code)).toEqual([331, 230, 227, 200, 257]);
  });

  test('closes after five wrong passwords, yet never bars the right one', async () => {
    const ftp = await startTestServer(adapter, { wrongLoginsPerAddress: 6, slowLoginMs: 10 });
    for (let round = 0; round < 2; round++) {
      const guesses = Array.from({ length: 6 }, (_, guess) => `PASS ${guess}`);
      expect(await codes(await ftp.guest(), USER, ...guesses)).toEqual([
        331, 530, 530, 530, 530, 530, 0,
      ]);
    }
    expect((await (await ftp.camera()).upload('a.jpg', PHOTO)).code).toBe(226);
  });

  test('slows an address that keeps guessing', async () => {
    const ftp = await startTestServer(adapter, { wrongLoginsPerAddress: 2, slowLoginMs: 60 });
    await codes(await ftp.guest(), USER, 'PASS 1', 'PASS 2');
    const again = await ftp.guest();
    const start = performance.now();
    expect(await codes(again, USER, 'PASS 3')).toEqual([331, 530]);
    expect(performance.now() - start).toBeGreaterThan(40);
  });

  test.each([
    ['an endless line', 'x'.repeat(3000), 500],
    ['a flood of commands', 'NOOP\r\n'.repeat(2001), 421],
    ['chatter without a login', 'NOOP\r\n'.repeat(101), 421],
  ])('hangs up on %s', async (_, text, code) => {
    const guest = await (await startTestServer(adapter)).guest();
    guest.socket.write(text);
    await guest.closed;
    let reply = await guest.reply();
    while (reply.code === 200) reply = await guest.reply();
    expect(reply.code).toBe(code);
  });

  test('hangs up on a guest that never logs in', async () => {
    const guest = await (await startTestServer(adapter, { guestMs: 20 })).guest();
    expect((await guest.reply()).code).toBe(421);
  });

  test('idle guests cannot lock the camera out', async () => {
    const ftp = await startTestServer(adapter);
    const early = await ftp.camera();
    const first = await ftp.guest();
    for (let count = 0; count < 60; count++) await ftp.guest();
    expect((await first.reply()).code).toBe(421);
    expect((await early.upload('a.jpg', PHOTO)).code).toBe(226);
    expect((await (await ftp.camera()).upload('b.jpg', PHOTO)).code).toBe(226);
  });

  testWithNeighbour(
    'a crowd from one address does not displace a camera in mid-login',
    async () => {
      const ftp = await startTestServer(adapter, { guests: 4 });
      const camera = await ftp.guest();
      for (let count = 0; count < 12; count++) await ftp.guest(NEIGHBOUR);
      expect(await codes(camera, USER, PASS)).toEqual([331, 230]);
    },
  );

  test('the idlest login makes way for a new one, but never one that is sending', async () => {
    const ftp = await startTestServer(adapter, { logins: 2 });
    const sending = await ftp.camera();
    const data = await ftp.beginUpload(sending, 'STOR a.jpg', PHOTO);
    const idle = await ftp.camera();
    const newest = await ftp.camera();
    expect((await idle.reply()).code).toBe(421);
    await ftp.beginUpload(newest, 'STOR b.jpg', PHOTO);
    await expect(ftp.camera()).rejects.toThrow('421');
    data.end();
    expect((await sending.reply()).code).toBe(226);
  });

  testWithNeighbour("a stranger cannot plant a file through the camera's data port", async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const dataRoute = { ...ftp.route, port: await requestPassivePort(camera) };
    const stranger = await dial({ ...dataRoute, from: NEIGHBOUR });
    await once(stranger.resume().end('planted'), 'close').catch(() => undefined);
    (await dial(dataRoute)).end(PHOTO);
    expect([(await camera.command('STOR a.jpg')).code, (await camera.reply()).code]).toEqual([
      150, 226,
    ]);
    expect(ftp.contents()).toEqual(hex(PHOTO));
  });

  test("active mode goes only to the camera's own high ports", async () => {
    const camera = await (await startTestServer(adapter)).camera();
    const targets = [
      'PORT 127,0,0,2,200,1',
      'PORT 127,0,0,1,3,255',
      'PORT 127,0,0,1,300,1',
      'PORT x',
    ];
    const extended = ['EPRT |1|127.0.0.2|50000|', 'EPRT |1|127.0.0.1|1023|', 'EPRT |2|x|50000|'];
    expect(new Set(await codes(camera, ...targets, ...extended))).toEqual(new Set([501]));
  });
});
