import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MANIFEST_NAME } from '@/models/manifest';

import { startFileHost } from '../../dev/fileHost/fileHost';
import { readManifest, STARTER_PACK_DIR } from '../../dev/node/pack';
import { afterTest, scratchFolder } from '../support/cleanups';
import { startTestCore } from '../support/testCore';
import { until } from '../support/until';

test('a photo whose models are replaced as they load is scored by the new ones', async () => {
  const packDir = scratchFolder();
  cpSync(STARTER_PACK_DIR, packDir, { recursive: true });
  const host = await startFileHost({ packDir });
  afterTest(host.close);
  const { core, ports, shoot } = await startTestCore({
    packDir: undefined,
    fixedAnalyzer: false,
    fileHostUrl: host.url,
    location: { permission: 'denied' },
  });
  async function install(version: string): Promise<void> {
    const manifest = { ...readManifest(packDir), version };
    writeFileSync(join(packDir, MANIFEST_NAME), JSON.stringify(manifest));
    await core.models.redownload();
    await until(async () => (await core.models.status()).state === 'ready');
  }
  await install('old');

  const { load } = ports.inference;
  jest.spyOn(ports.inference, 'load').mockImplementationOnce(() => install('new').then(load));
  expect(await shoot()).toMatchObject({ analysisState: 'done' });
  expect(await core.settings.get()).toMatchObject({ modelVersion: 'new' });
});
