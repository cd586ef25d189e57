import type { Picture, PixelsPort } from '@/ports/pixels';

/** Decodes the next photos while the models work on this one. Null means undecodable. */
export function createPictureLoader(pixels: PixelsPort) {
  const ahead = new Map<string, Promise<Picture | null>>();
  const decode = (path: string) => pixels.open(path).catch(() => null);

  function open(path: string): Promise<Picture | null> {
    const picture = ahead.get(path) ?? decode(path);
    ahead.delete(path);
    return picture;
  }

  /** Pictures that are no longer next go first, so that memory never holds more than were asked for. */
  async function expect(paths: string[]): Promise<void> {
    for (const [path, picture] of [...ahead]) {
      if (!paths.includes(path) && ahead.delete(path)) (await picture)?.release();
    }
    for (const path of paths) if (!ahead.has(path)) ahead.set(path, decode(path));
  }

  return { open, expect };
}
