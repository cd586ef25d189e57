import type { Intake } from '@/photos/intake';
import type { FileInfo } from '@/ports/files';
import type { ServiceContext } from '@/serviceContext';

export function createImportService({ ports }: ServiceContext, intake: Intake) {
  const { files, random, clock } = ports;

  async function filesUnder(entry: FileInfo): Promise<FileInfo[]> {
    if (!entry.isFolder) return [entry];
    return (await Promise.all((await files.list(entry.path)).map(filesUnder))).flat();
  }

  const api = {
    /** Takes in the photos among these files and folders, and counts what became of each file. */
    async run(paths: string[]) {
      const counts = { added: 0, joined: 0, duplicate: 0, skipped: 0 };
      const importId = random.uuid();
      for (const path of paths) {
        const entry = await files.stat(path);
        if (!entry) throw new Error(`There is no file or folder at ${path}.`);
        for (const file of await filesUnder(entry)) {
          await intake.add({
            ...file,
            id: random.uuid(),
            source: 'files',
            importId,
            arrivedAt: clock.now(),
            settle: async (_, outcome) => {
              counts[outcome.kind] += 1;
            },
          });
        }
      }
      return counts;
    },
  };

  return { api };
}
