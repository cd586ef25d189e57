import { readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import { connectCamera } from '../../dev/camera/testCamera';
import { sampleShot } from '../../dev/samples/shots';
import { scratchFolder } from '../support/cleanups';
import { list, serve } from './support/cliProcess';

/** From the first 226 of a run: the kills fall in uploading, in filing and in analysis. */
const KILL_AFTER_MS = [0, 15, 400];
const SHOTS_PER_RUN = 3;

test('killed at any moment, the app keeps every file that got 226 and finishes the queue', async () => {
  const dataDir = scratchFolder();
  const sent = new Map<string, Buffer>();
  const acknowledged: string[] = [];
  let cli = await serve(dataDir);

  async function shootUntilKilled(killAfterMs: number): Promise<void> {
    const camera = await connectCamera(cli.login);
    let killed: Promise<unknown> | undefined;
    for (let shot = 0; shot < SHOTS_PER_RUN; shot += 1) {
      const name = `IMG_${1000 + sent.size}.JPG`;
      const bytes = await sampleShot('scarlet-macaw');
      sent.set(name, bytes);
      const reply = await camera.upload(name, bytes).catch(() => null);
      if (reply?.code !== 226) break;
      acknowledged.push(name);
      killed ??= delay(killAfterMs).then(() => cli.stop('SIGKILL'));
    }
    expect(await killed).toMatchObject({ code: null });
  }

  async function isFinished(): Promise<boolean> {
    const photos = await list(dataDir);
    const waiting = photos.some(({ analysisState }) => /pending|analyzing/.test(analysisState));
    return !waiting && photos.length >= acknowledged.length;
  }

  for (const killAfterMs of KILL_AFTER_MS) {
    await shootUntilKilled(killAfterMs);
    cli = await serve(dataDir);
    await cli.until(isFinished);
  }
  const analysed = [...acknowledged];
  // With no restart after this kill, `list` has to file what was left.
  await shootUntilKilled(0);

  const photos = await list(dataDir);
  const done = photos.filter(({ analysisState }) => analysisState === 'done');
  expect(done.map(({ name }) => name)).toEqual(expect.arrayContaining(analysed));
  expect(photos.map(({ name }) => name)).toEqual(expect.arrayContaining(acknowledged));
  expect(new Set(photos.map(({ name }) => name)).size).toBe(photos.length);
  expect(new Set(photos.map(({ tripId }) => tripId)).size).toBe(1);
  for (const { name, filePath } of photos) {
    expect(sent.get(name)?.equals(readFileSync(filePath))).toBe(true);
  }
});
