import type { NotePlace } from '../layout';
import type { StandardTags } from '../standardTags';
import { readCanonNote } from './canon';
import { readFujifilmNote } from './fujifilm';
import { readNikonNote } from './nikon';
import type { MakerFacts, NoteReader } from './note';
import { readOlympusNote } from './olympus';
import { readPanasonicNote } from './panasonic';
import { readSonyNote } from './sony';

const READERS: { make: RegExp; read: NoteReader }[] = [
  { make: /^canon/i, read: readCanonNote },
  { make: /^nikon/i, read: readNikonNote },
  { make: /^sony/i, read: readSonyNote },
  { make: /^fujifilm/i, read: readFujifilmNote },
  { make: /^(olympus|om digital|om system)/i, read: readOlympusNote },
  { make: /^panasonic/i, read: readPanasonicNote },
];

export async function readMakerNote(
  note: NotePlace | null,
  tags: StandardTags,
): Promise<MakerFacts> {
  const reader = READERS.find(({ make }) => make.test(tags.facts.make ?? ''));
  return note && reader ? reader.read(note, tags) : {};
}
