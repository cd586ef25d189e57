export const about = {
  title: 'About',
  row: 'About Pinfeather',
  rowDetail: 'Privacy, credits and licences',
  version: 'Version {version}',

  privacy: 'Privacy',
  'privacy.account': 'No account, ads or tracking',
  'privacy.account.detail': 'There is nothing to sign in to, and nothing about you is collected.',
  'privacy.photos': 'Photos stay on this phone',
  'privacy.photos.detail': 'Birds are named and scored right here. No photo is uploaded.',
  'privacy.location': 'Location is optional',
  'privacy.location.detail':
    'Your route is recorded only during a trip, and stays on this phone. Between trips, one position shows you the light.',
  'privacy.network': 'Downloads only when you ask',
  'privacy.network.detail':
    'Pinfeather fetches only the models and the species list. Like any website, the download server sees your internet address. On an iPhone, maps are drawn by Apple’s map view, which may contact Apple.',
  'privacy.sharing': 'You choose what leaves',
  'privacy.sharing.detail':
    'Checklists, tracks and backups hold locations. Trip cards and sidecars hold no coordinates.',

  demoPhotos: 'Demo photos',
  data: 'Names and maps',
  look: 'Type and icons',
  software: 'Software',
  source: 'Source',
  licence: 'Licence',
  linkFailed: 'That page couldn’t be opened.',
} as const;
