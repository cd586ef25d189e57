import type { Core } from '@/core';

import { App } from '../../App';
import { browserDevice } from './device';
import { hostService } from './hostLink';

const core = hostService<Core>('core');

/**
 * A phone keeps a covered screen laid out. In a browser the navigator collapses it, so a list there
 * would measure every row as empty, draw all its thousands and lose its place.
 */
const KEEP_COVERED_SCREENS = `div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

export function BrowserApp() {
  return (
    <>
      <style>{KEEP_COVERED_SCREENS}</style>
      <App core={core} device={browserDevice} />
    </>
  );
}
