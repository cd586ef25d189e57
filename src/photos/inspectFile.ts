import type { FilesPort } from '@/ports/files';
import type { Stamp } from '@/rules/captureTime';
import { formatByName } from '@/rules/fileNames';
import type { Body } from '@/types/cameraClock';
import type { PhotoError, PhotoFormat } from '@/types/photo';

import { readPhoto } from './reader/readPhoto';
import type { ByteSource, PhotoFacts } from './reader/types';

export type Inspected = {
  name: string;
  path: string;
  size: number;
  modifiedAt: number | null;
  bytes: ByteSource;
  format: PhotoFormat;
  /** Null when only the name says that this is a photo. */
  facts: PhotoFacts | null;
  cameraTime: string | null;
  /** A longer copy may still come. */
  truncated: boolean;
  fault: PhotoError | null;
};

function formatOf({ fileType }: PhotoFacts): PhotoFormat {
  return fileType === 'jpeg' || fileType === 'heif' ? fileType : 'raw';
}

function faultOf(facts: PhotoFacts | null, size: number): PhotoError | null {
  if (!facts) return size === 0 ? 'empty' : 'unreadable';
  if (facts.oversized) return 'tooManyPixels';
  if (facts.truncated) return 'truncated';
  return formatOf(facts) === 'raw' && !facts.preview ? 'noPreview' : null;
}

/** Whether the photo can be shown and analysed without the file itself. */
export const previewSuffices = (file: Inspected) => file.format === 'raw' && !file.fault;

export function stampOf({ cameraTime, facts }: Inspected, fallbackAt: number): Stamp {
  const utcOffsetMin = facts?.utcOffsetMin ?? facts?.makerUtcOffsetMin ?? null;
  return { cameraTime, utcOffsetMin, fallbackAt };
}

export function bodyOf({ facts }: Inspected): Body {
  return { cameraModel: facts?.model ?? null, cameraSerial: facts?.serial ?? null };
}

/** Reads what a file says about itself; null when neither its bytes nor its name are a photo's. */
export async function inspectFile(
  files: FilesPort,
  { path, name }: { path: string; name: string },
): Promise<Inspected | null> {
  const info = await files.stat(path);
  if (!info) throw new Error(`${name} is no longer there.`);
  const { size, modifiedAt } = info;
  const bytes: ByteSource = { size, read: (range) => files.read(path, range) };
  const facts = await readPhoto(bytes);
  const format = facts ? formatOf(facts) : formatByName(name);
  if (!format) return null;
  return {
    name,
    path,
    size,
    modifiedAt,
    bytes,
    format,
    facts,
    cameraTime: facts?.cameraTime ?? null,
    truncated: facts?.truncated ?? true,
    fault: faultOf(facts, size),
  };
}
