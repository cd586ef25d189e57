import type { Bytes } from '../bytes';
import { zoneOrNull } from '../cameraTime';
import type { NotePlace } from '../layout';
import { endOf } from '../rangeReader';
import type { StandardTags } from '../standardTags';
import { focusInFrame, type MakerFacts, openNote, type RecordedFocus } from './note';

const CAMERA_SETTINGS = 0x0001;
const SERIAL = 0x000c;
const AF_INFO_2 = 0x0026;
const TIME_INFO = 0x0035;
const AF_INFO_3 = 0x003c;

const FOCUS_MODE_AT = 14;
const MANUAL_FOCUS_MODES = [3, 6];
const ZONE_NOT_SET = 32766;

/** A note ends with the offset that it was written at, which tells how far software moved it. */
async function findBase(note: NotePlace): Promise<number> {
  const footer = await note.tiff.file.read(endOf(note) - 8, 8);
  const little = footer.startsWith('II*\0');
  const hasFooter = little || footer.startsWith('MM\0*');
  return hasFooter ? note.offset - footer.inOrder(little).u32(4) : note.tiff.base;
}

function middle(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/**
 * In 16-bit words: a head of eight, then each area's width, height, x and y as four lists, then a
 * bit for each area in focus, and a bit for each selected one.
 */
function readFocus(info: Bytes, isEos: boolean): RecordedFocus | null {
  const word = (index: number) => info.u16(index * 2);
  const [areas, valid, width, height] = [word(2), word(3), word(6), word(7)];
  const maskWords = Math.ceil(areas / 16);
  const inFocusAt = 8 + 4 * areas;
  if (word(0) !== info.length || !info.holds(inFocusAt * 2, maskWords * 2)) return null;

  function areasIn(maskAt: number): number[] {
    const found: number[] = [];
    // Entries past the valid count are left over from earlier shots.
    for (let area = 0; area < Math.min(areas, valid); area++) {
      if ((word(maskAt + (area >> 4)) >> (area & 15)) & 1) found.push(area);
    }
    return found;
  }

  let used = areasIn(inFocusAt);
  if (used.length === 0) {
    used = isEos ? areasIn(inFocusAt + maskWords) : [];
    if (used.length !== 1) return null;
  }
  const x = middle(used.map((area) => info.i16((8 + 2 * areas + area) * 2)));
  const y = middle(used.map((area) => info.i16((8 + 3 * areas + area) * 2)));
  // The origin is the centre. Y points up on EOS bodies and down on compacts.
  return focusInFrame([width, height, width / 2 + x, height / 2 + (isEos ? -y : y)]);
}

/** The stored offset already includes summer time. */
function readZone(info: Bytes): number | null {
  return info.holds(0, 12) && info.i32(8) !== ZONE_NOT_SET ? zoneOrNull(info.i32(4)) : null;
}

export async function readCanonNote(place: NotePlace, tags: StandardTags): Promise<MakerFacts> {
  const note = await openNote(place, 0, await findBase(place));
  const focusMode = (await note.bytes(CAMERA_SETTINGS)).u16(FOCUS_MODE_AT);
  const info = await note.bytes(note.has(AF_INFO_2) ? AF_INFO_2 : AF_INFO_3);
  const isEos = /\bEOS\b/.test(tags.model ?? '');
  return {
    focus: MANUAL_FOCUS_MODES.includes(focusMode) ? null : readFocus(info, isEos),
    utcOffsetMin: readZone(await note.bytes(TIME_INFO)),
    serial: (await note.number(SERIAL))?.toString(),
  };
}
