import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { Photo } from '@/types/photo';
import { DAY, MINUTE } from '@/utils/time';

import { MORNING, startTestCore, type TestCore } from '../support/testCore';
import {
  exposure,
  importCard,
  JPEG_WIDTH,
  PREVIEW_WIDTH,
  scanCard,
  storedFiles,
  writeCard,
} from './support/cards';

const namesOf = (photo: Photo) => photo.files.map((file) => file.name).sort();
const bytesAt = ({ dataDir }: TestCore, path: string) => readFileSync(join(dataDir, path));

/** Every stored file is one that a photo names, and the other way round. */
async function expectNoLitter(app: TestCore) {
  const named = (await app.photos()).flatMap(({ filePath, picturePath, files }) => [
    filePath,
    picturePath ?? filePath,
    ...files.map((file) => file.path),
  ]);
  const stored = storedFiles(app).map((path) => join('photos', path));
  expect(new Set(stored)).toEqual(new Set(named.map((path) => join(path))));
}

const WAYS = {
  FTP: (app: TestCore, name: string, bytes: Buffer) => app.send(name, bytes),
  import: (app: TestCore, name: string, bytes: Buffer) =>
    importCard(app, writeCard({ [name]: bytes })),
};
const NAMES = { jpeg: 'A.JPG', raw: 'A.NEF' };

describe.each([
  ['analysed', {}],
  ['still waiting', { packDir: undefined }],
])('with the first file %s', (_, options) => {
  test.each([
    ['jpeg', 'FTP', 'raw', 'import'],
    ['raw', 'FTP', 'jpeg', 'import'],
    ['raw', 'import', 'jpeg', 'FTP'],
    ['jpeg', 'import', 'raw', 'FTP'],
    ['jpeg', 'import', 'raw', 'import'],
    ['raw', 'import', 'jpeg', 'import'],
    ['jpeg', 'FTP', 'raw', 'FTP'],
    ['raw', 'FTP', 'jpeg', 'FTP'],
  ] as const)(
    '%s by %s, then %s by %s, is one photo that keeps its mark',
    async (one, way, other, otherWay) => {
      const app = await startTestCore(options);
      const files = await exposure(MORNING - DAY);
      await WAYS[way](app, NAMES[one], files[one]);
      const { id, tripId, source, detections } = (await app.photos())[0]!;
      await app.core.marks.set([{ photoId: id, mark: 'pick' }]);

      await WAYS[otherWay](app, NAMES[other], files[other]);
      const photos = await app.photos();
      expect(photos).toMatchObject([{ id, tripId, source, detections, mark: 'pick' }]);
      expect(photos.map(namesOf)).toEqual([['A.JPG', 'A.NEF']]);
      await expectNoLitter(app);
    },
  );
});

async function mixedCard() {
  const [a, b, c, d, e, f] = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((n) => exposure(MORNING + n * MINUTE)),
  );
  return writeCard({
    'A.JPG': a!.jpeg,
    'A.NEF': a!.raw,
    'B.JPG': b!.jpeg,
    'C.NEF': c!.raw,
    'jpeg/d.jpg': d!.jpeg,
    'raw/D.NEF': d!.raw,
    // Two shots that only share a name.
    'E.JPG': e!.jpeg,
    'E.NEF': f!.raw,
  });
}

test.each([
  ['raw', 'A.NEF B.JPG C.NEF D.NEF E.JPG E.NEF', PREVIEW_WIDTH],
  ['jpeg', 'A.JPG B.JPG C.NEF d.jpg E.JPG E.NEF', JPEG_WIDTH],
  ['both', 'A.JPG,A.NEF B.JPG C.NEF D.NEF,d.jpg E.JPG E.NEF', JPEG_WIDTH],
] as const)('choosing %s drops no shot', async (pairs, kept, width) => {
  const app = await startTestCore();
  const card = await mixedCard();
  expect(await scanCard(app, card)).toMatchObject({ files: 8, pairs: 3, pairedWith: 'jpeg' });

  const { done, total } = await importCard(app, card, { pairs });
  const photos = await app.photos();
  expect(photos.map(namesOf).join(' ')).toBe(kept);
  expect(photos[0]?.width).toBe(width);
  expect([done, total]).toEqual(pairs === 'both' ? [8, 8] : [6, 6]);
  await expectNoLitter(app);
});

test('where the chosen half is damaged, the other is taken', async () => {
  const app = await startTestCore();
  const { jpeg, raw } = await exposure();
  const card = writeCard({ 'A.JPG': jpeg, 'A.NEF': raw.subarray(0, -100) });
  const { failures } = await importCard(app, card, { pairs: 'raw' });
  expect(failures).toMatchObject([{ error: 'truncated' }]);
  expect(await app.photos()).toMatchObject([{ name: 'A.JPG', analysisState: 'done' }]);
  await expectNoLitter(app);
});

test.each([
  ['both', false],
  ['both', true],
  ['raw', false],
  ['raw', true],
  ['jpeg', false],
] as const)(
  'the size stated for %s, previews only %s, is what gets stored',
  async (pairs, previewsOnly) => {
    const app = await startTestCore();
    const { jpeg, raw } = await exposure();
    const card = writeCard({ 'A.JPG': jpeg, 'A.NEF': raw });
    const options = { pairs, previewsOnly };
    const estimate = await app.core.imports.estimate((await scanCard(app, card)).id, options);
    await importCard(app, card, options);
    const stored = storedFiles(app).reduce(
      (sum, path) => sum + bytesAt(app, join('photos', path)).length,
      0,
    );
    expect(estimate!.bytes / stored).toBeCloseTo(1, 1);
  },
);

test('previews only keeps no RAW, and a full import later brings it', async () => {
  const app = await startTestCore();
  const [lone, pair] = [await exposure(), await exposure(MORNING + MINUTE)];
  const card = writeCard({ 'A.NEF': lone.raw, 'B.NEF': pair.raw, 'B.JPG': pair.jpeg });
  await importCard(app, card, { previewsOnly: true });
  const before = await app.photos();
  expect(before.map(namesOf)).toEqual([[], ['B.JPG']]);
  expect(before[0]).toMatchObject({ name: 'A.NEF', analysisState: 'done', width: PREVIEW_WIDTH });
  await expectNoLitter(app);
  expect((await importCard(app, card, { previewsOnly: true })).files.duplicate).toBe(3);

  expect((await importCard(app, card)).files).toMatchObject({ added: 0, joined: 2, duplicate: 1 });
  const after = await app.photos();
  expect(after).toMatchObject(before.map(({ id, name, detections }) => ({ id, name, detections })));
  expect(after.map(namesOf)).toEqual([['A.NEF'], ['B.JPG', 'B.NEF']]);
  expect(after.map(({ filePath }) => bytesAt(app, filePath))).toEqual([lone.raw, pair.jpeg]);
  await expectNoLitter(app);
});

test('an import brings back the files that a photo has lost', async () => {
  const app = await startTestCore();
  const { jpeg, raw } = await exposure();
  const card = writeCard({ 'A.JPG': jpeg, 'A.NEF': raw });
  await importCard(app, card);
  const { id, detections } = (await app.photos())[0]!;
  rmSync(join(app.dataDir, 'photos'), { recursive: true });

  await importCard(app, card);
  const photos = await app.photos();
  expect(photos).toMatchObject([{ id, detections }]);
  expect(bytesAt(app, photos[0]!.picturePath!)).toEqual(jpeg);
  expect(photos.map(namesOf)).toEqual([['A.JPG', 'A.NEF']]);
  await expectNoLitter(app);
});
