import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import fc from 'fast-check';

import { openBlockWriter } from '../../dev/node/blockWriter';
import { scratchFolder } from '../support/cleanups';

const MB = 1 << 20;
const ALWAYS_FULL = '/dev/full';

test('appends chunks of any size in their order', async () => {
  const path = join(scratchFolder(), 'upload');
  const size = fc.oneof(fc.nat(100), fc.nat(3 * MB), fc.constantFrom(MB - 1, MB, 9 * MB));
  await fc.assert(
    fc.asyncProperty(fc.nat(50), fc.array(size, { maxLength: 6 }), async (before, sizes) => {
      const [head, ...chunks] = [before, ...sizes].map((length) => randomBytes(length));
      const wanted = Buffer.concat([head!, ...chunks]);
      writeFileSync(path, head!);
      await pipeline(chunks, openBlockWriter(path));
      expect(readFileSync(path).equals(wanted)).toBe(true);
    }),
    { seed: 1, numRuns: 12 },
  );
});

test('frees a chunk only if no other shares its memory', async () => {
  const [own, shared] = [Buffer.alloc(1000), Buffer.alloc(1000)];
  await pipeline([own, shared.subarray(500)], openBlockWriter(join(scratchFolder(), 'upload')));
  expect([own.length, shared.length]).toEqual([0, 1000]);
});

(existsSync(ALWAYS_FULL) ? test : test.skip).each([10, 20 * MB])(
  'fails when %i bytes do not fit',
  async (length) => {
    const writing = pipeline([Buffer.alloc(length)], openBlockWriter(ALWAYS_FULL));
    await expect(writing).rejects.toMatchObject({ code: 'ENOSPC' });
  },
);
