import { setImmediate as nextTurn } from 'node:timers/promises';

import { RIGS } from './rigs';

const card = (body: string) => ({ title: 'Camera connected', body });

describe.each(RIGS)('the lock card on $name', ({ open }) => {
  test('one card is shown, the latest', async () => {
    const { ports, lockScreen } = await open();
    await Promise.all(['Robin', 'Wren', 'Bittern'].map((bird) => ports.lockCard.show(card(bird))));
    await nextTurn();
    expect(lockScreen()).toEqual([card('Bittern')]);
  });

  test('hiding wins over a card that is still on its way', async () => {
    const { ports, lockScreen } = await open();
    await ports.lockCard.show(card('Robin'));
    await Promise.all([ports.lockCard.show(card('Wren')), ports.lockCard.hide()]);
    await nextTurn();
    expect(lockScreen()).toEqual([]);
  });
});
