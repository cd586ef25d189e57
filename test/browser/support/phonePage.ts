import { EXPORT_DIR } from '../../../dev/host/expo';
import type { WebApp } from '../../../dev/host/server';
import { sharedBrowser } from './chromium';

const PATIENCE_MS = 30_000;

export type PageOptions = {
  dark?: boolean;
  width?: number;
  height?: number;
  touch?: boolean;
  motion?: boolean;
};

export function webApp(): WebApp {
  const bundlerUrl = process.env.PINFEATHER_BUNDLER_URL;
  return bundlerUrl ? { bundlerUrl } : { folder: EXPORT_DIR };
}

/** A phone-sized page that notes its requests and all that goes wrong in it. */
export async function openPhonePage({
  dark,
  width = 390,
  height = 844,
  touch,
  motion,
}: PageOptions) {
  const browser = await sharedBrowser();
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme: dark ? 'dark' : 'light',
    hasTouch: touch,
    locale: 'en-US',
    reducedMotion: motion ? 'no-preference' : 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(PATIENCE_MS);

  const consoleErrors: string[] = [];
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  context.on('weberror', (thrown) =>
    consoleErrors.push(thrown.error().stack || `${thrown.error()}`),
  );
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    consoleErrors.push(`${message.text()} (${message.location().url})`);
  });
  const page = await context.newPage();

  return {
    page,
    /** With uncaught exceptions. A test that expects one takes it out. */
    consoleErrors,
    /** Every address that the page has asked for. */
    requests,
    async visit(url: string): Promise<void> {
      const response = await page.goto(url, { timeout: 0 });
      if (!response?.ok()) throw new Error(`The app did not load: ${await response?.text()}`);
    },
    /** Rejects if anything is left in `consoleErrors`. */
    async closePage(): Promise<void> {
      const unexpected = page.isClosed() ? [] : consoleErrors.splice(0);
      await context.close();
      if (unexpected.length > 0) throw new Error(`The page reported:\n${unexpected.join('\n')}`);
    },
  };
}
