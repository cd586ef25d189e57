import { execFileSync } from 'node:child_process';

const PRINT_FACTS = `require(process.argv[1])
  .factsOf(require('node:fs').readFileSync(0))
  .then((facts) => console.log(JSON.stringify(facts)))`;

/** Reads a photo in a process of its own, since a test cannot change the zone that Jest runs in. */
export function readInZone(zone: string, photo: Uint8Array): unknown {
  const args = [
    '-r',
    'tsx/cjs',
    '-e',
    PRINT_FACTS,
    require.resolve('../support/cameraFiles/source'),
  ];
  const options = { input: photo, env: { ...process.env, TZ: zone }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, args, options));
}
