import type { CameraProblem, CameraState, ConnectionTest, LoginProblem } from '@/types/camera';

import type { FtpEvent } from './ftp/types';

/** What cameras have done since launch. */
export type Activity = {
  everLoggedIn: boolean;
  logins: number;
  uploads: number;
  lastArrivalAt: number | null;
  problem: CameraProblem | null;
  test: ConnectionTest;
};

const LOGIN_PROBLEMS: readonly (CameraProblem | null)[] = [
  'wrongUser',
  'wrongPassword',
  'secureProtocol',
] satisfies LoginProblem[];

export function restartTest(activity: Omit<Activity, 'problem' | 'test'>): Activity {
  const loggedIn = activity.logins > 0;
  return { ...activity, problem: null, test: { reached: loggedIn, loggedIn, received: null } };
}

export function initialActivity(everLoggedIn: boolean): Activity {
  return restartTest({ everLoggedIn, logins: 0, uploads: 0, lastArrivalAt: null });
}

export function afterEvent(activity: Activity, event: FtpEvent, now: number): Activity {
  const { test, logins, uploads, problem } = activity;
  switch (event.type) {
    case 'reached':
      return { ...activity, test: { ...test, reached: true } };
    case 'loggedIn':
      return {
        ...activity,
        everLoggedIn: true,
        logins: logins + 1,
        // A camera logs in again to retry, which says nothing yet about a failed transfer.
        problem: LOGIN_PROBLEMS.includes(problem) ? null : problem,
        test: { ...test, reached: true, loggedIn: true },
      };
    case 'loggedOut':
      return { ...activity, logins: logins - 1 };
    case 'uploadStarted':
      return { ...activity, uploads: uploads + 1 };
    case 'uploadEnded':
      return { ...activity, uploads: uploads - 1 };
    case 'received':
      return {
        ...activity,
        lastArrivalAt: now,
        problem: null,
        test: { reached: true, loggedIn: true, received: event.name },
      };
    case 'problem':
      return { ...activity, problem: event.problem, test: { ...test, reached: true } };
  }
}

export function cameraState({ uploads, logins, everLoggedIn }: Activity): CameraState {
  if (uploads > 0) return 'receiving';
  if (logins > 0) return 'connected';
  return everLoggedIn ? 'waiting' : 'neverConnected';
}
