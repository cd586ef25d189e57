import type { NotePlace } from '../layout';
import { focusInFrame, type MakerFacts, noteStartsWith, openNote } from './note';

const RATING = 0x2002;
const FOCUS_MODE = 0x201b;
const FOCUS_LOCATION = 0x2027;
const SERIAL = 0x2031;
const SHOT_DETAILS = 0x9400;

const MANUAL_FOCUS = 0;
const ORIENTATION_AT = 0x29;
/** Orientation 3. This block stores each byte as its cube, modulo 249. */
const UPSIDE_DOWN = 27;

export async function readSonyNote(place: NotePlace): Promise<MakerFacts> {
  const note = await openNote(place, (await noteStartsWith(place, 'SONY')) ? 12 : 0);
  // In manual focus the body still writes a location: the centre.
  const isManual = (await note.number(FOCUS_MODE)) === MANUAL_FOCUS;
  const focus = isManual ? null : focusInFrame(await note.numbers(FOCUS_LOCATION));
  const heldUpsideDown = (await note.bytes(SHOT_DETAILS)).u8(ORIENTATION_AT) === UPSIDE_DOWN;
  return {
    focus: focus && { ...focus, heldUpsideDown },
    serial: await note.text(SERIAL),
    stars: await note.number(RATING),
  };
}
