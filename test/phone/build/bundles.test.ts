import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundledPictures } from '../../../assets/demo/bundledPictures';
import { scratchFolder } from '../../support/cleanups';
import { runExpo } from './expoCli';

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

const exportTo = (folder: string, options?: { fileHost: string }) =>
  runExpo(
    'cli',
    [
      ...['export', '--source-maps', '--dump-assetmap', '--output-dir', folder],
      // Hermes ships no compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
    options,
  );

test('a release without a file host stops, and says what to set', async () => {
  await expect(exportTo(scratchFolder(), { fileHost: '' })).rejects.toThrow(
    /A release build needs a file host.*PINFEATHER_FILE_HOST/,
  );
});

test('both bundles hold the phone adapters, and nothing from dev/ or test/', async () => {
  const folder = scratchFolder();
  await exportTo(folder);
  const { fileMetadata } = readJson(join(folder, 'metadata.json'));
  const shipped = /^\/?(node_modules|src|assets|modules)\/|^\/?(index\.ts|App\.tsx|global\.css)$/;

  for (const platform of ['ios', 'android']) {
    const sources: string[] = readJson(
      join(folder, `${fileMetadata[platform].bundle}.map`),
    ).sources;
    const holds = (part: string) => sources.some((source) => source.includes(part));
    const files = sources.filter((source) => /\.\w+$/.test(source) && !source.includes('\0'));
    expect(files.filter((file) => !shipped.test(file))).toEqual([]);
    expect(holds('src/phone/ports.ts') && holds('onnxruntime-react-native/')).toBe(true);
    expect(['onnxruntime-node/', 'libsql/', 'sharp/', 'react-native-web/'].filter(holds)).toEqual(
      [],
    );
  }

  const assets: { httpServerLocation: string }[] = Object.values(
    readJson(join(folder, 'assetmap.json')),
  );
  const demo = assets.filter((asset) => asset.httpServerLocation.endsWith('/demo/pictures'));
  expect(demo).toHaveLength(Object.keys(bundledPictures).length);
  for (const { httpServerLocation } of assets) {
    expect(httpServerLocation).toMatch(/^\/assets\/(assets|node_modules)\//);
  }
});
