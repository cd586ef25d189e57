import { readJpegHeader } from '../jpegHeader';
import { findExifPlaces, type Layout } from '../layout';
import type { RangeReader } from '../rangeReader';
import { Directory } from '../tiff';
import { findJpegMetadata } from './jpeg';
import { XMP_PACKET } from './tiffRaw';

const PREVIEW = 0x002e;
const FULL_SIZE_PREVIEW = 0x0127;
const SENSOR_DATA_OFFSET = 0x0118;

export async function readRw2Layout(file: RangeReader): Promise<Layout> {
  const main = await Directory.first(file, 0);
  const jpeg = main.entry(PREVIEW);
  const previews = [jpeg, main.entry(FULL_SIZE_PREVIEW)];
  const embedded = await findJpegMetadata(file, jpeg && (await readJpegHeader(file, jpeg)));
  // The sensor data runs to the end of the file, and its stated length is not reliable.
  const sensorStart = { offset: (await main.number(SENSOR_DATA_OFFSET)) ?? 0, length: 1 };
  return {
    fileType: 'rw2',
    // Only the preview's EXIF has the maker note and the ISO.
    exif: embedded.exif.makerNote ? embedded.exif : await findExifPlaces(main),
    xmp: main.entry(XMP_PACKET) ?? embedded.xmp,
    previews: [...previews, ...embedded.previews],
    truncated: !main.whole || [...previews, sensorStart].some((part) => part && !file.holds(part)),
  };
}
