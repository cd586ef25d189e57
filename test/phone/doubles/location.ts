import type { LocationTaskOptions } from 'expo-location';

import type { Position } from '@/types/geometry';

import { createPermission, type System } from './system';

type Task = (body: { data: object | null }) => Promise<unknown>;

/** expo-location and expo-task-manager, after LocationModule and each system's task consumer. */
export function createLocation(system: System) {
  const permission = createPermission(system);
  const state = {
    servicesOn: true,
    position: { lat: 52.9, lon: 1 } as Position | null,
    /** Set while the task is registered, which lasts beyond the app's process. */
    updates: null as LocationTaskOptions | null,
  };
  let task: Task | undefined;

  function needPermission(): void {
    if (permission.state.status !== 'granted') throw new Error('Not authorized to use location');
  }

  const here = () =>
    state.position && {
      coords: { latitude: state.position.lat, longitude: state.position.lon, accuracy: 8 },
      timestamp: Date.now() + (system.android ? 0 : 0.25),
    };

  const library = {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: permission.get,
    requestForegroundPermissionsAsync: permission.request,
    hasServicesEnabledAsync: async () => state.servicesOn,
    getLastKnownPositionAsync: async () => (needPermission(), null),
    getCurrentPositionAsync: async () => (needPermission(), here() ?? new Promise(() => {})),
    hasStartedLocationUpdatesAsync: async () => state.updates !== null,
    async startLocationUpdatesAsync(_: string, options: LocationTaskOptions) {
      needPermission();
      if (system.android && !options.foregroundService) throw new Error('Not authorized');
      if (!system.inFront()) throw new Error('Cannot start while the app is in the background');
      state.updates = options;
    },
    async stopLocationUpdatesAsync() {
      if (!state.updates) throw new Error('Task not found');
      state.updates = null;
    },
  };

  /** By default neither system reports on a phone that stays where it is. */
  async function moveTo(position: Position | null): Promise<void> {
    const still = position?.lat === state.position?.lat && position?.lon === state.position?.lon;
    const reportsWhenStill = system.android
      ? state.updates?.distanceInterval === 0
      : state.updates?.pausesUpdatesAutomatically === false;
    state.position = position;
    if (!state.updates || (still && !reportsWhenStill)) return;
    // With no signal, iOS runs the task with an error in place of data.
    await task?.({ data: position && { locations: [here()] } });
  }

  const taskManager = { defineTask: (_: string, executor: Task) => void (task = executor) };
  return { library, taskManager, state, permission: permission.state, moveTo };
}
