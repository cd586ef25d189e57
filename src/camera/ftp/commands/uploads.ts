import type { Connection } from '@/ports/sockets';
import { MAX_FILE_BYTES, roomFor } from '@/rules/storage';
import type { TransferProblem } from '@/types/camera';

import type { DataLink } from '../dataLink';
import type { Part } from '../keptParts';
import { lastSegment, resolvePath } from '../paths';
import { findHead, fromTheStart, type Head } from '../resume';
import type { Handler, Handlers, Session } from '../types';
import { overConnection, withDataLink } from './dataLinks';

const REFUSALS = {
  linkBroke: '426 The link broke. Send the file again.',
  saveFailed: '451 The file could not be saved.',
  noSpace: '452 The phone is out of space.',
  tooLarge: '552 The file is too large.',
} satisfies Partial<Record<TransferProblem, string>>;

const CANNOT_RESUME = '554 Send the whole file.';

type Upload = { path: string; link: DataLink; room: number; head: Head; tempPath: string };

const sizeOf = (head: Head) => (head === null || head === 'gone' ? 0 : head.size);

function refuse(session: Session, problem: keyof typeof REFUSALS): string {
  session.server.report({ type: 'problem', problem });
  return REFUSALS[problem];
}

async function save(session: Session, { path, link }: Upload, file: Part): Promise<string> {
  const { intake, names, parts, ports, report } = session.server;
  const peer = session.control.remoteAddress;
  const name = lastSegment(path);
  // A camera that gives up closes the data link just as it does after the last byte.
  const wholeOnly = session.hungUp || link.isClosed();
  const storedPath = await intake.receive({ tempPath: file.path, name, wholeOnly });
  if (wholeOnly && storedPath === null) return refuse(session, 'linkBroke');
  await parts.drop(peer, path);
  names.remember(peer, path, {
    isFolder: false,
    size: file.size,
    at: ports.clock.now(),
    storedPath,
  });
  report({ type: 'received', name });
  return '226 Saved.';
}

async function receive(session: Session, upload: Upload, connection: Connection): Promise<string> {
  const { ports, parts, limits } = session.server;
  const { path, room, head, tempPath } = upload;
  const sizeLimit = MAX_FILE_BYTES - sizeOf(head);
  const { bytes, outcome } = await connection.receiveInto(tempPath, {
    maxBytes: Math.min(room, sizeLimit),
    idleMs: limits.dataIdleMs,
  });

  if (outcome !== 'closed' && (outcome !== 'broken' || bytes === 0)) {
    await ports.files.remove(tempPath);
    if (outcome === 'tooLarge') return refuse(session, room < sizeLimit ? 'noSpace' : 'tooLarge');
    return refuse(session, outcome === 'broken' ? 'linkBroke' : 'saveFailed');
  }

  const file = await fromTheStart(session, head, { path: tempPath, size: bytes });
  if (!file) {
    await ports.files.remove(tempPath);
    return CANNOT_RESUME;
  }
  if (outcome === 'closed') return save(session, upload, file);
  await parts.keep(session.control.remoteAddress, path, file);
  return refuse(session, 'linkBroke');
}

async function transfer(session: Session, upload: Upload, connection: Connection): Promise<string> {
  const { ports, report } = session.server;
  session.uploading = true;
  report({ type: 'uploadStarted' });
  try {
    return await receive(session, upload, connection);
  } catch (error) {
    ports.onError(error);
    await ports.files.remove(upload.tempPath);
    return refuse(session, 'saveFailed');
  } finally {
    session.uploading = false;
    report({ type: 'uploadEnded' });
  }
}

const store =
  ({ append }: { append: boolean }): Handler =>
  (session, argument) =>
    withDataLink(session, async (link) => {
      const { ports, intake, limits } = session.server;
      const { restartAt } = session;
      const path = resolvePath(session.folder, argument);
      if (!argument) return '501 Give a file name.';
      if (path === '/' || path.length > limits.pathChars) return '553 That name cannot be used.';

      const head = append || restartAt > 0 ? await findHead(session, path) : null;
      if (restartAt > 0 && sizeOf(head) !== restartAt) return CANNOT_RESUME;
      const room = roomFor(await ports.files.freeBytes());
      if (room <= 0) return refuse(session, 'noSpace');

      const upload = { path, link, room, head, tempPath: intake.tempPath() };
      return overConnection(session, link, (connection) => transfer(session, upload, connection));
    });

export const uploadCommands: Handlers = {
  STOR: store({ append: false }),
  APPE: store({ append: true }),
  // The name comes only with STOR, which checks the offset against that very file.
  REST(session, argument) {
    const { parts, names } = session.server;
    session.restartAt = 0;
    if (!/^\d+$/.test(argument.trim())) return '501 Give the offset in bytes.';
    const offset = Number(argument);
    if (offset > 0 && !parts.hasSize(offset) && !names.hasSize(offset)) return CANNOT_RESUME;
    session.restartAt = offset;
    return `350 Going on from byte ${offset}.`;
  },
};
