import { readInstallFact, writeInstallFact } from '@/db/settings';
import type { ServiceContext } from '@/serviceContext';
import type { CameraLogin, CameraStatus, ConnectionTest } from '@/types/camera';
import { createSerial } from '@/utils/serial';

import { afterEvent, cameraState, initialActivity, restartTest } from './activity';
import { createCommandLog } from './commandLog';
import { loadCredentials } from './credentials';
import { FTP_LIMITS } from './ftp/limits';
import { createFtpServer } from './ftp/server';
import type { FtpEvent, UploadIntake } from './ftp/types';
import { keepListening } from './listening';

/** The phone's address at a camera's last login; empty if the phone could not tell. */
const ADDRESS_FACT = 'cameraAddress';

export async function createCameraService(context: ServiceContext, intake: UploadIntake) {
  const { ports, db, events } = context;
  const credentials = await loadCredentials(context);
  const log = createCommandLog(ports.clock, credentials.password);
  const inOrder = createSerial();
  let knownAddress = await readInstallFact(db, ADDRESS_FACT);
  let activity = initialActivity(knownAddress !== null);
  let announced = '';
  let cancelAlarm = () => {};
  context.onClose(() => cancelAlarm());

  context.onClose(() => inOrder(async () => undefined));
  const options = { ports, intake, credentials, limits: FTP_LIMITS, report, log: log.add };
  const server = createFtpServer(ports.ftp, options);
  const listening = keepListening(context, server, announce);

  function status(): CameraStatus {
    const { lastArrivalAt, problem } = activity;
    const state = cameraState(activity, ports.clock.now());
    return { state, server: listening.state(), lastArrivalAt, problem };
  }

  function announce(): void {
    const visible = JSON.stringify([status(), activity.test, knownAddress]);
    if (visible === announced) return;
    announced = visible;
    events.changed('camera');
  }

  async function rememberAddress(): Promise<void> {
    const address = (await ports.network.state()).address ?? '';
    if (address === knownAddress) return;
    await writeInstallFact(db, ADDRESS_FACT, address);
    knownAddress = address;
    announce();
  }

  function report(event: FtpEvent): void {
    activity = afterEvent(activity, event, ports.clock.now());
    cancelAlarm();
    if (activity.logins > 0) cancelAlarm = ports.clock.alarm(activity.connectedUntil, announce);
    if (event.type === 'loggedIn') inOrder(rememberAddress).catch(ports.onError);
    announce();
  }

  async function login(): Promise<CameraLogin> {
    const { address } = await ports.network.state();
    const previousAddress =
      address && knownAddress && address !== knownAddress ? knownAddress : null;
    return { address, port: server.port(), ...credentials, previousAddress };
  }

  return {
    status,
    api: {
      /** Starts the FTP server. A busy port shows in the status, and is tried again. */
      listen: (): Promise<CameraStatus> => listening.listen().then(status),
      login: () => inOrder(login),
      status: async () => status(),
      test: async (): Promise<ConnectionTest> => activity.test,
      async restartTest(): Promise<void> {
        activity = restartTest(activity, ports.clock.now());
        announce();
      },
      log: async () => log.lines(),
    },
  };
}
