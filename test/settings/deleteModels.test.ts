import { startFileHost } from '../../dev/fileHost/fileHost';
import { STARTER_PACK_DIR } from '../../dev/node/pack';
import { afterTest } from '../support/cleanups';
import { createCountingInference } from '../support/countingInference';
import { startTestCore } from '../support/testCore';
import { until } from '../support/until';

test('deleting the models frees their memory, and the photo in hand waits instead of failing', async () => {
  const host = await startFileHost({ packDir: STARTER_PACK_DIR });
  afterTest(host.close);
  const { inference, openSessions } = createCountingInference();
  const { core, ports, shoot } = await startTestCore({
    packDir: undefined,
    fixedAnalyzer: false,
    fileHostUrl: host.url,
    adaptPorts: (real) => ({ ...real, inference }),
  });
  await core.models.download();
  await until(async () => (await core.models.status()).state === 'ready');
  const scored = await shoot();
  expect([scored.analysisState, openSessions() > 0]).toEqual(['done', true]);

  const { open } = ports.pixels;
  jest.spyOn(ports.pixels, 'open').mockImplementationOnce(async (path) => {
    await core.models.remove();
    return open(path);
  });
  expect(await shoot()).toMatchObject({ analysisState: 'pending', thumbPath: expect.any(String) });
  expect([openSessions(), await ports.files.list('models')]).toEqual([0, []]);
  expect(await core.photos.get(scored.id)).toEqual(scored);
});
