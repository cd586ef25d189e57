import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sendShots } from '../../dev/camera/testCamera';
import { samplePath, sampleShot } from '../../dev/samples/shots';
import { scratchFolder } from '../support/cleanups';
import { list, serve, startCli } from './support/cliProcess';

test('serve reports each photo as JSON lines, beside a list, and stops on a signal', async () => {
  const dataDir = scratchFolder();
  const cli = await serve(dataDir, '--at', '-12.8,-69.3', '--announce');
  expect(Object.keys(cli.login)).toEqual(['event', 'port', 'user', 'password']);

  const takenAt = Date.parse('2026-05-01T12:12:03.450Z');
  const bytes = await sampleShot('scarlet-macaw', { takenAt, utcOffsetMin: -300 });
  await sendShots(cli.login, [{ name: 'IMG_0007.JPG', bytes }]);
  const line = (name: string) => cli.lines.find(({ event }) => event === name);
  await cli.until(() => line('analyzed') && line('spoken'));

  expect(line('first')).toEqual({ event: 'first', kind: 'lifer', scientificName: 'Ara macao' });
  expect(line('spoken')).toEqual({ event: 'spoken', text: expect.stringContaining('Macaw') });
  const [saved, analyzed] = cli.lines.filter((line) => line.photo);
  expect([saved?.event, analyzed?.event]).toEqual(['saved', 'analyzed']);
  const photo = analyzed?.photo;
  expect(photo).toMatchObject({
    name: 'IMG_0007.JPG',
    source: 'ftp',
    takenAt,
    cameraTime: '2026-05-01T07:12:03.450',
    lat: -12.8,
    lon: -69.3,
    analysisState: 'done',
    error: null,
    detections: [{ scientificName: 'Ara macao', commonName: 'Scarlet Macaw', rank: 'species' }],
  });
  expect(photo?.detections[0]?.candidates).toHaveLength(5);
  expect(bytes.equals(readFileSync(photo?.files[0]?.path ?? ''))).toBe(true);
  expect(await list(dataDir)).toEqual([photo]);

  const samePort = ['serve', '--data', scratchFolder(), '--port', String(cli.login.port)];
  const [portTaken, folderTaken] = await Promise.all([
    startCli(samePort).ended,
    startCli(['serve', '--data', dataDir, '--port', '0']).ended,
  ]);
  expect(portTaken).toEqual({ code: 1, lines: [], stderr: expect.stringContaining('not free') });
  expect(folderTaken).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already running'),
  });

  expect(await cli.stop('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
});

test('import takes paths as typed, and exits once every photo is analysed or failed', async () => {
  const home = scratchFolder();
  cpSync(samplePath('scarlet-macaw'), join(home, 'card/DCIM/macaw.jpg'));
  writeFileSync(join(home, 'card/notes.txt'), 'No photo.');
  writeFileSync(join(home, 'cut.jpg'), readFileSync(samplePath('tawny-owl')).subarray(0, 9000));

  const { code } = await startCli(['import', '--data', 'data', 'card', 'cut.jpg'], home).ended;

  expect(code).toBe(0);
  const photos = await list(join(home, 'data'));
  expect(photos.map(({ name, analysisState }) => `${name} ${analysisState}`).sort()).toEqual([
    'cut.jpg failed',
    'macaw.jpg done',
  ]);
});

test.each([
  ['fly --data data', 2, '"fly" is not a verb'],
  ['list', 2, 'with --data DIR'],
  ['list --data data --loud', 2, "'--loud'"],
  ['serve --data data --port 70000', 2, '--port needs a number'],
  ['serve --data data --port 0 --at 95,0', 2, '--at needs a latitude'],
  ['import --data data', 2, 'Name the files'],
  ['import --data data lost.jpg', 1, 'lost.jpg'],
  ['serve --data data --port 0 --pack .', 1, 'not a model pack'],
  ['list --data data', 1, 'There is no folder'],
])('"%s" exits with %i, says why and leaves nothing behind', async (command, code, reason) => {
  const home = scratchFolder();
  const ended = await startCli(command.split(' '), home).ended;
  expect(ended).toEqual({ code, lines: [], stderr: expect.stringContaining(reason) });
  expect(existsSync(join(home, 'data'))).toBe(false);
});
