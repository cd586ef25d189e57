import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '../support/cleanups';
import type { Platform } from './doubles/system';
import { openPhone, PLATFORMS } from './openPhone';

async function open(platform: Platform) {
  const { phone, ports } = await openPhone(platform);
  const { phonePickers: pickers } = await import('@/phone/pickers');
  return { phone, files: ports.files, pickers };
}

function fileIn(folder: string, name: string): string {
  writeFileSync(join(folder, name), `inside ${name}`);
  return join(folder, name);
}

describe.each(PLATFORMS)('%s', (platform) => {
  test('cancelling or refusing gives nothing', async () => {
    const { phone, pickers } = await open(platform);
    phone.pickers.permission.answer = 'denied';
    expect([await pickers.folder(), await pickers.document()]).toEqual([null, null]);
    expect([await pickers.photoFiles(), await pickers.libraryPhotos()]).toEqual([[], []]);
    expect(await pickers.library?.albums()).toBeNull();
    expect(await pickers.library?.photos({ from: 0, to: 1 })).toBeNull();
  });

  test('a folder on a card has its own name and is never marked for removal', async () => {
    const { phone, files, pickers } = await open(platform);
    mkdirSync((phone.fileSystem.picked = join(phone.card, 'DCIM')));
    fileIn(phone.fileSystem.picked, 'IMG_1.CR3');
    const folder = await pickers.folder();
    expect(folder).toMatchObject({ name: 'DCIM', temporary: false });
    expect(await files.list(folder!.path)).toMatchObject([{ name: 'IMG_1.CR3' }]);
  });

  test.each(['photoFiles', 'libraryPhotos'] as const)(
    '%s keeps the name, and removing its copy spares the original',
    async (picker) => {
      const { phone, files, pickers } = await open(platform);
      phone.pickers.state.chosen = [fileIn(phone.card, 'IMG_1.HIF')];
      const [picked] = await pickers[picker]();
      expect(picked?.name).toBe('IMG_1.HIF');
      expect(await files.readText(picked!.path)).toBe('inside IMG_1.HIF');
      if (picked?.temporary) await files.remove(picked.path);
      expect([readdirSync(phone.card), readdirSync(phone.cache)]).toEqual([['IMG_1.HIF'], []]);
    },
  );

  test('the library gives the photos of an album or a day, in place', async () => {
    const { phone, files, pickers } = await open(platform);
    const folder = scratchFolder();
    const item = (name: string, album: string, creationTime: number, mediaType = 'image') => ({
      path: fileIn(folder, name),
      album,
      creationTime,
      mediaType,
    });
    phone.pickers.state.library = [
      item('a.jpg', 'Marsh', 100),
      item('b.jpg', 'Marsh', 200),
      item('c.jpg', 'Garden', 300),
      item('d.mov', 'Clips', 250, 'video'),
    ];
    const library = pickers.library!;
    expect(await library.albums()).toEqual([
      { id: 'Marsh', title: 'Marsh', count: 2 },
      { id: 'Garden', title: 'Garden', count: 1 },
    ]);
    const day = await library.photos({ from: 200, to: 299 });
    expect(day).toMatchObject({ picked: [{ name: 'b.jpg', temporary: false }], unavailable: [] });
    expect(await files.readText(day!.picked[0]!.path)).toBe('inside b.jpg');

    rmSync(join(folder, 'a.jpg'));
    expect(await library.photos({ albumId: 'Marsh' })).toMatchObject({
      picked: [{ name: 'b.jpg' }],
      unavailable: ['a.jpg'],
    });
  });

  test('shares take turns, and other apps see the wanted name', async () => {
    const { phone, files } = await open(platform);
    const { share } = await import('@/phone/share');
    const { uriOf } = await import('@/phone/storage');
    await files.write('exports/1', 'track');
    await Promise.all([
      share({ uri: uriOf('exports/1'), name: 'Cley [9/5] 100%.gpx', mimeType: 'text/xml' }),
      // On iOS a captured view comes as a bare path.
      share({ uri: fileIn(phone.cache, 'view'), name: 'Card.png', mimeType: 'image/png' }),
    ]);
    expect(phone.pickers.state.shared).toEqual([
      { name: 'Cley [9-5] 100%.gpx', mimeType: 'text/xml', text: 'track' },
      { name: 'Card.png', mimeType: 'image/png', text: 'inside view' },
    ]);
  });
});
