import { networkInterfaces } from 'node:os';

/** This computer's address on the local network. */
export function lanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((entry) => (entry?.family === 'IPv4' && !entry.internal ? entry.address : []));
  // Home routers hand out 192.168 addresses; containers and VPNs, which a phone can't reach, rarely do.
  const address = addresses.find((one) => one.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new Error('This computer is on no local network.');
  return address;
}
