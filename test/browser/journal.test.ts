import type { Locator } from 'playwright-core';

import { shootMorning } from '../journal/morning';
import { seedLibrary } from '../support/seedLibrary';
import { HERON, KINGFISHER } from '../support/species';
import { MORNING } from '../support/testCore';
import { until } from '../support/until';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';

/** Lists reuse their rows, so the order in the page is not the order on screen. */
const readInOrder = (elements: Locator) =>
  elements.evaluateAll((all) =>
    all
      .map((element) => ({ text: element.textContent, box: element.getBoundingClientRect() }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ text }) => text)
      .join(' '),
  );

it('keeps a trip from its start to its deletion', async () => {
  const { page, core, shoot } = await openApp();
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.startTrip');
  await see(page, 'field.endTrip');
  await shoot({ birds: [{ taxonId: KINGFISHER }] });
  await tap(page, 'tab.Journal');
  await see(page, 'journal.counts', '1 photo · 1 species');
  await see(page, 'trip.pill', '1 possible lifer');
  await core.firsts.confirm(KINGFISHER);
  await see(page, 'trip.pill', '1 lifer');

  await tap(page, 'journal.menu');
  await tap(page, 'tripMenu.rename');
  await shown(page, 'trip.name').fill('Mill pond');
  await tap(page, 'trip.saveName');
  await tap(page, 'journal.open', 'Mill pond');
  await see(page, 'header.title', 'Mill pond');
  await see(page, 'trip.pill', 'Active');
  await tap(page, 'trip.end');
  await seeNo(page, 'trip.pill', 'Active');

  for (const answer of ['dialog.cancel', 'dialog.confirm']) {
    expect(await core.photos.ids()).toHaveLength(1);
    await tap(page, 'trip.menu');
    await tap(page, 'tripMenu.delete');
    await page.getByText('Common Kingfisher will leave your life list').waitFor();
    await tap(page, answer);
  }
  await see(page, 'journal.empty');
  expect(await core.firsts.entry(KINGFISHER)).toBeNull();
});

it('groups, filters and coaches a trip', async () => {
  const { page, core, standIns, photos } = await openApp({ before: shootMorning, height: 1000 });
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open');
  const kingfisher = shown(page, 'birds.group', 'Common Kingfisher');
  await see(kingfisher, 'birds.score', '90');
  const all = await photos();
  await core.marks.set(all.slice(0, 1).map(({ id }) => ({ photoId: id, mark: 'pick' })));
  await see(kingfisher, 'birds.progress', '1 of 3 marked');

  async function visitViewer(name: string, place: string) {
    await see(page, 'viewer.name', name);
    await see(page, 'viewer.place', place);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
  await tap(page, 'birds.cull');
  await visitViewer('Common Kingfisher', '2 of 3');

  standIns.analyzer.script(`${all.at(-1)?.name}`, []);
  await tap(page, 'birds.retryAll');
  await see(page, 'birds.noBird', '2 photos');

  const seeScores = (scores: string) =>
    until(async () => (await readInOrder(shown(page, 'tile.score'))) === scores);
  await tap(page, 'trip.tab.photos');
  await seeScores('90 50 49 70 – 60');
  await tap(page, 'filter.score');
  await tap(page, 'filter.from.60');
  await seeScores('90 70 60');
  await tap(page, 'filter.none');
  await seeScores('70 60');
  await tap(page, 'filter.firsts');
  await tap(shown(page, 'photos.none'), 'filter.clear');
  await tap(page, 'filter.species');
  await tap(page, 'filter.species.one', 'Purple Heron');
  await seeScores('49 20');
  await tap(page, 'grid.tile', '20');
  await visitViewer('Purple Heron', '2 of 2');

  await tap(page, 'trip.tab.coach');
  await see(page, 'coach.cause', /Shutter too slow\s*1 of 1/);
  await see(page, 'coach.tip', /Purple Heron in flight at around 1\/250 s.*1\/1600 s/);
  await see(shown(page, 'coach.species', 'Kingfisher'), 'coach.perched', 'sharp all the same');
  await tap(page, 'coach.cause');
  await visitViewer('Purple Heron', '1 of 1');
  await tap(shown(page, 'coach.species', 'Purple Heron'), 'coach.slowBar');
  await visitViewer('Purple Heron', '1 of 1');

  const fault = jest.spyOn(core.journal, 'coach').mockRejectedValue(new Error('The disk failed'));
  await core.marks.set(all.map(({ id }) => ({ photoId: id, mark: 'flag' })));
  await see(page, 'stale', 'out of date');
  fault.mockRestore();
  await tap(page, 'stale.retry');
  await seeNo(page, 'stale');
});

it('culls and renames a whole group', async () => {
  const { page, photos } = await openApp({
    async before({ shoot }) {
      for (const [index, sharpness] of [0.6, 0.9, 0.7].entries()) {
        await shoot({ takenAt: MORNING + 100 * index, birds: [{ taxonId: HERON, sharpness }] });
      }
    },
  });
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open');
  await tap(page, 'birds.menu');
  await tap(page, 'birdMenu.pickBest');
  await tap(page, 'dialog.confirm');
  await see(page, 'birds.progress', '3 of 3 marked');
  await seeNo(page, 'birds.cull');

  await tap(page, 'birds.menu');
  await tap(page, 'birdMenu.rename');
  await shown(page, 'rename.search').fill('Alcedo atthis');
  await tap(page, 'rename.name', 'Common Kingfisher');
  await see(page, 'birds.name', 'Common Kingfisher');
  expect((await photos()).map(({ mark, detections }) => [mark, detections[0]?.taxonId])).toEqual([
    ['reject', KINGFISHER],
    ['pick', KINGFISHER],
    ['reject', KINGFISHER],
  ]);
});

it('pages through many trips, and keeps its place behind one that is opened', async () => {
  const { page } = await openApp({
    before: (app) => seedLibrary(app.dataDir, { photos: 42, newestTrip: 3, pending: 0 }),
  });
  await tap(page, 'tab.Journal');
  await shown(page, 'journal.list').hover();
  const oldest = shown(page, 'journal.open', 'May 22, 2025');
  await until(async () => {
    await page.mouse.wheel(0, 4000);
    return oldest.isVisible();
  });
  await oldest.click();
  await see(page, 'birds.group');
  expect(await page.getByTestId('journal.card').count()).toBeLessThan(20);

  await tap(page, 'header.back');
  await oldest.waitFor();
});
