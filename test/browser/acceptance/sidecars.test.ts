import { MINUTE } from '@/utils/time';

import { readSidecar, readZip } from '../../exports/support/readers';
import { HERON, KINGFISHER, SWAN } from '../../support/species';
import { openApp } from '../support/app';
import { see, shared, tap } from '../support/screen';

const SHOTS = [
  { name: 'IMG_0001.JPG', taxonId: KINGFISHER, mark: 'pick' },
  { name: 'IMG_0002.JPG', taxonId: HERON, mark: 'reject' },
  { name: 'IMG_0003.JPG', taxonId: SWAN, mark: 'none' },
] as const;

test('acceptance 7: a trip with picks exports one .xmp per photo, with rating, label and species', async () => {
  const { page } = await openApp({
    async before({ core, shoot, standIns }) {
      for (const { name, taxonId, mark } of SHOTS) {
        const photo = await shoot({ name, birds: [{ taxonId }] });
        await core.marks.set([{ photoId: photo.id, mark }]);
        standIns.clock.advance(MINUTE);
      }
    },
  });
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open');
  await tap(page, 'trip.export');
  await tap(page, 'export.sidecars');
  await see(page, 'sidecars.sheet', 'only beside RAW files');

  const zip = await shared(page, 'export.share');
  const sidecars = readZip(zip.path);
  expect(zip.name).toBe('2026-05-09 0600 Saturday morning sidecars.zip');
  expect(Object.keys(sidecars)).toEqual(['IMG_0001.xmp', 'IMG_0002.xmp', 'IMG_0003.xmp']);
  expect(Object.values(sidecars).map(readSidecar)).toMatchObject([
    { rating: 5, label: 'Green', keywords: ['Common Kingfisher', 'Alcedo atthis', 'Pick'] },
    { rating: -1, label: 'Red', keywords: ['Purple Heron', 'Ardea purpurea', 'Reject'] },
    { rating: 0, label: undefined, keywords: ['Mute Swan', 'Cygnus olor'] },
  ]);

  await tap(page, 'sidecars.naming.full');
  const forDarktable = readZip((await shared(page, 'export.share')).path);
  expect(forDarktable['IMG_0001.JPG.xmp']).toBe(sidecars['IMG_0001.xmp']);
});
