import { afterTest } from '../support/cleanups';
import { installReleaseAssets } from './doubles/assets';
import { installPhone, type Phone, type PhoneOptions } from './doubles/phone';
import type { Platform } from './doubles/system';

export const PLATFORMS: Platform[] = ['ios', 'android'];

type Options = PhoneOptions & {
  /** Sets the phone up as an earlier run of the app left it. */
  before?(phone: Phone): void;
};

/** The phone's adapters without React Native. A logged error, crash or leak fails the test. */
export async function openPhone(platform: Platform, options: Options = {}) {
  jest.resetModules();
  const phone = installPhone(platform, options);
  installReleaseAssets(phone);
  jest.doMock('expo-modules-core', () => ({ Platform: { OS: platform } }));
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    AppState: phone.AppState,
    NativeModules: { TcpSockets: phone.tcp.module },
    NativeEventEmitter: phone.tcp.NativeEventEmitter,
  }));
  const logged: unknown[] = [];
  jest.doMock('@/phone/logError', () => ({ logError: (error: unknown) => logged.push(error) }));
  options.before?.(phone);

  const { openPhonePorts } = jest.requireActual<typeof import('@/phone/ports')>('@/phone/ports');
  const ports = await openPhonePorts();
  afterTest(async () => {
    await ports.sql.close();
    expect([...logged, ...phone.tcp.crashes]).toEqual([]);
    expect(phone.unreleased.size).toBe(0);
  });
  return { phone, ports };
}
