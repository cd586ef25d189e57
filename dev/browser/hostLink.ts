import { connectBridge } from '../bridge/client';
import { BRIDGE_PATH } from '../bridge/protocol';

const RETRY_MS = 1000;

const openSocket = () => new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);

/** The host that answers next has started the core anew, so the screens start anew with it. */
function reloadWhenHostIsBack(): void {
  const probe = openSocket();
  probe.addEventListener('open', () => location.reload());
  probe.addEventListener('error', () => setTimeout(reloadWhenHostIsBack, RETRY_MS));
}

const socket = openSocket();

export const hostService = connectBridge(socket);

/** Resolves when the dev host has gone away. */
export const hostLost = new Promise((resolve) => socket.addEventListener('close', resolve));

void hostLost.then(reloadWhenHostIsBack);
