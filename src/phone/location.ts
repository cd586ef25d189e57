import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { t } from '@/i18n/t';
import type { Fix, LocationPermission, LocationPort } from '@/ports/phone';
import { createSerial } from '@/utils/serial';
import { MINUTE, SECOND } from '@/utils/time';

import { createFrontSwitch } from './frontSwitch';
import { logError } from './logError';
import { within } from './within';

const TASK = 'trip-track';
const RECENT_MS = 5 * MINUTE;
const FIX_PATIENCE_MS = 20 * SECOND;

/** Stopping a task that has just been stopped is an error. */
const inTurn = createSerial();
let tracker: ((fix: Fix) => void) | null = null;

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lon, accuracy } = coords;
  return { lat, lon, t: Math.round(timestamp), accuracyM: accuracy ?? 0 };
}

function startUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: 10 * SECOND,
    // Android's default reports nothing from a hide; on iOS any filter invites suspension.
    ...(Platform.OS === 'android' && { distanceInterval: 0 }),
    // The native default is true, whatever the types say.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // With a service, the permission for "while using the app" is enough.
    foregroundService: {
      notificationTitle: t('phone.trackingTitle'),
      notificationBody: t('phone.tracking'),
    },
  });
}

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}

// The system may load the bundle with no screen just to run this, so it is defined on import.
defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  if (!tracker) return inTurn(stopUpdates);
  for (const location of data?.locations ?? []) tracker?.(toFix(location));
});

async function toPermission(answer: Location.PermissionResponse): Promise<LocationPermission> {
  if (answer.granted) return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'blocked';
  if (answer.status === 'undetermined') return 'undetermined';
  return answer.canAskAgain ? 'denied' : 'blocked';
}

async function findPosition(): Promise<Fix | null> {
  const fresh = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
  const location =
    (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    (await within(FIX_PATIENCE_MS, Location.getCurrentPositionAsync(fresh)));
  return location && toFix(location);
}

export function createPhoneLocation(): LocationPort {
  // The task outlives a killed app.
  inTurn(stopUpdates).catch(logError);
  const track = createFrontSwitch({
    start: () => inTurn(startUpdates),
    stop: () => inTurn(stopUpdates),
  });

  async function stopTracking(): Promise<void> {
    tracker = null;
    await track(false);
  }

  return {
    permission: () => Location.getForegroundPermissionsAsync().then(toPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
    fix: () => findPosition().catch(() => null),
    async startTracking(onFix) {
      tracker = onFix;
      await track(true).catch(async (error) => {
        await stopTracking();
        throw error;
      });
    },
    stopTracking,
  };
}
