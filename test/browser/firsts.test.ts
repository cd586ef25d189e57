import { DAY, MINUTE } from '@/utils/time';

import { HERON, KINGFISHER } from '../support/species';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';

test('acceptance 4: a frame that beats the trip’s best by the margin is spoken', async () => {
  const app = await openApp({
    async before({ core, shoot }) {
      for (const taxonId of [KINGFISHER, HERON])
        await shoot({ birds: [{ taxonId, sharpness: 0.7 }] });
      await core.settings.update({ announce: true });
    },
  });
  const { page, standIns } = app;
  await see(page, 'feed.row', /Common Kingfisher.*70.*Possible lifer.*Best/);

  await standIns.clock.advance(MINUTE);
  await app.shoot({ birds: [{ taxonId: HERON, sharpness: 0.73 }] });
  await see(page, 'feed.row', /Purple Heron.*73.*Best/);
  expect(standIns.speech.lines).toEqual([]);

  await app.shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.76 }] });
  await see(page, 'feed.row', /Common Kingfisher.*76.*Best/);
  expect(standIns.speech.lines).toEqual(['New best: Common Kingfisher, score 76.']);
  expect(await shown(page, 'pill.best').count()).toBe(2);
});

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
