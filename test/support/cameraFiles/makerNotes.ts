import type { Point, Size } from '@/types/geometry';

import {
  ascii,
  buildTiff,
  byte,
  type Encode,
  type Fields,
  integers,
  joined,
  layDirectory,
  opaque,
  pointerTo,
  rational,
  short,
  signedRational,
} from './tiff';

/** 0–1 from the top left of the unturned frame. */
export type Focus = Point & { frame: Size; manual?: boolean };

/** `extra` adds tags to the note, or replaces some. */
export type NoteBuilder = (focus: Focus, extra?: Fields) => Encode;

/** In Canon's own units: pixels from the centre. */
export type CanonArea = Point & { inFocus?: boolean; selected?: boolean };

export function canonAfInfo({ width, height }: Size, areas: CanonArea[], valid = areas.length) {
  const mask = (flag: 'inFocus' | 'selected') =>
    Array.from({ length: Math.ceil(areas.length / 16) }, (_, word) =>
      areas
        .slice(word * 16, word * 16 + 16)
        .reduce((bits, area, bit) => bits | (area[flag] ? 1 << bit : 0), 0),
    );
  const words = [
    ...[2, areas.length, valid, width, height, width, height],
    ...areas.flatMap(() => [100, 100]),
    ...areas.map(({ x }) => x),
    ...areas.map(({ y }) => y),
    ...mask('inFocus'),
    ...mask('selected'),
  ];
  return short((words.length + 1) * 2, ...words);
}

/** A note whose offsets count from the TIFF header. */
function sharingOffsets(head: string, fields: Fields): Encode {
  return (offset, little) => joined(head, layDirectory(fields, offset + head.length, little));
}

/** A little-endian note whose offsets count from its own start. */
function withOwnOffsets(head: string, fields: Fields): Encode {
  return () => sharingOffsets(head, fields)(0, true);
}

function inPixels({ x, y, frame: { width, height } }: Focus): number[] {
  return [width, height, x * width, y * height];
}

export const canonNote: NoteBuilder = ({ x, y, frame, manual }, extra) => {
  const area = { x: (x - 0.5) * frame.width, y: (0.5 - y) * frame.height, inFocus: true };
  const directory = sharingOffsets('', {
    0x0001: short(16, 0, 0, 0, 0, 0, 0, manual ? 3 : 1),
    0x0026: canonAfInfo(frame, [area]),
    ...extra,
  });
  return (offset, little) =>
    joined(directory(offset, little), little ? 'II*\0' : 'MM\0*', integers(4, [offset], little));
};

const NIKON_LAYOUTS = {
  '0100': { flagAt: 4, valuesAt: 0x10 },
  '0101': { flagAt: 4, valuesAt: 0x46 },
  '0301': { flagAt: 7, valuesAt: 0x2a },
  '0400': { flagAt: 7, valuesAt: 0x3e },
};

export function nikonAfInfo(version: keyof typeof NIKON_LAYOUTS, focus: Focus, valid = true) {
  return opaque((_, little) => {
    const info = Buffer.concat([joined(version)], 0x60);
    info[NIKON_LAYOUTS[version].flagAt] = Number(valid);
    info.set(integers(2, inPixels(focus), little), NIKON_LAYOUTS[version].valuesAt);
    return info;
  });
}

export const nikonNote: NoteBuilder = (focus, extra) => (_, little) => {
  const mode = ascii(focus.manual ? 'MANUAL' : 'AF-C  ');
  const fields = { 0x0007: mode, 0x00b7: nikonAfInfo('0400', focus), ...extra };
  return joined('Nikon\0\x02\x11\0\0', buildTiff(fields, { bigEndian: !little }));
};

export const sonyNote: NoteBuilder = (focus, extra) =>
  sharingOffsets('SONY DSC \0\0\0', {
    0x201b: byte(focus.manual ? 0 : 3),
    0x2027: short(...inPixels(focus)),
    ...extra,
  });

export const fujifilmNote: NoteBuilder = (focus, extra) =>
  withOwnOffsets('FUJIFILM\x0c\0\0\0', {
    0x1021: short(focus.manual ? 1 : 0),
    0x1023: short(...inPixels(focus).slice(2)),
    ...extra,
  });

/** Here `extra` goes into the camera settings directory. */
function olympusNoteWith(head: string): NoteBuilder {
  return ({ x, y, manual }, extra) => {
    const point = [x * 640, 640, y * 480, 480];
    return withOwnOffsets(head, {
      0x2020: pointerTo({
        0x0301: short(manual ? 10 : 2, 68),
        0x0305: signedRational(0, 0, ...point, ...point),
        ...extra,
      }),
    });
  };
}

export const olympusNote = olympusNoteWith('OLYMPUS\0II\x03\0');
export const omSystemNote = olympusNoteWith('OM SYSTEM\0\0\0II\x04\0');

export const panasonicNote: NoteBuilder = ({ x, y, manual }, extra) =>
  sharingOffsets('Panasonic\0\0\0', {
    0x0007: short(manual ? 2 : 7),
    0x004d: rational(x * 1024, 1024, y * 1024, 1024),
    ...extra,
  });

export const MAKERS = {
  canon: { make: 'Canon', model: 'Canon EOS R5', note: canonNote },
  nikon: { make: 'NIKON CORPORATION', model: 'NIKON Z 9', note: nikonNote },
  sony: { make: 'SONY', model: 'ILCE-1', note: sonyNote },
  fujifilm: { make: 'FUJIFILM', model: 'X-H2S', note: fujifilmNote },
  olympus: { make: 'OLYMPUS CORPORATION', model: 'E-M1X', note: olympusNote },
  omSystem: { make: 'OM Digital Solutions', model: 'OM-1', note: omSystemNote },
  panasonic: { make: 'Panasonic', model: 'DC-G9M2', note: panasonicNote },
};

export type Maker = keyof typeof MAKERS;
