import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR, MINUTE } from '@/utils/time';

import { sampleShot } from '../../dev/samples/shots';
import { scratchFolder } from '../support/cleanups';
import { MORNING } from '../support/testCore';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';

test('an older import is filed by date, and a day split three ways is merged again', async () => {
  const earlier = join(scratchFolder(), 'EARLY.JPG');
  writeFileSync(
    earlier,
    await sampleShot('mute-swan', { width: 480, takenAt: MORNING - 20 * MINUTE }),
  );
  const { page, core, shoot, standIns } = await openApp();
  await shoot();
  const picked = [{ path: earlier, name: 'EARLY.JPG', temporary: false }];
  const scan = await core.imports.scan('files', { picked });
  await core.imports.start(scan!.id, { pairs: 'jpeg', previewsOnly: false });
  await tap(page, 'strays.file');
  await seeNo(page, 'strays.offer');

  await tap(page, 'merge.accept');
  await tap(page, 'dialog.confirm');
  await see(page, 'field.tripState', 'Active · 20 min');

  standIns.clock.advance(7 * HOUR);
  await shoot();
  await core.trips.end();
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open', 'Saturday afternoon');
  await tap(page, 'trip.menu');
  expect(await shown(page, 'merge.offer').count()).toBe(0);
  await tap(page, 'tripMenu.merge');
  await tap(page, 'merge.before', 'Saturday morning');
  await tap(page, 'dialog.confirm');
  await see(page, 'trip.photoCount', '3');
  await see(page, 'trip.when', /5:40.*7\sh\s20\smin/);
  expect(await core.journal.trips({ offset: 0, limit: 9 })).toHaveLength(1);
});
