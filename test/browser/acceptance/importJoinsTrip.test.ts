import { join } from 'node:path';

import { sampleShot } from '../../../dev/samples/shots';
import { writeCard } from '../../imports/support/cards';
import { openApp } from '../support/app';
import { pick, see, seeNo, shown, tap } from '../support/screen';

const at = (time: string) => Date.parse(`2026-05-09T${time}Z`);

test('acceptance 9: files dated 11:20 join the trip that ran from 10:00 to 11:00', async () => {
  const { page, core, photos } = await openApp({
    clock: { frozenAt: at('10:00'), zone: 'UTC' },
    async before({ core: { trips }, standIns: { clock } }) {
      await trips.start();
      clock.set(at('11:00'));
      await trips.end();
      clock.set(at('19:00'));
    },
  });
  const files = {
    'IMG_0001.JPG': await sampleShot('common-kingfisher', { width: 480, takenAt: at('11:20:00') }),
    'IMG_0002.JPG': await sampleShot('purple-heron', { width: 480, takenAt: at('11:20:30') }),
  };
  const folder = writeCard(files);

  await tap(page, 'tab.Journal');
  await tap(page, 'journal.import');
  await pick(
    page,
    'import.files',
    Object.keys(files).map((name) => join(folder, name)),
  );
  await see(page, 'import.count', '2 files');
  await see(page, 'import.destination', 'These photos join “Saturday morning”');
  await tap(page, 'import.start');
  await see(page, 'import.headline', '2 photos added');
  await tap(page, 'import.finish', 'Open trip');
  await tap(page, 'trip.tab.photos');
  await shown(page, 'grid.tile').nth(1).waitFor();

  await tap(page, 'header.back');
  await seeNo(page, 'import.brief');
  await see(page, 'journal.counts', '2 photos');
  const journal = await core.journal.trips({ offset: 0, limit: 9 });
  expect(journal).toMatchObject([{ trip: { startedAt: at('10:00'), endedAt: at('11:00') } }]);
  const inTrip = { tripId: journal[0]?.trip.id, source: 'files', analysisState: 'done' };
  expect(await photos()).toMatchObject([inTrip, inTrip]);
});
