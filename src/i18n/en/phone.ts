/** About the app's work while the phone is locked. */
export const phone = {
  screenOn:
    'Keep the phone unlocked: without location, photos stop arriving when it locks. The screen stays on for this trip.',
  cardChannel: 'Camera status and last bird',
  receivingTitle: 'Receiving from your camera',
  receiving: 'Photos keep arriving while the phone is locked.',
  trackingTitle: 'Mapping your trip',
  tracking: 'The route stays on this phone.',
} as const;
