import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';

import { CAMERA_SILENCE_MS } from '@/camera/activity';
import { MINUTE } from '@/utils/time';

import { connectCamera } from '../../dev/camera/testCamera';
import { sampleShot } from '../../dev/samples/shots';
import { MORNING, relaunch, startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';

const shot = () => sampleShot('common-kingfisher', { width: 480, takenAt: MORNING });

async function listening(started?: TestCore) {
  const app = started ?? (await startTestCore());
  await app.core.camera.listen();
  const reaches = (state: string) =>
    until(async () => (await app.core.camera.status()).state === state);
  return { app, api: app.core.camera, login: await app.core.camera.login(), reaches };
}

describe('the camera service', () => {
  test('listens only when asked, however often', async () => {
    const { core } = await startTestCore();
    expect(await core.camera.status()).toMatchObject({
      server: 'stopped',
      state: 'neverConnected',
    });
    const statuses = await Promise.all([core.camera.listen(), core.camera.listen()]);
    expect(statuses.map(({ server }) => server)).toEqual(['listening', 'listening']);
  });

  test('keeps one easily typed password per install', async () => {
    const { app, login } = await listening();
    expect(login.password).toMatch(/^[a-hjkmnp-z2-9]{8}$/);
    expect((await (await relaunch(app)).core.camera.login()).password).toBe(login.password);
    expect((await listening()).login.password).not.toBe(login.password);
  });

  test('reports a busy port, and takes it once it is free', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    await once(other, 'listening');
    const { port } = other.address() as AddressInfo;
    const { core, standIns } = await startTestCore({ ftp: { port } });
    expect((await core.camera.listen()).server).toBe('portBusy');
    await once(other.close(), 'close');
    await standIns.clock.advance(MINUTE);
    await until(async () => (await core.camera.status()).server === 'listening');
  });

  test('follows a camera from login to waiting for the next photo', async () => {
    const { app, api, login, reaches } = await listening();
    const camera = await connectCamera(login);
    expect(await api.status()).toMatchObject({ state: 'connected', lastArrivalAt: null });
    const bytes = await shot();
    await camera.transfer('STOR IMG_1.JPG', (data) =>
      reaches('receiving').then(() => data.end(bytes)),
    );
    await camera.quit();
    await reaches('waiting');
    expect(await api.status()).toMatchObject({ lastArrivalAt: MORNING, problem: null });
    expect(await api.test()).toEqual({ reached: true, loggedIn: true, received: 'IMG_1.JPG' });
    expect(app.events).toContainEqual({ type: 'changed', topics: ['camera'] });

    await api.restartTest();
    expect(await api.test()).toEqual({ reached: false, loggedIn: false, received: null });
    expect((await (await relaunch(app)).core.camera.status()).state).toBe('waiting');
  });

  test('a login that has fallen silent is waiting, and can still send', async () => {
    const { app, api, login } = await listening();
    const camera = await connectCamera(login);
    await api.login();
    app.standIns.clock.advance(CAMERA_SILENCE_MS - 1);
    expect((await api.status()).state).toBe('connected');

    app.events.length = 0;
    app.standIns.clock.advance(1);
    expect(app.events).toEqual([{ type: 'changed', topics: ['camera'] }]);
    await api.restartTest();
    expect([(await api.status()).state, (await api.test()).loggedIn]).toEqual(['waiting', false]);

    await camera.command('NOOP');
    expect((await api.status()).state).toBe('connected');
    expect((await camera.upload('IMG_1.JPG', await shot())).code).toBe(226);
  });

  test('shows a problem until the camera gets past that step', async () => {
    const { app, api, login } = await listening();
    await expect(connectCamera({ ...login, password: 'mistyped' })).rejects.toThrow('530');
    expect((await api.status()).problem).toBe('wrongPassword');
    expect(await api.test()).toMatchObject({ reached: true, loggedIn: false });

    app.standIns.storage.setFreeBytes(0);
    await (await connectCamera(login)).upload('a.jpg', await shot());
    const retrying = await connectCamera(login);
    expect((await api.status()).problem).toBe('noSpace');
    app.standIns.storage.setFreeBytes(5e9);
    await retrying.upload('a.jpg', await shot());
    expect((await api.status()).problem).toBeNull();
  });

  test('keeps a short log that holds no password', async () => {
    const { api, login } = await listening();
    const swapped = { ...login, user: login.password.toUpperCase(), password: 'mistyped' };
    await expect(connectCamera(swapped)).rejects.toThrow('530');
    const camera = await connectCamera(login);
    const log = (await api.log()).join('\n');
    expect(log).toContain('06:00:00 #2 > PASS ****\n06:00:00 #2 < 230');
    expect(log.toLowerCase()).not.toMatch(new RegExp(`${login.password}|mistyped`));
    for (let count = 0; count < 250; count++) await camera.command('NOOP');
    expect(await api.log()).toHaveLength(400);
  });

  test('warns of a changed address until a camera logs in at the new one', async () => {
    const first = await listening();
    await (await connectCamera(first.login)).quit();
    first.app.standIns.network.set({ address: '127.0.0.9' });
    const { api, login } = await listening(await relaunch(first.app));
    expect(login).toMatchObject({ address: '127.0.0.9', previousAddress: '127.0.0.1' });
    await connectCamera(login);
    expect((await api.login()).previousAddress).toBeNull();
  });

  test('listens again on the same port after a suspension', async () => {
    const { app, api, login } = await listening();
    const before = await connectCamera(login);
    app.standIns.phone.wake({ suspended: false });
    expect((await before.command('NOOP')).code).toBe(200);
    app.standIns.phone.wake({ suspended: true });
    await before.closed;
    await until(() => connectCamera(login).then(Boolean, () => false));
    expect((await api.status()).state).toBe('connected');
  });
});

describe('uploads that end as photos', () => {
  const stored = async (app: TestCore) =>
    (await app.photos()).map(({ name, filePath, analysisState }) => ({
      name,
      analysisState,
      bytes: readFileSync(app.ports.files.nativePath(filePath), 'hex'),
    }));
  const done = (name: string, bytes: Buffer) => ({
    name,
    analysisState: 'done',
    bytes: bytes.toString('hex'),
  });

  test('a cut link or a camera that is switched off leaves no photo', async () => {
    const { app, login, reaches } = await listening();
    const camera = await connectCamera(login);
    const bytes = await shot();
    expect((await camera.upload('a.jpg', bytes, { cutAt: 9000 })).code).toBe(426);
    const data = await (await camera.openData()).socket;
    await camera.command('STOR b.jpg');
    camera.socket.end();
    await camera.closed;
    data.end(bytes.subarray(0, 9000));
    await reaches('waiting');
    expect(await app.photos()).toEqual([]);
  });

  test('a short file and its resumed rest make one whole photo', async () => {
    const { app, login } = await listening();
    const camera = await connectCamera(login);
    const bytes = await shot();
    await camera.upload('a.jpg', bytes.subarray(0, 9000));
    await camera.command('REST 9000');
    await camera.upload('a.jpg', bytes.subarray(9000));
    expect(await stored(app)).toEqual([done('a.jpg', bytes)]);
  });

  test('a renamed upload is one photo, and DELE does not remove it', async () => {
    const { app, login } = await listening();
    const camera = await connectCamera(login);
    const bytes = await shot();
    await camera.upload('upload.tmp', bytes);
    for (const line of ['RNFR upload.tmp', 'RNTO IMG_1.JPG', 'DELE IMG_1.JPG'])
      await camera.command(line);
    expect(await stored(app)).toEqual([done('IMG_1.JPG', bytes)]);
  });
});
