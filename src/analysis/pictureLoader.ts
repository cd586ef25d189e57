import type { Picture, PixelsPort } from '@/ports/pixels';

/** Decodes the next photo while the models work on this one. Null means undecodable. */
export function createPictureLoader(pixels: PixelsPort) {
  let ahead: { path: string; picture: Promise<Picture | null> } | null = null;
  const decode = (path: string) => pixels.open(path).catch(() => null);

  async function drop(): Promise<void> {
    const unused = ahead;
    ahead = null;
    (await unused?.picture)?.release();
  }

  async function open(path: string, nextPath?: string | null): Promise<Picture | null> {
    if (ahead?.path !== path) await drop();
    const picture = await (ahead?.picture ?? decode(path));
    ahead = nextPath ? { path: nextPath, picture: decode(nextPath) } : null;
    return picture;
  }

  return { open, drop };
}
