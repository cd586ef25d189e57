import fc from 'fast-check';

import { runCleanups } from './cleanups';

fc.configureGlobal({ seed: 20260509 });

afterEach(runCleanups);
