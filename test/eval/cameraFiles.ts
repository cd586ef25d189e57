import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { parseUtcOffset } from '@/photos/reader/cameraTime';
import { readJpegHeader } from '@/photos/reader/jpegHeader';
import { RangeReader } from '@/photos/reader/rangeReader';
import { readPhoto } from '@/photos/reader/readPhoto';
import type { ByteSource, PhotoFacts } from '@/photos/reader/types';

import { sourceOf } from '../support/cameraFiles/source';

const expectedSchema = z.object({
  fileType: z.string(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  takenAt: z.string().nullable(),
  utcOffset: z.string().nullable(),
  exposureTimeS: z.number().nullable(),
  focalLengthMm: z.number().nullable(),
  iso: z.number().nullable(),
  orientation: z.number(),
  gps: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  focusPoint: z.object({ x: z.number(), y: z.number() }).nullable(),
  largestPreview: z
    .object({ width: z.number(), height: z.number(), offset: z.number() })
    .nullable(),
  truncated: z.boolean(),
});
const answersSchema = z.object({ files: z.record(z.string(), expectedSchema) });

type Value = string | number | boolean | null | undefined;
type Check = [field: string, read: Value, expected: Value, tolerance?: number];

export type CameraFileResult = { name: string; differences: string[]; previewSkipped: boolean };

function listChecks(facts: PhotoFacts, expected: z.infer<typeof expectedSchema>): Check[] {
  const { takenAt, exposureTimeS, focalLengthMm, iso, gps, focusPoint, largestPreview } = expected;
  return [
    ['type', facts.fileType, expected.fileType.toLowerCase().replace('heic', 'heif')],
    ['make', facts.make, expected.make],
    ['model', facts.model, expected.model],
    ['time', facts.cameraTime, takenAt && (takenAt.includes('.') ? takenAt : `${takenAt}.000`)],
    ['zone', facts.utcOffsetMin, parseUtcOffset(expected.utcOffset)],
    ['shutter', facts.shutterS, exposureTimeS, (exposureTimeS ?? 0) / 1000],
    ['focal length', facts.focalMm, focalLengthMm, (focalLengthMm ?? 0) / 1000],
    ['ISO', facts.iso, iso, (iso ?? 0) / 1000],
    ['orientation', facts.orientation, expected.orientation],
    ['latitude', facts.position?.lat, gps?.lat, 0.00001],
    ['longitude', facts.position?.lon, gps?.lon, 0.00001],
    ['focus x', facts.focusPoint?.x, focusPoint?.x, 0.01],
    ['focus y', facts.focusPoint?.y, focusPoint?.y, 0.01],
    ['preview width', facts.preview?.width, largestPreview?.width],
    ['preview height', facts.preview?.height, largestPreview?.height],
    ['preview offset', facts.preview?.offset, largestPreview?.offset],
    ['truncated', facts.truncated, expected.truncated],
  ];
}

function differs([, read, expected, tolerance = 0]: Check): boolean {
  return typeof read === 'number' && typeof expected === 'number'
    ? !(Math.abs(read - expected) <= tolerance)
    : read !== expected;
}

/**
 * Some Olympus bodies end their EXIF segment with a start marker, so that a search for embedded
 * JPEGs finds the photo itself. An answer that names it is no preview to compare with.
 */
async function isMainPicture(source: ByteSource, offset: number | undefined): Promise<boolean> {
  if (offset === undefined) return false;
  const file = new RangeReader(source);
  const main = await readJpegHeader(file, { offset: 0, length: file.size });
  const named = await readJpegHeader(file, { offset, length: file.size - offset });
  return main !== null && main.scanOffset === named?.scanOffset;
}

/** Reads each file that the folder's expected.json names, and lists where the answers differ. */
export async function compareCameraFiles(folder: string): Promise<CameraFileResult[]> {
  const answers = await readFile(join(folder, 'expected.json'), 'utf8');
  const results: CameraFileResult[] = [];
  for (const [name, expected] of Object.entries(answersSchema.parse(JSON.parse(answers)).files)) {
    const source = sourceOf(await readFile(join(folder, name)));
    const facts = await readPhoto(source);
    const previewSkipped = await isMainPicture(source, expected.largestPreview?.offset);
    const differences = facts
      ? listChecks(facts, expected)
          .filter((check) => differs(check) && !(previewSkipped && check[0].startsWith('preview')))
          .map(([field, read, wanted]) => `${field}: read ${read}, expected ${wanted}`)
      : ['not recognised as a photo'];
    results.push({ name, differences, previewSkipped });
  }
  return results;
}
