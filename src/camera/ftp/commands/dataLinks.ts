import type { Connection, Endpoint } from '@/ports/sockets';

import { activeLink, passiveLink, type DataLink } from '../dataLink';
import type { Handlers, Session } from '../types';

const NO_PORT = '425 No port is free for the data connection.';

function replaceLink(session: Session, link: DataLink | null): void {
  session.dataLink?.close();
  session.dataLink = link;
  if (session.hungUp) link?.stopWaiting();
}

async function goPassive(session: Session): Promise<number | null> {
  const { ports, host } = session.server;
  const opened = await passiveLink(ports.sockets, host, session.control.remoteAddress);
  replaceLink(session, opened?.link ?? null);
  return opened?.port ?? null;
}

function goActive(session: Session, target: Endpoint | null): string {
  const isCamerasOwn =
    target?.host === session.control.remoteAddress && target.port >= 1024 && target.port <= 65535;
  replaceLink(session, isCamerasOwn ? activeLink(session.server.ports.sockets, target) : null);
  return isCamerasOwn ? '200 OK.' : '501 Give your own address and a port from 1024.';
}

function parsePort(argument: string): Endpoint | null {
  if (!/^\d{1,3}(,\d{1,3}){5}$/.test(argument)) return null;
  const numbers = argument.split(',').map(Number);
  const [high = 0, low = 0] = numbers.slice(4);
  return low > 255 ? null : { host: numbers.slice(0, 4).join('.'), port: high * 256 + low };
}

function parseExtendedPort(argument: string): Endpoint | null {
  const [, , host, port] = /^(\D)1\1([\d.]+)\1(\d{1,5})\1$/.exec(argument) ?? [];
  return host ? { host, port: Number(port) } : null;
}

/** Runs a command that uses up the data link, whatever its answer. */
export async function withDataLink(
  session: Session,
  transfer: (link: DataLink) => Promise<string>,
): Promise<string> {
  try {
    return session.dataLink ? await transfer(session.dataLink) : '425 Send PASV or PORT first.';
  } finally {
    replaceLink(session, null);
    session.restartAt = 0;
  }
}

/** Says 150 and hands over the data connection, or answers for its absence. */
export async function overConnection(
  session: Session,
  link: DataLink,
  transfer: (connection: Connection) => Promise<string>,
): Promise<string> {
  const { limits, report } = session.server;
  session.reply('150 Opening the data connection.');
  const connection = await link.open(limits.dataLinkMs);
  if (connection) return transfer(connection);
  if (link.isClosed()) return '426 Transfer stopped.';
  report({ type: 'problem', problem: link.passive ? 'passiveFailed' : 'activeFailed' });
  return '425 No data connection.';
}

const only = (allowed: RegExp) => (_: Session, argument: string) =>
  allowed.test(argument.trim()) ? '200 OK.' : '504 Not supported.';

export const dataLinkCommands: Handlers = {
  async PASV(session) {
    const port = await goPassive(session);
    if (port === null) return NO_PORT;
    const numbers = [...session.control.localAddress.split('.'), port >> 8, port & 255];
    return `227 Entering Passive Mode (${numbers.join(',')})`;
  },
  async EPSV(session, argument) {
    if (/^ALL$/i.test(argument)) return '200 OK.';
    const port = await goPassive(session);
    return port === null ? NO_PORT : `229 Entering Extended Passive Mode (|||${port}|)`;
  },
  PORT: (session, argument) => goActive(session, parsePort(argument.replaceAll(' ', ''))),
  EPRT: (session, argument) => goActive(session, parseExtendedPort(argument.trim())),
  ABOR(session) {
    replaceLink(session, null);
    return '226 No transfer is running.';
  },
  // Bytes are never altered, whatever the type.
  TYPE: only(/^(A( N)?|I|L ?8)$/i),
  MODE: only(/^S$/i),
  STRU: only(/^F$/i),
  ALLO: () => '200 OK.',
};
