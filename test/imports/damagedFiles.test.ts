import { utimesSync } from 'node:fs';
import { join } from 'node:path';

import { DAY } from '@/utils/time';

import { MORNING, startTestCore, type TestCore } from '../support/testCore';
import { exposure, importCard, writeCard, type CardContent } from './support/cards';

const [MONDAY, TUESDAY] = [MORNING - 5 * DAY, MORNING - 4 * DAY];

/** A folder that was copied this morning, so its file times say nothing. */
function copiedFolder(content: CardContent): string {
  const folder = writeCard(content);
  for (const name of Object.keys(content)) {
    utimesSync(join(folder, name), new Date(MORNING), new Date(MORNING));
  }
  return folder;
}

async function namesByTrip(app: TestCore) {
  const photos = await app.photos();
  return (await app.core.journal.trips({ offset: 0, limit: 9 })).map(({ trip }) =>
    photos.filter(({ tripId }) => tripId === trip.id).map(({ name }) => name),
  );
}

test('a damaged file with no date lies beside its neighbour, not in a trip of its own', async () => {
  const app = await startTestCore();
  const job = await importCard(
    app,
    copiedFolder({
      '1.JPG': '',
      '2.JPG': (await exposure(MONDAY)).jpeg,
      '3.JPG': (await exposure(TUESDAY)).jpeg,
      '4.JPG': 'not a picture',
    }),
  );
  expect(await namesByTrip(app)).toEqual([
    ['3.JPG', '4.JPG'],
    ['1.JPG', '2.JPG'],
  ]);
  expect(job).toMatchObject({ tripId: job.trips[1]!.trip.id, files: { added: 2, failed: 2 } });

  await importCard(app, writeCard({ '1.JPG': (await exposure(MONDAY + 1000)).jpeg }));
  expect((await app.photos()).slice(0, 2)).toMatchObject([
    { name: '2.JPG' },
    { name: '1.JPG', analysisState: 'done' },
  ]);
});

test('a photo that was here already is a neighbour too, and with none the file is still kept', async () => {
  const app = await startTestCore();
  const { jpeg } = await exposure(MONDAY);
  await importCard(app, copiedFolder({ '1.JPG': jpeg }));
  await importCard(app, copiedFolder({ '1.JPG': jpeg, '2.JPG': '' }));
  await importCard(app, copiedFolder({ '3.JPG': 'not a picture' }));
  expect(await namesByTrip(app)).toEqual([['3.JPG'], ['1.JPG', '2.JPG']]);
});

test('File by date neither counts nor moves a damaged file with no date', async () => {
  const app = await startTestCore();
  const { id } = await app.core.trips.start();
  const card = writeCard({ '1.JPG': '', '2.JPG': (await exposure(MONDAY)).jpeg });
  utimesSync(join(card, '1.JPG'), new Date(TUESDAY), new Date(TUESDAY));
  await importCard(app, card);

  expect(await app.core.trips.strays(id)).toBe(1);
  expect(await app.core.trips.fileByDate(id)).toBe(1);
  expect(await namesByTrip(app)).toEqual([['1.JPG'], ['2.JPG']]);
});
