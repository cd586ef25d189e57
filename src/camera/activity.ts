import type { CameraProblem, CameraState, ConnectionTest, LoginProblem } from '@/types/camera';
import { MINUTE } from '@/utils/time';

import type { FtpEvent } from './ftp/types';

/** After this long without a word from it, a camera that is logged in may be gone. */
export const CAMERA_SILENCE_MS = 5 * MINUTE;

/** What cameras have done since launch. */
export type Activity = {
  everLoggedIn: boolean;
  logins: number;
  uploads: number;
  /** A camera that is switched off or out of range leaves its login open, for hours. */
  connectedUntil: number;
  lastArrivalAt: number | null;
  problem: CameraProblem | null;
  test: ConnectionTest;
};

const LOGIN_PROBLEMS: readonly (CameraProblem | null)[] = [
  'wrongUser',
  'wrongPassword',
  'secureProtocol',
] satisfies LoginProblem[];

type Links = Omit<Activity, 'problem' | 'test'>;

const isConnected = ({ logins, connectedUntil }: Links, now: number) =>
  logins > 0 && now < connectedUntil;

export function restartTest(activity: Links, now: number): Activity {
  const loggedIn = isConnected(activity, now);
  return { ...activity, problem: null, test: { reached: loggedIn, loggedIn, received: null } };
}

export function initialActivity(everLoggedIn: boolean): Activity {
  return restartTest(
    { everLoggedIn, logins: 0, uploads: 0, connectedUntil: 0, lastArrivalAt: null },
    0,
  );
}

export function afterEvent(activity: Activity, event: FtpEvent, now: number): Activity {
  const { test, logins, uploads, problem } = activity;
  const connectedUntil = now + CAMERA_SILENCE_MS;
  switch (event.type) {
    case 'reached':
      return { ...activity, test: { ...test, reached: true } };
    case 'loggedIn':
      return {
        ...activity,
        everLoggedIn: true,
        logins: logins + 1,
        connectedUntil,
        // A camera logs in again to retry, which says nothing yet about a failed transfer.
        problem: LOGIN_PROBLEMS.includes(problem) ? null : problem,
        test: { ...test, reached: true, loggedIn: true },
      };
    case 'heard':
      return { ...activity, connectedUntil };
    case 'loggedOut':
      return { ...activity, logins: logins - 1 };
    case 'uploadStarted':
      return { ...activity, uploads: uploads + 1 };
    case 'uploadEnded':
      return { ...activity, uploads: uploads - 1, connectedUntil };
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

export function cameraState(activity: Activity, now: number): CameraState {
  if (activity.uploads > 0) return 'receiving';
  if (isConnected(activity, now)) return 'connected';
  return activity.everLoggedIn ? 'waiting' : 'neverConnected';
}
