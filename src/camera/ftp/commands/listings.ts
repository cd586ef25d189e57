import type { NamedEntry } from '../nameBook';
import { resolvePath } from '../paths';
import type { Handler, Handlers } from '../types';
import { overConnection, withDataLink } from './dataLinks';

const LEADING_FLAGS = /^(-[a-z]+( +|$))+/i;

/** The `ls -l` layout, which is what FTP clients parse. */
function longLine({ isFolder, size, at, name }: NamedEntry): string {
  const [, day, month, , time = ''] = new Date(at).toUTCString().split(' ');
  const mode = isFolder ? 'drwxr-xr-x' : '-rw-r--r--';
  return `${mode} 1 camera camera ${String(size).padStart(12)} ${month} ${day} ${time.slice(0, 5)} ${name}`;
}

const listing =
  (line: (entry: NamedEntry) => string): Handler =>
  (session, argument) =>
    withDataLink(session, (link) =>
      overConnection(session, link, async (connection) => {
        const path = resolvePath(session.folder, argument.replace(LEADING_FLAGS, ''));
        const entries = session.server.names.list(session.control.remoteAddress, path);
        connection.end(entries.map((entry) => `${line(entry)}\r\n`).join(''));
        await connection.closed;
        return '226 Listing sent.';
      }),
    );

export const listingCommands: Handlers = {
  LIST: listing(longLine),
  NLST: listing((entry) => entry.name),
};
