/** A `.menu` line is in the camera's own words; the line without it says what to do there. */
export const cameraGuide = {
  'step.hotspot': 'Turn on this phone’s hotspot',
  'step.join': 'Join it with the camera',
  'step.server': 'Enter the login',
  'step.auto': 'Send each shot by itself',
  'step.shoot': 'Take a test shot',
  hotspot: 'Choose 2.4 GHz, which reaches farther. On an iPhone, turn on Maximize Compatibility.',
  join: 'Pick this phone and enter the hotspot’s password.',
  shoot: 'It shows in the test below within seconds.',
  wordingVaries: 'Menu wording varies by body and firmware.',
  hasFtp: 'Bodies with FTP',
  noFtp: 'No FTP? Import from the card instead. Those photos get the same names and scores.',

  canon: 'Canon',
  'canon.bodies':
    'R1, R3, R5, R5 II, R6, R6 II and R6 III. The 1D X II and III need a WFT transmitter. The R7, R8, R10 and R50 have none.',
  'canon.join.menu':
    'Network tab › Transfer images to FTP server › Add a device to connect to › Configure online › Wi-Fi',
  'canon.server.menu': 'FTP › Address and port › Passive mode: Enable › Login › Root folder',
  'canon.server':
    'The port takes five digits: {paddedPort}. Err\u00a041 means no connection, Err\u00a045 a refused login.',
  'canon.auto.menu': 'FTP transfer settings › Automatic transfer: Enable',
  'canon.auto': 'Set Power saving to Disable, and send JPEG only for speed.',

  nikon: 'Nikon',
  'nikon.bodies':
    'Z9, Z8, Z6III, Z5II, Zf, Z50II and ZR. The Z6, Z7, Z6II, Z7II, D500, D780 and D850 need a WT-7, the D5 and D6 a WT-6.',
  'nikon.join.menu':
    'Network menu › Connect to FTP server › Network settings › Create profile › Connection wizard',
  'nikon.server.menu': 'FTP › Address › User › Home folder',
  'nikon.server': 'If the wizard doesn’t ask, set port {port} and PASV mode in the profile.',
  'nikon.auto.menu': 'Options › Auto upload: On',
  'nikon.auto': 'Keep Delete after upload off, and send JPEG only for speed.',

  sony: 'Sony',
  'sony.bodies':
    'α1, α1 II, α9 to α9 III, α7 III to V, α7R III to V, α7S III, α7C, α7C II, α7CR, FX3 and FX30. The oldest may not send by themselves. The α6700 has none.',
  'sony.join.menu': 'Network › Wi-Fi › Access Point Set.',
  'sony.server.menu': 'Network › FTP Transfer › FTP Transfer Func. › Server Setting › Server 1',
  'sony.server':
    'Host and port go in Destination Settings, with Secure Protocol off; user and password in User Info Settings. Some bodies call this menu Transfer/Remote.',
  'sony.auto.menu': 'FTP Function: On › Auto FTP Transfer: On',
  'sony.auto': 'Turn FTP Power Save off, and send JPEG only for speed.',

  fujifilm: 'Fujifilm',
  'fujifilm.bodies':
    'GFX100 II and GFX100S II. The X-H2 and X-H2S need the FT-XH grip. The X-T5, X-T50 and X100VI have none.',
  'fujifilm.join.menu':
    'Network/USB Setting › Create/Edit Connection Setting › Create Using Wizard › FTP Transfer › Wireless LAN',
  'fujifilm.server.menu': 'FTP › Address and port › PASV: Enable › Login › Root Folder',
  'fujifilm.server': 'Use the host above as the address, with port {port}.',
  'fujifilm.auto.menu': 'FTP Optional Setting › Auto Image Transfer Order',
  'fujifilm.auto': 'Turn it on, and send JPEG only for speed.',

  other: 'Other',
  'other.bodies':
    'Any camera or transmitter that sends by FTP over Wi-Fi. We know of no OM System or Panasonic still camera that does.',
  'other.join.menu': 'Network or Wi-Fi menu',
  'other.server.menu': 'FTP server settings',
  'other.server': 'Choose plain FTP, not FTPS or SFTP, with passive mode on and the root folder.',
  'other.auto.menu': 'Automatic transfer or upload',
  'other.auto': 'Turn it on, and send JPEG only for speed.',
} as const;
