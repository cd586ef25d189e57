/** `waiting` is a camera that has logged out, as most do between shots to save power. */
export type CameraState = 'neverConnected' | 'connected' | 'receiving' | 'waiting';

export type CameraServerState = 'stopped' | 'listening' | 'portBusy';

export type LoginProblem = 'wrongUser' | 'wrongPassword' | 'secureProtocol';

export type TransferProblem =
  'activeFailed' | 'passiveFailed' | 'linkBroke' | 'noSpace' | 'tooLarge' | 'saveFailed';

export type CameraProblem = LoginProblem | TransferProblem;

export type CameraStatus = {
  state: CameraState;
  server: CameraServerState;
  /** When the last file arrived since launch. */
  lastArrivalAt: number | null;
  /** What last went wrong, until a camera gets past that step. */
  problem: CameraProblem | null;
};

/** What the user types into the camera. */
export type CameraLogin = {
  /** Null while the phone is on no network that a camera could join. */
  address: string | null;
  port: number;
  user: string;
  password: string;
  /** The address that a camera last logged in at, if the phone's has changed since. */
  previousAddress: string | null;
};

/** How far a camera has come since the test was last started. */
export type ConnectionTest = {
  reached: boolean;
  loggedIn: boolean;
  /** The name of the latest file. */
  received: string | null;
};

export const CAMERA_MAKERS = ['canon', 'nikon', 'sony', 'fujifilm', 'other'] as const;
export type CameraMaker = (typeof CAMERA_MAKERS)[number];
