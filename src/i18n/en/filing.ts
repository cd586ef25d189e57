export const filing = {
  strays: {
    one: '{count} imported photo wasn’t taken on this trip.',
    other: '{count} imported photos weren’t taken on this trip.',
  },
  byDate: 'File by date',
  filed: {
    one: '{count} photo is now in the trip of its date.',
    other: '{count} photos are now in the trips of their dates.',
  },
  merge: 'Merge trips',
  mergeOfferTitle: 'One outing?',
  'mergeOffer.before': 'The trip before, “{name}”, has photos within an hour of these.',
  'mergeOffer.after': 'The next trip, “{name}”, has photos within an hour of these.',
  mergeChoose: 'Choose the trip to merge with “{name}”.',
  mergeNone: 'No other trip is within a day of this one.',
  mergeQuestion: 'Merge these two trips?',
  mergeEffect: 'Their photos, routes and firsts become one trip. It can’t be split again.',
  merged: 'Merged into “{name}”.',
  mergeFailed: 'The trips couldn’t be merged. Please try again.',
} as const;
