import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY, MINUTE } from '@/utils/time';

import { startCli } from '../dev/support/cliProcess';
import { filesUnder } from '../imports/support/cards';
import { scratchFolder } from '../support/cleanups';
import { KINGFISHER, SWAN } from '../support/species';
import { MORNING, startTestCore } from '../support/testCore';
import { readCsv, readSidecar } from './support/readers';

const FIRST = '2026-05-09 0600 .._Hide_ east';
const SECOND = '2026-05-10 0600 Sunday morning';

test('export writes a folder for each trip, and again replaces only what it wrote', async () => {
  const { core, shoot, idle, standIns, dataDir } = await startTestCore();
  const trip = await core.trips.start();
  await core.trips.rename(trip.id, '../Hide: east');
  await idle();
  const photo = await shoot({ name: 'A.JPG', birds: [{ taxonId: KINGFISHER }] });
  await shoot({ name: 'B.JPG', takenAt: MORNING + MINUTE });
  await core.trips.end();
  await core.settings.update({ locationOn: false });
  standIns.clock.set(MORNING + DAY);
  await shoot({ name: 'C.JPG', birds: [{ taxonId: SWAN }] });

  const out = join(scratchFolder(), 'out');
  const read = (...path: string[]) => readFileSync(join(out, ...path), 'utf8');
  const run = () => startCli<object>(['export', '--data', dataDir, '--to', out]).ended;
  expect(await run()).toMatchObject({
    code: 0,
    lines: [
      { event: 'exported', tripId: trip.id, folder: join(out, FIRST), sidecars: 2, kept: [] },
      { sidecars: 1, checklist: join(out, SECOND, 'checklist.csv'), track: null },
    ],
    stderr: expect.stringContaining('no route was recorded'),
  });
  expect(filesUnder(out)).toEqual([
    ...['A.xmp', 'B.xmp', 'checklist.csv', 'track.gpx'].map((name) => join(FIRST, name)),
    ...['C.xmp', 'checklist.csv'].map((name) => join(SECOND, name)),
  ]);
  expect(readCsv(read(SECOND, 'checklist.csv'))[0]?.slice(5, 8)).toEqual([SECOND, '', '']);

  const edited = read(FIRST, 'B.xmp').replace('Rating="0"', 'Rating="4"');
  writeFileSync(join(out, FIRST, 'B.xmp'), edited);
  writeFileSync(join(out, SECOND, 'D.xmp'), 'from a RAW editor');
  await shoot({ name: 'D.JPG' });
  await core.marks.set([{ photoId: photo.id, mark: 'pick' }]);

  expect(await run()).toMatchObject({
    code: 0,
    lines: [{ kept: [join(out, FIRST, 'B.xmp')] }, { kept: [join(out, SECOND, 'D.xmp')] }],
  });
  expect(readSidecar(read(FIRST, 'A.xmp')).rating).toBe(5);
  expect([read(FIRST, 'B.xmp'), read(SECOND, 'D.xmp')]).toEqual([edited, 'from a RAW editor']);
});
