import type { Locator, Page } from 'playwright-core';

type Scope = Pick<Page, 'getByTestId'>;
type Words = string | RegExp;

/** Screens under the top one stay in the page, hidden, so only what is visible counts. */
export function shown(scope: Scope, testId: string, hasText?: Words): Locator {
  return scope.getByTestId(testId).filter({ visible: true, hasText });
}

/** Waits until the element is on screen, with these words if any are given. */
export async function see(scope: Scope, testId: string, words?: Words): Promise<void> {
  try {
    await shown(scope, testId, words).first().waitFor();
  } catch (cause) {
    const found = JSON.stringify(await shown(scope, testId).allInnerTexts());
    throw new Error(`${testId} never showed ${words ?? 'up'}. Found: ${found}`, { cause });
  }
}

/** Waits until no such element is on screen. */
export function seeNo(scope: Scope, testId: string, words?: Words): Promise<void> {
  return shown(scope, testId, words).first().waitFor({ state: 'detached' });
}

export function tap(scope: Scope, testId: string, words?: Words): Promise<void> {
  return shown(scope, testId, words).click();
}

/** Presses a control that opens a picker, and picks these files or this folder. */
export async function pick(page: Page, testId: string, paths: string | string[]): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, testId)]);
  await chooser.setFiles(paths);
}

/** Presses a control that shares a file, and gives the file. */
export async function shared(page: Page, testId: string): Promise<{ name: string; path: string }> {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, testId)]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

/** By role, because the tabs behind the one in front keep their headers in the page. */
export function openSettings(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Settings', exact: true }).click();
}
