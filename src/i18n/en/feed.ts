export const feed = {
  dismissedEarlier: 'You dismissed {name} earlier.',
  reopen: 'Reopen',
  reopened: '{name} is waiting for you to confirm it in Life List.',
} as const;
