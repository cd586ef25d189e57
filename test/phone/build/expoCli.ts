import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../../..');

/** Runs one of Expo's programs, with no network, and gives what it printed. */
export async function runExpo(
  program: 'cli' | 'autolinking',
  args: string[],
  { cwd = ROOT, fileHost = 'http://127.0.0.1:8750' } = {},
): Promise<string> {
  const settings = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  // Jest's NODE_ENV would hide from Expo that this is a release.
  const env = { ...process.env, ...settings, NODE_ENV: undefined, PINFEATHER_FILE_HOST: fileHost };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin', program), ...args],
    { cwd, env: env as unknown as NodeJS.ProcessEnv, maxBuffer: 1 << 26 },
  );
  return stdout;
}
