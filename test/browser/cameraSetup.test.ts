import { connectCamera } from '../../dev/camera/testCamera';
import { sampleShot } from '../../dev/samples/shots';
import { MORNING } from '../support/testCore';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';

async function openCameraSetup() {
  const app = await openApp();
  await tap(app.page, 'field.connectCamera');
  const read = (field: string) => shown(app.page, `camera.${field}`).innerText();
  const login = {
    host: await read('host'),
    port: Number(await read('port')),
    user: await read('user'),
    password: await read('password'),
  };
  expect(login.host).toBe('127.0.0.1');
  return { app, page: app.page, login };
}

test('the login on screen works, and the test follows the camera step by step', async () => {
  const { page, login } = await openCameraSetup();
  await see(page, 'camera.state', 'Waiting for camera');

  await expect(connectCamera({ ...login, password: 'mistyped' })).rejects.toThrow('530');
  await see(page, 'camera.state', 'Wrong password');
  await see(page, 'camera.problem', login.password);

  const camera = await connectCamera(login);
  await see(page, 'camera.state', 'Camera connected');
  await see(page, 'camera.hint', 'Take a test shot');

  const shot = await sampleShot('common-kingfisher', { width: 480, takenAt: MORNING });
  await camera.upload('IMG_0042.JPG', shot);
  await camera.quit();
  await see(page, 'camera.state', 'Photo received');
  await see(page, 'camera.arrival', 'IMG_0042.JPG');

  await tap(page, 'camera.showLog');
  await tap(page, 'camera.copyLog');
  await see(page, 'toast', 'Log copied');
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(/PASS \*{4}[^]*STOR IMG_0042\.JPG[^]*226/);
  expect(copied).not.toContain(login.password);
  await tap(page, 'sheet.close');

  await tap(page, 'camera.restartTest');
  await see(page, 'camera.state', 'Waiting for camera');
  await tap(page, 'camera.done');
  await see(page, 'feed.row');
});

test('each maker has its own guide, and a new address is pointed out', async () => {
  const { app, page, login } = await openCameraSetup();
  const menus = {
    nikon: 'Connection wizard',
    sony: 'Destination Settings',
    fujifilm: 'Create Using Wizard',
    other: 'not FTPS or SFTP',
    canon: 'Transfer images to FTP server',
  };
  for (const [maker, menu] of Object.entries(menus)) {
    await tap(page, `camera.maker.${maker}`);
    await see(page, 'camera.steps', menu);
  }

  await (await connectCamera(login)).quit();
  await app.core.camera.login();
  await seeNo(page, 'camera.addressWarning');
  app.standIns.network.set({ address: '127.0.0.9' });
  await see(page, 'camera.addressWarning', 'last used 127.0.0.1. Change it to 127.0.0.9');

  app.standIns.network.set({ hotspot: 'off', type: 'cellular' });
  await see(page, 'camera.addressWarning', 'Hotspot is off');
  await see(page, 'camera.host', 'No address yet');
});
