import { MORNING } from '../support/testCore';
import { until } from '../support/until';
import { openApp } from './support/app';
import { shown } from './support/screen';

test('a frame that waits behind another shows its thumbnail in the feed', async () => {
  const { page, core } = await openApp({
    async before({ standIns: { analyzer }, fire }) {
      analyzer.hold();
      await fire();
      await until(() => analyzer.seen.length > 0);
      await fire({ name: 'WAITS.JPG', takenAt: MORNING + 10_000 });
    },
  });
  await shown(page, 'feed.row', 'WAITS.JPG').locator('img').waitFor();
  expect(await core.field.waiting()).toBe(2);
});
