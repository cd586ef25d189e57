import type { NotePlace } from '../layout';
import { type MakerFacts, noteStartsWith, openNote } from './note';

const FOCUS_MODE = 0x0007;
const SERIAL = 0x0025;
const AF_POINT = 0x004d;
const MANUAL_FOCUS = 2;

export async function readPanasonicNote(place: NotePlace): Promise<MakerFacts> {
  if (!(await noteStartsWith(place, 'Panasonic'))) return {};
  const note = await openNote(place, 12);
  const isManual = (await note.number(FOCUS_MODE)) === MANUAL_FOCUS;
  const [x = 0, y = 0] = await note.numbers(AF_POINT);
  return { focus: isManual ? null : { x, y }, serial: await note.text(SERIAL) };
}
