import { join } from 'node:path';

import {
  filesUnder,
  outcomeOf,
  series,
  stallAt,
  startImport,
  writeCard,
} from '../imports/support/cards';
import { leftByKill } from '../support/cleanups';
import { HERON, SWAN } from '../support/species';
import { startTestCore } from '../support/testCore';
import {
  backUp,
  check,
  expectFilesInOrder,
  journalOf,
  namesWithFiles,
  restore,
} from './support/journals';
import { watchSteps } from './support/steps';

/** A phone with one photo, which has been offered the backup of another with one photo. */
async function aboutToRestore() {
  const other = await startTestCore();
  await other.shoot({ name: 'THEIRS.JPG', birds: [{ taxonId: HERON }] });
  await other.core.trips.end();
  await other.core.settings.update({ beatMargin: 9 });
  const steps = watchSteps();
  const app = await startTestCore({ adaptPorts: steps.adaptPorts });
  await app.shoot({ name: 'OURS.JPG', sample: 'mute-swan', birds: [{ taxonId: SWAN }] });
  await app.core.trips.end();
  await check(app, await backUp(other));
  return { app, steps, before: await journalOf(app), after: await journalOf(other) };
}

test('a restore that is killed at any step leaves all of the old data or all of the new', async () => {
  const { app, steps, before, after } = await aboutToRestore();
  const kills: { dataDir: string; committed: boolean }[] = [];
  let committed = false;
  let lastKind = '';
  steps.before = (step) => {
    // Of a run of like statements, such as one for each table, the first stands for all.
    const kind = step.startsWith('sql') ? step.slice(0, 16) : step;
    if (kind !== lastKind && !step.startsWith('sql select')) {
      kills.push({ dataDir: leftByKill(app.dataDir), committed });
    }
    lastKind = kind;
    if (step.startsWith('remove photos')) steps.before = () => {};
    committed ||= step === 'sql commit';
  };
  await app.core.backup.restore();
  await app.idle();

  expect(new Set(kills.map((kill) => kill.committed)).size).toBe(2);
  for (const kill of kills) {
    const relaunched = await startTestCore({ dataDir: kill.dataDir });
    expect(await journalOf(relaunched)).toEqual(kill.committed ? after : before);
    await expectFilesInOrder(relaunched);
    await relaunched.close();
    expect(filesUnder(join(kill.dataDir, 'backup'))).toEqual([]);
  }
});

test('a restore that fails at the last moment changes nothing', async () => {
  const { app, steps, before } = await aboutToRestore();
  steps.once('sql commit', () => Promise.reject(new Error('disk full')));
  await expect(app.core.backup.restore()).rejects.toThrow('disk full');
  expect(await journalOf(app)).toEqual(before);
  await expectFilesInOrder(app);
});

test('a cancelled restore or backup leaves nothing behind', async () => {
  const { app, steps, before } = await aboutToRestore();
  const cancel = () => void app.core.backup.cancel();
  steps.once('write photos', cancel);
  expect(await app.core.backup.restore()).toMatchObject({ reason: 'cancelled' });
  steps.once('append backup', cancel);
  expect(await app.core.backup.make({ withCovers: true })).toMatchObject({ reason: 'cancelled' });

  expect(await journalOf(app)).toEqual(before);
  await expectFilesInOrder(app);
  expect(await app.core.backup.last()).toBeNull();
  expect(filesUnder(join(app.dataDir, 'backup'))).toEqual([]);
});

test('an upload and an import during a restore join the restored Journal', async () => {
  const { app, steps } = await aboutToRestore();
  steps.once('write photos', async () => {
    await app.fire({ name: 'SENT.JPG', sample: 'tawny-owl' });
    await startImport(app, writeCard(await series(2)));
  });
  expect(await app.core.backup.restore()).toEqual({ outcome: 'restored' });
  expect((await namesWithFiles(app)).sort()).toEqual(['DSC_1000', 'DSC_1001', 'SENT', 'THEIRS']);
  await expectFilesInOrder(app);
});

test('a photo that arrives while the question stands makes the app ask again', async () => {
  const { app } = await aboutToRestore();
  await app.shoot({ sample: 'tawny-owl' });
  expect(await app.core.backup.restore()).toMatchObject({ offer: { lostPhotos: 2 } });
  expect(await app.photos()).toHaveLength(2);
  expect(await app.core.backup.restore()).toEqual({ outcome: 'restored' });
});

test('an unfinished import stops a restore, and is left out of a backup', async () => {
  const slowCard = stallAt('DSC_1001.JPG');
  const app = await startTestCore({ adaptPorts: slowCard.adaptPorts });
  const id = await startImport(app, writeCard(await series(3)));
  await slowCard.reached;
  const backup = await backUp(app);
  expect(await check(app, backup)).toMatchObject({ reason: 'importing' });
  slowCard.release();
  expect(await outcomeOf(app, id)).toMatchObject({ state: 'complete', done: 3 });

  const fresh = await startTestCore();
  await restore(fresh, backup);
  expect(await fresh.photos()).toHaveLength(1);
  expect(await fresh.core.imports.current()).toEqual([]);
  await expectFilesInOrder(fresh);
});

test('a backup holds the moment that it began, whatever arrives or is deleted meanwhile', async () => {
  const steps = watchSteps();
  const app = await startTestCore({ adaptPorts: steps.adaptPorts });
  const { tripId } = await app.shoot();
  await app.core.trips.end();
  const before = await journalOf(app);
  steps.once('append backup', async () => {
    await app.core.removal.trip(tripId);
    await app.shoot({ name: 'LATER.JPG', sample: 'tawny-owl' });
  });
  const fresh = await startTestCore();
  await restore(fresh, await backUp(app));

  expect(await namesWithFiles(app)).toEqual(['LATER']);
  expect(await journalOf(fresh)).toEqual(before);
  await expectFilesInOrder(app);
  await expectFilesInOrder(fresh);
});
