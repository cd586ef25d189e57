export const camera = {
  title: 'Camera setup',
  maker: 'Your camera',
  steps: 'Steps',

  login: 'Type these into the camera',
  host: 'Host',
  port: 'Port',
  user: 'User',
  password: 'Password',
  noHost: 'No address yet',
  loginHint: 'Plain FTP · Passive mode on · Root folder',

  hotspotOff: 'Hotspot is off',
  'hotspotOff.help': 'Turn it on, and the host address appears here.',
  'hotspotOff.wifi':
    'This host works for a camera on the same Wi-Fi. For outdoors, turn on the hotspot first: it has another address.',
  noAddress: 'No host address yet',
  'noAddress.help':
    'Turn on the hotspot and join it with the camera. Some phones show the address only then.',
  addressChanged: 'The host address has changed',
  'addressChanged.help': 'Your camera last used {previous}. Change it to {address} on the camera.',
  portBusy: 'Port {port} is in use',
  'portBusy.help': 'Close any other app that receives files by FTP, then try again.',

  test: 'Connection test',
  'test.reached': 'Camera found this phone',
  'test.loggedIn': 'Camera logged in',
  'test.received': 'A photo arrived',
  'test.receivedAt': '{name} at {time}',
  'test.stepDone': '{step}: done',
  'test.stepTodo': '{step}: not yet',
  'test.hintReach':
    'Nothing yet? Check that the camera has joined the hotspot, and that host and port match.',
  'test.hintLogin': 'Finish the camera’s setup with the user and password above.',
  'test.hintShoot': 'Take a test shot. If it doesn’t arrive, turn on automatic transfer.',
  'test.hintDone':
    'You’re set. The camera may log out between shots to save power, and comes back by itself.',
  'test.restart': 'Test again',

  'pill.listening': 'Waiting for camera',
  'pill.portBusy': 'Can’t receive',
  'pill.connected': 'Camera connected',
  'pill.loggedOut': 'Login works',
  'pill.receiving': 'Receiving a photo',
  'pill.received': 'Photo received',

  wrongUser: 'Wrong user',
  'wrongUser.help': 'On the camera, turn off anonymous login and set the user to “{user}”.',
  wrongPassword: 'Wrong password',
  'wrongPassword.help': 'Type {password} on the camera again. It has no capital letters.',
  secureProtocol: 'Needs plain FTP',
  'secureProtocol.help':
    'The camera asked for FTPS or SFTP. Choose FTP instead, or turn Secure Protocol off.',
  activeFailed: 'Needs passive mode',
  'activeFailed.help':
    'The camera logged in, but this phone couldn’t call it back. Turn on passive (PASV) mode on the camera.',
  passiveFailed: 'Transfer didn’t start',
  'passiveFailed.help':
    'The camera logged in, but sent nothing. Move it closer, and turn off any VPN on this phone.',
  linkBroke: 'Transfer broke off',
  'linkBroke.help':
    'The photo is still on the card. Move closer, use 2.4 GHz and send it again. JPEG alone is quicker than RAW.',
  noSpace: 'Phone is full',
  'noSpace.help': 'Delete old trips or other files, then send the photo again from the camera.',
  tooLarge: 'File is too large',
  'tooLarge.help':
    'Files over {limit} are refused. Set the camera to send photos only, not movies.',
  saveFailed: 'Photo wasn’t saved',
  'saveFailed.help': 'Check this phone’s storage, then send the photo again from the camera.',

  'log.show': 'Show log',
  'log.title': 'Camera log',
  'log.about': 'What the camera and this phone said to each other. The password is hidden.',
  'log.empty': 'Nothing yet',
  'log.emptyHelp': 'The log starts when a camera finds this phone.',
  'log.copy': 'Copy log',
  'log.copied': 'Log copied.',
} as const;
