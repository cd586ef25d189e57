import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n/t';
import type { LockCard, LockCardPort } from '@/ports/phone';
import { createSerial } from '@/utils/serial';

import { createFrontSwitch } from './frontSwitch';
import { logError } from './logError';

/** Names both the channel and the card: a notification replaces the one with its identifier. */
const ID = 'trip-status';

async function prepare(): Promise<void> {
  // Without a handler, a card posted while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ID, {
      name: t('phone.cardChannel'),
      // Lock screens hide a channel of lower importance.
      importance: Notifications.AndroidImportance.DEFAULT,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
  }
  // A killed app leaves its card behind.
  await Notifications.dismissNotificationAsync(ID);
}

async function draw(card: LockCard | null): Promise<void> {
  if (!card) return Notifications.dismissNotificationAsync(ID);
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: {
      ...card,
      sound: false,
      sticky: true,
      autoDismiss: false,
      interruptionLevel: 'passive',
    },
    trigger: { channelId: ID },
  });
}

export function createPhoneLockCard(): LockCardPort {
  const inTurn = createSerial();
  let card: LockCard | null = null;
  const redraw = () => inTurn(() => draw(card));

  async function askPermission(): Promise<void> {
    const { granted, canAskAgain } = await inTurn(Notifications.getPermissionsAsync);
    if (granted || !canAskAgain) return;
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
    await redraw();
  }

  // Nothing waits for the answer: photos must not queue behind a prompt.
  const setAsking = createFrontSwitch({ start: async () => void askPermission().catch(logError) });

  async function change(next: LockCard | null): Promise<void> {
    card = next;
    await Promise.all([setAsking(next !== null), redraw()]);
  }

  inTurn(prepare).catch(logError);
  return { show: change, hide: () => change(null) };
}
