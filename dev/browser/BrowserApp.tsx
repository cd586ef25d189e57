import type { Core } from '@/core';

import { App } from '../../App';
import { browserDevice } from './device';
import { hostService } from './hostLink';

const core = hostService<Core>('core');

export function BrowserApp() {
  return <App core={core} device={browserDevice} />;
}
