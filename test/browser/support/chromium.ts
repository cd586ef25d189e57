import { join } from 'node:path';

import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const WINDOWS_ROOTS = ['PROGRAMFILES', 'PROGRAMFILES(X86)', 'LOCALAPPDATA'];

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ...WINDOWS_ROOTS.flatMap((name) => process.env[name] ?? []).flatMap((root) =>
    ['Chromium', 'Google/Chrome'].map((product) => join(root, product, 'Application/chrome.exe')),
  ),
];

export function findChromium(): string {
  const setting = process.env.CHROME_PATH;
  const found = (setting ? [setting] : USUAL_PLACES)
    .map((place) => which.sync(place, { nothrow: true }))
    .find((path) => path !== null);
  if (found) return found;
  throw new Error(
    setting
      ? `CHROME_PATH is ${setting}, but there is no program there.`
      : 'The browser tests need Chromium or Chrome. Install one, or set CHROME_PATH to it.',
  );
}

let shared: Promise<Browser> | undefined;

/** Starting a browser is slow, so the tests of one file share it, each in a context of its own. */
export function sharedBrowser(): Promise<Browser> {
  shared ??= chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  return shared;
}

export async function closeBrowser(): Promise<void> {
  const browser = shared;
  shared = undefined;
  await (await browser)?.close();
}
