import { relaunch, startTestCore } from '../support/testCore';
import { until } from '../support/until';

test('the app keeps running from the first photo of a trip to its end, through a relaunch', async () => {
  const first = await startTestCore();
  const { phone } = first.standIns;
  expect(phone.keptRunning()).toBe(false);
  await first.shoot();
  await until(phone.keptRunning);

  await first.close();
  await phone.keepRunning(false);
  const { core } = await relaunch(first);
  await until(phone.keptRunning);
  await core.trips.end();
  await until(() => !phone.keptRunning());
});

test('the screen is needed only on an iPhone, on a trip, without location', async () => {
  const { core, standIns } = await startTestCore({
    phone: { needsTrackingWhenLocked: true },
    location: { permission: 'blocked' },
  });
  async function neededAfter(change: unknown) {
    await change;
    return core.lockedReceiving.needsScreenOn();
  }
  expect(await neededAfter(core.settings.update({ locationOn: true }))).toBe(false);
  expect(await neededAfter(core.trips.start())).toBe(true);
  expect(await neededAfter(standIns.location.setPermission('granted'))).toBe(false);
  expect(await neededAfter(core.settings.update({ locationOn: false }))).toBe(true);
  expect(await neededAfter(standIns.phone.set({ needsTrackingWhenLocked: false }))).toBe(false);
});
