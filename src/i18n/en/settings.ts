export const settings = {
  announcements: 'Announcements',
  announce: 'Speak firsts and bests',
  'announce.earbuds': 'Through your earbuds',
  'announce.speaker': 'Through earbuds or the speaker',
  useSpeaker: 'Use speaker',
  useSpeakerDetail: 'When no earbuds are connected',
  noEarbudsTitle: 'No earbuds connected',
  noEarbuds:
    'Without earbuds, Pinfeather stays silent so that it doesn’t disturb the birds. It can use the phone’s speaker instead.',
  earbudsOnly: 'Earbuds only',
  margin: 'Beats best by',
  marginExample: 'If the trip’s best of a species is {best}, a score of {score} or more is spoken.',
  sample: 'Hear a sample',

  location: 'Location',
  useLocation: 'Use my location',
  locationDetail: 'Maps your route and narrows down the species',
  'location.undetermined': 'Your phone has yet to ask whether Pinfeather may use your location.',
  'location.denied': 'Location wasn’t allowed, so trips have no route and names use no region.',
  'location.blocked':
    'Location is blocked in your phone’s settings, so trips have no route and names use no region.',

  trips: 'Quiet trips',
  standby: 'Stand-by',
  standbyDetail: 'A late photo resumes the trip',
  standbyMinutes: 'Minutes',
  standbyOn: 'After an hour with no photo, a trip stands by. It ends {wait} later.',
  standbyOff: 'After an hour with no photo, a trip ends.',

  camera: 'Camera',
  cameraDetail: 'Steps, login and a connection test',

  models: 'Bird models',
  modelVersion: 'Version {version}',
  modelsReady: 'Ready',
  redownload: 'Download again',
  redownloadDetail: 'Fetches any file that is newer or damaged',
  modelsCurrent: 'Your models are up to date, and every file is whole.',
  modelsUpdated:
    'The models are updated. Earlier photos keep their scores until you choose Score again in a trip’s menu.',
  keepModels: 'Keep the models I have',
  deleteModels: 'Delete models',
  deleteDownload: 'Delete the partial download',
  deleteModelsTitle: 'Delete the bird models?',
  deleteModelsMessage:
    'This frees {size}. Your photos keep their names and scores. New photos still arrive, and wait for a score until you download the models again.',
  modelsDeleted: 'Models deleted.',

  storage: 'Storage',
  'storage.photos': 'Photos',
  'storage.models': 'Models',
  'storage.free': 'Free on this phone',
  storageNone: 'None',
  storageLow: 'Space is running out. Free some up before your next trip.',
} as const;
