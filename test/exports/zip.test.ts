import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { packText, writeZip } from '@/exports/zip';

import { createNodeFiles } from '../../dev/node/files';
import { scratchFolder } from '../support/cleanups';
import { readZip } from './support/readers';

const ZIP = 'out/all.zip';

const noise = () => randomBytes(50_000).toString('base64');

test('entries come back as they went in, and reach the disk as they are added', async () => {
  const files = createNodeFiles(scratchFolder());
  const text = noise();
  const content = packText(text);
  await files.write(ZIP, 'an older archive');
  const append = jest.spyOn(files, 'append');

  await writeZip(files, ZIP, async (add) => {
    await add('notes/Grünspecht.txt', packText('зелёный дятел'));
    for (let entry = 0; entry < 40; entry += 1) await add(`${entry}.txt`, content);
  });

  const entries = readZip(files.nativePath(ZIP));
  expect(Object.keys(entries)).toHaveLength(41);
  expect(entries).toMatchObject({ 'notes/Grünspecht.txt': 'зелёный дятел', '39.txt': text });
  const largestWrite = Math.max(...append.mock.calls.map(([, bytes]) => bytes.length));
  expect(largestWrite).toBeLessThan((await files.stat(ZIP))!.size / 4);
});

test('an archive holds more than 65,535 entries', async () => {
  const files = createNodeFiles(scratchFolder());
  const content = packText('x');
  await writeZip(files, ZIP, async (add) => {
    for (let entry = 0; entry < 65_540; entry += 1) await add(String(entry), content);
  });
  const last = unzipSync(readFileSync(files.nativePath(ZIP)), {
    filter: ({ name }) => name === '65539',
  });
  expect(strFromU8(last['65539']!)).toBe('x');
});

test('a full disk leaves no half archive', async () => {
  const files = createNodeFiles(scratchFolder());
  const { append } = files;
  jest.spyOn(files, 'append').mockImplementationOnce(append).mockRejectedValue(new Error('ENOSPC'));
  const content = packText(noise());
  const writing = writeZip(files, ZIP, async (add) => {
    for (let entry = 0; entry < 40; entry += 1) await add(`${entry}.txt`, content);
  });
  await expect(writing).rejects.toThrow('ENOSPC');
  expect(await files.stat(ZIP)).toBeNull();
});
