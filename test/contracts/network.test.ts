import { SECOND } from '@/utils/time';

import { RIGS, stopTime } from './rigs';

describe.each(RIGS)('the network on $name', ({ open }) => {
  test.each(['wifi', 'cellular', 'none'] as const)('the hotspot is found on %s', async (type) => {
    const { ports, setNetworkType, setHotspot } = await open();
    setNetworkType(type);
    expect((await ports.network.state()).hotspot).not.toBe('on');
    setHotspot(true);
    const address = expect.stringMatching(/^(\d+\.){3}\d+$/);
    expect(await ports.network.state()).toEqual({ type, hotspot: 'on', address });
  });

  test('each change is told once, until the listener leaves', async () => {
    stopTime();
    const { ports, setNetworkType, setHotspot } = await open();
    const listener = jest.fn();
    const leave = ports.network.onChange(listener);
    async function toldAfter(change: () => void) {
      change();
      await jest.advanceTimersByTimeAsync(5 * SECOND);
      return listener.mock.calls.length;
    }
    expect(await toldAfter(() => {})).toBe(0);
    expect(await toldAfter(() => setHotspot(true))).toBe(1);
    expect(await toldAfter(() => setNetworkType('cellular'))).toBe(2);
    leave();
    expect(await toldAfter(() => setHotspot(false))).toBe(2);
    expect(jest.getTimerCount()).toBe(0);
  });
});
