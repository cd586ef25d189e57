import { randomBytes } from 'node:crypto';
import { truncateSync } from 'node:fs';

import fc from 'fast-check';

import { MAX_FILE_BYTES } from '@/rules/storage';

import type { TestCamera } from '../../dev/camera/testCamera';
import { ADAPTERS } from './support/adapters';
import { codes, hex, startTestServer, type TestServer } from './support/testServer';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
/** Hex digits, so that no later part of it looks like the start of a photo. */
const jpegLike = () =>
  Buffer.concat([JPEG_START, Buffer.from(randomBytes(70_000).toString('hex'))]);
const PHOTO = jpegLike();

/** Breaks the link once exactly these bytes have arrived. */
async function breakAfter(ftp: TestServer, camera: TestCamera, line: string, bytes: Buffer) {
  (await ftp.beginUpload(camera, line, bytes)).resetAndDestroy();
  expect((await camera.reply()).code).toBe(426);
}

describe.each(ADAPTERS)('broken links and resends on $name', (adapter) => {
  test('a link cut at any byte saves nothing, and the resend is whole', async () => {
    const ftp = await startTestServer(adapter);
    const anyByte = fc.nat(PHOTO.length);
    await fc.assert(
      fc.asyncProperty(anyByte, fc.constantFrom('PASV', 'PORT'), async (cutAt, mode) => {
        ftp.saved.length = 0;
        const camera = await ftp.camera({ mode });
        expect([425, 426]).toContain((await camera.upload('a.jpg', PHOTO, { cutAt })).code);
        expect(ftp.saved).toEqual([]);
        expect((await camera.upload('a.jpg', PHOTO)).code).toBe(226);
        expect(ftp.contents()).toEqual(hex(PHOTO));
        expect(ftp.tempSizes()).toEqual([]);
        await camera.quit();
      }),
      {
        numRuns: 15,
        examples: [
          [0, 'PASV'],
          [PHOTO.length, 'PASV'],
        ],
      },
    );
  });

  test('REST and APPE go on from any byte, through two breaks', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const step = fc.integer({ min: 1, max: 70_000 });
    await fc.assert(
      fc.asyncProperty(step, step, fc.constantFrom('STOR', 'APPE'), async (first, more, verb) => {
        const restart = async (offset: number) =>
          verb === 'STOR' && expect(await codes(camera, `REST ${offset}`)).toEqual([350]);
        ftp.saved.length = 0;
        await breakAfter(ftp, camera, 'STOR a.jpg', PHOTO.subarray(0, first));
        await restart(first);
        await breakAfter(ftp, camera, `${verb} a.jpg`, PHOTO.subarray(first, first + more));
        await restart(first + more);
        expect((await camera.upload('a.jpg', PHOTO.subarray(first + more), { verb })).code).toBe(
          226,
        );
        expect(ftp.contents()).toEqual(hex(PHOTO));
        expect(ftp.tempSizes()).toEqual([]);
      }),
      { numRuns: 8 },
    );
  });

  test("refuses an offset that is not the kept part's size, or is another file's", async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    await breakAfter(ftp, camera, 'STOR a.jpg', PHOTO.subarray(0, 1000));
    const lines = ['SIZE a.jpg', 'REST 999', 'REST -1', 'REST 0', 'REST 1000'];
    expect(await codes(camera, ...lines)).toEqual([550, 554, 501, 350, 350]);
    expect((await camera.upload('b.jpg', PHOTO.subarray(1000))).code).toBe(554);
    expect((await camera.upload('a.jpg', PHOTO)).code).toBe(226);
    expect(ftp.contents()).toEqual(hex(PHOTO));
  });

  test('goes on from a short file that closed cleanly, unless it is gone', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const [head, tail] = [PHOTO.subarray(0, 1000), PHOTO.subarray(1000)];
    await camera.upload('a.jpg', head);
    expect((await camera.upload('a.jpg', tail, { verb: 'APPE' })).code).toBe(226);
    expect(ftp.contents()).toEqual(hex(head, PHOTO));

    await camera.upload('b.jpg', head);
    await ftp.files.remove('saved');
    expect((await camera.upload('b.jpg', tail, { verb: 'APPE' })).code).toBe(554);
    expect(await codes(camera, 'SIZE b.jpg')).toEqual([550]);
  });

  test('a whole photo sent with APPE is never joined to an older one', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const shots = [PHOTO, jpegLike()];
    for (const bytes of shots) await camera.upload('a.jpg', bytes, { verb: 'APPE' });
    expect(ftp.contents()).toEqual(hex(...shots));
  });

  test('a file that grows past the size limit gets 552', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    await camera.upload('movie.mp4', JPEG_START);
    truncateSync(ftp.files.nativePath(ftp.saved[0]?.path ?? ''), MAX_FILE_BYTES - 2);
    expect((await camera.upload('movie.mp4', JPEG_START, { verb: 'APPE' })).code).toBe(552);
    expect(ftp.tempSizes()).toEqual([]);
  });

  test('keeps only the latest parts', async () => {
    const ftp = await startTestServer(adapter, { keptParts: 2 });
    const camera = await ftp.camera();
    for (const size of [1, 2, 3])
      await breakAfter(ftp, camera, `STOR ${size}`, PHOTO.subarray(0, size));
    expect(ftp.tempSizes().sort()).toEqual([2, 3]);
  });
});
