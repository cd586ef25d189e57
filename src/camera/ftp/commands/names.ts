import { toWallClock } from '@/utils/time';

import { folderEntry } from '../nameBook';
import { lastSegment, quoted, resolvePath } from '../paths';
import type { Handler, Handlers, Session } from '../types';

const NO_SUCH_FILE = '550 No such file.';

type PathHandler = (session: Session, path: string, peer: string) => ReturnType<Handler>;

const onPath =
  (handle: PathHandler): Handler =>
  (session, argument) => {
    const path = resolvePath(session.folder, argument);
    if (path.length > session.server.limits.pathChars) return '550 The path is too long.';
    return handle(session, path, session.control.remoteAddress);
  };

// Every folder exists: Nikon enters the one in its profile without making it.
const changeFolder = onPath((session, path, peer) => {
  if (session.server.names.file(peer, path)) return '550 Not a folder.';
  session.folder = path;
  return '250 OK.';
});

const makeFolder = onPath(({ server: { names, ports } }, path, peer) => {
  if (!names.has(peer, path)) names.remember(peer, path, folderEntry(ports.clock.now()));
  return `257 ${quoted(path)} created.`;
});

// Only the name goes. Nothing that a camera sends deletes a photo.
const forget = onPath(({ server }, path, peer) => {
  server.names.forget(peer, path);
  return '250 OK.';
});

const renameTo = onPath(async (session, to, peer) => {
  const { names, intake } = session.server;
  const from = session.renameFrom;
  session.renameFrom = null;
  if (from === null) return '503 Send RNFR first.';
  if (to === '/' || to.startsWith(`${from}/`)) return '553 That name cannot be used.';
  const storedPath = names.file(peer, from)?.storedPath;
  if (storedPath) await intake.rename(storedPath, lastSegment(to));
  names.rename(peer, from, to);
  return '250 Renamed.';
});

const printFolder: Handler = (session) => `257 ${quoted(session.folder)} is the current folder.`;
const leaveFolder: Handler = (session) => changeFolder(session, '..');

export const nameCommands: Handlers = {
  PWD: printFolder,
  XPWD: printFolder,
  CWD: changeFolder,
  XCWD: changeFolder,
  CDUP: leaveFolder,
  XCUP: leaveFolder,
  MKD: makeFolder,
  XMKD: makeFolder,
  RMD: forget,
  XRMD: forget,
  DELE: forget,
  SIZE: onPath(({ server }, path, peer) => {
    const file = server.names.file(peer, path);
    return file ? `213 ${file.size}` : NO_SUCH_FILE;
  }),
  MDTM: onPath(({ server }, path, peer) => {
    const file = server.names.file(peer, path);
    return file ? `213 ${toWallClock(file.at, 0).slice(0, 19).replace(/\D/g, '')}` : NO_SUCH_FILE;
  }),
  RNFR: onPath((session, path, peer) => {
    session.renameFrom = session.server.names.has(peer, path) ? path : null;
    return session.renameFrom === null ? NO_SUCH_FILE : '350 Send the new name.';
  }),
  RNTO: renameTo,
  RETR: () => '550 Photos cannot be read back.',
};
