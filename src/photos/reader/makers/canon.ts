import type { Bytes } from '../bytes';
import { zoneOrNull } from '../cameraTime';
import type { NotePlace } from '../layout';
import { endOf } from '../rangeReader';
import type { StandardTags } from '../standardTags';
import { type MakerFacts, openNote, type RecordedFocus } from './note';

const CAMERA_SETTINGS = 0x0001;
const SHOT_INFO = 0x0004;
const SERIAL = 0x000c;
const AF_INFO_2 = 0x0026;
const TIME_INFO = 0x0035;
const AF_INFO_3 = 0x003c;

const FOCUS_MODE_AT = 14;
const MANUAL_FOCUS_MODES = [3, 6];
const CAMERA_TYPE_AT = 52;
const COMPACT = 250;
const HEAD_WORDS = 8;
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
function readFocus(info: Bytes, isCompact: boolean): RecordedFocus | null {
  const word = (index: number) => info.u16(index * 2);
  const [areas, valid, width, height] = [word(2), word(3), word(6), word(7)];
  const maskWords = Math.ceil(areas / 16);
  const inFocusAt = HEAD_WORDS + 4 * areas;
  if (word(0) !== info.length || !info.holds(inFocusAt * 2, maskWords * 2)) return null;

  const listed = (list: number, area: number) => info.i16((HEAD_WORDS + list * areas + area) * 2);
  // Entries past the valid count are leftovers. Late PowerShots count none and size those in use.
  const isValid = (area: number) => (valid > 0 || isCompact ? area < valid : listed(0, area) > 0);
  function areasIn(maskAt: number): number[] {
    const found: number[] = [];
    for (let index = 0; index < maskWords; index++) {
      for (let bits = word(maskAt + index), area = index * 16; bits > 0; bits >>= 1, area++) {
        if (bits & 1 && area < areas && isValid(area)) found.push(area);
      }
    }
    return found;
  }

  let used = areasIn(inFocusAt);
  if (used.length === 0) {
    used = isCompact ? [] : areasIn(inFocusAt + maskWords);
    if (used.length !== 1) return null;
  }
  // The origin is the centre.
  const x = middle(used.map((area) => listed(2, area))) / width;
  const y = middle(used.map((area) => listed(3, area))) / height;
  // On compacts y points down, and the frame is a grid such as 100 × 100 that tells no shape.
  return isCompact
    ? { x: 0.5 + x, y: 0.5 + y }
    : { x: 0.5 + x, y: 0.5 - y, frame: { width, height } };
}

/** The stored offset already includes summer time. */
function readZone(info: Bytes): number | null {
  return info.holds(0, 12) && info.i32(8) !== ZONE_NOT_SET ? zoneOrNull(info.i32(4)) : null;
}

export async function readCanonNote(place: NotePlace, tags: StandardTags): Promise<MakerFacts> {
  const note = await openNote(place, 0, await findBase(place));
  const focusMode = (await note.bytes(CAMERA_SETTINGS)).u16(FOCUS_MODE_AT);
  const info = await note.bytes(note.has(AF_INFO_2) ? AF_INFO_2 : AF_INFO_3);
  // The name can mislead: the EOS M5 records as a compact does, and the SX70 as an EOS.
  const cameraType = (await note.bytes(SHOT_INFO)).u16(CAMERA_TYPE_AT);
  const isCompact = cameraType ? cameraType === COMPACT : !tags.facts.model?.includes('EOS');
  return {
    focus: MANUAL_FOCUS_MODES.includes(focusMode) ? null : readFocus(info, isCompact),
    utcOffsetMin: readZone(await note.bytes(TIME_INFO)),
    serial: (await note.number(SERIAL))?.toString(),
  };
}
