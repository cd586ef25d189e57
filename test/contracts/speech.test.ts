import { setImmediate as nextTurn } from 'node:timers/promises';

import { RIGS } from './rigs';

describe.each(RIGS)('speech on $name', ({ open }) => {
  test('a line resolves when it has ended, and no sooner', async () => {
    const { ports, heard, endLine } = await open();
    const ended = jest.fn();
    const line = ports.speech.speak('Lifer. Bittern, 82.').then(ended);
    await nextTurn();
    expect(heard).toEqual(['Lifer. Bittern, 82.']);
    expect(ended).not.toHaveBeenCalled();
    endLine();
    await line;
  });

  test('the route follows the earbuds', async () => {
    const { ports, setEarbuds } = await open();
    expect(await ports.speech.route()).toBe('earbuds');
    setEarbuds(false);
    expect(await ports.speech.route()).toBe('speaker');
  });
});
