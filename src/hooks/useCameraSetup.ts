import { useCoreQuery } from './useCoreQuery';

export type CameraSetup = NonNullable<ReturnType<typeof useCameraSetup>['data']>;

/** What to type into a camera, and how far one has come with it. */
export function useCameraSetup() {
  return useCoreQuery(
    ['camera.setup'],
    async (core) => {
      const [login, test, { camera: status, network }] = await Promise.all([
        core.camera.login(),
        core.camera.test(),
        core.field.checks(),
      ]);
      const utcOffsetMin = await core.clock.utcOffsetMin(status.lastArrivalAt ?? 0);
      return { login, test, status, hotspot: network.hotspot, utcOffsetMin };
    },
    ['camera', 'network'],
  );
}
