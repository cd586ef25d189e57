import { inspectFile } from '@/photos/inspectFile';

import type { Part } from './keptParts';
import type { ServerState, Session } from './types';

const COPY_BYTES = 4 << 20;

/** The start of a file that an upload may go on from; `gone` when the camera only thinks so. */
export type Head = Part | 'gone' | null;

/** What is here of the file at `path`: a broken upload's part, or a short file that intake took. */
export async function findHead(session: Session, path: string): Promise<Head> {
  const { parts, names, ports } = session.server;
  const peer = session.control.remoteAddress;
  const kept = parts.get(peer, path)?.path ?? names.file(peer, path)?.storedPath;
  if (!kept) return null;
  const head = await ports.files.stat(kept);
  if (!head) names.forget(peer, path);
  return head ?? 'gone';
}

async function prepend({ ports: { files }, intake }: ServerState, head: Part, tail: Part) {
  const joined = intake.tempPath();
  try {
    await files.copy(head.path, joined);
    for (let offset = 0; offset < tail.size; offset += COPY_BYTES) {
      await files.append(joined, await files.read(tail.path, { offset, length: COPY_BYTES }));
    }
    await files.move(joined, tail.path);
  } catch (error) {
    await files.remove(joined);
    throw error;
  }
  return { path: tail.path, size: head.size + tail.size };
}

/** Makes the file at `sent.path` start at its first byte. Null when that start is lost. */
export async function fromTheStart(session: Session, head: Head, sent: Part): Promise<Part | null> {
  if (head === null) return sent;
  // Some clients send whole files with APPE. Joined to an older one, such a photo would be lost.
  if (session.restartAt === 0) {
    const inspected = await inspectFile(session.server.ports.files, { ...sent, name: '' });
    if (inspected) return sent;
  }
  return head === 'gone' ? null : prepend(session.server, head, sent);
}
