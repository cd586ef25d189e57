import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';
import type { ZodType } from 'zod';

import type { InstalledPack } from '@/models/manifest';
import type { FilesPort } from '@/ports/files';
import type { InferenceRuntime } from '@/ports/inference';

/** A pack's files by role. Each session is opened once, and all are released together. */
export type PackModels = {
  Tensor: TensorConstructor;
  has(role: string): boolean;
  session(role: string): Promise<InferenceSession>;
  json<T>(role: string, schema: ZodType<T>): Promise<T>;
  release(): Promise<void>;
};

export function createPackModels(
  pack: InstalledPack,
  files: Pick<FilesPort, 'nativePath' | 'readText'>,
  runtime: InferenceRuntime,
): PackModels {
  const names = new Map(pack.manifest.files.map((file) => [file.role, file.name]));
  const sessions = new Map<string, Promise<InferenceSession>>();

  function pathOf(role: string): string {
    const name = names.get(role);
    if (!name) throw new Error(`The models have no "${role}" file. Download them again.`);
    return `${pack.folder}/${name}`;
  }

  return {
    Tensor: runtime.Tensor,
    has: (role) => names.has(role),
    async session(role) {
      const session = sessions.get(role) ?? runtime.openSession(files.nativePath(pathOf(role)));
      sessions.set(role, session);
      return session;
    },
    json: async (role, schema) => schema.parse(JSON.parse(await files.readText(pathOf(role)))),
    async release() {
      const opened = await Promise.allSettled([...sessions.values()]);
      sessions.clear();
      for (const session of opened) {
        if (session.status === 'fulfilled') await session.value.release();
      }
    },
  };
}
