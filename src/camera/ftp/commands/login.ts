import { pause } from '@/utils/pause';

import type { Handlers, Session } from '../types';

function refuse(session: Session, user: string): string | null {
  const { credentials, limits, wrongLogins, report } = session.server;
  const peer = session.control.remoteAddress;
  wrongLogins.set(peer, (wrongLogins.get(peer) ?? 0) + 1);
  report({ type: 'problem', problem: user === credentials.user ? 'wrongPassword' : 'wrongUser' });
  if (++session.wrongLogins < limits.wrongLoginsPerConnection) return '530 Wrong user or password.';
  session.dismiss('530 Wrong user or password, too many times.');
  return null;
}

async function checkPassword(session: Session, password: string): Promise<string | null> {
  const { credentials, limits, wrongLogins, makeRoomForLogin, report } = session.server;
  const { user } = session;
  const peer = session.control.remoteAddress;
  if (user === null) return '503 Send USER first.';

  // Guessing is slowed, not barred: a camera that retried a typo must get in once it is fixed.
  if ((wrongLogins.get(peer) ?? 0) >= limits.wrongLoginsPerAddress) await pause(limits.slowLoginMs);
  if (session.hungUp) return null;
  if (user !== credentials.user || password !== credentials.password) return refuse(session, user);

  wrongLogins.delete(peer);
  if (session.loggedIn) return '230 Already logged in.';
  if (!makeRoomForLogin()) {
    session.dismiss('421 Too many transfers at once.');
    return null;
  }
  session.loggedIn = true;
  report({ type: 'loggedIn' });
  return '230 Logged in.';
}

const FEATURES = ['EPRT', 'EPSV', 'MDTM', 'REST STREAM', 'SIZE', 'UTF8'];

/** What is allowed before login. */
export const guestCommands: Handlers = {
  USER(session, user) {
    session.user = user;
    return '331 Send the password.';
  },
  PASS: checkPassword,
  AUTH(session) {
    session.server.report({ type: 'problem', problem: 'secureProtocol' });
    return '502 Choose plain FTP on the camera.';
  },
  QUIT(session) {
    session.dismiss('221 Goodbye.');
    return null;
  },
  SYST: () => '215 UNIX Type: L8',
  FEAT: () => ['211-Features', ...FEATURES.map((name) => ` ${name}`), '211 End'].join('\r\n'),
  OPTS: (_, option) => (/^UTF-?8\b/i.test(option) ? '200 OK.' : '501 Unknown option.'),
  NOOP: () => '200 OK.',
};
