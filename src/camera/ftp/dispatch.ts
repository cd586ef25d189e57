import type { Command } from './commandReader';
import { dataLinkCommands } from './commands/dataLinks';
import { listingCommands } from './commands/listings';
import { guestCommands } from './commands/login';
import { nameCommands } from './commands/names';
import { uploadCommands } from './commands/uploads';
import type { Handlers, Session } from './types';

const commands: Handlers = {
  ...guestCommands,
  ...dataLinkCommands,
  ...listingCommands,
  ...nameCommands,
  ...uploadCommands,
};

export async function dispatch(session: Session, command: Command): Promise<string | null> {
  const handler = commands[command.verb];
  if (!handler) return '502 Not supported.';
  if (!session.loggedIn && !guestCommands[command.verb]) return '530 Log in first.';
  try {
    return await handler(session, command.argument);
  } catch (error) {
    session.server.ports.onError(error);
    return '451 Something went wrong on the phone.';
  }
}
