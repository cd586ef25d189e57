import { kingfisher, shootBurst } from '../../culling/burstScene';
import { openApp } from '../support/app';
import { see, seeNo, tap } from '../support/screen';
import { openViewer } from '../support/viewer';

test('acceptance 6: a frame rejected in the viewer is listed by the Reject filter', async () => {
  const { page } = await openApp({
    before: (app) => shootBurst(app, [kingfisher(0.61), kingfisher(0.82)]),
  });
  await openViewer(page);
  await see(page, 'viewer.score', '61');
  await tap(page, 'viewer.reject');
  await see(page, 'viewer.score', '82');

  await tap(page, 'header.back');
  await tap(page, 'filter.reject');
  await see(page, 'photos.count', '1 of 2');
  await see(page, 'tile.reject');
  await see(page, 'tile.score', '61');
  await seeNo(page, 'tile.score', '82');
});
