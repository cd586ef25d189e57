import { type ExpandedTags, load } from 'exifreader';

import type { Position, Size } from '@/types/geometry';

import { parseCameraTime, parseUtcOffset } from './cameraTime';
import { gatherTags } from './gatherTags';
import type { ExifPlaces } from './layout';
import type { PhotoFacts } from './types';

export type StandardTags = {
  facts: Omit<
    PhotoFacts,
    'fileType' | 'makerUtcOffsetMin' | 'focusPoint' | 'preview' | 'oversized' | 'truncated'
  >;
  software: string | null;
  /** The picture's size as EXIF states it. */
  statedSize: Size | null;
  /** Roughly how many pixels of the picture as shot would span the sensor. */
  sensorWidth: number | null;
};

/** Keyed by exifreader's names. */
const TAGS = {
  Make: 0x010f,
  Model: 0x0110,
  Orientation: 0x0112,
  Software: 0x0131,
  Rating: 0x4746,
  ExposureTime: 0x829a,
  ISOSpeedRatings: 0x8827,
  DateTimeOriginal: 0x9003,
  OffsetTimeOriginal: 0x9011,
  FocalLength: 0x920a,
  SubSecTimeOriginal: 0x9291,
  PixelXDimension: 0xa002,
  PixelYDimension: 0xa003,
  FocalPlaneXResolution: 0xa20e,
  FocalPlaneResolutionUnit: 0xa210,
  FocalLengthIn35mmFilm: 0xa405,
  BodySerialNumber: 0xa431,
  CameraSerialNumber: 0xc62f,
};
/** Latitude and longitude, each with its hemisphere, and the status of the fix. */
const GPS_TAGS = [1, 2, 3, 4, 9];
const PER_CENTIMETRE = 3;
const FULL_FRAME_WIDTH_CM = 3.6;

function positionOf({ exif, gps }: ExpandedTags): Position | null {
  const lat = gps?.Latitude ?? NaN;
  const lon = gps?.Longitude ?? NaN;
  // Without a fix, cameras write zeros, or their last position with the status "void".
  const hasFix = exif?.GPSStatus?.computed !== 'V' && (lat !== 0 || lon !== 0);
  return hasFix && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export async function readStandardTags(exif: ExifPlaces): Promise<StandardTags> {
  const tiff = await gatherTags(exif, Object.values(TAGS), GPS_TAGS);
  const tags = load(tiff, { expanded: true, computed: true });

  function first(name: keyof typeof TAGS): unknown {
    const value: unknown = tags.exif?.[name]?.computed;
    return Array.isArray(value) ? value[0] : value;
  }
  function text(name: keyof typeof TAGS): string | null {
    const value = first(name);
    return (typeof value === 'string' && value.trim()) || null;
  }
  function positive(name: keyof typeof TAGS): number | null {
    const value = first(name);
    return typeof value === 'number' && Number.isFinite(value) && value > 0 ? value : null;
  }

  const orientation = positive('Orientation') ?? 1;
  const width = positive('PixelXDimension');
  const height = positive('PixelYDimension');
  const focalMm = positive('FocalLength');
  const equivalentMm = positive('FocalLengthIn35mmFilm');
  const pixelsPerCm =
    positive('FocalPlaneResolutionUnit') === PER_CENTIMETRE
      ? positive('FocalPlaneXResolution')
      : null;
  return {
    facts: {
      make: text('Make'),
      model: text('Model'),
      serial: text('BodySerialNumber') ?? text('CameraSerialNumber'),
      cameraTime: parseCameraTime(text('DateTimeOriginal'), text('SubSecTimeOriginal')),
      utcOffsetMin: parseUtcOffset(text('OffsetTimeOriginal')),
      shutterS: positive('ExposureTime'),
      focalMm,
      iso: positive('ISOSpeedRatings'),
      stars: positive('Rating'),
      orientation: Number.isInteger(orientation) && orientation <= 8 ? orientation : 1,
      position: positionOf(tags),
    },
    software: text('Software'),
    statedSize: width && height ? { width, height } : null,
    sensorWidth:
      focalMm &&
      equivalentMm &&
      pixelsPerCm &&
      (pixelsPerCm * FULL_FRAME_WIDTH_CM * focalMm) / equivalentMm,
  };
}
