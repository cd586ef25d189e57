import { RIGS } from './rigs';

describe.each(RIGS)('on $name', ({ open }) => {
  test('each return to the front is told once, until the listener leaves', async () => {
    const { ports, leaveAndReturn } = await open();
    const listener = jest.fn();
    const leave = ports.phone.onWake(listener);
    await ports.phone.keepRunning(true);
    leaveAndReturn();
    leave();
    leaveAndReturn();
    await ports.phone.keepRunning(false);
    expect(listener.mock.calls).toEqual([[{ suspended: false }]]);
    expect(ports.phone.canAnalyze()).toBe(true);
  });

  test('ids and bytes are random', async () => {
    const { random } = (await open()).ports;
    expect(random.uuid()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
    expect(random.uuid()).not.toBe(random.uuid());
    expect(random.bytes(16)).toHaveLength(16);
    expect(random.bytes(16)).not.toEqual(random.bytes(16));
  });
});
