import { createCore } from '@/core';
import type { CoreEvent } from '@/events';
import type { CorePorts } from '@/ports/core';
import type { Photo } from '@/types/photo';

import { sendShots } from '../../dev/camera/testCamera';
import { STARTER_PACK_DIR } from '../../dev/node/pack';
import { createNodePorts, type NodePortsOptions } from '../../dev/node/ports';
import type { SampleName } from '../../dev/samples/catalog';
import { sampleShot, type Exposure, type Look } from '../../dev/samples/shots';
import type { Script } from '../../dev/standIns/fixedAnalyzer';
import { afterTest, scratchFolder } from './cleanups';

/** A Saturday morning in May. The test clock stands here until a test moves it. */
export const MORNING = Date.parse('2026-05-09T06:00:00Z');

export type TestCoreOptions = Partial<NodePortsOptions> & {
  /** Lets a test put a fault into a port. */
  adaptPorts?(ports: CorePorts): CorePorts;
};

export type TestShot = Exposure &
  Look & {
    name?: string;
    sample?: SampleName;
    /** What the fixed analyzer finds in it. */
    birds?: Script;
  };

export type TestCore = Awaited<ReturnType<typeof startTestCore>>;

let shotCount = 0;

/** The real core on real SQLite, files and sockets, with the models ready and the fixed analyzer. */
export async function startTestCore(options: TestCoreOptions = {}) {
  const dataDir = options.dataDir ?? scratchFolder();
  /** Failures of background work. A test that expects one takes it out. */
  const errors: unknown[] = [];
  const node = createNodePorts({
    packDir: STARTER_PACK_DIR,
    fixedAnalyzer: true,
    clock: { frozenAt: MORNING, zone: 'UTC' },
    onError: (error) => errors.push(error),
    ...options,
    dataDir,
  });
  const { standIns } = node;
  const ports = options.adaptPorts?.(node.ports) ?? node.ports;
  const { core, idle, close } = await createCore(ports);
  const events: CoreEvent[] = [];
  core.subscribe((event) => events.push(event));
  afterTest(async () => {
    standIns.analyzer.release();
    standIns.speech.release();
    await close();
    if (errors.length > 0) throw errors[0];
  });

  /** Uploads by FTP, and returns at the server's 226. */
  async function send(name: string, bytes: Uint8Array): Promise<void> {
    await core.camera.listen();
    await sendShots(await core.camera.login(), [{ name, bytes }]);
  }

  /** Every photo in capture order, once the core has come to rest. */
  async function photos(): Promise<Photo[]> {
    await idle();
    return core.photos.load(await core.photos.ids());
  }

  /** A small sample taken at the clock's time, without waiting for its analysis. */
  async function fire({ name, sample = 'common-kingfisher', birds, ...shot }: TestShot = {}) {
    const sentAs = name ?? `IMG_${String((shotCount += 1)).padStart(4, '0')}.JPG`;
    if (birds) standIns.analyzer.script(sentAs, birds);
    await send(
      sentAs,
      await sampleShot(sample, { width: 480, takenAt: ports.clock.now(), ...shot }),
    );
    return sentAs;
  }

  /** `fire`, then the photo as it is after analysis. */
  async function shoot(shot: TestShot = {}): Promise<Photo> {
    const seen = events.length;
    const name = await fire(shot);
    await idle();
    const saved = events.slice(seen).findLast((event) => event.type === 'saved');
    const photo = saved && (await core.photos.get(saved.photoId));
    if (!photo) throw new Error(`${name} did not become a photo.`);
    return photo;
  }

  return {
    core,
    idle,
    close,
    ports,
    standIns,
    dataDir,
    events,
    errors,
    options,
    send,
    fire,
    shoot,
    photos,
  };
}

/** Closes the app and opens it again on the same phone. */
export async function relaunch(app: TestCore, change: TestCoreOptions = {}): Promise<TestCore> {
  await app.close();
  return startTestCore({ ...app.options, dataDir: app.dataDir, standIns: app.standIns, ...change });
}
