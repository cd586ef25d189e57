import { mkdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { RIGS } from './rigs';

const MD5_OF_ABC = '900150983cd24fb0d6963f7d28e17f72';

describe.each(RIGS)('files on $name', ({ open }) => {
  test('writing makes folders, and a range is read up to the end', async () => {
    const { files } = (await open()).ports;
    await files.write('a/b/file', 'old and longer');
    await files.write('a/b/file', Uint8Array.of(1, 2));
    await files.append('a/b/file', Uint8Array.of(9, 3, 4, 9).subarray(1, 3));
    const read = async (offset: number) => [
      ...(await files.read('a/b/file', { offset, length: 3 })),
    ];
    expect([await read(0), await read(2), await read(7)]).toEqual([[1, 2, 3], [3, 4], []]);

    await files.append('c/text', '');
    expect(await files.stat('c/text')).toMatchObject({ size: 0, isFolder: false });
    await files.append('c/text', 'Rüppell’s 🦅');
    expect(await files.readText('c/text')).toBe('Rüppell’s 🦅');
    expect(await files.freeBytes()).toBeGreaterThan(0);
  });

  test('any name stays as it is', async () => {
    const { files } = (await open()).ports;
    const letters = fc.constantFrom(...'aZ1 %#?[]|^&+:\'"é鳥', '%20');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: letters, minLength: 1 }), async (name) => {
        const path = `names/${name}`;
        await files.write(path, name);
        expect(await files.list('names')).toMatchObject([{ name, path }]);
        expect(readFileSync(files.nativePath(path), 'utf8')).toBe(name);
        expect(await files.readText(files.nativePath(path))).toBe(name);
        await files.remove('names');
      }),
      { numRuns: 30 },
    );
  });

  test('a listing is in name order, and its paths can be handed back', async () => {
    const { files } = (await open()).ports;
    await files.write('top/b/inner', 'x');
    await files.write('top/a', 'abc');
    const listed = await files.list('top');
    expect(listed).toMatchObject([
      { name: 'a', path: 'top/a', isFolder: false, size: 3 },
      { name: 'b', path: 'top/b', isFolder: true, size: 0 },
    ]);
    expect(await Promise.all(listed.map(({ path }) => files.stat(path)))).toEqual(listed);
    expect(await files.list('')).toContainEqual(await files.stat('top'));
  });

  test('copy and move replace their target', async () => {
    const { files } = (await open()).ports;
    await files.write('source', 'abc');
    await files.write('copy', 'old');
    await files.write('deep/moved', 'old');
    await files.copy('source', 'copy');
    await files.move('source', 'deep/moved');
    await files.move('deep', 'other/place');
    await files.move('copy', 'copy');
    expect(await files.stat('source')).toBeNull();
    expect(await files.md5('copy')).toBe(MD5_OF_ABC);
    expect(await files.md5('other/place/moved')).toBe(MD5_OF_ABC);
  });

  test('a missing file is an error that costs no other file', async () => {
    const { files } = (await open()).ports;
    await files.write('kept', 'abc');
    const attempts = await Promise.allSettled([
      files.read('gone', { offset: 0, length: 1 }),
      files.readText('gone'),
      files.md5('gone'),
      files.list('gone'),
      files.copy('gone', 'kept'),
      files.move('gone', 'kept'),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual(Array(6).fill('rejected'));
    await files.remove('gone');
    expect(await files.stat('kept/below')).toBeNull();
    expect(await files.readText('kept')).toBe('abc');
  });

  test('a picked card is walked and read in place, until it is pulled out', async () => {
    const { ports, card } = await open();
    const { files } = ports;
    const onCard = join(card.folder, 'DCIM', 'IMG [1] 50%.JPG');
    mkdirSync(join(card.folder, 'DCIM'));
    writeFileSync(onCard, 'abc');
    utimesSync(onCard, 1_778_306_400, 1_778_306_400);

    expect(await files.stat(card.picked)).toMatchObject({ isFolder: true });
    const [folder] = await files.list(card.picked);
    expect(folder).toMatchObject({ name: 'DCIM', isFolder: true });
    const [photo] = await files.list(folder!.path);
    expect(photo).toMatchObject({
      name: 'IMG [1] 50%.JPG',
      size: 3,
      modifiedAt: 1_778_306_400_000,
    });
    expect(await files.stat(photo!.path)).toEqual(photo);
    expect([...(await files.read(photo!.path, { offset: 2, length: 1 }))]).toEqual([99]);
    expect(await files.md5(photo!.path)).toBe(MD5_OF_ABC);
    await files.copy(photo!.path, 'photos/1');
    expect(await files.readText('photos/1')).toBe('abc');

    rmSync(card.folder, { recursive: true });
    expect(await files.stat(photo!.path)).toBeNull();
    await expect(files.list(card.picked)).rejects.toBeDefined();
  });
});
