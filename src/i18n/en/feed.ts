export const feed = {
  dismissedEarlier: 'You dismissed {name} earlier.',
  reopened: '{name} is waiting for you to confirm it in Life List.',
} as const;
