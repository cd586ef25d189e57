/** A fault lasts until another is set. */
export const HOST_FAULTS = [
  'none',
  /** The pack takes about twenty seconds, whatever its size. */
  'slow',
  /** Sends half of what was asked for, then cuts the link. */
  'drop',
  /** Sends half of what was asked for, then nothing. */
  'stall',
  'notFound',
  'unavailable',
  'ignoreRange',
  'wrongBytes',
] as const;

export type HostFault = (typeof HOST_FAULTS)[number];
