import { strToU8, zipSync } from 'fflate';

import { MINUTE } from '@/utils/time';

import { listFile, MY_DATA } from '../lifeList/ebirdFiles';
import { GOOSE, HERON, KINGFISHER, MALLARD, OWL, SWAN } from '../support/species';
import { openApp } from './support/app';
import { pick, see, seeNo, shown, tap } from './support/screen';

test('pending lifers are corrected, dismissed, reopened and confirmed together', async () => {
  const { page } = await openApp({
    async before({ shoot, standIns }) {
      const candidates = [{ taxonId: GOOSE, confidence: 0.3 }];
      for (const bird of [
        { taxonId: HERON },
        { taxonId: OWL, confidence: 0.7 },
        { taxonId: SWAN, confidence: 0.6, candidates },
      ]) {
        await standIns.clock.advance(MINUTE);
        await shoot({ birds: [bird] });
      }
    },
  });
  await tap(page, 'tab.LifeList');
  await see(page, 'lifer.card', /Mute Swan.*Not sure · 60%/);
  await tap(page, 'lifer.otherName', 'Greylag Goose');
  await see(page, 'lifer.open', /Greylag Goose.*Named by you/);

  const owl = shown(page, 'lifer.card', 'Tawny Owl');
  await tap(owl, 'lifer.dismiss');
  await seeNo(page, 'lifer.card', 'Tawny Owl');
  await tap(page, 'toast.action');
  await tap(owl, 'lifer.dismiss');
  await seeNo(page, 'lifer.card', 'Tawny Owl');
  await tap(page, 'lifeList.dismissed');
  await tap(page, 'dismissed.reopen');

  await tap(page, 'lifeList.reviewAll', '3');
  const review = shown(page, 'pending.screen');
  await tap(review, 'lifeList.confirmAllSure', '2');
  await seeNo(review, 'lifer.card', 'Purple Heron');
  await see(review, 'lifer.card', 'Tawny Owl');
  await tap(page, 'header.back');
  await see(page, 'lifeList.count', /^2$/);
  await seeNo(page, 'lifer.card', 'Greylag Goose');
  await tap(page, 'lifer.photo');
  await see(page, 'viewer', 'Tawny Owl');
});

test('a species found despite a typo gets a chosen cover, and then its best again', async () => {
  const { page, photos } = await openApp({
    async before({ core, shoot }) {
      for (const sharpness of [0.55, 0.9])
        await shoot({ birds: [{ taxonId: KINGFISHER, sharpness }] });
      await shoot({ birds: [{ taxonId: SWAN }] });
      await core.firsts.confirmAllSure();
    },
  });
  const birds = (await photos()).flatMap((photo) => photo.detections);
  const seeCover = (score: number) =>
    shown(page, 'lifeList.row')
      .locator(`img[src*="${birds.find((bird) => bird.score === score)?.id}"]`)
      .waitFor();

  await tap(page, 'tab.LifeList');
  await see(page, 'lifeList.heading', 'Duck family');
  await tap(page, 'lifeList.order.newest');
  await see(page, 'lifeList.heading', /2026.*2 species/);
  await shown(page, 'lifeList.search').fill('kingfsher');
  await see(page, 'lifeList.found', '1 match');
  await seeCover(90);

  await tap(page, 'lifeList.row');
  await see(page, 'species.facts', /Alcedinidae.*Coraciiformes/);
  await tap(page, 'species.chooseCover');
  await tap(page, 'grid.tile', '55');
  await tap(page, 'header.back');
  await seeCover(55);

  await tap(page, 'lifeList.row');
  await tap(page, 'species.chooseCover');
  await tap(page, 'cover.useBest');
  await tap(page, 'header.back');
  await seeCover(90);
});

test('a bird from an imported eBird list is announced as a first photo', async () => {
  const { page, shoot, standIns } = await openApp({
    before: ({ core }) => core.settings.update({ announce: true }),
  });
  await tap(page, 'header.settings');
  await tap(page, 'settings.seenBefore');
  await pick(page, 'seenBefore.choose', listFile('Eggs, milk', 'shopping.csv').path);
  await see(page, 'seenBefore.refusal', '“shopping.csv” isn’t an eBird list');

  const download = zipSync({ 'MyEBirdData.csv': strToU8(MY_DATA) });
  await pick(page, 'seenBefore.choose', listFile(download, 'ebird.zip').path);
  await see(page, 'listReport.summary', '5 species added');
  await tap(page, 'listReport.choice', 'Hudsonian Whimbrel');
  await tap(page, 'listReport.unmatched');
  await see(page, 'listReport.name', 'Marsh Phoenix');
  await tap(page, 'listReport.done');
  await see(page, 'seenBefore.count', /^6$/);

  await tap(page, 'header.back');
  await see(page, 'settings.seenBefore', '6 seen before');
  await tap(page, 'header.back');
  await tap(page, 'tab.LifeList');
  for (const taxonId of [OWL, MALLARD]) await shoot({ birds: [{ taxonId }] });
  await see(page, 'lifer.card', /Mallard.*First photo/);
  await see(page, 'lifeList.count', /^0$/);
  expect(standIns.speech.lines).toEqual([
    'Possible lifer: Tawny Owl, score 80.',
    'First photo: Mallard, score 80.',
  ]);
});
