import type { Intake } from '@/photos/intake';
import type { CorePorts } from '@/ports/core';
import type { Connection } from '@/ports/sockets';
import type { CameraProblem } from '@/types/camera';

import type { DataLink } from './dataLink';
import type { KeptParts } from './keptParts';
import type { FtpLimits } from './limits';
import type { NameBook } from './nameBook';
import type { RecentMap } from './recentMap';

export type Credentials = { user: string; password: string };

export type UploadIntake = Pick<Intake, 'tempPath' | 'receive' | 'rename'>;

export type FtpEvent =
  | { type: 'reached' | 'loggedIn' | 'heard' | 'loggedOut' | 'uploadStarted' | 'uploadEnded' }
  | { type: 'received'; name: string }
  | { type: 'problem'; problem: CameraProblem };

export type FtpOptions = {
  ports: Pick<CorePorts, 'sockets' | 'files' | 'onError'> & { clock: { now(): number } };
  intake: UploadIntake;
  credentials: Credentials;
  limits: FtpLimits;
  report(event: FtpEvent): void;
  /** One line of a connection's transcript. */
  log(connectionId: number, line: string): void;
};

/** What all sessions share. */
export type ServerState = FtpOptions & {
  host: string;
  names: NameBook;
  parts: KeptParts;
  wrongLogins: RecentMap<number>;
  /** False when every login is in the middle of a transfer. */
  makeRoomForLogin(): boolean;
};

/** One control connection. */
export type Session = {
  server: ServerState;
  control: Pick<Connection, 'localAddress' | 'remoteAddress'>;
  user: string | null;
  loggedIn: boolean;
  wrongLogins: number;
  folder: string;
  restartAt: number;
  renameFrom: string | null;
  dataLink: DataLink | null;
  uploading: boolean;
  /** The control connection has closed; an upload under way may still finish. */
  hungUp: boolean;
  reply(text: string): void;
  /** Sends a last reply and closes. */
  dismiss(text: string): void;
};

/** Gives the reply, or null after dismissing the session. */
export type Handler = (
  session: Session,
  argument: string,
) => Promise<string | null> | string | null;

export type Handlers = Record<string, Handler>;
