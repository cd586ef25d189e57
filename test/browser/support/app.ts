import { startFileHost } from '../../../dev/fileHost/fileHost';
import { ROUTES } from '../../../dev/host/routes';
import { startServer } from '../../../dev/host/server';
import { STARTER_PACK_DIR } from '../../../dev/node/pack';
import { afterTest } from '../../support/cleanups';
import {
  relaunch,
  startTestCore,
  type TestCore,
  type TestCoreOptions,
} from '../../support/testCore';
import { openPhonePage, type PageOptions, webApp } from './phonePage';

export type AppOptions = TestCoreOptions &
  PageOptions & {
    /** False is a phone that has yet to download the models from the file host. */
    packReady?: boolean;
    onboarded?: boolean;
    /** Sets the scene before the page loads. */
    before?(app: TestCore): unknown;
  };

/**
 * The test core with the real screens on it, past onboarding unless told otherwise. The test fails
 * on any error that the page or the core reports.
 */
export async function openApp(options: AppOptions = {}) {
  const { packReady = true, onboarded = true } = options;
  const fileHost = await startFileHost({ packDir: STARTER_PACK_DIR });
  afterTest(fileHost.close);

  const testCore = await startTestCore({
    packDir: packReady ? STARTER_PACK_DIR : undefined,
    fileHostUrl: fileHost.url,
    freeBytes: 64e9,
    ...options,
  });
  await testCore.core.camera.listen();
  await testCore.core.settings.update({ onboarded });
  await options.before?.(testCore);

  const server = await startServer({
    dataDir: testCore.dataDir,
    web: webApp(),
    services: async () => ({ core: testCore.core }),
  });
  afterTest(server.close);
  const url = server.url + ROUTES.app;
  const { visit, closePage, ...browser } = await openPhonePage(options);
  afterTest(closePage);
  await visit(url);

  return Object.assign(testCore, {
    ...browser,
    url,
    fileHost,
    /** Quits the app and opens it again. This object then holds the new core. */
    async relaunch(change?: TestCoreOptions): Promise<void> {
      await browser.page.goto('about:blank');
      Object.assign(testCore, await relaunch(testCore, change));
      // The page must close before the core that it is calling.
      afterTest(closePage);
      await testCore.core.camera.listen();
      await visit(url);
    },
  });
}
