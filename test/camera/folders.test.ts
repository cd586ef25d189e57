import { ADAPTERS } from './support/adapters';
import { codes, hex, NEIGHBOUR, startTestServer, testWithNeighbour } from './support/testServer';

const PHOTO = Buffer.from('a photo');

describe.each(ADAPTERS)('folders and names on $name', (adapter) => {
  test.each(['PASV', 'PORT'] as const)('lists before and after it stores, by %s', async (mode) => {
    const camera = await (await startTestServer(adapter)).camera({ mode });
    expect(await camera.list()).toEqual([]);
    await camera.command('MKD DCIM');
    await camera.upload('IMG 0001.JPG', PHOTO);
    expect(await camera.list('LIST -la')).toEqual([
      'drwxr-xr-x 1 camera camera            0 May 09 06:07 DCIM',
      '-rw-r--r-- 1 camera camera            7 May 09 06:07 IMG 0001.JPG',
    ]);
    expect(await camera.list('NLST IMG 0001.JPG')).toEqual(['IMG 0001.JPG']);
    expect(await camera.list('NLST IMG 0002.JPG')).toEqual([]);
  });

  test('makes and enters folders that are only names', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    const walk = ['MKD A', 'MKD A', 'CWD A', 'CWD DCIM/100MSDCF'];
    expect(await codes(camera, ...walk)).toEqual([257, 257, 250, 250]);
    await camera.upload('DSC00001.JPG', PHOTO);
    await camera.upload('../../../../../escape.jpg', PHOTO);
    expect(await codes(camera, 'CWD DSC00001.JPG', 'CDUP')).toEqual([550, 250]);
    expect((await camera.command('PWD')).text).toMatch(/^"\/A\/DCIM" /);
    expect(await camera.list('NLST')).toEqual(['100MSDCF']);
    expect(await camera.list('NLST /')).toEqual(['A', 'escape.jpg']);
    expect(ftp.saved.map(({ name }) => name)).toEqual(['DSC00001.JPG', 'escape.jpg']);
    expect((await ftp.files.list('')).map(({ name }) => name)).toEqual(['incoming', 'saved']);
  });

  test('knows size and time across logins, and never gives or deletes the bytes', async () => {
    const ftp = await startTestServer(adapter);
    await (await ftp.camera()).upload('a.jpg', PHOTO);
    const camera = await ftp.camera();
    expect(await camera.command('SIZE /a.jpg')).toEqual({ code: 213, text: '7' });
    expect(await camera.command('MDTM a.jpg')).toEqual({ code: 213, text: '20260509060708' });
    const lines = ['RETR a.jpg', 'SIZE b.jpg', 'DELE a.jpg', 'SIZE a.jpg', 'RMD /'];
    expect(await codes(camera, ...lines)).toEqual([550, 550, 250, 550, 250]);
    expect(ftp.contents()).toEqual(hex(PHOTO));
  });

  test('renames files and folders', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    await camera.command('MKD new');
    await camera.upload('new/a.tmp', PHOTO);
    await camera.upload('newer.jpg', PHOTO);
    expect(await codes(camera, 'RNTO x', 'RNFR x', 'RNTO y')).toEqual([503, 550, 503]);
    const renames = ['RNFR new/a.tmp', 'RNTO new/a.jpg', 'RNFR new', 'RNTO old'];
    expect(await codes(camera, ...renames)).toEqual([350, 250, 350, 250]);
    expect(await codes(camera, 'SIZE old/a.jpg', 'SIZE new/a.tmp', 'SIZE newer.jpg')).toEqual([
      213, 550, 213,
    ]);
    expect(ftp.saved.map(({ name }) => name)).toEqual(['a.jpg', 'newer.jpg']);
  });

  test('keeps odd names as text', async () => {
    const ftp = await startTestServer(adapter);
    const camera = await ftp.camera();
    expect((await camera.command('MKD say "hi"\x00')).text).toBe('"/say ""hi""\ufffd" created.');
    await camera.upload("Grünfink 鷺 '; $(x) %s.jpg", PHOTO);
    expect(ftp.saved[0]?.name).toBe("Grünfink 鷺 '; $(x) %s.jpg");
    expect(await codes(camera, `CWD ${'x'.repeat(1000)}`, `CWD ${'x'.repeat(99)}`)).toEqual([
      250, 550,
    ]);
  });

  test('remembers only the latest names', async () => {
    const camera = await (await startTestServer(adapter, { names: 2 })).camera();
    for (const name of ['a', 'b', 'a', 'c']) await camera.upload(name, PHOTO);
    expect(await camera.list('NLST')).toEqual(['a', 'c']);
  });

  testWithNeighbour("one body's names do not look taken to another", async () => {
    const ftp = await startTestServer(adapter);
    await (await ftp.camera()).upload('IMG_0001.JPG', PHOTO);
    const second = await ftp.camera({ from: NEIGHBOUR });
    expect((await second.command('SIZE IMG_0001.JPG')).code).toBe(550);
    expect(await second.list()).toEqual([]);
  });
});
