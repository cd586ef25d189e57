import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  act,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { RunningCore } from '@/core';
import { createRoot } from '@/phone/createRoot';
import { palettes } from '@/theme';

import { sendShots } from '../../../dev/camera/testCamera';
import { createNodeAssets } from '../../../dev/node/assets';
import { sampleShot } from '../../../dev/samples/shots';
import { afterTest } from '../../support/cleanups';
import { installPhone } from '../doubles/phone';

const mockReload = jest.fn(async () => {});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: () => mockReload() }));

const mockSplash = { shown: false };
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => (mockSplash.shown = true),
  hide: () => void (mockSplash.shown = false),
}));

const mockScreen = { keptOn: false };
jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {},
  activateKeepAwakeAsync: async () => (mockScreen.keptOn = true),
  deactivateKeepAwake: async () => (mockScreen.keptOn = false),
}));

// It is not linked on Android, where importing it throws.
jest.mock('react-native-maps', () => {
  throw new Error('The map library was loaded with no map on screen.');
});

configure({ asyncUtilTimeout: 15_000 });

const press = async (testID: string) => fireEventAsync.press(await screen.findByTestId(testID));

function expectErrors(...expected: Error[]): void {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  afterTest(() => {
    // The core works in its own time, outside React's test scopes.
    const logged = log.mock.calls.filter(([text]) => !String(text).includes('act(...)'));
    log.mockRestore();
    expect(logged.flat()).toEqual(expected);
  });
}

/** Loads index.ts on a pretend phone, and gives what it registered and the core that it opens. */
function loadEntry() {
  const phone = installPhone(Platform.OS === 'ios' ? 'ios' : 'android');
  NativeModules.TcpSockets = phone.tcp.module;
  jest.doMock('react-native-tcp-socket/src/Globals', () => ({
    ...jest.requireActual('react-native-tcp-socket/src/Globals'),
    nativeEventEmitter: new phone.tcp.NativeEventEmitter(),
  }));
  const createCore = jest.fn(jest.requireActual<typeof import('@/core')>('@/core').createCore);
  jest.doMock('@/core', () => ({ createCore }));
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const Root: ComponentType = register.mock.lastCall![1]();
  return { Root, createCore, phone };
}

test('the entry opens the app, which shows a shot from a camera and each of its tabs', async () => {
  expectErrors();
  const { Root, createCore, phone } = loadEntry();
  expect([mockSplash.shown, createCore.mock.calls.length]).toEqual([true, 0]);

  await renderAsync(<Root />);
  await screen.findByTestId('onboarding.screen');
  const { core, idle, close }: RunningCore = await createCore.mock.results[0]!.value;
  afterTest(close);
  // Here a required picture is only a number, so the demo's come from the checkout.
  const [ports] = createCore.mock.lastCall!;
  jest.spyOn(ports.assets, 'copy').mockImplementation(createNodeAssets(ports.files).copy);
  for (const step of ['demo.open', 'demo.note', 'demo.remove', 'dialog.confirm']) await press(step);
  expect(await screen.findByTestId('field.screen')).toHaveStyle({
    backgroundColor: palettes.day.page,
  });
  expect(mockSplash.shown).toBe(false);

  await press('header.settings');
  await screen.findByTestId('storage.free');
  for (const step of ['settings.about', 'header.back', 'header.back']) await press(step);

  const bytes = await sampleShot('tawny-owl', { width: 320, takenAt: Date.now() });
  await act(async () => {
    await sendShots(await core.camera.login(), [{ name: 'IMG_0001.JPG', bytes }]);
    await idle();
  });
  await screen.findByTestId('feed.row');

  // The shot has begun a trip. Without location, only Android can go on receiving when locked.
  await act(() => core.settings.update({ locationOn: false }));
  if (Platform.OS === 'ios') await screen.findByTestId('field.screenOn');
  await waitFor(() =>
    expect([phone.service.running, mockScreen.keptOn]).toEqual([phone.android, !phone.android]),
  );

  if (Platform.OS === 'android') {
    await press('field.checkLine');
    await press('field.fix.camera');
    await screen.findByTestId('header.back');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByTestId('header.back')).toBeNull();
  }

  for (const tab of screen.getAllByTestId(/^tab\./)) {
    await fireEventAsync.press(tab);
    await waitFor(() => expect(screen.queryAllByTestId('loading')).toHaveLength(0));
    expect(screen.queryAllByTestId('error')).toHaveLength(0);
  }

  const path = join(phone.card, 'IMG_0002.JPG');
  writeFileSync(path, await sampleShot('tawny-owl', { width: 320 }));
  phone.pickers.state.library = [{ path, album: 'Owls', creationTime: 0, mediaType: 'image' }];
  const toAlbum = ['journal.import', 'import.library', 'library.albums', 'library.album'];
  for (const step of ['tab.Journal', ...toAlbum, 'import.start']) await press(step);
  await screen.findByText('1 photo added');

  // Android mounts the root anew on a process that its service kept alive.
  await screen.unmountAsync();
  await renderAsync(<Root />);
  await screen.findByTestId('tab.Field');
  await screen.unmountAsync();
  expect(createCore).toHaveBeenCalledTimes(1);
});

test('a failed start lifts the splash screen and offers to try again', async () => {
  const failure = new Error('database or disk is full');
  expectErrors(failure);
  const Root = createRoot(() => Promise.reject(failure));
  mockSplash.shown = true;
  await renderAsync(<Root />);
  await press('error.retry');
  expect([mockSplash.shown, mockReload.mock.calls.length]).toEqual([false, 1]);
});
