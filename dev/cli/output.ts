import { resolve } from 'node:path';

import type { Core } from '@/core';
import type { CoreEvent } from '@/events';
import type { Detection, Photo } from '@/types/photo';

/** Scripts rely on these names, so what screens need is not passed on as it grows. */
const PHOTO_FIELDS = [
  'id',
  'tripId',
  'source',
  'name',
  'format',
  'takenAt',
  'utcOffsetMin',
  'cameraTime',
  'lat',
  'lon',
  'cameraModel',
  'shutterS',
  'focalMm',
  'focusPoint',
  'analysisState',
  'error',
  'mark',
  'burstId',
] as const;

const DETECTION_FIELDS = [
  'id',
  'photoId',
  'bbox',
  'headBox',
  'taxonId',
  'scientificName',
  'commonName',
  'rank',
  'confidence',
  'inFlight',
  'score',
  'sharpness',
  'headHidden',
  'occluded',
  'catchlight',
  'separation',
  'softCause',
] as const;

export type PhotoLine = ReturnType<typeof photoLine>;

function pick<Whole, Key extends keyof Whole>(whole: Whole, keys: readonly Key[]) {
  return Object.fromEntries(keys.map((key) => [key, whole[key]])) as Pick<Whole, Key>;
}

const detectionLine = (detection: Detection) => ({
  ...pick(detection, DETECTION_FIELDS),
  candidates: detection.candidates.map((each) => pick(each, ['scientificName', 'confidence'])),
});

export function photoLine(photo: Photo, dataDir: string) {
  return {
    ...pick(photo, PHOTO_FIELDS),
    filePath: resolve(dataDir, photo.filePath),
    files: photo.files.map(({ name, path }) => ({ name, path: resolve(dataDir, path) })),
    detections: photo.detections.map(detectionLine),
  };
}

export function printLine(value: object): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

/** Prints the core's events in order, none before `after`. Gives a way to wait for those so far. */
export function printEvents(core: Core, dataDir: string, after?: Promise<unknown>) {
  let printed: Promise<unknown> = Promise.allSettled([after]);

  async function lineFor(event: CoreEvent): Promise<object | null> {
    switch (event.type) {
      case 'saved':
      case 'analyzed': {
        const photo = await core.photos.get(event.photoId);
        return photo && { event: event.type, photo: photoLine(photo, dataDir) };
      }
      case 'first':
        return { event: 'first', kind: event.kind, scientificName: event.scientificName };
      case 'spoken':
        return { event: 'spoken', text: event.text };
      default:
        return null;
    }
  }

  core.subscribe((event) => {
    const coming = lineFor(event).catch(console.error);
    printed = printed.then(() => coming).then((line) => line && printLine(line));
  });
  return () => printed;
}
