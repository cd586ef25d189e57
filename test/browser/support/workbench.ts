import { startDevHost } from '../../../dev/host/devHost';
import { STARTER_PACK_DIR } from '../../../dev/node/pack';
import { afterTest, scratchFolder } from '../../support/cleanups';
import { openPhonePage, type PageOptions, webApp } from './phonePage';

/** The front page of `npm run dev` on a new data folder: the dev panel and the app. */
export async function openWorkbench(options: PageOptions = {}) {
  const host = await startDevHost({
    dataDir: scratchFolder(),
    hostedPackDir: STARTER_PACK_DIR,
    web: webApp(),
  });
  afterTest(host.close);
  const { visit, closePage, ...browser } = await openPhonePage(options);
  afterTest(closePage);
  await visit(host.url);
  return { ...host, ...browser };
}
