import type { Db } from '@/db/database';
import { deleteFile, insertFile, type FileRow } from '@/db/photoFiles';
import { findPhoto, insertPhoto, updatePhoto, type PhotoRow } from '@/db/photos';
import { findTrackPosition } from '@/db/trackPoints';
import { revise } from '@/firsts/revise';
import type { CorePorts } from '@/ports/core';
import { stemOf } from '@/rules/fileNames';
import type { Filing } from '@/trips/filing';
import type { AnalysisState, PhotoSource } from '@/types/photo';

import type { Inspected } from './inspectFile';
import { createLiveGroups } from './liveGroups';
import type { Match } from './matchFile';

/** A file whose bytes, or whose preview alone, now lie in app storage. */
export type StoredFile = {
  id: string;
  file: Inspected;
  source: PhotoSource;
  arrivedAt: number;
  originalPath: string | null;
  picturePath: string | null;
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

/** A later file of an exposure changes nothing, unless the photo still lacks a good picture. */
function takesOver(photo: PhotoRow, { file }: StoredFile, replaces: FileRow | null): boolean {
  if (photo.analysisState === 'done') return false;
  if (replaces?.path === photo.filePath) return true;
  if (file.fault) return false;
  if (photo.analysisState === 'failed') return true;
  return photo.format === 'raw' && file.format === 'jpeg' && photo.analysisState !== 'analyzing';
}

/** Writes the rows for stored files: a new photo in its trip, or one more file of a photo. */
export function createRecorder(ports: CorePorts, filing: Filing) {
  const liveGroupOf = createLiveGroups();

  async function describe(tx: Db, stored: StoredFile) {
    const { file, source, arrivedAt } = stored;
    const { facts, cameraTime, fault } = file;
    const live = source === 'ftp';
    const { tripId, takenAt, utcOffsetMin } = await filing.place(tx, {
      live,
      cameraTime,
      utcOffsetMin: facts?.utcOffsetMin ?? facts?.makerUtcOffsetMin ?? null,
      fallbackAt: (live ? null : file.modifiedAt) ?? arrivedAt,
      arrivedAt,
    });
    const position =
      facts?.position ?? (await findTrackPosition(tx, tripId, takenAt)) ?? ports.assumedPosition;
    return {
      tripId,
      source,
      name: file.name,
      stem: stemOf(file.name),
      filePath: stored.originalPath ?? stored.picturePath ?? '',
      picturePath: stored.picturePath,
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
    const photo = { id: ports.random.uuid(), ...(await describe(tx, stored)) };
    await insertPhoto(tx, photo);
    return { photoId: photo.id, tripId: photo.tripId, fresh: true, obsolete: [] };
  }

  async function join(
    tx: Db,
    stored: StoredFile,
    photo: PhotoRow,
    replaces: FileRow | null,
  ): Promise<Recorded> {
    const fresh = takesOver(photo, stored, replaces);
    const next = { ...photo };
    if (fresh) Object.assign(next, await describe(tx, stored));
    else if (replaces?.path === photo.filePath || !photo.picturePath) {
      next.picturePath = stored.picturePath ?? photo.picturePath;
      next.filePath = stored.originalPath ?? next.picturePath ?? photo.filePath;
    }
    const save = () => updatePhoto(tx, photo.id, next);
    // A photo that waits to be analysed again has birds already, and may now have another trip.
    await (fresh ? revise(tx, [photo.id], save) : save());
    if (replaces) await deleteFile(tx, replaces.id);

    const oldPreview = photo.format === 'raw' ? photo.picturePath : null;
    const obsolete = [replaces?.path, oldPreview].filter(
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
