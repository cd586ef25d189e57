import type { NotePlace } from '../layout';
import type { StandardTags } from '../standardTags';
import { focusInFrame, type MakerFacts, noteStartsWith, openNote } from './note';

const SERIAL = 0x0010;
const FOCUS_MODE = 0x1021;
const FOCUS_PIXEL = 0x1023;
const RATING = 0x1431;
const MANUAL_FOCUS = 1;

export async function readFujifilmNote(
  place: NotePlace,
  { statedSize }: StandardTags,
): Promise<MakerFacts> {
  if (!(await noteStartsWith(place, 'FUJIFILM'))) return {};
  const note = await openNote(place, 12, place.offset);
  const isManual = (await note.number(FOCUS_MODE)) === MANUAL_FOCUS;
  // In pixels of the JPEG that holds the note, which in a RAF is the preview.
  const [x, y] = await note.numbers(FOCUS_PIXEL);
  return {
    focus: isManual ? null : focusInFrame([statedSize?.width, statedSize?.height, x, y]),
    serial: await note.text(SERIAL),
    stars: await note.number(RATING),
  };
}
