import { ANY_BIRD_ID } from '@/types/taxon';

import { openApp } from '../support/app';
import { see, tap } from '../support/screen';
import { openViewer } from '../support/viewer';

test('acceptance 5: a soft flight shot at 1/250 s is put down to the shutter', async () => {
  const bird = { taxonId: ANY_BIRD_ID, inFlight: true, sharpness: 0.3, catchlight: true };
  const { page } = await openApp({
    before: (app) => app.shoot({ shutterS: 1 / 250, birds: [bird] }),
  });
  await openViewer(page);
  await see(page, 'viewer.whySoft', 'Why soft: slow shutter');
  await see(page, 'viewer.whySoft', '1/250 s; in flight this bird needs 1/2000 s');

  await tap(page, 'viewer.xray');
  await see(page, 'stage.xray');
  await see(page, 'viewer.verdict', 'The bird is soft');
  await tap(page, 'viewer.score');
  await see(page, 'scoreSheet', /Sharpness30Catchlight in the eye\+5Score35/);
});
