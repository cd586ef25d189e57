import { KINGFISHER } from '../../support/species';
import { openApp } from '../support/app';
import { see, seeNo, shown, tap } from '../support/screen';

test('acceptance 3: a first photo is a pending lifer, and counts only after Confirm', async () => {
  const { page, core, shoot } = await openApp();
  await tap(page, 'tab.LifeList');
  await see(page, 'lifeList.empty');

  await shoot({ birds: [{ taxonId: KINGFISHER }] });
  await see(page, 'lifer.card', /Common Kingfisher.*Possible lifer.*Sure · 95%/);
  await see(page, 'tab.badge', /^1$/);
  await see(page, 'lifeList.count', /^0$/);
  expect(await core.firsts.entry(KINGFISHER)).toMatchObject({ state: 'pending' });

  await tap(page, 'lifer.confirm');
  await see(page, 'lifeList.count', /^1$/);
  // Test pages ask for reduced motion.
  expect(await shown(page, 'confetti').count()).toBe(0);
  await see(page, 'lifeList.row', 'Common Kingfisher');
  await seeNo(page, 'lifer.card');
  await seeNo(page, 'tab.badge');
});
