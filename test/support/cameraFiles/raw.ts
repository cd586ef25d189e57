import type { FileType } from '@/photos/reader/types';

import { buildCr3 } from './boxes';
import { cameraJpeg, sizeOfJpeg } from './jpeg';
import { type Maker, MAKERS } from './makerNotes';
import { focusOf, type Shot, shotFields } from './shot';
import {
  buildTiff,
  byte,
  type Encode,
  type Fields,
  headThenData,
  integers,
  joined,
  long,
  opaque,
  pointerTo,
  short,
} from './tiff';

export type RawType = Exclude<FileType, 'jpeg' | 'heif'>;

type RawShot = Shot & { maker: Maker };
type Build = (jpeg: Uint8Array, shot: RawShot, sensor: Uint8Array) => Buffer;
/** The tags that point at the two parts of a RAW. */
type Parts = { jpeg: Fields; jpegStrip: Fields; sensorStrip: Fields; jpegOffset: number };

function noteOf(jpeg: Uint8Array, shot: RawShot, extra?: Fields) {
  return shot.note ?? MAKERS[shot.maker].note(focusOf(shot, sizeOfJpeg(jpeg)), extra);
}

/** Directories first, then the preview, then the sensor data, as cameras write them. */
function tiffRaw(jpeg: Uint8Array, sensor: Uint8Array, head: (parts: Parts) => Buffer): Buffer {
  function headBefore(dataOffset: number): Buffer {
    const [offset, length] = [long(dataOffset), long(jpeg.length)];
    const sensorOffset = long(dataOffset + jpeg.length);
    return head({
      jpeg: { 0x0201: offset, 0x0202: length },
      jpegStrip: { 0x0103: short(6), 0x0111: offset, 0x0117: length },
      jpegOffset: dataOffset,
      sensorStrip: {
        0x0103: short(7),
        0x0106: short(32803),
        0x0111: sensorOffset,
        0x0117: long(sensor.length),
      },
    });
  }
  return headThenData(headBefore, jpeg, sensor);
}

function fieldsOf(jpeg: Uint8Array, shot: Shot): Fields {
  return { 0x00fe: long(1), ...shotFields(shot, sizeOfJpeg(jpeg)) };
}

const cr2: Build = (jpeg, shot, sensor) =>
  tiffRaw(jpeg, sensor, ({ jpegStrip, sensorStrip }) =>
    buildTiff(
      { ...fieldsOf(jpeg, shot), ...jpegStrip, next: sensorStrip },
      { afterHeader: 'CR\x02\0\0\0\0\0' },
    ),
  );

const nef: Build = (jpeg, shot, sensor) =>
  tiffRaw(jpeg, sensor, (parts) =>
    buildTiff({ ...fieldsOf(jpeg, shot), 0x014a: pointerTo(parts.jpeg, parts.sensorStrip) }, shot),
  );

const arw: Build = (jpeg, shot, sensor) =>
  tiffRaw(jpeg, sensor, (parts) =>
    buildTiff({
      ...fieldsOf(jpeg, shot),
      0x014a: pointerTo(parts.sensorStrip),
      next: { 0x00fe: long(1), next: parts.jpeg },
    }),
  );

const orf: Build = (jpeg, shot, sensor) =>
  tiffRaw(jpeg, sensor, ({ jpegOffset, sensorStrip }) => {
    const note: Encode = (offset, little) => {
      const preview = { 0x0101: long(jpegOffset - offset), 0x0102: long(jpeg.length) };
      return noteOf(jpeg, shot, preview)(offset, little);
    };
    const fields = fieldsOf(jpeg, { ...shot, note });
    return buildTiff({ ...fields, ...sensorStrip }, { signature: 'IIRO' });
  });

/** As Adobe's converter writes it, with the maker note moved out of the EXIF. */
const dng: Build = (jpeg, shot, sensor) => {
  const firstOffset = 900;
  const note = joined('II', integers(4, [firstOffset]), noteOf(jpeg, shot)(firstOffset, true));
  const tags = { ...shot.tags, photo: { ...shot.tags?.photo, 0x927c: undefined } };
  return tiffRaw(jpeg, sensor, ({ jpegStrip, sensorStrip }) =>
    buildTiff({
      ...fieldsOf(jpeg, { ...shot, tags }),
      0x014a: pointerTo(sensorStrip, { ...jpegStrip, 0x0103: short(7), 0x0106: short(6) }),
      0xc612: byte(1, 4, 0, 0),
      0xc634: opaque(joined('Adobe\0MakN', integers(4, [note.length]), note)),
    }),
  );
};

const raf: Build = (jpeg, shot, sensor) => {
  const preview = cameraJpeg(jpeg, shot);
  const places = [148, preview.length, 0, 0, 148 + preview.length, sensor.length];
  const signature = 'FUJIFILMCCD-RAW 0201'.padEnd(84, '\0');
  return joined(signature, integers(4, places), Buffer.alloc(40), preview, sensor);
};

const rw2: Build = (jpeg, shot, sensor) => {
  const preview = opaque(cameraJpeg(jpeg, shot));
  const head = (offset: number) =>
    buildTiff({ 0x002e: preview, 0x0118: long(offset) }, { signature: 'IIU\0' });
  return headThenData(head, sensor);
};

export const RAW_FORMATS: Record<RawType, { maker: Maker; build: Build }> = {
  cr2: { maker: 'canon', build: cr2 },
  cr3: { maker: 'canon', build: buildCr3 },
  nef: { maker: 'nikon', build: nef },
  arw: { maker: 'sony', build: arw },
  raf: { maker: 'fujifilm', build: raf },
  orf: { maker: 'omSystem', build: orf },
  rw2: { maker: 'panasonic', build: rw2 },
  dng: { maker: 'sony', build: dng },
};

/**
 * A whole RAW whose largest preview is `jpeg`. For the JPEG of the same exposure, give
 * `cameraJpeg` the same shot with its `maker` named.
 */
export function cameraRaw(
  type: RawType,
  jpeg: Uint8Array,
  shot: Shot = {},
  sensor: Uint8Array = Buffer.alloc(1024, 0x5a),
): Buffer {
  const { maker, build } = RAW_FORMATS[type];
  return build(jpeg, { maker, ...shot }, sensor);
}
