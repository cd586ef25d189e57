import { exportWebApp } from '../../../dev/host/expo';
import { findChromium } from './chromium';

/** Jest calls this once, and only when a browser test is among those chosen. */
export default async function buildWebApp(): Promise<void> {
  findChromium();
  if (process.env.PINFEATHER_BUNDLER_URL) return;
  console.error('\nBuilding the web app for the browser tests…');
  await exportWebApp();
}
