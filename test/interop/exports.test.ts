import { execFile } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { packText, writeZip } from '@/exports/zip';
import { MINUTE, SECOND } from '@/utils/time';

import { createNodeFiles } from '../../dev/node/files';
import { scratchFolder } from '../support/cleanups';
import { HERON, KINGFISHER } from '../support/species';
import { startTestCore } from '../support/testCore';

const run = promisify(execFile);
const HIDE = { lat: -33.912345, lon: 18.412345 };

const readTags = async (...args: string[]): Promise<unknown> =>
  JSON.parse((await run('exiftool', ['-json', '-n', ...args])).stdout);

test('unzip unpacks the sidecars, xmllint accepts them and ExifTool reads them', async () => {
  const { core, shoot, dataDir } = await startTestCore();
  const pick = await shoot({ name: 'IMG_0001.JPG', birds: [{ taxonId: KINGFISHER }] });
  const reject = await shoot({ name: 'IMG_0002.JPG', birds: [{ taxonId: HERON }] });
  await core.marks.set([
    { photoId: pick.id, mark: 'pick' },
    { photoId: reject.id, mark: 'reject' },
  ]);

  const folder = scratchFolder();
  const zip = await core.exports.sidecars(pick.tripId, 'base');
  await run('unzip', ['-q', join(dataDir, zip.path), '-d', folder]);
  const sidecars = ['IMG_0001.xmp', 'IMG_0002.xmp'].map((name) => join(folder, name));
  expect((await run('xmllint', ['--noout', ...sidecars])).stderr).toBe('');
  expect(await readTags(...sidecars)).toMatchObject([
    {
      ...{ Rating: 5, Label: 'Green', Pick: 1, Good: true, PickLabel: 3 },
      Subject: ['Common Kingfisher', 'Alcedo atthis', 'Pick'],
      HierarchicalSubject: expect.arrayContaining(['Birds|Scientific names|Alcedo atthis']),
    },
    { Rating: -1, Label: 'Red', Subject: ['Purple Heron', 'Ardea purpurea', 'Reject'] },
  ]);
});

test('unzip finds every entry of a Zip64 archive', async () => {
  const files = createNodeFiles(scratchFolder());
  const content = packText('sidecar');
  await writeZip(files, 'many.zip', async (add) => {
    for (let entry = 0; entry < 70_000; entry += 1) await add(`${entry}.xmp`, content);
  });
  const last = await run('unzip', ['-p', files.nativePath('many.zip'), '69999.xmp']);
  expect(last).toEqual({ stdout: 'sidecar', stderr: '' });
});

test('ExifTool geotags from the track: on a walk, in a hide, and the last photo', async () => {
  const { core, shoot, idle, standIns, dataDir } = await startTestCore();
  const { clock, location } = standIns;
  const { id } = await core.trips.start();
  await core.trips.rename(id, 'Rondevlei <hide> & "vlei"');
  await idle();
  const folder = scratchFolder();
  const truths: object[] = [];

  async function shootAfter(ms: number): Promise<string> {
    clock.advance(ms);
    const { lat, lon } = location.status().position!;
    const photo = await shoot({ utcOffsetMin: 120 });
    copyFileSync(join(dataDir, photo.filePath), join(folder, photo.name));
    truths.push({ GPSLatitude: expect.closeTo(lat, 4), GPSLongitude: expect.closeTo(lon, 4) });
    return join(folder, photo.name);
  }

  location.walk([{ ...HIDE, lat: HIDE.lat + 0.003 }, HIDE]);
  const photos = [await shootAfter(100 * SECOND)];
  clock.advance(20 * SECOND);
  location.setPosition(HIDE);
  photos.push(await shootAfter(45 * MINUTE), await shootAfter(46 * MINUTE));
  location.walk([HIDE, { ...HIDE, lon: 18.5 }]);
  clock.advance(30 * MINUTE);
  await idle();

  const track = join(dataDir, (await core.exports.track(id, { stopAtLastPhoto: true }))!.path);
  expect((await run('xmllint', ['--noout', track])).stderr).toBe('');
  await run('exiftool', ['-geotag', track, '-geotime<${DateTimeOriginal}+02:00', ...photos]);
  expect(await readTags('-Composite:all', ...photos)).toMatchObject(truths);
});
