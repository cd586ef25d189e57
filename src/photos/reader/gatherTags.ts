import { type ExifPlaces, GPS_DIRECTORY } from './layout';
import { type Directory, ENTRY_BYTES, type Entry } from './tiff';

type Field = Pick<Entry, 'type' | 'count'> & { tag: number; value: Uint8Array };

const HEADER_BYTES = 8;
const LONG_TYPE = 4;
const MAX_VALUE_BYTES = 128;

async function readFields(directories: Directory[], tags: number[]): Promise<Field[]> {
  const fields: Field[] = [];
  for (const tag of tags) {
    const directory = directories.find((candidate) => candidate.has(tag));
    const entry = directory?.entry(tag);
    if (!directory || !entry || entry.length > MAX_VALUE_BYTES) continue;
    const { raw } = await directory.bytes(tag);
    if (raw.length === entry.length) fields.push({ ...entry, tag, value: raw });
  }
  return fields;
}

function directoryBytes(entries: number): number {
  return 2 + entries * ENTRY_BYTES + 4;
}

/**
 * Copies the wanted tags, undecoded, into one small plain TIFF. That is what exifreader takes,
 * whereas a RAW spreads its tags over megabytes, a CR3 splits them over several TIFFs, and ORF and
 * RW2 have signatures of their own.
 */
export async function gatherTags(
  exif: ExifPlaces,
  tags: number[],
  gpsTags: number[],
): Promise<Uint8Array> {
  const { little } = exif.main.tiff;
  const fields = await readFields([exif.photo, exif.main], tags);
  const gpsFields = await readFields([exif.gps], gpsTags);

  const gpsAt = HEADER_BYTES + directoryBytes(fields.length + 1);
  const pointer = new Uint8Array(4);
  new DataView(pointer.buffer).setUint32(0, gpsAt, little);
  fields.push({ tag: GPS_DIRECTORY, type: LONG_TYPE, count: 1, value: pointer });

  let valueAt = gpsAt + directoryBytes(gpsFields.length);
  const tiff = new Uint8Array(valueAt + (fields.length + gpsFields.length) * MAX_VALUE_BYTES);
  const view = new DataView(tiff.buffer);

  function writeDirectory(start: number, entries: Field[]): void {
    view.setUint16(start, entries.length, little);
    entries.forEach(({ tag, type, count, value }, index) => {
      const at = start + 2 + index * ENTRY_BYTES;
      view.setUint16(at, tag, little);
      view.setUint16(at + 2, type, little);
      view.setUint32(at + 4, count, little);
      if (value.length <= 4) {
        tiff.set(value, at + 8);
      } else {
        view.setUint32(at + 8, valueAt, little);
        tiff.set(value, valueAt);
        valueAt += value.length;
      }
    });
  }

  view.setUint16(0, little ? 0x4949 : 0x4d4d);
  view.setUint16(2, 42, little);
  view.setUint32(4, HEADER_BYTES, little);
  writeDirectory(HEADER_BYTES, fields);
  writeDirectory(gpsAt, gpsFields);
  return tiff;
}
