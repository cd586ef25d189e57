import { CHANNEL_GRAPH } from '@/phone/channelGraph';

import { RIGS } from './rigs';

describe.each(RIGS)('inference on $name', ({ open }) => {
  async function openGraph(model: Uint8Array | string = CHANNEL_GRAPH) {
    const { files, inference } = (await open()).ports;
    await files.write('a pack/100%.onnx', model);
    const { Tensor, openSession } = await inference.load();
    const session = await openSession(files.nativePath('a pack/100%.onnx'));
    async function pick(pixel: Uint8Array, order: number[]) {
      const pixels = new Tensor('uint8', pixel, [1, 4]);
      const { rgb } = await session.run({ pixels, order: new Tensor('int32', order) });
      return [...(rgb!.data as Uint8Array)];
    }
    return { session, pick };
  }

  test('an input may be a view into a larger buffer', async () => {
    const { pick } = await openGraph();
    const second = Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8).subarray(4);
    expect(await pick(second, [2, 1, 0])).toEqual([7, 6, 5]);
  });

  test('runs that overlap each get their own answer', async () => {
    const { pick } = await openGraph();
    const runs = [0, 1, 2, 3].map((channel) => pick(Uint8Array.of(5, 6, 7, 8), [channel]));
    expect(await Promise.all(runs)).toEqual([[5], [6], [7], [8]]);
  });

  test('a damaged model is refused with a message', async () => {
    await expect(openGraph('not a model')).rejects.toHaveProperty('message');
  });
});
