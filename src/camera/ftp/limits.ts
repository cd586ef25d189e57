import { MINUTE, SECOND } from '@/utils/time';

/** A guest is a connection that has not logged in yet. */
export const FTP_LIMITS = {
  commandChars: 2048,
  pathChars: 1024,
  waitingCommands: 2000,
  logins: 32,
  guests: 32,
  guestCommands: 100,
  guestMs: MINUTE,
  wrongLoginsPerConnection: 5,
  /** Past this many in a row from one address, each of its attempts waits `slowLoginMs`. */
  wrongLoginsPerAddress: 20,
  slowLoginMs: SECOND / 2,
  watchedAddresses: 256,
  /** Canon asks for a listing before each shot, so the listing has to stay short. */
  names: 500,
  keptParts: 8,
  dataLinkMs: 30 * SECOND,
  dataIdleMs: MINUTE,
};

export type FtpLimits = typeof FTP_LIMITS;
