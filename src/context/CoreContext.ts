import type { Core } from '@/core';

import { requiredContext } from './requiredContext';

export const [CoreContext, useCore] = requiredContext<Core>('Core');
