import { join } from 'node:path';

import { nameSidecars, sidecarFolders } from '@/exports/sidecarFolders';
import { tripSidecars } from '@/exports/sidecars';
import { ANY_BIRD_ID } from '@/types/taxon';

import { openLibrary } from '../firsts/support/openLibrary';
import { exposure, filesUnder, importCard, writeCard } from '../imports/support/cards';
import { GENUS_ARDEA, HERON, KINGFISHER, SWAN } from '../support/species';
import { relaunch, startTestCore } from '../support/testCore';
import { readSidecar, readZip } from './support/readers';

test('a sidecar has the mark, or the camera’s stars, and each bird that stands', async () => {
  const library = await openLibrary();
  const at = { tripId: 'a', lat: 52.2468, lon: 1.6191 };
  const kingfisher = { taxonId: KINGFISHER };
  await library.arrive({ ...at, mark: 'pick', stars: 1 }, kingfisher, kingfisher);
  await library.arrive({ ...at, mark: 'flag' }, kingfisher, { taxonId: GENUS_ARDEA });
  await library.arrive({ ...at, mark: 'reject' }, { taxonId: SWAN });
  await library.arrive({ ...at, stars: 4 }, { taxonId: ANY_BIRD_ID });
  await library.arrive(at, { taxonId: HERON, confidence: 0.49 });
  await library.arrive(at);
  await library.arrive({ tripId: 'b' }, kingfisher);
  await library.firsts.dismiss(SWAN);

  const { sidecars } = await tripSidecars(library.db, 'a', 'base');
  const names = ['Common Kingfisher', 'Alcedo atthis'];
  expect(sidecars.map(({ text }) => readSidecar(text))).toMatchObject([
    {
      rating: 5,
      label: 'Green',
      keywords: [...names, 'Pick'],
      paths: [
        'Birds|Coraciiformes|Alcedinidae|Common Kingfisher',
        'Birds|Scientific names|Alcedo atthis',
        'Pinfeather|Pick',
      ],
    },
    { rating: 3, label: 'Yellow', keywords: [...names, 'Ardea sp.', 'Ardea', 'Flag'] },
    { rating: -1, label: 'Red', keywords: ['Reject'] },
    { rating: 4, label: undefined, paths: ['Birds|Bird sp.', 'Birds|Scientific names|Aves'] },
    { rating: 0, label: undefined, keywords: ['Bird sp.', 'Aves'] },
    { rating: 0, label: undefined, keywords: [] },
  ]);
  expect(sidecars[0]?.text).not.toMatch(/52\.2|GPS/);
});

test('a pair shares a sidecar or has one for each file, and no zip outlives the next', async () => {
  const app = await startTestCore();
  const { jpeg, raw } = await exposure();
  await importCard(app, writeCard({ 'dsc_0001.jpg': jpeg, 'DSC_0001.NEF': raw }));
  const tripId = (await app.photos())[0]!.tripId;
  const kept = () => filesUnder(join(app.dataDir, 'exports'));

  const shared = await app.core.exports.sidecars(tripId, 'base');
  expect(shared).toMatchObject({ name: '2026-05-09 0600 Saturday morning sidecars.zip' });
  expect(Object.keys(readZip(join(app.dataDir, shared.path)))).toEqual(['DSC_0001.xmp']);

  const apart = await app.core.exports.sidecars(tripId, 'full');
  expect(Object.keys(readZip(join(app.dataDir, apart.path)))).toEqual([
    'DSC_0001.NEF.xmp',
    'dsc_0001.jpg.xmp',
  ]);
  expect(kept()).toHaveLength(1);
  await (await relaunch(app)).close();
  expect(kept()).toEqual([]);
});

describe('names that clash', () => {
  /** A shot is "name", "name model" or "name model serial". */
  function foldersOf(...shots: string[]) {
    const photos = shots.map((shot) => {
      const [name = '', cameraModel = null, cameraSerial = null] = shot.split(' ');
      return nameSidecars({ name, fileNames: [], cameraModel, cameraSerial }, 'base');
    });
    const folders = [...sidecarFolders(photos)];
    return folders.map(([folder, held]) => `${folder}: ${held.map((photo) => photo.number)}`);
  }

  test('without a clash there is no folder', () => {
    expect(foldersOf('2 R5', '1 R7')).toEqual([': 2,1']);
  });

  test('each body gets a folder, also when only letter case or extension differs', () => {
    expect(foldersOf('a.CR3 R5', 'A.JPG R7', 'b R5')).toEqual(['R5: a,b', 'R7: A']);
    expect(foldersOf('1 R5 11', '1 R5 22')).toEqual(['R5 11: 1', 'R5 22: 1']);
    expect(foldersOf(...'112233')).toEqual(['Camera: 1,2,3', 'Camera (2): 1,2,3']);
  });

  test('a counter that starts again starts a folder, as it did on the card', () => {
    expect(foldersOf(...'8912789127')).toEqual([
      'Camera: 8,9',
      'Camera (2): 1,2,7,8,9',
      'Camera (3): 1,2,7',
    ]);
  });

  test('names in no order take no more folders than they need', () => {
    expect(foldersOf(...'zyxwz')).toEqual(['Camera: z', 'Camera (2): y,z,x,w']);
  });
});
