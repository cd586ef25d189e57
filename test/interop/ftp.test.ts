import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { sampleShot } from '../../dev/samples/shots';
import { scratchFolder } from '../support/cleanups';
import { MORNING, startTestCore } from '../support/testCore';

const run = promisify(execFile);
const FTPLIB_CLIENT = join(__dirname, 'ftplib_client.py');

async function setUp() {
  const app = await startTestCore();
  await app.core.camera.listen();
  const { port, user, password } = await app.core.camera.login();
  const bytes = await sampleShot('common-kingfisher', { takenAt: MORNING });
  const file = join(scratchFolder(), 'IMG_0001.JPG');
  writeFileSync(file, bytes);

  return {
    app,
    bytes,
    file,
    curl: (...flags: string[]) =>
      run('curl', [
        ...['-sS', '--noproxy', '127.0.0.1', '-u', `${user}:${password}`, '-T', file, ...flags],
        `ftp://127.0.0.1:${port}/DCIM/100CANON/`,
      ]),
    ftplib: (...flags: string[]) =>
      run('python3', [FTPLIB_CLIENT, String(port), user, password, file, ...flags]),
    async expectTheOnePhoto() {
      const photos = await app.photos();
      expect(photos).toMatchObject([{ name: 'IMG_0001.JPG', analysisState: 'done' }]);
      const stored = readFileSync(app.ports.files.nativePath(photos[0]?.filePath ?? ''));
      expect(stored.equals(bytes)).toBe(true);
    },
  };
}

describe('curl -T', () => {
  test.each([
    ['EPSV', []],
    ['PASV', ['--disable-epsv', '--ftp-create-dirs']],
    ['EPRT', ['--ftp-port', '127.0.0.1']],
    ['PORT', ['--ftp-port', '127.0.0.1', '--disable-eprt']],
    ['plain FTP after asking for TLS', ['--ssl']],
  ])('uploads by %s', async (_, flags) => {
    const { curl, expectTheOnePhoto } = await setUp();
    await curl(...flags);
    await expectTheOnePhoto();
  });

  test('resumes a short file', async () => {
    const { curl, file, bytes, expectTheOnePhoto } = await setUp();
    writeFileSync(file, bytes.subarray(0, 20_000));
    await curl();
    writeFileSync(file, bytes);
    await curl('--continue-at', '-');
    await expectTheOnePhoto();
  });

  test('is refused with a wrong password', async () => {
    const { app, curl } = await setUp();
    await expect(curl('-u', 'camera:wrong')).rejects.toThrow('530');
    expect(await app.photos()).toEqual([]);
  });
});

describe("Python's ftplib", () => {
  test.each([
    ['passive', []],
    ['active', ['--active']],
  ])('aborts, then uploads and lists in %s mode', async (_, flags) => {
    const { ftplib, bytes, expectTheOnePhoto } = await setUp();
    expect(JSON.parse((await ftplib(...flags)).stdout)).toEqual({
      aborted: ['426', '226'],
      names: ['IMG_0001.JPG'],
      size: bytes.length,
    });
    await expectTheOnePhoto();
  });
});
