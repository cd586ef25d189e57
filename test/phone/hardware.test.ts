import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { isCapable } from '@/phone/capable';
import { CHANNEL_GRAPH } from '@/phone/channelGraph';
import { androidReach, iphoneReach } from '@/phone/hotspot';

import { sampleShot } from '../../dev/samples/shots';
import { md5, noise } from '../models/support/hostedPack';
import { openPhone, PLATFORMS } from './openPhone';

test.each([
  ['a 4 GB Android phone', 3.68e9, ['arm64-v8a', 'armeabi-v7a'], true],
  ['a 4 GB iPhone', 3.85e9, ['arm64e'], true],
  ['a 3 GB iPhone', 2.97e9, ['arm64e'], false],
  ['a 32-bit system', 5.9e9, ['armeabi-v7a'], false],
  ['a phone that tells nothing', null, null, true],
])('whether %s runs the models', (_, totalMemory, supportedCpuArchitectures, capable) => {
  expect(isCapable({ totalMemory, supportedCpuArchitectures })).toBe(capable);
});

describe('the address for the camera', () => {
  const wifi = { name: 'wlan0', address: '192.168.1.23' };

  test.each(['ap0', 'ap_br_wlan2', 'softap0', 'swlan0', 'wlan1'])('is that of %s', (name) => {
    const reach = androidReach([wifi, { name, address: '10.61.7.94' }], wifi.address);
    expect(reach).toEqual({ hotspot: 'on', address: '10.61.7.94' });
  });

  test('tells wlan0 as a hotspot from wlan0 on Wi-Fi, and ignores a VPN', () => {
    const interfaces = [{ name: 'tun0', address: '10.8.0.2' }, wifi];
    expect(androidReach(interfaces, null)).toEqual({ hotspot: 'on', address: wifi.address });
    expect(androidReach(interfaces, wifi.address)).toEqual({
      hotspot: 'off',
      address: wifi.address,
    });
  });

  test("is known on an iPhone before the camera joins, and is never a USB cable's", () => {
    const cable = { name: 'en2', address: '169.254.3.4' };
    expect(iphoneReach([cable])).toEqual({ hotspot: 'unknown', address: '172.20.10.1' });
    expect(iphoneReach([{ ...wifi, name: 'en0' }, cable]).address).toBe(wifi.address);
  });
});

test('all that the app stores on an iPhone is left out of backups', async () => {
  const { phone, ports } = await openPhone('ios');
  await ports.files.write('photos/1.jpg', '');
  const stored = readdirSync(phone.documents).map((name) => join(phone.documents, name));
  expect(stored).toEqual(phone.notBackedUp);
});

test.each(PLATFORMS)('on %s a model file is hashed while JavaScript runs on', async (platform) => {
  const { phone, ports } = await openPhone(platform);
  const blocking = jest.spyOn(phone.fileSystem.FileSystemFile.prototype, 'md5', 'get');
  const content = noise('model', 5_000_000);
  await ports.files.write('models/large.onnx', content);
  expect(await ports.files.md5('models/large.onnx')).toBe(md5(content));
  expect(blocking).not.toHaveBeenCalled();
});

test('a session is released only after its run', async () => {
  const { files, inference } = (await openPhone('android')).ports;
  await files.write('graph', CHANNEL_GRAPH);
  const { Tensor, openSession } = await inference.load();
  const session = await openSession(files.nativePath('graph'));
  const feeds = { pixels: new Tensor('uint8', [7], [1, 1]), order: new Tensor('int32', [0]) };
  const [{ rgb }] = await Promise.all([session.run(feeds), session.release()]);
  expect(rgb?.data[0]).toBe(7);
});

describe.each(PLATFORMS)('%s', (platform) => {
  test('reading pixels leaves nothing in the cache', async () => {
    const { phone, ports } = await openPhone(platform);
    await ports.files.write('photo', await sampleShot('tawny-owl', { width: 320 }));
    const picture = await ports.pixels.open('photo');
    await picture.rgb({ x: 0, y: 0, w: 99, h: 99 }, { width: 9, height: 9 });
    picture.release();
    expect(readdirSync(phone.cache)).toEqual([]);
  });

  test('the app gets by without its own native module', async () => {
    const { phone, ports } = await openPhone(platform, { withoutExtras: true });
    mkdirSync(join(phone.card, 'DCIM'));
    expect(await ports.files.list(phone.uriOf(phone.card))).toMatchObject([{ name: 'DCIM' }]);
    expect(await ports.speech.route()).toBe('unknown');
    const network = { type: 'wifi', hotspot: 'unknown', address: '192.168.1.23' };
    expect(await ports.network.state()).toEqual(network);
  });
});
