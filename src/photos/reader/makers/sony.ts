import type { NotePlace } from '../layout';
import { focusInFrame, type MakerFacts, noteStartsWith, openNote } from './note';

const RATING = 0x2002;
const FOCUS_MODE = 0x201b;
const FOCUS_LOCATION = 0x2027;
const SERIAL = 0x2031;
const MANUAL_FOCUS = 0;

export async function readSonyNote(place: NotePlace): Promise<MakerFacts> {
  const note = await openNote(place, (await noteStartsWith(place, 'SONY')) ? 12 : 0);
  // In manual focus the body still writes a location: the centre.
  const isManual = (await note.number(FOCUS_MODE)) === MANUAL_FOCUS;
  return {
    focus: isManual ? null : focusInFrame(await note.numbers(FOCUS_LOCATION)),
    serial: await note.text(SERIAL),
    stars: await note.number(RATING),
  };
}
