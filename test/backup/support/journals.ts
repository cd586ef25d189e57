import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR, MINUTE } from '@/utils/time';

import { sampleShot } from '../../../dev/samples/shots';
import { filesUnder, importCard, writeCard } from '../../imports/support/cards';
import { scratchFolder } from '../../support/cleanups';
import { HERON, KINGFISHER } from '../../support/species';
import { MORNING, type TestCore } from '../../support/testCore';

/** Each frame is named for the part that it plays: its species, and how sharp it is. */
const FRAMES = {
  FIRST: [KINGFISHER, 0.3],
  BEST: [KINGFISHER, 0.9],
  PICK: [KINGFISHER, 0.5],
  FLAG: [KINGFISHER, 0.5],
  REJECT: [KINGFISHER, 0.2],
  PLAIN: [KINGFISHER, 0.5],
  HERON_FIRST: [HERON, 0.8],
  HERON_COVER: [HERON, 0.4],
} as const;

/** Imports and culls a trip of eight frames that ended an hour ago. */
export async function addCulledTrip(app: TestCore) {
  const content: Record<string, Uint8Array> = {};
  for (const [index, [stem, [taxonId, sharpness]]] of Object.entries(FRAMES).entries()) {
    const takenAt = MORNING - HOUR - (8 - index) * MINUTE;
    content[`${stem}.JPG`] = await sampleShot('common-kingfisher', { width: 480, takenAt });
    app.standIns.analyzer.script(`${stem}.JPG`, [{ taxonId, sharpness }]);
  }
  const card = writeCard(content);
  await app.core.imports.dismiss((await importCard(app, card)).id);

  const photos = await app.photos();
  const idOf = (stem: keyof typeof FRAMES) => photos.find(({ name }) => name === `${stem}.JPG`)!.id;
  await app.core.marks.set([
    { photoId: idOf('PICK'), mark: 'pick' },
    { photoId: idOf('FLAG'), mark: 'flag' },
    { photoId: idOf('REJECT'), mark: 'reject' },
    { photoId: idOf('FIRST'), mark: 'reject' },
  ]);
  await app.core.firsts.confirm(HERON);
  await app.core.firsts.setCover(HERON, idOf('HERON_COVER'));
  return { card, idOf, tripId: photos[0]!.tripId };
}

export async function namesWithFiles(app: TestCore): Promise<string[]> {
  const kept = (await app.photos()).filter(({ files }) => files.length > 0);
  return kept.map(({ name }) => name.replace('.JPG', ''));
}

/** The files in the photo folders are just those that the photos name. */
export async function expectFilesInOrder(app: TestCore): Promise<void> {
  const named = (await app.photos()).flatMap((photo) => [
    ...[photo.filePath, photo.picturePath, photo.thumbPath],
    ...photo.files.map(({ path }) => path),
    ...photo.detections.map(({ cropPath }) => cropPath),
  ]);
  const stored = ['photos', 'thumbs'].flatMap((folder) =>
    filesUnder(join(app.dataDir, folder)).map((path) => `${folder}/${path.replaceAll('\\', '/')}`),
  );
  expect(stored).toEqual([...new Set(named.filter(Boolean))].sort());
}

/** What the screens show, apart from which full-size files are on the phone. */
export async function journalOf(app: TestCore): Promise<unknown> {
  const { core } = app;
  const photos = await app.photos();
  const trips = await core.journal.trips({ offset: 0, limit: 100 });
  const details = trips.flatMap(({ trip }) => [
    core.journal.species(trip.id),
    core.trips.track(trip.id),
  ]);
  const rest = [
    core.lifeList.rows(),
    ...(await core.lifeList.rows()).map(({ taxonId }) => core.lifeList.glance(taxonId)),
    core.lifeList.counts(),
    core.places.list(),
    core.settings.get(),
  ];
  const text = JSON.stringify(
    [photos, trips, await Promise.all([...details, ...rest])],
    (key, value) => (['files', 'filePath', 'picturePath'].includes(key) ? undefined : value),
  );
  return JSON.parse(text);
}

/** Gives the path of the file, saved away from the phone. */
export async function backUp(app: TestCore, withCovers = true): Promise<string> {
  const made = await app.core.backup.make({ withCovers });
  if (made.outcome !== 'made') throw new Error(`No backup was made: ${made.reason}`);
  const saved = join(scratchFolder(), made.file.name);
  copyFileSync(join(app.dataDir, made.file.path), saved);
  return saved;
}

export const check = (app: TestCore, path: string, temporary = false) =>
  app.core.backup.check({ path, name: 'backup.pinfeather', temporary });

/** Gives the offer that it took up. */
export async function restore(app: TestCore, path: string) {
  const checked = await check(app, path);
  if (checked.outcome !== 'offered') throw new Error(`The backup was refused: ${checked.reason}`);
  expect(await app.core.backup.restore()).toEqual({ outcome: 'restored' });
  return checked.offer;
}
