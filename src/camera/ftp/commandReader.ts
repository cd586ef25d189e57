export type Command = { verb: string; argument: string };

/** The Telnet interrupt bytes that some clients send ahead of ABOR, as UTF-8 decoding leaves them. */
const LEADING_NOISE = /^[\s\ufffd]+/;

function parse(line: string): Command[] {
  const text = line.replace(LEADING_NOISE, '');
  if (!text) return [];
  const [verb = '', ...rest] = text.split(' ');
  return [{ verb: verb.toUpperCase(), argument: rest.join(' ') }];
}

/**
 * Turns text that arrives in any pieces into commands. A lone CR ends a line too: a client that
 * sends ABOR as urgent data has its LF taken out of the stream. `tooLong` ends the conversation.
 */
export function createCommandReader(maxChars: number) {
  let unfinished = '';

  return (text: string): { commands: Command[]; tooLong: boolean } => {
    const lines = (unfinished + text).split(/[\r\n]/);
    const overlong = lines.findIndex((line) => line.length > maxChars);
    const tooLong = overlong >= 0;
    unfinished = tooLong ? '' : (lines.pop() ?? '');
    return { commands: (tooLong ? lines.slice(0, overlong) : lines).flatMap(parse), tooLong };
  };
}
