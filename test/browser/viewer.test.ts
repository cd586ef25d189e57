import type { CorePorts } from '@/ports/core';

import { kingfisher, marksOf, shootBurst } from '../culling/burstScene';
import { HERON, KINGFISHER } from '../support/species';
import { MORNING } from '../support/testCore';
import { until } from '../support/until';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';
import { openViewer, pointOn } from './support/viewer';

/** Lets a test hold up or fail the saving of marks. */
function markSaves() {
  const saves = { before: async () => {} };
  const adaptPorts = (ports: CorePorts): CorePorts => ({
    ...ports,
    sql: {
      ...ports.sql,
      async run(text, params) {
        if (text.startsWith('update "photos" set "mark"')) await saves.before();
        return ports.sql.run(text, params);
      },
    },
  });
  return { saves, adaptPorts };
}

it('gives each of a run of fast taps to its own frame, and takes back one that fails', async () => {
  const { saves, adaptPorts } = markSaves();
  const frames = Array.from({ length: 14 }, (_, index) => kingfisher(0.6 + index / 100));
  const app = await openApp({ adaptPorts, before: (core) => shootBurst(core, frames) });
  const { page } = app;
  const seeMarks = (marks: string) => until(async () => (await marksOf(app)) === marks);
  const third = (await app.photos()).slice(2, 3);
  await app.core.marks.set(third.map(({ id }) => ({ photoId: id, mark: 'reject' })));
  await openViewer(page);
  await app.shoot({ takenAt: MORNING - 60_000 });

  let letSave = () => {};
  const held = new Promise<void>((resolve) => (letSave = resolve));
  saves.before = () => held;
  const { x, y } = await pointOn(shown(page, 'viewer.reject'));
  await page.mouse.click(x, y, { clickCount: 4 });
  // All in one turn of the page's event loop, so it never draws between them.
  await page.evaluate((keys) => {
    for (const key of keys) window.dispatchEvent(new KeyboardEvent('keydown', { key }));
  }, 'pfxxpxfxxpxxx');
  await see(page, 'viewer.ending');
  letSave();
  await seeMarks('-rrrrpfrrprfrrp');
  await see(page, 'viewer.count.reject', '9');

  await tap(page, 'viewer.undo');
  await tap(page, 'viewer.undo');
  await see(page, 'viewer.place', '13 of 14');
  await seeMarks('-rrrrpfrrprfr--');

  saves.before = () => Promise.reject(new Error('disk full'));
  await tap(page, 'viewer.pick');
  await see(page, 'toast', 'couldn’t be saved');
  await tap(page, 'toast.action');
  await see(page, 'viewer.place', '13 of 14');
  expect(await shown(page, 'viewer.pick').isChecked()).toBe(false);

  saves.before = async () => {};
  await tap(page, 'viewer.menu');
  await tap(page, 'viewerMenu.autoAdvance');
  await page.keyboard.press('x');
  await tap(page, 'sheet.close');
  await tap(page, 'viewer.flag');
  await seeMarks('-rrrrpfrrprfrf-');
  await tap(page, 'viewer.flag');
  await seeMarks('-rrrrpfrrprfr--');
});

it('culls bird by bird: compares a burst, settles it, goes on, and corrects a name', async () => {
  const heron = [{ taxonId: HERON }];
  const app = await openApp({
    async before(core) {
      await shootBurst(core, [kingfisher(0.6), [], heron, kingfisher(0.9), kingfisher(0.7)]);
      await shootBurst(core, [heron, heron], { takenAt: MORNING + 60_000 });
      await core.core.firsts.confirm(HERON);
    },
  });
  const { page, core } = app;
  const seeMarks = (marks: string) => until(async () => (await marksOf(app)) === marks);
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open');
  await tap(page, 'birds.open', 'Common Kingfisher');
  await tap(page, 'viewer.compare');

  await see(shown(page, 'compare.pane', 'Frame 2'), 'pill.best');
  await tap(shown(page, 'compare.stray', 'No bird found'), 'compare.rejectStray');
  await tap(page, 'compare.renameStray');
  await tap(page, 'compare.frame', '80');
  await tap(shown(page, 'compare.pane', '80'), 'compare.flag');
  expect(await shown(page, 'compare.pane').count()).toBe(3);
  await tap(page, 'compare.pickBest');
  await seeMarks('rrfpr--');

  await tap(page, 'header.back');
  await tap(page, 'viewer.undo');
  await seeMarks('-rf----');
  await tap(page, 'viewer.pickBest');
  await seeMarks('rrfpr--');
  await tap(page, 'viewer.nextSpecies', 'Purple Heron');

  await tap(page, 'viewer.title', 'Purple Heron');
  await tap(page, 'rename.scope.burst');
  await shown(page, 'rename.search').pressSequentially('common kingf');
  await tap(page, 'rename.name', 'Common Kingfisher');
  await see(page, 'dialog', 'Take Purple Heron off your life list?');
  await tap(page, 'dialog.confirm');
  await see(page, 'viewer.name', 'Common Kingfisher');
  expect(await core.firsts.entry(HERON)).toBeNull();
  expect(await core.journal.photoIds({ taxonId: KINGFISHER })).toHaveLength(6);
  expect(await marksOf(app)).toBe('rrfpr--');
});

it('shows and marks photos that have no score, or only a thumbnail', async () => {
  const app = await openApp({ before: (core) => shootBurst(core, [[], new Error('no memory')]) });
  const { page, standIns, errors } = app;
  errors.length = 0;
  const [empty, failed] = await app.photos();
  await app.ports.sql.run('update photos set picturePath = null where id = ?', [`${empty?.id}`]);
  standIns.analyzer.script(`${failed?.name}`, kingfisher(0.7));
  standIns.analyzer.hold();
  await app.fire({ takenAt: MORNING + 60_000 });
  await until(async () => (await app.core.photos.ids()).length === 3);

  await tap(page, 'feed.open', 'No bird found');
  await see(page, 'viewer.name', 'No bird found');
  await see(page, 'viewer.cleanedUp');
  await tap(page, 'viewer.zoom.head');
  await tap(page, 'viewer.reject');
  await see(page, 'viewer.failed', 'Something went wrong');
  await tap(page, 'viewer.flag');
  await see(page, 'viewer.name', /Finding the bird|Waiting/);
  await page.keyboard.press('ArrowLeft');
  await tap(shown(page, 'viewer.failed'), 'feed.retry');
  await seeNo(page, 'viewer.failed');
  await tap(page, 'viewer.pick');
  standIns.analyzer.release();
  await tap(page, 'viewer.previous');
  await see(page, 'viewer.score', '70');
  await until(async () => (await marksOf(app)) === 'rp-');
});
