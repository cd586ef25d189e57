import type { CorePorts } from '@/ports/core';

import { connectCamera } from '../../dev/camera/testCamera';
import {
  exposure,
  outcomeOf,
  series,
  stallAt,
  startImport,
  storedFiles,
  writeCard,
} from '../imports/support/cards';
import { leftByKill } from '../support/cleanups';
import { startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';

const location = { permission: 'denied' } as const;

/** Another app takes all the space, the reserve included. SQLite then refuses every write. */
function createDisk() {
  const disk = { full: false, sqliteHasRoom: false, adaptPorts };

  function adaptPorts({ sql, files, pixels, ...ports }: CorePorts): CorePorts {
    const noSpace = () => Promise.reject(new Error('No space left on device'));
    return {
      ...ports,
      files: { ...files, freeBytes: async () => (disk.full ? 0 : 50e9) },
      sql: {
        ...sql,
        async run(text, params) {
          await sql.run(`pragma query_only = ${disk.full && !disk.sqliteHasRoom}`, []);
          return sql.run(text, params);
        },
      },
      pixels: {
        ...pixels,
        async open(path) {
          const picture = await pixels.open(path);
          return {
            ...picture,
            saveJpeg: (...what) => (disk.full ? noSpace() : picture.saveJpeg(...what)),
          };
        },
      },
    };
  }
  return disk;
}

async function freeSpaceElsewhere(app: TestCore, disk: { full: boolean }): Promise<void> {
  await app.idle();
  expect(app.errors.splice(0)).not.toEqual([]);
  disk.full = false;
  app.standIns.phone.wake();
}

const states = async (app: TestCore) => (await app.photos()).map((photo) => photo.analysisState);

test.each([true, false])(
  'a backlog waits out a full disk, and then goes on (SQLite has room: %s)',
  async (sqliteHasRoom) => {
    const disk = createDisk();
    const app = await startTestCore({ adaptPorts: disk.adaptPorts, location });
    const { analyzer } = app.standIns;
    analyzer.hold();
    for (let shot = 0; shot < 3; shot += 1) await app.fire();
    await until(async () => analyzer.seen.length > 0 && (await app.core.field.waiting()) === 3);

    Object.assign(disk, { full: true, sqliteHasRoom });
    analyzer.release();
    for (let look = 0; look < 4; look += 1) await app.idle().then(() => app.standIns.phone.wake());
    expect(await app.core.field.waiting()).toBe(3);

    await freeSpaceElsewhere(app, disk);
    expect(await states(app)).toEqual(['done', 'done', 'done']);
  },
);

test('what SQLite cannot record is refused, not acknowledged, and works afterwards', async () => {
  const disk = createDisk();
  const app = await startTestCore({ adaptPorts: disk.adaptPorts, location });
  const { id } = await app.shoot();
  const pick = () => app.core.marks.set([{ photoId: id, mark: 'pick' }]);
  const camera = await connectCamera(await app.core.camera.login());
  const { jpeg } = await exposure();

  const reply = await camera.transfer('STOR Z.JPG', (data) => {
    disk.full = true;
    data.end(jpeg);
  });
  expect([reply.code, (await camera.upload('Z.JPG', jpeg)).code]).toEqual([451, 452]);
  await expect(pick()).rejects.toThrow();
  expect([await app.photos(), storedFiles(app).length]).toMatchObject([[{ mark: 'none' }], 1]);

  await freeSpaceElsewhere(app, disk);
  await pick();
  expect((await camera.upload('Z.JPG', jpeg)).code).toBe(226);
  expect(await app.photos()).toMatchObject([{ mark: 'pick' }, { name: 'Z.JPG' }]);
});

test('killed in mid-import, the app opens on a full disk and finishes once there is room', async () => {
  const slow = stallAt('DSC_1001.JPG');
  const killed = await startTestCore(slow);
  killed.standIns.analyzer.hold();
  const id = await startImport(killed, writeCard(await series(3)));
  await slow.reached;
  await until(() => killed.standIns.analyzer.seen.length > 0);

  const disk = Object.assign(createDisk(), { full: true });
  const app = await startTestCore({
    adaptPorts: disk.adaptPorts,
    dataDir: leftByKill(killed.dataDir),
  });
  expect(await app.core.journal.trips({ offset: 0, limit: 9 })).toMatchObject([{ photos: 1 }]);

  await freeSpaceElsewhere(app, disk);
  expect(await outcomeOf(app, id)).toMatchObject({ state: 'complete', files: { added: 3 } });
  expect(await states(app)).toEqual(['done', 'done', 'done']);
});

test.each([
  [1_000_000_000, false],
  [999_999_999, true],
])('with %i bytes free, photos arrive and the warning is %s', async (freeBytes, low) => {
  const { core, shoot } = await startTestCore({ freeBytes });
  expect(await shoot()).toMatchObject({ analysisState: 'done' });
  expect((await core.field.checks()).storage).toEqual({ freeBytes, low });
});
