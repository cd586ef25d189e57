import { once } from 'node:events';
import { connect, type Socket } from 'node:net';

export type Reply = { code: number; text: string };

/** `from` is the client's own address; all of 127.0.0.0/8 is loopback on Linux and Windows. */
export type Route = { host: string; port: number; from?: string };

/** What stands for a reply once the server has closed the connection. */
const CLOSED: Reply = { code: 0, text: 'The connection closed.' };
const WHOLE_REPLY = /^(?:(\d{3})-[^]*?\r\n\1|\d{3}) [^]*?\r\n/;

export async function dial({ host, port, from }: Route): Promise<Socket> {
  const socket = connect({ host, port, localAddress: from, noDelay: true });
  await once(socket, 'connect');
  // A failure shows as the close that follows it.
  return socket.on('error', () => undefined);
}

export type ControlChannel = Awaited<ReturnType<typeof openControlChannel>>;

/** The client's side of an FTP control connection. The greeting is the first reply. */
export async function openControlChannel(route: Route) {
  const socket = await dial(route);
  const replies: Reply[] = [];
  const readers: ((reply: Reply) => void)[] = [];
  let unread = '';
  let open = true;

  function deliver(): void {
    while (readers.length > 0 && (replies.length > 0 || !open)) {
      readers.shift()?.(replies.shift() ?? CLOSED);
    }
  }

  socket.setEncoding('utf8').on('data', (text: string) => {
    unread += text;
    for (let match; (match = WHOLE_REPLY.exec(unread)); unread = unread.slice(match[0].length)) {
      replies.push({ code: Number(match[0].slice(0, 3)), text: match[0].slice(4, -2) });
    }
    deliver();
  });
  const closed = new Promise<void>((resolve) =>
    socket.once('close', () => {
      open = false;
      deliver();
      resolve();
    }),
  );

  function reply(): Promise<Reply> {
    return new Promise((resolve) => {
      readers.push(resolve);
      deliver();
    });
  }

  function command(line: string): Promise<Reply> {
    socket.write(`${line}\r\n`);
    return reply();
  }

  return { socket, closed, reply, command };
}

/** Throws unless the reply has that code. */
export function expectReply(reply: Reply, code: number): Reply {
  if (reply.code !== code) throw new Error(`The FTP server said: ${reply.code} ${reply.text}`);
  return reply;
}
