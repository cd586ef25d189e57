import type { ClockPort } from '@/ports/phone';
import { toWallClock } from '@/utils/time';

import { printable } from './ftp/paths';

const MAX_LINES = 400;
const MAX_LINE_CHARS = 200;

type Entry = { at: number; connectionId: number; line: string };

/** The latest commands and replies, for a user to share when a camera will not connect. */
export function createCommandLog(clock: ClockPort, password: string) {
  const entries: Entry[] = [];
  // It can turn up outside PASS too, typed into the camera's user field.
  const secret = new RegExp(password, 'gi');

  function format({ at, connectionId, line }: Entry): string {
    const time = toWallClock(at, clock.utcOffsetMin(at)).slice(11, 19);
    const text = printable(line.replace(secret, '****')).slice(0, MAX_LINE_CHARS);
    return `${time} #${connectionId} ${text}`;
  }

  return {
    add(connectionId: number, line: string): void {
      if (entries.push({ at: clock.now(), connectionId, line }) > MAX_LINES) entries.shift();
    },
    lines: () => entries.map(format),
  };
}
