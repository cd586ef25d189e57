import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createCore } from '@/core';
import { createRoot } from '@/phone/createRoot';
import { phoneDevice } from '@/phone/device';
import { openPhonePorts } from '@/phone/ports';

import { App } from './App';

async function start() {
  const { core } = await createCore(await openPhonePorts());
  await core.camera.listen();
  return createElement(App, { core, device: phoneDevice });
}

void preventAutoHideAsync();
registerRootComponent(createRoot(start));
