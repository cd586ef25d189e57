export const taxa = {
  title: 'Species list',
  refresh: 'Check for a newer list',
  upToDate: 'Your species list is up to date.',
  updated: 'The species list is updated. Your life list is unchanged.',
  'failure.noHost': 'This version of Pinfeather can’t fetch a list. Update the app, then retry.',
  'failure.offline': 'You’re offline. Connect, then retry.',
  'failure.unreachable': 'The connection dropped. Your present list is kept.',
  'failure.notFound': 'No list is available right now. Retry later.',
  'failure.hostBusy': 'The download server is busy. Retry in a few minutes.',
  'failure.damaged': 'The new list arrived damaged. Your present list is kept.',
  'failure.noSpace': 'There isn’t enough room on this phone. Free up some space, then retry.',
  review: 'Review',
  'kind.split': 'Has been split',
  'kind.lump': 'Has been lumped',
  'kind.removed': 'No longer listed',
  'explain.split':
    'This species has been split. Choose the one in your photos. If you have photographed more than one, close this and rename them trip by trip.',
  'explain.lump':
    'This species is now part of another. If you have photographed both, they will count as one on your life list.',
  'explain.removed':
    'The species list no longer has this bird. Your photos can keep its name, or you can rename them in their trips.',
  accept: 'Rename my photos',
  keep: 'Keep the old name',
  showPhotos: 'See the photos',
} as const;
