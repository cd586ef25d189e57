import type { ModelStatus } from '@/models/modelStatus';

/** From 0 to 1. It stops just short until the files have passed their checks. */
export function downloadShare({ state, doneBytes, totalBytes }: ModelStatus): number {
  if (state === 'ready') return 1;
  return totalBytes ? Math.min(0.99, doneBytes / totalBytes) : 0;
}
