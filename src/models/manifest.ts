import { z } from 'zod';

export const MANIFEST_NAME = 'manifest.json';

/** Names become paths in app storage and on the host, so they are plain and hold no folder. */
const plainName = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9._-]{0,99}$/);

const blobSchema = z.object({
  name: plainName,
  bytes: z.int().positive(),
  md5: z.string().regex(/^[0-9a-f]{32}$/),
});

const packFileSchema = blobSchema.extend({
  /** What the analyzer uses the file for. */
  role: z.string(),
  licence: z.string(),
  /** Where the weights come from and which photos they learned from. */
  source: z.string(),
  /** A large file is hosted only as these pieces, in order, so a broken link costs one piece. */
  parts: z.array(blobSchema).min(1).optional(),
});

export const manifestSchema = z.object({
  version: plainName,
  speciesCount: z.int().nonnegative(),
  files: z.array(packFileSchema).min(1),
});

export type PackBlob = z.infer<typeof blobSchema>;
export type PackFile = z.infer<typeof packFileSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** A pack whose files all lie, whole, in `folder`. */
export type InstalledPack = { folder: string; manifest: Manifest };
