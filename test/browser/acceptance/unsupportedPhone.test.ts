import { readFile } from 'node:fs/promises';

import { sampleShot } from '../../../dev/samples/shots';
import { MORNING } from '../../support/testCore';
import { openApp } from '../support/app';
import { see, shown, tap } from '../support/screen';

test('acceptance 11: an older phone stores a camera photo in the trip, with no score', async () => {
  const { page, core, ports, send, photos, fileHost } = await openApp({
    phone: { canAnalyze: false },
    fixedAnalyzer: false,
    packReady: false,
    onboarded: false,
  });
  await see(page, 'models.unsupported', 'Analysis is unavailable');
  expect(await shown(page, 'models.download').count()).toBe(0);
  await tap(page, 'onboarding.continue');
  await tap(page, 'field.startTrip');
  await see(page, 'field.endTrip');

  const jpeg = await sampleShot('common-kingfisher', { takenAt: MORNING });
  await send('IMG_0001.JPG', jpeg);

  await see(page, 'feed.row', 'Saved without a score');
  expect(await shown(page, 'feed.score', /\d/).count()).toBe(0);
  expect(await shown(page, 'field.waiting').count()).toBe(0);
  const [photo] = await photos();
  expect(photo).toMatchObject({
    tripId: (await core.trips.open())?.id,
    analysisState: 'unsupported',
    detections: [],
  });
  expect(jpeg.equals(await readFile(ports.files.nativePath(photo?.filePath ?? '')))).toBe(true);
  expect(fileHost.requests).toEqual([]);
});
