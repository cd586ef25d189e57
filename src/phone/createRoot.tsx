import { reloadAppAsync } from 'expo';
import { Suspense, use, type ComponentType, type ReactElement } from 'react';

import { AppFrame, Breakdown } from '@/components/kit/AppFrame';

import { logError } from './logError';

function failedStart(error: unknown): ReactElement {
  logError(error);
  // A reload also drops whatever the failed start had set going.
  return (
    <AppFrame>
      <Breakdown onRetry={() => void reloadAppAsync().catch(logError)} />
    </AppFrame>
  );
}

/**
 * The root component, which leaves the splash screen up until `start` gives the app. That runs on
 * the first mount only: the system also loads the bundle with no screen, and Android mounts it anew
 * when the user comes back to an app that its service kept running.
 */
export function createRoot(start: () => Promise<ReactElement>): ComponentType {
  let started: Promise<ReactElement> | undefined;
  const startOnce = () => (started ??= start().catch(failedStart));
  const Started = () => use(startOnce());

  return function Root() {
    return (
      <Suspense>
        <Started />
      </Suspense>
    );
  };
}
