import type { PhotoFormat } from '@/types/photo';

const FORMAT_BY_EXTENSION = new Map<string, PhotoFormat>([
  ...['jpg', 'jpeg', 'jpe'].map((extension) => [extension, 'jpeg'] as const),
  ...['hif', 'heic', 'heif'].map((extension) => [extension, 'heif'] as const),
  ...['cr2', 'cr3', 'nef', 'nrw', 'arw', 'raf', 'orf', 'rw2', 'dng'].map(
    (extension) => [extension, 'raw'] as const,
  ),
]);

export function splitName(name: string): { base: string; extension: string } {
  const dot = name.lastIndexOf('.');
  if (dot <= 0) return { base: name, extension: '' };
  return { base: name.slice(0, dot), extension: name.slice(dot + 1) };
}

/** What a RAW and its JPEG have in common, even while one is still named `X.JPG.tmp`. */
export function stemOf(name: string): string {
  const { base } = splitName(name);
  const isTemporary = !formatByName(name) && formatByName(base);
  return (isTemporary ? splitName(base).base : base).toUpperCase();
}

/** What a name claims to be. Hidden files, such as the `._` twins that macOS writes, claim nothing. */
export function formatByName(name: string): PhotoFormat | null {
  if (name.startsWith('.')) return null;
  return FORMAT_BY_EXTENSION.get(splitName(name).extension.toLowerCase()) ?? null;
}
