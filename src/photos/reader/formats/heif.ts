import type { ByteRange } from '@/ports/files';

import { findExifPlaces, findJpegIn, type Layout } from '../layout';
import type { RangeReader } from '../rangeReader';
import { Directory } from '../tiff';
import { findBox, lacksBox, listBoxes, type MediaBox, readBox } from './boxes';
import { listItems, listMainProperties } from './heifItems';

/** Stills coded with HEVC. Videos and AVIF share the container under other brands. */
const STILL_BRANDS = /^(.{4})*?hei[cxms]/s;
const MAX_BRAND_BYTES = 128;

/** EXIF orientations by quarter turns anticlockwise. A mirror is applied after the turn. */
const TURNED = [1, 8, 3, 6];
const TURNED_THEN_UPENDED = [4, 5, 2, 7];
const TURNED_THEN_MIRRORED = [2, 7, 4, 5];

async function readTurn(file: RangeReader, properties: MediaBox[]): Promise<number | null> {
  const quarters = (await readBox(file, properties, 'irot')).u8(0) & 3;
  const mirror = await readBox(file, properties, 'imir');
  if (mirror.length === 0) return quarters === 0 ? null : (TURNED[quarters] ?? null);
  return (mirror.u8(0) & 1 ? TURNED_THEN_MIRRORED : TURNED_THEN_UPENDED)[quarters] ?? null;
}

async function openExif(file: RangeReader, item: ByteRange | undefined): Promise<Directory> {
  if (!item) return Directory.empty(file);
  const skip = (await file.read(item.offset, 4)).u32(0);
  return Directory.first(file, item.offset + 4 + skip);
}

export async function readHeifLayout(file: RangeReader): Promise<Layout | null> {
  const head = await file.read(0, MAX_BRAND_BYTES);
  if (!STILL_BRANDS.test(head.text(0, head.u32(0)))) return null;

  const top = await listBoxes(file, { offset: 0, length: file.size });
  const meta = await listBoxes(file, findBox(top, 'meta'), 4);
  const items = await listItems(file, meta);
  const partsOf = (type: string) => items.flatMap((item) => (item.type === type ? item.parts : []));
  const properties = await listMainProperties(file, meta);
  const extent = await readBox(file, properties, 'ispe');
  const main = await openExif(file, partsOf('Exif')[0]);
  const data = [
    ...top.filter(({ type }) => type === 'mdat'),
    ...items.flatMap(({ parts }) => parts),
  ];

  return {
    fileType: 'heif',
    exif: await findExifPlaces(main),
    xmp: partsOf('application/rdf+xml')[0] ?? null,
    previews: [await findJpegIn(await main.next()), ...partsOf('jpeg')],
    picture: extent.length > 0 ? { width: extent.u32(4), height: extent.u32(8) } : null,
    orientation: await readTurn(file, properties),
    truncated: lacksBox(file, top, 'meta') || data.some((part) => !file.holds(part)),
  };
}
