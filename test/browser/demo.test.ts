import { openApp } from './support/app';
import { see, shown, tap } from './support/screen';

test('a newcomer with an older phone and no signal tries the demo from the first screen', async () => {
  const { page, fileHost, standIns } = await openApp({
    phone: { canAnalyze: false },
    network: { type: 'none' },
    packReady: false,
    onboarded: false,
  });
  const tryOut = async (thing: string) => {
    await tap(page, 'trip.tab.birds');
    await tap(page, 'demo.note');
    await tap(page, `demo.thing.${thing}`);
  };

  await tap(page, 'demo.open');
  await see(page, 'trip.pill', 'Demo');
  await see(page, 'demo.note', 'staged');

  await tryOut('soft');
  await see(page, 'viewer.whySoft', 'focus off the head');
  await see(page, 'demo.credit', /Photo: .+ · CC/);
  await tap(page, 'viewer.xray');
  await see(page, 'stage.xray');
  await tap(page, 'header.back');

  await tryOut('compare');
  await see(page, 'compare.xray');
  await tap(page, 'header.back');

  await tryOut('report');
  await tap(page, 'report.share');
  await page.getByRole('radio', { name: 'Purple Heron' }).click();
  await see(page, 'card.credit', 'Stephan Sprinz · CC BY-SA 4.0');
  await see(page, 'card.caption', 'Demo');
  await tap(page, 'sheet.close');

  await tap(page, 'trip.tab.birds');
  await tap(page, 'demo.note');
  await see(page, 'credit.row', 'Lukas Baubkus');
  await tap(page, 'demo.remove');
  await tap(page, 'dialog.confirm');
  await see(page, 'field.screen');
  await tap(page, 'tab.Journal');
  await tap(shown(page, 'journal.empty'), 'demo.open');
  await see(page, 'birds.open', 'Tawny Owl');
  expect([fileHost.requests, standIns.speech.lines]).toEqual([[], []]);
});
