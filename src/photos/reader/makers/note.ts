import type { ByteRange } from '@/ports/files';
import type { Point, Size } from '@/types/geometry';

import type { NotePlace } from '../layout';
import type { StandardTags } from '../standardTags';
import { Directory, typeBytes } from '../tiff';

/** 0–1 from the top left of the unturned frame. */
export type RecordedFocus = Point & {
  /** Without one, the frame is the picture itself. */
  frame?: Size;
  heldUpsideDown?: boolean;
};

export type MakerFacts = {
  focus?: RecordedFocus | null;
  utcOffsetMin?: number | null;
  serial?: string | null;
  stars?: number | null;
  preview?: ByteRange | null;
};

export type NoteReader = (note: NotePlace, tags: StandardTags) => Promise<MakerFacts>;

export async function noteStartsWith(note: NotePlace, signature: string): Promise<boolean> {
  return (await note.tiff.file.read(note.offset, signature.length)).startsWith(signature);
}

/**
 * The directory `skip` bytes into a note. Software that rewrites EXIF in the other byte order
 * leaves the note as it was, so the order is told from the type of the first entry.
 */
export async function openNote(
  note: NotePlace,
  skip: number,
  base = note.tiff.base,
): Promise<Directory> {
  const { file, little } = note.tiff;
  const offset = note.offset + skip;
  const swapped = typeBytes((await file.read(offset, 6)).inOrder(!little).u16(4)) > 0;
  return Directory.at({ file, base, little: swapped ? !little : little }, offset);
}

/** A point given in pixels from the top left of a frame. */
export function focusInFrame([width, height, x, y]: (number | undefined)[]): RecordedFocus | null {
  if (!width || !height || x === undefined || y === undefined) return null;
  return { x: x / width, y: y / height, frame: { width, height } };
}
