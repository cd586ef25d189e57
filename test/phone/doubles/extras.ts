import type { PhoneExtras } from '../../../modules/phone-extras';
import { createNodeFiles } from '../../../dev/node/files';
import type { System } from './system';

type Parts = Pick<PhoneExtras, 'interfaces'> & {
  audio: { sessionActive: boolean; earbuds: boolean };
  notBackedUp: string[];
};

/** The app's own native module, after modules/phone-extras. */
export function createExtras(
  system: System,
  { interfaces, audio, notBackedUp }: Parts,
): PhoneExtras {
  const common = { interfaces, hasEarbuds: async () => audio.earbuds };
  if (!system.android) {
    return {
      ...common,
      setSpeaking: async (speaking) => void (audio.sessionActive = speaking),
      excludeFromBackup: async (uri) => void notBackedUp.push(system.pathOf(uri)),
    };
  }
  return {
    ...common,
    async listDocuments(uri) {
      const entries = await createNodeFiles(system.cache).list(system.pathOf(uri));
      return entries.map((entry) => ({ ...entry, path: system.uriOf(entry.path) })).reverse();
    },
  };
}
