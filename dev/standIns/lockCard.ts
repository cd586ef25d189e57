import type { LockCard, LockCardPort } from '@/ports/phone';

export type StandInLockCard = LockCardPort & {
  /** The card on the lock screen now. */
  current(): LockCard | null;
  /** Every card that was shown, oldest first. */
  shown: LockCard[];
};

export function createStandInLockCard(changed = () => {}): StandInLockCard {
  const shown: LockCard[] = [];
  let current: LockCard | null = null;
  return {
    shown,
    current: () => current,
    async show(card) {
      current = card;
      shown.push(card);
      changed();
    },
    async hide() {
      current = null;
      changed();
    },
  };
}
