import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sampleShot } from '../../dev/samples/shots';
import { exposure } from '../imports/support/cards';
import { MORNING, startTestCore, type TestCore } from '../support/testCore';

const shot = (takenAt = MORNING, more = {}) =>
  sampleShot('common-kingfisher', { width: 480, takenAt, ...more });

const storedFiles = (app: TestCore) =>
  readdirSync(join(app.dataDir, 'photos'), { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile(),
  );

test('an upload becomes a photo with its camera data, stored byte for byte', async () => {
  const app = await startTestCore();
  const bytes = await shot(MORNING + 450, { utcOffsetMin: 120, shutterS: 1 / 250, orientation: 6 });
  await app.send('IMG_0001.JPG', bytes);

  const [photo] = await app.photos();
  expect(photo).toMatchObject({
    name: 'IMG_0001.JPG',
    source: 'ftp',
    format: 'jpeg',
    cameraTime: '2026-05-09T08:00:00.450',
    takenAt: MORNING + 450,
    shutterS: 1 / 250,
    width: 270,
    height: 480,
    analysisState: 'done',
  });
  expect(readFileSync(join(app.dataDir, photo!.filePath)).equals(bytes)).toBe(true);
});

test('the same bytes are stored once, under any name', async () => {
  const app = await startTestCore();
  const bytes = await shot();
  for (const name of ['A.JPG', 'A.JPG', 'A_1.JPG']) await app.send(name, bytes);
  expect(await app.photos()).toHaveLength(1);
  expect(storedFiles(app)).toHaveLength(1);
});

test('a reused name overwrites nothing, even from two bodies in the same instant', async () => {
  const app = await startTestCore();
  await app.send('A.JPG', await shot(MORNING));
  await app.send('A.JPG', await shot(MORNING + 5000));
  await app.send('A.JPG', await shot(MORNING, { serial: '999999999999' }));
  await app.send('A.JPG', await shot(MORNING, { model: 'Canon EOS R6' }));
  expect(await app.photos()).toHaveLength(4);
  expect(storedFiles(app)).toHaveLength(4);
});

test.each([0, 1, 100, 3000])(
  'a file cut at %i bytes is failed until the whole one replaces it',
  async (length) => {
    const app = await startTestCore();
    const bytes = await shot();
    await app.send('A.JPG', bytes.subarray(0, length));
    const [short] = await app.photos();
    expect(short?.analysisState).toBe('failed');

    await app.send('A_1.JPG', bytes);
    expect(await app.photos()).toMatchObject([
      { id: short?.id, analysisState: 'done', error: null, takenAt: MORNING },
    ]);
    expect(storedFiles(app)).toHaveLength(1);
  },
);

test('a JPEG sent under a temporary name joins its RAW', async () => {
  const app = await startTestCore();
  const { jpeg, raw } = await exposure();
  await app.send('DSC_1.NEF', raw);
  await app.send('DSC_1.JPG.tmp', jpeg);
  expect((await app.photos()).map(({ files }) => files.length)).toEqual([2]);
});

test('a short copy of a file that is already whole adds nothing', async () => {
  const app = await startTestCore();
  const bytes = await shot();
  await app.send('A.JPG', bytes);
  await app.send('A_1.JPG', bytes.subarray(0, 3000));
  expect(await app.photos()).toMatchObject([{ analysisState: 'done' }]);
  expect(storedFiles(app)).toHaveLength(1);
});

test('a file that is no photo is skipped and counted; a damaged photo is kept', async () => {
  const app = await startTestCore();
  await app.send('NOTES.TXT', Buffer.from('two herons by the gate'));
  await app.send('B.JPG', Buffer.from('not a picture at all'));
  await app.send('no-extension', await shot());

  expect(await app.photos()).toMatchObject([
    { name: 'B.JPG', analysisState: 'failed', error: 'unreadable' },
    { name: 'no-extension', analysisState: 'done' },
  ]);
  expect((await app.core.field.checks()).skippedUploads).toBe(1);
});

test.each(['file', 'row'])(
  'an upload whose %s cannot be saved is refused and leaves nothing',
  async (part) => {
    let failing: string | null = part;
    const fail = () => Promise.reject(new Error('The disk is full.'));
    const app = await startTestCore({
      adaptPorts: ({ files, sql, ...ports }) => ({
        ...ports,
        files: {
          ...files,
          move: (from, to) => (failing === 'file' ? fail() : files.move(from, to)),
        },
        sql: {
          ...sql,
          run: (text, params) =>
            failing === 'row' && text.startsWith('insert into "uploads"')
              ? fail()
              : sql.run(text, params),
        },
      }),
    });
    await expect(app.send('A.JPG', await shot())).rejects.toThrow('451');
    expect(app.errors.splice(0)).toHaveLength(1);

    failing = null;
    await app.send('B.JPG', await shot());
    expect(await app.photos()).toMatchObject([{ name: 'B.JPG' }]);
    expect(storedFiles(app)).toHaveLength(1);
  },
);

test('an upload that cannot be filed holds up no other, and is tried again', async () => {
  let stuck: string | null | undefined;
  const app = await startTestCore({
    adaptPorts: ({ files, ...ports }) => ({
      ...ports,
      files: {
        ...files,
        async read(path, range) {
          if (stuck === undefined) stuck = path;
          if (path === stuck) throw new Error('The file is busy.');
          return files.read(path, range);
        },
      },
    }),
  });
  await app.send('A.JPG', await shot());
  await app.send('B.JPG', await shot(MORNING + 5000));
  expect(await app.photos()).toMatchObject([{ name: 'B.JPG' }]);
  expect(app.errors.splice(0)).toHaveLength(1);

  stuck = null;
  app.standIns.clock.advance(60_000);
  expect(await app.photos()).toMatchObject([{ name: 'A.JPG' }, { name: 'B.JPG' }]);
});
