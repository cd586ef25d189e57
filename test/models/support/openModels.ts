import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createModelService } from '@/models/modelService';

import { until } from '../../support/until';
import { FILES, md5 } from './hostedPack';
import { openContext, type ContextOptions } from './openContext';

export async function openModels(options: ContextOptions) {
  const opened = await openContext(options);
  const { api, installed } = await createModelService(opened.context);

  /** The status once the download has ended, one way or another. */
  async function settled() {
    await until(async () => (await api.status()).state !== 'downloading');
    return api.status();
  }

  /** Name and checksum of every file under the models folder. */
  function stored(): string[] {
    const root = join(opened.dataDir, 'models');
    return (existsSync(root) ? readdirSync(root, { recursive: true, encoding: 'utf8' }) : [])
      .map((path) => join(root, path))
      .filter((path) => statSync(path).isFile())
      .map((path) => `${basename(path)} ${md5(readFileSync(path))}`)
      .sort();
  }

  return {
    ...opened,
    ...api,
    settings: opened.context.settings,
    installed,
    settled,
    stored,
    downloadToEnd: () => api.download().then(settled),
    reaches: (bytes: number) => until(async () => (await api.status()).doneBytes === bytes),
  };
}

/** What `stored` gives when just these files are there. */
export const intact = (files = FILES) =>
  Object.entries(files)
    .map(([name, content]) => `${name} ${md5(content)}`)
    .sort();
