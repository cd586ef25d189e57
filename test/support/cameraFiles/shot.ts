import type { Point, Position, Size } from '@/types/geometry';

import { type Focus, type Maker, MAKERS } from './makerNotes';
import {
  ascii,
  buildTiff,
  type Encode,
  type Fields,
  long,
  opaque,
  pointerTo,
  rational,
  short,
} from './tiff';

/** What a test camera records. A field that is left out is not written. */
export type Shot = {
  /** Gives the make, a model and the kind of maker note. Canon by default. */
  maker?: Maker;
  model?: string;
  serial?: string;
  /** The camera's clock: `2026-05-01T07:12:03` or `2026-05-01T07:12:03.450`. */
  time?: string;
  /** `+02:00` */
  zone?: string;
  /** The pixels are stored as given, so with 6 or 8 a landscape JPEG shows as a portrait. */
  orientation?: number;
  shutterS?: number;
  focalMm?: number;
  iso?: number;
  stars?: number;
  position?: Position;
  /** 0–1 from the top left of the pixels as stored, which must not be taller than wide. */
  focus?: Point;
  /** For tests of the reader itself: a whole note, and tags to add or replace. */
  note?: Encode;
  tags?: { main?: Fields; photo?: Fields; gps?: Fields };
  bigEndian?: boolean;
};

function gpsFields({ lat, lon }: Position): Fields {
  const degrees = (angle: number) =>
    rational(Math.floor(Math.abs(angle)), 1, (Math.abs(angle) % 1) * 60e6, 1e6, 0, 1);
  return {
    1: ascii(lat < 0 ? 'S' : 'N'),
    2: degrees(lat),
    3: ascii(lon < 0 ? 'W' : 'E'),
    4: degrees(lon),
  };
}

/** A shot without a focus point is one in manual focus. */
export function focusOf(shot: Shot, frame: Size): Focus {
  return { ...(shot.focus ?? { x: 0.5, y: 0.5, manual: true }), frame };
}

export function shotDirectories(shot: Shot, size: Size): Record<'main' | 'photo' | 'gps', Fields> {
  const maker = MAKERS[shot.maker ?? 'canon'];
  const [dateTime, subSeconds] = shot.time?.replaceAll('-', ':').replace('T', ' ').split('.') ?? [];
  return {
    main: {
      0x010f: ascii(maker.make),
      0x0110: ascii(shot.model ?? maker.model),
      0x0112: shot.orientation ? short(shot.orientation) : undefined,
      0x4746: shot.stars ? short(shot.stars) : undefined,
      ...shot.tags?.main,
    },
    photo: {
      0x829a: shot.shutterS ? rational(shot.shutterS * 64e6, 64e6) : undefined,
      0x8827: shot.iso ? short(shot.iso) : undefined,
      0x9003: ascii(dateTime),
      0x9011: ascii(shot.zone),
      0x920a: shot.focalMm ? rational(shot.focalMm * 10, 10) : undefined,
      0x927c: opaque(shot.note ?? maker.note(focusOf(shot, size))),
      0x9291: ascii(subSeconds),
      0xa002: long(size.width),
      0xa003: long(size.height),
      0xa431: ascii(shot.serial),
      ...shot.tags?.photo,
    },
    gps: { ...(shot.position && gpsFields(shot.position)), ...shot.tags?.gps },
  };
}

/** The first directory of a TIFF, with the others hanging from it. */
export function shotFields(shot: Shot, size: Size): Fields {
  const { main, photo, gps } = shotDirectories(shot, size);
  return { 0x8769: pointerTo(photo), 0x8825: pointerTo(gps), ...main };
}

export function shotTiff(shot: Shot, size: Size): Buffer {
  return buildTiff(shotFields(shot, size), shot);
}
