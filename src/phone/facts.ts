import * as Device from 'expo-device';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { t } from '@/i18n/t';
import type { PhonePort } from '@/ports/phone';
import { ochre } from '@/theme';

import { isCapable } from './capable';
import { createFrontSwitch } from './frontSwitch';
import { onWake } from './wake';

/** While its task is unfinished, Android holds a wake lock and keeps JavaScript's timers going. */
const foregroundService = {
  start: () =>
    BackgroundService.start(() => new Promise(() => {}), {
      taskName: 'camera-link',
      taskTitle: t('phone.receivingTitle'),
      taskDesc: t('phone.receiving'),
      // Made by the config plugin of expo-notifications.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: ochre[500],
      // `dataSync` would be stopped after six hours.
      foregroundServiceType: ['connectedDevice'],
    }),
  stop: () => BackgroundService.stop(),
};

export function createPhoneFacts(): PhonePort {
  const isIphone = Platform.OS === 'ios';
  return {
    canAnalyze: () => isCapable(Device),
    needsTrackingWhenLocked: isIphone,
    keepRunning: isIphone ? async () => {} : createFrontSwitch(foregroundService),
    onWake,
  };
}
