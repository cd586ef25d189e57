import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';

import type { CorePorts } from '@/ports/core';

import { phoneAssets } from './assets';
import { phoneClock } from './clock';
import { createPhoneFacts } from './facts';
import { phoneFiles } from './files';
import { createPhoneInference } from './inference';
import { createPhoneLocation } from './location';
import { createPhoneLockCard } from './lockCard';
import { logError } from './logError';
import { createPhoneNetwork } from './network';
import { createPhonePixels } from './pixels';
import { createPhoneSockets } from './sockets';
import { phoneSpeech } from './speech';
import { openPhoneSql } from './sql';
import { prepareStorage } from './storage';

export async function openPhonePorts(): Promise<CorePorts> {
  await prepareStorage();
  const inference = createPhoneInference();
  return {
    sql: await openPhoneSql(phoneFiles.nativePath('pinfeather.db')),
    openSql: openPhoneSql,
    files: phoneFiles,
    assets: phoneAssets,
    sockets: createPhoneSockets(phoneFiles),
    pixels: createPhonePixels(phoneFiles, inference),
    inference,
    clock: phoneClock,
    location: createPhoneLocation(),
    speech: phoneSpeech,
    lockCard: createPhoneLockCard(),
    network: createPhoneNetwork(),
    phone: createPhoneFacts(),
    // In a debug build `getRandomBytes` falls back on Math.random.
    random: { uuid: () => randomUUID(), bytes: (count) => getRandomValues(new Uint8Array(count)) },
    // On every interface, since the hotspot's comes and goes. Apps may not use port 21.
    ftp: { host: '0.0.0.0', port: 2121 },
    fileHostUrl: Constants.expoConfig?.extra?.fileHostUrl ?? null,
    onError: logError,
  };
}
