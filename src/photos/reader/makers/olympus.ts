import type { NotePlace } from '../layout';
import { Directory } from '../tiff';
import { type MakerFacts, noteStartsWith, openNote } from './note';

const EQUIPMENT = 0x2010;
const SERIAL = 0x0101;

const CAMERA_SETTINGS = 0x2020;
const PREVIEW_OFFSET = 0x0101;
const PREVIEW_LENGTH = 0x0102;
const FOCUS_MODE = 0x0301;
const AF_POINT = 0x0305;
const MANUAL_FOCUS = 10;

async function open(place: NotePlace): Promise<Directory> {
  if (await noteStartsWith(place, 'OM SYSTEM\0')) return openNote(place, 16, place.offset);
  if (await noteStartsWith(place, 'OLYMPUS\0')) return openNote(place, 12, place.offset);
  if (await noteStartsWith(place, 'OLYMP\0')) return openNote(place, 8);
  return Directory.empty(place.tiff.file);
}

export async function readOlympusNote(place: NotePlace): Promise<MakerFacts> {
  const note = await open(place);
  const settings = await note.child(CAMERA_SETTINGS);
  const [focusMode] = await settings.numbers(FOCUS_MODE);
  const [, x = 0, y = 0] = await settings.numbers(AF_POINT);
  return {
    focus: focusMode === MANUAL_FOCUS ? null : { x, y },
    serial: await (await note.child(EQUIPMENT)).text(SERIAL),
    preview: await settings.range(PREVIEW_OFFSET, PREVIEW_LENGTH),
  };
}
