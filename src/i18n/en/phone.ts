/** What Android shows about the app's work while the phone is locked. */
export const phone = {
  cardChannel: 'Camera status and last bird',
  receivingTitle: 'Receiving from your camera',
  receiving: 'Photos keep arriving while the phone is locked.',
  trackingTitle: 'Mapping your trip',
  tracking: 'The route stays on this phone.',
} as const;
