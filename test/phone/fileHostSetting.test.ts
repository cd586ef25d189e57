import type { ConfigContext } from 'expo/config';

import appConfig from '../../app.config';
import { afterTest } from '../support/cleanups';
import { openPhone } from './openPhone';

function configure(address: string, mode: 'development' | 'production' = 'production') {
  const env = { ...process.env, NODE_ENV: mode, PINFEATHER_FILE_HOST: address };
  const replaced = jest.replaceProperty(process, 'env', env);
  afterTest(() => replaced.restore());
  const { extra, plugins } = appConfig({ config: {} } as ConfigContext);
  const [, { android }] = plugins?.at(-1) as [
    string,
    { android: { usesCleartextTraffic: boolean } },
  ];
  return { url: extra?.fileHostUrl, plainHttp: android.usesCleartextTraffic };
}

test('only a release needs the setting', async () => {
  expect(() => configure(' ')).toThrow('A release build needs a file host');
  const { url } = configure('', 'development');
  expect((await openPhone('ios', { fileHostUrl: url })).ports.fileHostUrl).toBeNull();
});

test('an https folder reaches the core, and leaves plain HTTP off', async () => {
  const { url, plainHttp } = configure('https://files.example/packs/1');
  const { ports } = await openPhone('android', { fileHostUrl: url });
  expect([ports.fileHostUrl, plainHttp]).toEqual(['https://files.example/packs/1', false]);
});

test.each(['192.168.1.20', '10.0.0.7', '172.20.10.2', 'studio.local'])(
  'plain HTTP is allowed for %s',
  (host) => {
    const address = `http://${host}:8750`;
    expect(configure(address)).toEqual({ url: `${address}/`, plainHttp: true });
  },
);

test.each([
  '192.168.1.20:8750',
  'ftp://files.example',
  'http://files.example',
  'http://10.0.0.7.files.example',
  'https://files.example/packs?key=1',
  'https://me:secret@files.example',
])('%s is refused with the reason', (address) => {
  expect(() => configure(address, 'development')).toThrow('must be the plain address of a folder');
});
