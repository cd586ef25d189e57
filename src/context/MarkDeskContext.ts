import type { MarkDesk } from '@/store/markDesk';

import { requiredContext } from './requiredContext';

/** The viewer and Compare share it, so Undo goes back through both. */
export const [MarkDeskContext, useMarkDesk] = requiredContext<MarkDesk>('MarkDesk');
