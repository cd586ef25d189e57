import { FULL_SIZE, sampleShot } from '../../../dev/samples/shots';
import { MORNING } from '../../support/testCore';
import { openApp } from '../support/app';
import { see, shown, tap } from '../support/screen';

test('acceptance 2: a 24 MP shot sent by FTP is in the feed within 5 s, named and scored', async () => {
  const jpeg = await sampleShot('scarlet-macaw', { ...FULL_SIZE, takenAt: MORNING });
  const { page, send, photos, core } = await openApp({ fixedAnalyzer: false });
  await tap(page, 'field.startTrip');
  await see(page, 'field.endTrip');

  await send('IMG_0001.JPG', jpeg);
  await shown(page, 'feed.name', 'Scarlet Macaw').waitFor({ timeout: 5000 });

  const [photo] = await photos();
  expect(photo).toMatchObject({ ...FULL_SIZE, tripId: (await core.trips.open())?.id });
  const bird = photo?.detections[0];
  expect(bird).toMatchObject({
    scientificName: 'Ara macao',
    inFlight: false,
    score: expect.any(Number),
  });
  expect(await shown(page, 'feed.score').innerText()).toBe(String(bird?.score));
});
