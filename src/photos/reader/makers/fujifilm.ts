import type { NotePlace } from '../layout';
import type { StandardTags } from '../standardTags';
import { focusInFrame, type MakerFacts, noteStartsWith, openNote } from './note';

const SERIAL = 0x0010;
const FOCUS_MODE = 0x1021;
const FOCUS_PIXEL = 0x1023;
const RATING = 0x1431;

const MANUAL_FOCUS = 1;
/** Leaves room for the camera's own 1.25× crop. */
const MIN_SENSOR_SHARE = 0.7;

/** A resizer may restate the picture's size and leave the point in the pixels that were shot. */
function wasScaledDown({ statedSize, sensorWidth }: StandardTags): boolean {
  if (!statedSize || !sensorWidth) return false;
  return Math.max(statedSize.width, statedSize.height * 1.5) < sensorWidth * MIN_SENSOR_SHARE;
}

export async function readFujifilmNote(place: NotePlace, tags: StandardTags): Promise<MakerFacts> {
  if (!(await noteStartsWith(place, 'FUJIFILM'))) return {};
  const note = await openNote(place, 12, place.offset);
  const isManual = (await note.number(FOCUS_MODE)) === MANUAL_FOCUS;
  // In pixels of the JPEG that holds the note, which in a RAF is the preview.
  const [x, y] = await note.numbers(FOCUS_PIXEL);
  const focus = focusInFrame([tags.statedSize?.width, tags.statedSize?.height, x, y]);
  return {
    focus: isManual || wasScaledDown(tags) ? null : focus,
    serial: await note.text(SERIAL),
    stars: await note.number(RATING),
  };
}
