import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { afterTest, scratchFolder } from '../support/cleanups';
import { FILES, hostPack, writePack } from './support/hostedPack';

function runHostCommand(...args: string[]) {
  const child = spawn(
    process.execPath,
    ['-r', 'tsx/cjs', 'dev/fileHost/main.ts', '--host', '127.0.0.1', '--port', '0', ...args],
    {
      cwd: resolve(__dirname, '../..'),
    },
  );
  afterTest(() => child.kill());
  return child;
}

test('serves a range of a part, and refuses one past the end', async () => {
  const { url } = await hostPack();
  const get = (range: string) => fetch(`${url}/backbone.onnx.1`, { headers: { range } });

  const response = await get('bytes=100-199');
  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe('bytes 100-199/20000');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    FILES['backbone.onnx'].subarray(20_100, 20_200),
  );
  expect((await get('bytes=20000-')).status).toBe(416);
});

test('serves only what the manifest lists', async () => {
  const { url, packDir } = await hostPack();
  writeFileSync(join(packDir, 'notes.txt'), 'private');
  expect((await fetch(`${url}/notes.txt`)).status).toBe(404);
  expect((await fetch(`${url}/`)).status).toBe(404);
});

test('the host command prints an address that serves the pack and the taxon list', async () => {
  const packDir = scratchFolder();
  writePack(packDir);
  const [output] = await once(runHostCommand('--pack', packDir).stdout, 'data');
  const url = /PINFEATHER_FILE_HOST=(\S+)/.exec(String(output))?.[1];
  expect(await (await fetch(`${url}/manifest.json`)).json()).toMatchObject({ version: 'v1' });
  expect(await (await fetch(`${url}/taxa-edition.json`)).json()).toMatchObject({
    title: 'AviList v2025',
  });
});

test('the host command says when a folder is no pack', async () => {
  const child = runHostCommand('--pack', scratchFolder());
  const [[output], [code]] = await Promise.all([once(child.stderr, 'data'), once(child, 'exit')]);
  expect(String(output)).toContain('is not a model pack');
  expect(code).toBe(1);
});
