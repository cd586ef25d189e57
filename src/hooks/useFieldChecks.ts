import type { Topic } from '@/events';

import { useCoreQuery } from './useCoreQuery';

const TOPICS: Topic[] = ['network', 'camera', 'storage', 'location', 'settings', 'trips'];

/** The state of the network, the camera, storage and location. */
export function useFieldChecks() {
  return useCoreQuery(['field.checks'], (core) => core.field.checks(), TOPICS);
}
