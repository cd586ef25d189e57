import { readInstallFact, writeInstallFact } from '@/db/settings';
import type { ServiceContext } from '@/serviceContext';

import { sizeOf } from './fileChecks';
import type { InstalledPack, Manifest } from './manifest';

export const MODELS_FOLDER = 'models';
const FACT = 'modelPacks';

/** `incoming` is another pack that is being fetched, into a folder of its own. */
type Packs = { installed: InstalledPack | null; incoming: InstalledPack | null };

export type PackStore = Awaited<ReturnType<typeof openPackStore>>;

/** Records which packs are on the phone, and keeps `modelVersion` and the folders in step. */
export async function openPackStore({ ports, db, settings }: ServiceContext) {
  const { files } = ports;
  const stored = await readInstallFact(db, FACT);
  let packs: Packs = stored ? JSON.parse(stored) : { installed: null, incoming: null };
  const installed = () => ports.pack ?? packs.installed;

  async function tidy(): Promise<void> {
    const modelVersion = installed()?.manifest.version ?? null;
    if (settings.current().modelVersion !== modelVersion) await settings.update({ modelVersion });
    if (!(await files.stat(MODELS_FOLDER))) return;
    const inUse = [packs.installed?.folder, packs.incoming?.folder];
    for (const { name, path } of await files.list(MODELS_FOLDER)) {
      if (!inUse.includes(`${MODELS_FOLDER}/${name}`)) await files.remove(path);
    }
  }

  /** The record is written first, so that after a kill the next launch finishes the rest. */
  async function save(next: Packs): Promise<void> {
    await writeInstallFact(db, FACT, JSON.stringify(next));
    packs = next;
    await tidy();
  }

  async function isWhole({ folder, manifest }: InstalledPack): Promise<boolean> {
    for (const { name, bytes } of manifest.files) {
      if ((await sizeOf(files, `${folder}/${name}`)) !== bytes) return false;
    }
    return true;
  }

  // Models stay out of the phone's own backups, so a restored phone has the record but no files.
  if (packs.installed && !(await isWhole(packs.installed))) {
    await save({ installed: null, incoming: packs.incoming ?? packs.installed });
  } else {
    await tidy();
  }

  return {
    installed,
    incoming: () => packs.incoming,
    /** Where the files of this manifest go: with those already fetched for it, if there are any. */
    async begin(manifest: Manifest): Promise<InstalledPack> {
      const known = [packs.incoming, packs.installed].find(
        (pack) => JSON.stringify(pack?.manifest) === JSON.stringify(manifest),
      );
      const incoming = {
        folder: known?.folder ?? `${MODELS_FOLDER}/${ports.random.uuid()}`,
        manifest,
      };
      const isRepair = known === packs.installed;
      await save({ ...packs, incoming: isRepair ? null : incoming });
      return incoming;
    },
    install: (pack: InstalledPack) => save({ installed: pack, incoming: null }),
    dropIncoming: () => save({ ...packs, incoming: null }),
    clear: () => save({ installed: null, incoming: null }),
  };
}
