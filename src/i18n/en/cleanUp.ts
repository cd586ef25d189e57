export const cleanUp = {
  title: 'Free up space',
  rowDetail: 'From rejects or old trips',
  rejects: 'Rejects',
  oldTrips: 'Old trips, all but the keepers',
  olderThan: 'Trips older than',
  'age.7': '1 week',
  'age.30': '1 month',
  'age.91': '3 months',
  'age.365': '1 year',
  counting: 'Counting…',
  nothing: 'Nothing to remove',
  countFailed: 'Your photos couldn’t be counted.',
  spared:
    'Picks, Flags, covers, firsts and photos waiting for a score keep their files. The rest stay in your Journal as small previews, and still get sidecars.',
  free: 'Free up {size}',
  question: {
    one: 'Remove the files of {count} photo?',
    other: 'Remove the files of {count} photos?',
  },
  consequence:
    'This frees {size} and can’t be undone. Your memory cards and photo library aren’t touched. A file that is still there can be imported again.',
  unculled: {
    one: '{count} trip has no Picks or Flags yet, so only its covers and firsts keep their files.',
    other:
      '{count} trips have no Picks or Flags yet, so only their covers and firsts keep their files.',
  },
  remove: 'Remove files',
  freed: 'Freed {size}.',
  failed: 'Not all the files could be removed. Please try again.',
} as const;
