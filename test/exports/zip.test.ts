import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { packText, writeZip } from '@/exports/zip';

import { createNodeFiles } from '../../dev/node/files';
import { scratchFolder } from '../support/cleanups';

const ZIP = 'out/all.zip';

test('texts and files come back as they went in, and reach the disk as they are added', async () => {
  const files = createNodeFiles(scratchFolder());
  const photo = randomBytes(2 ** 21);
  await files.write('photo', photo);
  await files.write('empty', '');
  await files.write(ZIP, 'an older archive');
  const append = jest.spyOn(files, 'append');
  let read = 0;

  await writeZip(files, ZIP, async (zip) => {
    await zip.add('notes/Grünspecht.txt', packText('зелёный дятел'));
    await zip.addFile('photos/1.jpg', 'photo', (bytes) => (read += bytes));
    await zip.addFile('empty', 'empty');
  });

  const entries = unzipSync(readFileSync(files.nativePath(ZIP)));
  expect(Object.keys(entries)).toEqual(['notes/Grünspecht.txt', 'photos/1.jpg', 'empty']);
  expect(strFromU8(entries['notes/Grünspecht.txt']!)).toBe('зелёный дятел');
  expect(photo.equals(entries['photos/1.jpg']!)).toBe(true);
  expect(read).toBe(photo.length);
  const largestWrite = Math.max(...append.mock.calls.map(([, content]) => content.length));
  expect(largestWrite).toBeLessThan(photo.length / 4);
});

test('an archive holds more than 65,535 entries', async () => {
  const files = createNodeFiles(scratchFolder());
  const content = packText('x');
  await writeZip(files, ZIP, async (zip) => {
    for (let entry = 0; entry < 65_540; entry += 1) await zip.add(String(entry), content);
  });
  const last = unzipSync(readFileSync(files.nativePath(ZIP)), {
    filter: ({ name }) => name === '65539',
  });
  expect(strFromU8(last['65539']!)).toBe('x');
});

test('a failure leaves no half archive', async () => {
  const files = createNodeFiles(scratchFolder());
  await files.write('photo', randomBytes(2 ** 20));
  const writing = writeZip(files, ZIP, async (zip) => {
    await zip.addFile('1.jpg', 'photo');
    await zip.addFile('2.jpg', 'missing');
  });
  await expect(writing).rejects.toThrow('ENOENT');
  expect(await files.stat(ZIP)).toBeNull();
});
