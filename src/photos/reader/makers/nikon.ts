import type { Bytes } from '../bytes';
import { zoneOrNull } from '../cameraTime';
import { findJpegIn, type NotePlace } from '../layout';
import { Directory } from '../tiff';
import { focusInFrame, type MakerFacts, noteStartsWith, type RecordedFocus } from './note';

const FOCUS_MODE = 0x0007;
const PREVIEW_DIRECTORY = 0x0011;
const SERIAL = 0x001d;
const WORLD_TIME = 0x0024;
const AF_INFO_2 = 0x00b7;

/**
 * By version: where the frame's width and height and the point's x and y are, and which byte is 1
 * when they are filled in. Otherwise the body gave only the number of a point.
 */
const AF_LAYOUTS = [
  { version: '0100', valuesAt: 0x10, validAt: 4 },
  { version: '0101', valuesAt: 0x46, validAt: 4 },
  { version: '03', valuesAt: 0x2a, validAt: 7 },
  { version: '04', valuesAt: 0x3e, validAt: 7 },
];

function readFocus(info: Bytes): RecordedFocus | null {
  const layout = AF_LAYOUTS.find(({ version }) => info.startsWith(version));
  if (!layout || info.u8(layout.validAt) !== 1) return null;
  return focusInFrame([0, 2, 4, 6].map((at) => info.u16(layout.valuesAt + at)));
}

/** Standard time in minutes, then a flag for summer time. */
function readZone(time: Bytes): number | null {
  return time.holds(0, 3) ? zoneOrNull(time.i16(0) + (time.u8(2) === 1 ? 60 : 0)) : null;
}

export async function readNikonNote(place: NotePlace): Promise<MakerFacts> {
  if (!(await noteStartsWith(place, 'Nikon\0\x02'))) return {};
  const note = await Directory.first(place.tiff.file, place.offset + 10);
  const isManual = /^manual/i.test((await note.text(FOCUS_MODE)) ?? '');
  return {
    focus: isManual ? null : readFocus(await note.bytes(AF_INFO_2)),
    utcOffsetMin: readZone(await note.bytes(WORLD_TIME)),
    serial: await note.text(SERIAL),
    preview: await findJpegIn(await note.child(PREVIEW_DIRECTORY)),
  };
}
