import { discardFiles } from '@/db/discards';
import { findPhoto } from '@/db/photos';
import type { Sweeper } from '@/removal/sweeper';
import type { ServiceContext } from '@/serviceContext';
import type { Filing } from '@/trips/filing';
import { createSerial } from '@/utils/serial';

import type { Arrival, Outcome } from './arrival';
import { inspectFile, previewSuffices, type Inspected } from './inspectFile';
import { matchFile, type Match } from './matchFile';
import { INCOMING_FOLDER, originalPath, previewPath } from './paths';
import { readUprightPreview } from './reader/embeddedJpeg';
import { createRecorder, hasGoodPicture } from './recordFile';
import { createUploads } from './uploads';

/** An upload lies in its place already, though it may have been renamed since. */
const storedPath = ({ source, path, id, name }: Arrival) =>
  source === 'ftp' ? path : originalPath(id, name);

export type Intake = Awaited<ReturnType<typeof createIntake>>;

/** The one way in for photos, from the camera link and from imports alike. */
export async function createIntake(context: ServiceContext, filing: Filing, sweeper: Sweeper) {
  const { ports, db, transact, events } = context;
  const { files, random } = ports;
  const record = createRecorder(ports, filing);
  // One file at a time, or two copies arriving together would not see each other.
  const inTurn = createSerial();

  /** A RAW that joins a photo with a good picture needs no preview of its own. */
  async function needsPicture(match: Match): Promise<boolean> {
    if (match.kind !== 'sibling') return true;
    const photo = await findPhoto(db, match.photoId);
    return !photo || !hasGoodPicture(photo) || match.replaces !== null;
  }

  async function store(arrival: Arrival, file: Inspected, match: Match) {
    const { id, previewsOnly } = arrival;
    const extracts = file.format === 'raw' && (await needsPicture(match));
    const preview =
      extracts && file.facts ? await readUprightPreview(file.bytes, file.facts) : null;
    if (preview) await files.write(previewPath(id), preview);
    const dispensable = previewsOnly && previewSuffices(file) && (preview || !extracts);
    const original = dispensable ? null : storedPath(arrival);
    if (original && original !== file.path) await files.copy(file.path, original);
    const picture = file.format === 'raw' ? preview && previewPath(id) : original;
    return { originalPath: original, picturePath: picture, previewBytes: preview?.length ?? null };
  }

  async function settleUnstored(arrival: Arrival, outcome: Outcome): Promise<Outcome> {
    await transact((tx) => arrival.settle(tx, outcome));
    await files.remove(storedPath(arrival));
    return outcome;
  }

  async function take(arrival: Arrival): Promise<Outcome> {
    const inspected = await inspectFile(files, arrival);
    if (!inspected) return settleUnstored(arrival, { kind: 'skipped' });
    const { source, modifiedAt = inspected.modifiedAt } = arrival;
    const file = { ...inspected, modifiedAt };

    const match = await matchFile(db, files, file, source === 'ftp');
    if (match.kind === 'duplicate') {
      const tripId = (await findPhoto(db, match.photoId))?.tripId ?? null;
      return settleUnstored(arrival, { ...match, tripId });
    }

    const paths = await store(arrival, file, match);
    const { outcome, fresh, obsolete } = await transact(
      async (tx) => {
        const { photoId, tripId, ...rest } = await record(tx, {
          ...arrival,
          ...paths,
          file,
          match,
        });
        const result = {
          kind: match.kind === 'new' ? 'added' : 'joined',
          photoId,
          tripId,
        } as const;
        await arrival.settle(tx, result);
        await discardFiles(tx, rest.obsolete);
        return { outcome: result, ...rest };
      },
      { redoable: match.kind === 'new' },
    );
    if (fresh) events.emit({ type: 'saved', photoId: outcome.photoId });
    events.changed('photos', 'trips', 'storage');
    if (obsolete.length > 0) sweeper.wake();
    return outcome;
  }

  const add = (arrival: Arrival) => inTurn(() => take(arrival));

  await files.remove(INCOMING_FOLDER);

  return {
    ...createUploads(context, add),
    add,
    tempPath: () => `${INCOMING_FOLDER}/${random.uuid()}`,
  };
}
