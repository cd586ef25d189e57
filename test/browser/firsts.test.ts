import { DAY } from '@/utils/time';

import { HERON, KINGFISHER } from '../support/species';
import { openApp } from './support/app';
import { see, seeNo, tap } from './support/screen';

test('a later sighting of a dismissed species offers Reopen', async () => {
  const { page, core } = await openApp({
    async before({ core, shoot, standIns }) {
      await shoot({ birds: [{ taxonId: HERON }] });
      await core.firsts.dismiss(HERON);
      await core.trips.end();
      await standIns.clock.advance(DAY);
      await shoot({ birds: [{ taxonId: KINGFISHER }] });
      await shoot({ birds: [{ taxonId: HERON }] });
    },
  });
  await see(page, 'feed.row', /Purple Heron.*Trip first/);
  await tap(page, 'feed.reopen');
  await see(page, 'feed.row', /Purple Heron.*Possible lifer/);
  await seeNo(page, 'feed.reopen');
  expect(await core.firsts.entry(HERON)).toMatchObject({ state: 'pending' });
});
