import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';

type Options = NonNullable<ParseArgsConfig['options']>;

const FAILED = 1;
const MISUSED = 2;

/** A mistake in the arguments. */
export class UsageError extends Error {}

/** npm runs scripts in the project's root, but a path is typed where the user stands. */
export const userPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

/** Node would take the southern latitude in `--at -33.9,18.4` for another option. */
function joinNegativeValues(args: string[]): string[] {
  const joinsPrevious = (at: number) =>
    /^-[\d.]/.test(args[at] ?? '') && /^--\w+$/.test(args[at - 1] ?? '');
  return args.flatMap((arg, at) => {
    if (joinsPrevious(at)) return [];
    return joinsPrevious(at + 1) ? `${arg}=${args[at + 1]}` : arg;
  });
}

export function parseOptions<Given extends Options>(
  args: string[],
  options: Given,
  { allowPositionals = false } = {},
) {
  try {
    return parseArgs({ args: joinNegativeValues(args), options, allowPositionals });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

const flush = (stream: NodeJS.WriteStream) => new Promise((done) => stream.write('', done));

/** Runs a program to its end. It exits with what `main` gives, 1 on a failure and 2 on misuse. */
export function runCommand(usage: string, main: (args: string[]) => Promise<number | void>): void {
  const args = process.argv.slice(2);
  // A reader such as `head` may leave before the output ends.
  process.stdout.on('error', () => {});

  async function run(): Promise<number | void> {
    if (args.includes('--help') || args.includes('-h')) return console.error(usage);
    try {
      return await main(args);
    } catch (error) {
      console.error(error instanceof Error ? error.message : error);
      if (!(error instanceof UsageError)) return FAILED;
      console.error(`\n${usage}`);
      return MISUSED;
    }
  }

  void run().then(async (code) => {
    await Promise.all([flush(process.stdout), flush(process.stderr)]);
    process.exit(code ?? 0);
  });
}
