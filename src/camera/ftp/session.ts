import type { Connection } from '@/ports/sockets';
import { createSerial } from '@/utils/serial';

import { createCommandReader, type Command } from './commandReader';
import { dispatch } from './dispatch';
import type { ServerState, Session } from './types';

/** How a TLS handshake and an SFTP client begin. */
const SECURE_GREETING = /^(\u0016\u0003|SSH-)/;
const SECRET_VERBS = ['PASS', 'ACCT'];

type SessionHooks = { onCommand(): void };

function transcribe({ verb, argument }: Command): string {
  return `> ${verb} ${SECRET_VERBS.includes(verb) ? '****' : argument}`.trimEnd();
}

/** Serves one control connection: its commands run in order, one at a time. */
export function startSession(
  server: ServerState,
  control: Connection,
  id: number,
  hooks: SessionHooks,
) {
  const { limits, report } = server;
  const log = (line: string) => server.log(id, line);
  const read = createCommandReader(limits.commandChars);
  const inOrder = createSerial();
  let dismissed = false;
  let deaf = false;
  let waiting = 0;
  let guestCommands = 0;

  const session: Session = {
    server,
    control,
    user: null,
    loggedIn: false,
    wrongLogins: 0,
    folder: '/',
    restartAt: 0,
    renameFrom: null,
    dataLink: null,
    uploading: false,
    hungUp: false,
    reply(text) {
      log(`< ${text.replaceAll('\r\n', ' ')}`);
      if (!dismissed) control.write(`${text}\r\n`);
    },
    dismiss(text) {
      if (dismissed) return;
      dismissed = deaf = session.hungUp = true;
      log(`< ${text}`);
      session.dataLink?.close();
      control.end(`${text}\r\n`);
    },
  };

  async function run(command: Command): Promise<void> {
    waiting--;
    if (dismissed) return;
    if (!session.loggedIn && ++guestCommands > limits.guestCommands) {
      return session.dismiss('421 Log in first.');
    }
    log(transcribe(command));
    hooks.onCommand();
    if (session.loggedIn) report({ type: 'heard' });
    const reply = await dispatch(session, command);
    if (reply !== null) session.reply(reply);
  }

  function hear(text: string): void {
    if (deaf) return;
    if (guestCommands + waiting === 0 && SECURE_GREETING.test(text)) {
      report({ type: 'problem', problem: 'secureProtocol' });
      return session.dismiss('421 Choose plain FTP on the camera.');
    }
    const { commands, tooLong } = read(text);
    waiting += commands.length;
    if (waiting > limits.waitingCommands) return session.dismiss('421 Too many commands at once.');
    for (const command of commands) {
      // ABOR can't wait its turn behind the transfer that it is meant to stop.
      if (command.verb === 'ABOR') session.dataLink?.close();
      void inOrder(() => run(command));
    }
    deaf = tooLong;
    if (tooLong) void inOrder(async () => session.dismiss('500 The command is too long.'));
  }

  const loginTimer = setTimeout(() => {
    if (!session.loggedIn) session.dismiss('421 No login in time.');
  }, limits.guestMs);

  const finished = control.closed.then(() => {
    clearTimeout(loginTimer);
    session.hungUp = true;
    session.dataLink?.stopWaiting();
    return inOrder(async () => {
      session.dataLink?.close();
      log('closed');
      if (session.loggedIn) report({ type: 'loggedOut' });
    });
  });

  log(`connected from ${control.remoteAddress}`);
  report({ type: 'reached' });
  session.reply('220 Pinfeather is ready.');
  control.readText(hear);
  return { session, finished };
}
