import type { IncomingMessage } from 'node:http';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * Any site open in the same browser can send requests to loopback. A foreign Origin gives it
 * away, and so does a foreign Host, where the site has pointed its own name at this computer.
 */
export function isFromOwnPage({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return LOOPBACK_HOST.test(host) && (origin === undefined || origin === `http://${host}`);
}
