import { useQuery } from '@tanstack/react-query';

import { useCore } from '@/context/CoreContext';
import type { ImportJob } from '@/types/import';

import { useKeepScreenOn } from './useKeepScreenOn';

const NONE: ImportJob[] = [];

/** The imports to show. The screen stays on while one runs, since locking would suspend it. */
export function useImports(): ImportJob[] {
  const core = useCore();
  // Not `useCoreQuery`, which rests while another screen is in front.
  const { data: jobs = NONE } = useQuery({
    queryKey: ['imports.current'],
    queryFn: () => core.imports.current(),
    meta: { topics: ['imports', 'trips'] },
  });
  useKeepScreenOn(jobs.some((job) => job.state === 'running'));
  return jobs;
}
