import type { HostFault } from '../../dev/fileHost/faults';
import { startFileHost } from '../../dev/fileHost/fileHost';
import { readManifest, STARTER_PACK_DIR } from '../../dev/node/pack';
import { afterTest } from '../support/cleanups';
import { RIGS } from './rigs';

const FILE = readManifest(STARTER_PACK_DIR).files.find(({ role }) => role === 'sharpness')!;
const TARGET = 'models/new/file';

describe.each(RIGS)('a download on $name', ({ open }) => {
  async function prepare() {
    const { files } = (await open()).ports;
    const host = await startFileHost({ packDir: STARTER_PACK_DIR });
    afterTest(host.close);
    const controller = new AbortController();
    const onProgress = jest.fn();
    function download(fault: HostFault = 'none') {
      host.setFault(fault);
      const { signal } = controller;
      return files.download(`${host.url}/${FILE.name}`, TARGET, { signal, onProgress });
    }
    return { files, host, controller, onProgress, download };
  }

  test('gives the file, and reports its bytes', async () => {
    const { files, download, onProgress } = await prepare();
    await download();
    expect(await files.md5(TARGET)).toBe(FILE.md5);
    expect(onProgress).toHaveBeenLastCalledWith(FILE.bytes);
  });

  test.each([
    ['notFound', '404'],
    ['unavailable', '503'],
  ] as const)('%s names the status and saves no error page', async (fault, status) => {
    const { files, download } = await prepare();
    await expect(download(fault)).rejects.toThrow(status);
    expect(await files.stat(TARGET)).toBeNull();
  });

  test.each(['none', 'ignoreRange'] as const)(
    'goes on from what a broken link left (next fault: %s)',
    async (fault) => {
      const { files, host, download } = await prepare();
      await expect(download('drop')).rejects.toBeDefined();
      const kept = (await files.stat(TARGET))?.size;
      await download(fault);
      expect(host.requests.at(-1)?.range).toBe(kept ? `bytes=${kept}-` : null);
      expect(await files.md5(TARGET)).toBe(FILE.md5);
    },
  );

  test('starts again when more is kept than the host has', async () => {
    const { files, download } = await prepare();
    await files.write(TARGET, new Uint8Array(FILE.bytes + 1));
    await download();
    expect(await files.md5(TARGET)).toBe(FILE.md5);
  });

  test('ends on abort, and asks for nothing once aborted', async () => {
    const { host, controller, onProgress, download } = await prepare();
    onProgress.mockImplementation(() => controller.abort());
    await expect(download('stall')).rejects.toBeDefined();
    await expect(download()).rejects.toBeDefined();
    expect(host.requests).toHaveLength(1);
  });
});
