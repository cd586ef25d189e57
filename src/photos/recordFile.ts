import type { Db } from '@/db/database';
import { deleteFile, insertFile, type FileRow } from '@/db/photoFiles';
import { findPhoto, insertPhoto, updatePhoto, type PhotoRow } from '@/db/photos';
import { revise } from '@/firsts/revise';
import type { CorePorts } from '@/ports/core';
import { stemOf } from '@/rules/fileNames';
import type { Filing, Placement, Shot } from '@/trips/filing';
import type { AnalysisState, PhotoSource } from '@/types/photo';

import { bodyOf, stampOf, type Inspected } from './inspectFile';
import { createLiveGroups } from './liveGroups';
import type { Match } from './matchFile';
import { isPreviewPath } from './paths';

/** A file whose bytes, or whose preview alone, now lie in app storage. */
export type StoredFile = {
  id: string;
  file: Inspected;
  source: PhotoSource;
  arrivedAt: number;
  importId?: string;
  originalPath: string | null;
  picturePath: string | null;
  previewBytes: number | null;
  match: Exclude<Match, { kind: 'duplicate' }>;
};

export type Recorded = {
  photoId: string;
  tripId: string;
  /** The photo is new or has a new picture. */
  fresh: boolean;
  /** Stored files that no row names any longer. */
  obsolete: string[];
};

export function waitingState({ phone }: CorePorts): AnalysisState {
  return phone.canAnalyze() ? 'pending' : 'unsupported';
}

export function hasGoodPicture(photo: PhotoRow): boolean {
  return photo.picturePath !== null && photo.analysisState !== 'failed';
}

/** The file that the photo is named after and shown from. */
function isMainFile(photo: PhotoRow, file: FileRow | null): boolean {
  if (!file) return false;
  return file.path ? file.path === photo.filePath : file.name === photo.name;
}

/** A later file of an exposure changes nothing, unless the photo still lacks a good picture. */
function takesOver(photo: PhotoRow, stored: StoredFile, replaces: FileRow | null): boolean {
  const { file, picturePath } = stored;
  // Retry can get a score out of the part of a file that had arrived.
  if (photo.analysisState === 'done')
    return isMainFile(photo, replaces) && Boolean(replaces?.truncated);
  if (isMainFile(photo, replaces)) return true;
  if (file.fault || !picturePath) return false;
  if (photo.analysisState === 'failed') return true;
  return photo.format === 'raw' && file.format === 'jpeg' && photo.analysisState !== 'analyzing';
}

function shotOf({ file, source, arrivedAt, importId }: StoredFile, photoId: string): Shot {
  const live = source === 'ftp';
  const stamp = stampOf(file, (live ? null : file.modifiedAt) ?? arrivedAt);
  return { ...stamp, photoId, live, importId, body: bodyOf(file), arrivedAt };
}

/** Writes the rows for stored files: a new photo in its trip, or one more file of a photo. */
export function createRecorder(ports: CorePorts, filing: Filing) {
  const liveGroupOf = createLiveGroups();

  function describe(stored: StoredFile, placement: Placement) {
    const { file, source, arrivedAt } = stored;
    const { facts, cameraTime, fault } = file;
    const { tripId, takenAt, utcOffsetMin } = placement;
    const live = source === 'ftp';
    const position = facts?.position ?? placement.position ?? ports.assumedPosition;
    return {
      tripId,
      source,
      name: file.name,
      stem: stemOf(file.name),
      filePath: stored.originalPath ?? stored.picturePath ?? '',
      // With no picture, neither Retry nor the viewer tries to decode it.
      picturePath: fault === 'tooManyPixels' ? null : stored.picturePath,
      previewBytes: stored.previewBytes,
      thumbPath: null,
      width: null,
      height: null,
      format: file.format,
      takenAt,
      utcOffsetMin,
      cameraTime,
      arrivedAt,
      liveGroup: live ? liveGroupOf({ arrivedAt, takenAt: cameraTime ? takenAt : null }) : 0,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      hasOwnPosition: Boolean(facts?.position),
      cameraModel: facts?.model,
      cameraSerial: facts?.serial,
      shutterS: facts?.shutterS,
      focalMm: facts?.focalMm,
      iso: facts?.iso,
      stars: facts?.stars,
      focusPoint: facts?.focusPoint,
      analysisState: fault ? ('failed' as const) : waitingState(ports),
      error: fault,
      attempts: 0,
    };
  }

  async function add(tx: Db, stored: StoredFile): Promise<Recorded> {
    const id = ports.random.uuid();
    const { tripId } = await filing.place(tx, shotOf(stored, id), (placement) =>
      insertPhoto(tx, { id, ...describe(stored, placement) }),
    );
    return { photoId: id, tripId, fresh: true, obsolete: [] };
  }

  /** The photo stays where it is, unless this file is the first to give its date. */
  async function renew(tx: Db, stored: StoredFile, photo: PhotoRow): Promise<PhotoRow> {
    const next = { ...photo };
    const { lat, lon, source, arrivedAt, liveGroup } = photo;
    const stays = photo.cameraTime === stored.file.cameraTime;
    // A live photo stays one when an import brings its other file, and the other way round.
    const origin = stays && stored.source !== source && { source, arrivedAt, liveGroup };
    // A photo that is to be analysed again has birds already.
    const save = (placement: Placement) =>
      revise(tx, [photo.id], () =>
        updatePhoto(tx, photo.id, Object.assign(next, describe(stored, placement), origin)),
      );
    if (stays) {
      await save({ ...photo, position: lat === null || lon === null ? null : { lat, lon } });
    } else {
      const shot = { ...shotOf(stored, photo.id), formerTripId: photo.tripId };
      await filing.place(tx, shot, save);
    }
    return next;
  }

  async function join(
    tx: Db,
    stored: StoredFile,
    photo: PhotoRow,
    replaces: FileRow | null,
  ): Promise<Recorded> {
    const fresh = takesOver(photo, stored, replaces);
    const next = fresh ? await renew(tx, stored, photo) : { ...photo };
    const givesPicture = !photo.picturePath && !stored.file.fault;
    if (!fresh && (isMainFile(photo, replaces) || givesPicture)) {
      next.picturePath = stored.picturePath ?? photo.picturePath;
      if (stored.picturePath) next.previewBytes = stored.previewBytes;
      next.filePath = stored.originalPath ?? next.picturePath ?? photo.filePath;
      await updatePhoto(tx, photo.id, next);
    }
    if (replaces) await deleteFile(tx, replaces.id);

    const previews = [photo.picturePath, stored.picturePath].filter((p) => p && isPreviewPath(p));
    const obsolete = [replaces?.path, ...previews].filter(
      (path): path is string => Boolean(path) && path !== next.picturePath,
    );
    return { photoId: photo.id, tripId: next.tripId, fresh, obsolete };
  }

  return async function record(tx: Db, stored: StoredFile): Promise<Recorded> {
    const { id, file, match } = stored;
    const sibling = match.kind === 'sibling' && (await findPhoto(tx, match.photoId));
    const recorded = sibling
      ? await join(tx, stored, sibling, match.replaces)
      : await add(tx, stored);
    await insertFile(tx, {
      id,
      photoId: recorded.photoId,
      name: file.name,
      path: stored.originalPath,
      format: file.format,
      size: file.size,
      cameraTime: file.cameraTime,
      md5: match.md5,
      truncated: file.truncated,
    });
    return recorded;
  };
}
