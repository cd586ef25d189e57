import type { FileHost } from '../fileHost/fileHost';
import type { Switches } from '../panel/panelState';
import type { DevPhone } from './devPhone';

type Setters = { [Name in keyof Switches]: (value: Switches[Name]) => unknown };

/** `low` is under the line where the app warns, and `full` under the one where it refuses. */
const FREE_BYTES = { ample: null, low: 800_000_000, full: 150_000_000 };

/** Turns the dev panel's plain switches into settings of the stand-ins, and back. */
export function createSwitches(devPhone: DevPhone, fileHost: FileHost) {
  const { analyzer, location, network, phone, speech, storage } = devPhone.standIns;

  const setters: Setters = {
    hotspot: (on) => network.set({ hotspot: on ? 'on' : 'off' }),
    wifi: (on) => network.set({ type: on ? 'wifi' : 'cellular' }),
    earbuds: (on) => speech.setRoute(on ? 'earbuds' : 'speaker'),
    // No phone changes its processor under a running app.
    oldPhone: (old) => devPhone.relaunch(() => phone.set({ canAnalyze: !old })),
    storage: (level) => storage.setFreeBytes(FREE_BYTES[level]),
    permission: location.setPermission,
    walking: (on) => (on ? location.walk() : location.setPosition(location.status().position)),
    hostFault: fileHost.setFault,
    fixedAnalyzer: analyzer.setEnabled,
  };

  function apply<Name extends keyof Switches>(name: Name, value: Switches[Name] | undefined) {
    return value === undefined ? undefined : setters[name](value);
  }

  return {
    async read(): Promise<Switches> {
      const { hotspot, type } = await network.state();
      const { permission, walking } = location.status();
      const free = storage.freeBytes();
      return {
        hotspot: hotspot === 'on',
        wifi: type === 'wifi',
        earbuds: (await speech.route()) === 'earbuds',
        oldPhone: !phone.canAnalyze(),
        storage: (['low', 'full'] as const).find((level) => FREE_BYTES[level] === free) ?? 'ample',
        permission,
        walking,
        hostFault: fileHost.fault(),
        fixedAnalyzer: analyzer.enabled(),
      };
    },
    async set(change: Partial<Switches>): Promise<void> {
      for (const name of Object.keys(setters) as (keyof Switches)[])
        await apply(name, change[name]);
      // On a phone these two change in another app, after which Pinfeather returns to the front.
      if (change.storage || change.permission) phone.wake();
    },
  };
}
