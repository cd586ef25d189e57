import type { FtpLimits } from './limits';
import type { Session } from './types';

/** The longest idle guest of the address that has the most, so a flood only displaces itself. */
function leastWanted(guests: Session[]): Session | undefined {
  const count = ({ control }: Session) =>
    guests.filter((other) => other.control.remoteAddress === control.remoteAddress).length;
  const counts = guests.map(count);
  return guests[counts.indexOf(Math.max(...counts))];
}

/**
 * The open sessions, longest idle first. At a limit an old one makes way for the new: refusing
 * instead would let strangers, or the dead logins of a camera that left Wi-Fi, lock it out.
 */
export function createRoster(limits: FtpLimits) {
  const sessions = new Set<Session>();
  const open = () => [...sessions].filter((session) => !session.hungUp);

  return {
    all: () => [...sessions],
    remove: (session: Session) => void sessions.delete(session),

    add(session: Session): void {
      sessions.add(session);
      const guests = open().filter((other) => !other.loggedIn);
      if (guests.length > limits.guests) leastWanted(guests)?.dismiss('421 Too many connections.');
    },

    touch(session: Session): void {
      if (sessions.delete(session)) sessions.add(session);
    },

    makeRoomForLogin(): boolean {
      const logins = open().filter((session) => session.loggedIn);
      if (logins.length < limits.logins) return true;
      const idlest = logins.find((session) => !session.uploading);
      idlest?.dismiss('421 Too many logins.');
      return idlest !== undefined;
    },
  };
}
