import type { Size } from '@/types/geometry';

import { sizeOfJpeg } from './jpeg';
import { MAKERS } from './makerNotes';
import { focusOf, type Shot, shotDirectories, shotTiff } from './shot';
import { buildTiff, headThenData, integers, joined } from './tiff';

const u16 = (...values: number[]) => integers(2, values);
const u32 = (...values: number[]) => integers(4, values);

export function box(type: string, ...content: (string | Uint8Array)[]): Buffer {
  const body = joined(...content);
  return joined(u32(body.length + 8), type, body);
}

function uuidBox(id: string, ...content: Uint8Array[]): Buffer {
  return box('uuid', Buffer.from(id, 'hex'), ...content);
}

/** `fullSize` is the first track's sample, which an HDR shot fills with HEVC. */
export function buildCr3(
  fullSize: Uint8Array,
  shot: Shot,
  sensor: Uint8Array,
  preview = fullSize,
): Buffer {
  const size = sizeOfJpeg(preview);
  const { main, photo, gps } = shotDirectories(shot, size);
  const note = shot.note ?? MAKERS.canon.note(focusOf(shot, size));
  const canon = uuidBox(
    '85c0b687820f11e08111f4ce462b6a48',
    box('CNCV', 'CanonCR3_001/00.10.00/00.00.00'),
    box('CMT1', buildTiff(main)),
    box('CMT2', buildTiff({ ...photo, 0x927c: undefined })),
    box('CMT3', 'II*\0\x08\0\0\0', note(8, true)),
    box('CMT4', buildTiff(gps)),
  );
  const previewHead = joined(u32(0), u16(1, size.width, size.height, 1), u32(preview.length));

  function head(dataOffset: number): Buffer {
    const samples = [
      box('stsz', u32(0, 0, 1, fullSize.length)),
      box('co64', u32(0, 1, 0, dataOffset)),
    ];
    return joined(
      box('ftyp', 'crx ', u32(1), 'crx isom'),
      box('moov', canon, box('trak', box('mdia', box('minf', box('stbl', ...samples))))),
      uuidBox('eaf42b5e1c984b88b9fbb7dc406e4d16', u32(0, 1), box('PRVW', previewHead, preview)),
      joined(u32(1), 'mdat', u32(0, 16 + fullSize.length + sensor.length)),
    );
  }
  return headThenData(head, fullSize, sensor);
}

export type HeifPicture = {
  size: Size;
  /** Anticlockwise. Without it the picture has no `irot` property. */
  quarterTurns?: number;
  mirrorAxis?: number;
};

/** A HEIF's structure round coded data that no decoder would take. */
export function buildHeif(shot: Shot, { size, quarterTurns, mirrorAxis }: HeifPicture): Buffer {
  const exif = joined(u32(6), 'Exif\0\0', shotTiff(shot, size));
  const coded = Buffer.alloc(512, 0x5a);
  const [thumbnailId, mainId, exifId] = [1, 2, 3];
  const ofThumbnail = [box('ispe', u32(0, 120, 160)), box('irot', '\x02')];
  const ofMain = [
    box('ispe', u32(0, size.width, size.height)),
    ...(quarterTurns === undefined ? [] : [box('irot', integers(1, [quarterTurns]))]),
    ...(mirrorAxis === undefined ? [] : [box('imir', integers(1, [mirrorAxis]))]),
  ];
  const links = joined(
    u16(thumbnailId),
    integers(1, [2, 1, 0x82]),
    u16(mainId),
    integers(1, [ofMain.length, ...ofMain.map((_, index) => 0x83 + index)]),
  );
  const info = (id: number, type: string) => box('infe', u32(2 << 24), u16(id, 0), type, '\0');
  const place = (id: number, offset: number, length: number) =>
    joined(u16(id, 0, 0, 1), u32(offset, length));

  function head(dataOffset: number): Buffer {
    const meta = [
      box('pitm', u32(0), u16(mainId)),
      box('iinf', u32(0), u16(2), info(mainId, 'hvc1'), info(exifId, 'Exif')),
      box('iprp', box('ipco', ...ofThumbnail, ...ofMain), box('ipma', u32(0, 2), links)),
      box(
        'iloc',
        u32(1 << 24),
        u16(0x4400, 2),
        place(mainId, dataOffset + exif.length, coded.length),
        place(exifId, dataOffset, exif.length),
      ),
    ];
    return joined(
      box('ftyp', 'heix', u32(0), 'mif1heix'),
      box('meta', u32(0), ...meta),
      joined(u32(8 + exif.length + coded.length), 'mdat'),
    );
  }
  return headThenData(head, exif, coded);
}
