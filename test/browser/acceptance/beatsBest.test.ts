import { MINUTE } from '@/utils/time';

import { HERON, KINGFISHER } from '../../support/species';
import { until } from '../../support/until';
import { openApp } from '../support/app';
import { see, shown, tap } from '../support/screen';

test('acceptance 4: a frame that beats the trip’s best by the margin is spoken', async () => {
  const app = await openApp({
    async before({ shoot }) {
      for (const taxonId of [KINGFISHER, HERON])
        await shoot({ birds: [{ taxonId, sharpness: 0.7 }] });
    },
  });
  const { page, core, standIns } = app;
  await tap(page, 'header.settings');
  await tap(page, 'settings.announce');
  await until(async () => (await core.settings.get()).announce);
  await tap(page, 'header.back');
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
