import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';

import { roomFor } from '@/rules/storage';
import { pause } from '@/utils/pause';

import { requestPassivePort } from '../../dev/camera/dataChannel';
import { until } from '../support/until';
import { ADAPTERS } from './support/adapters';
import { codes, hex, startTestServer } from './support/testServer';

const PHOTO = randomBytes(150_001);
const RESERVED_BYTES = 1e12 - roomFor(1e12);

describe.each(ADAPTERS)('uploads on $name', (adapter) => {
  test.each(['PASV', 'EPSV', 'PORT', 'EPRT'] as const)('arrive unaltered by %s', async (mode) => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera({ mode });
    const lines = Buffer.from('one\r\ntwo\n');
    expect(await codes(camera, 'TYPE A', 'MODE S', 'STRU F', 'ALLO 9', 'MODE Z')).toEqual([
      200, 200, 200, 200, 504,
    ]);
    for (const bytes of [PHOTO, lines])
      expect((await camera.upload('a.jpg', bytes)).code).toBe(226);
    expect(ftp.contents()).toEqual(hex(PHOTO, lines));
    expect(ftp.tempSizes()).toEqual([]);
  });

  test("PASV gives the control link's address and a port in Nikon's range", async () => {
    const camera = await (await startTestServer(adapter)).camera();
    expect((await camera.command('PASV')).text).toMatch(/\(127,0,0,1,\d+,\d+\)$/);
    const port = await requestPassivePort(camera, 'EPSV');
    expect(port).toBeGreaterThanOrEqual(32768);
    expect(port).toBeLessThanOrEqual(61000);
  });

  test('data may come and close before STOR, after an abandoned link', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    (await (await camera.openData()).socket).end('abandoned');
    const early = PHOTO.subarray(0, 30_000);
    await once((await (await camera.openData()).socket).end(early), 'finish');
    expect(await codes(camera, 'NOOP', 'STOR a.jpg')).toEqual([200, 150]);
    expect((await camera.reply()).code).toBe(226);
    expect(ftp.contents()).toEqual(hex(early));
  });

  test('several logins send the same name at once', async () => {
    const ftp = await startTestServer(adapter);
    const shots = Array.from({ length: 8 }, () => randomBytes(100_000));
    const replies = await Promise.all(
      shots.map(async (bytes) => (await ftp.camera()).upload('a.jpg', bytes)),
    );
    expect(replies.map(({ code }) => code)).toEqual(shots.map(() => 226));
    expect(ftp.contents().sort()).toEqual(hex(...shots).sort());
  });

  test('226 waits for the save, and so does stopping the server', async () => {
    const ftp = await startTestServer(adapter);
    const { receive } = ftp.intake;
    let saving = 0;
    ftp.intake.receive = async (upload) => {
      saving++;
      await pause(30);
      return receive(upload);
    };
    const camera = await ftp.camera();
    await camera.upload('a.jpg', PHOTO);
    expect(ftp.saved).toHaveLength(1);
    void camera.upload('b.jpg', PHOTO);
    await until(() => saving === 2);
    await ftp.server.stop();
    expect(ftp.saved).toHaveLength(2);
  });

  test('a failed save gets 451, and the resend works', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    jest.spyOn(ftp.intake, 'receive').mockRejectedValueOnce(new Error('disk failure'));
    expect((await camera.upload('a.jpg', PHOTO)).code).toBe(451);
    expect(ftp.errors.splice(0)).toHaveLength(1);
    expect(await codes(camera, 'SIZE a.jpg')).toEqual([550]);
    expect((await camera.upload('a.jpg', PHOTO)).code).toBe(226);
    expect(ftp.tempSizes()).toEqual([]);
  });

  test('a full phone gets 452, before or during the transfer', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const replies = [];
    for (const room of [0, PHOTO.length - 1, PHOTO.length]) {
      ftp.storage.setFreeBytes(RESERVED_BYTES + room);
      replies.push((await camera.upload('a.jpg', PHOTO)).code);
    }
    expect(replies).toEqual([452, 452, 226]);
    expect(ftp.problems).toEqual(['noSpace', 'noSpace']);
    expect(ftp.tempSizes()).toEqual([]);
  });

  test('refuses a missing or unusable name', async () => {
    const camera = await (await startTestServer(adapter)).camera();
    const replies = [];
    for (const name of ['', '..', 'x'.repeat(1500)])
      replies.push((await camera.upload(name, PHOTO)).code);
    expect(replies).toEqual([501, 553, 553]);
  });

  test('a data link that is never made gets 425', async () => {
    const ftp = await startTestServer(adapter, { dataLinkMs: 50 });
    const camera = await ftp.camera();
    expect(await codes(camera, 'STOR a.jpg', 'LIST')).toEqual([425, 425]);
    // Nothing can be listening on the port of the camera's own control socket.
    for (const line of ['PASV', `EPRT |1|127.0.0.1|${camera.socket.localPort}|`]) {
      await codes(camera, line, 'STOR a.jpg');
      expect((await camera.reply()).code).toBe(425);
    }
    expect(ftp.problems).toEqual(['passiveFailed', 'activeFailed']);
  });

  test('a silent data link gets 426', async () => {
    const ftp = await startTestServer(adapter, { dataIdleMs: 30 });
    const camera = await ftp.camera();
    expect((await camera.transfer('STOR a.jpg', (data) => data.write('half'))).code).toBe(426);
    expect(ftp.saved).toEqual([]);
  });

  test('ABOR stops a transfer with 426, then 226', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    await ftp.beginUpload(camera, 'STOR a.jpg', PHOTO);
    expect([(await camera.command('ABOR')).code, (await camera.reply()).code]).toEqual([426, 226]);
    expect(await codes(camera, 'ABOR', 'NOOP')).toEqual([226, 200]);
    expect(ftp.saved).toEqual([]);
  });

  test('QUIT waits for the transfer', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const data = await ftp.beginUpload(camera, 'STOR a.jpg', PHOTO);
    camera.socket.write('QUIT\r\n', () => data.end());
    expect([(await camera.reply()).code, (await camera.reply()).code]).toEqual([226, 221]);
  });

  test('a file that outlives its control link is kept, if it proves whole', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const data = await ftp.beginUpload(camera, 'STOR a.jpg', PHOTO);
    camera.socket.end();
    await camera.closed;
    await ftp.guest();
    data.end();
    await until(() => ftp.saved.length > 0);
    expect(ftp.saved).toMatchObject([{ name: 'a.jpg', wholeOnly: true }]);
    expect(ftp.contents()).toEqual(hex(PHOTO));
  });

  test('3,000 uploads in a row all arrive', async () => {
    const ftp = await startTestServer(adapter);
    let intact = 0;
    // Flushing each to disk would be most of this test's time.
    ftp.intake.receive = async ({ tempPath, name }) => {
      if (readFileSync(ftp.files.nativePath(tempPath), 'utf8') === name) intact++;
      rmSync(ftp.files.nativePath(tempPath));
      return tempPath;
    };
    let acknowledged = 0;
    for (let login = 0; login < 30; login++) {
      const camera = await ftp.camera();
      for (let shot = 0; shot < 100; shot++) {
        const name = `${login}-${shot}.jpg`;
        if ((await camera.upload(name, Buffer.from(name))).code === 226) acknowledged++;
      }
      await camera.quit();
    }
    expect({ acknowledged, intact }).toEqual({ acknowledged: 3000, intact: 3000 });
  });
});
