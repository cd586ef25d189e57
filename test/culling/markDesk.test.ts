import fc from 'fast-check';

import { createMarkDesk } from '@/store/markDesk';
import { MARKS, type Mark } from '@/types/photo';

const IDS = ['a', 'b', 'c'];

it('ends up showing what was saved, whichever saves fail, and can undo all of it', async () => {
  const taps = fc.array(
    fc.record({ photoId: fc.constantFrom(...IDS), mark: fc.constantFrom(...MARKS, 'undo') }),
  );
  await fc.assert(
    fc.asyncProperty(taps, fc.array(fc.boolean()), async (tapped, failing) => {
      const failures = [...failing];
      const stored = new Map<string, Mark>();
      const storedMark = (id: string) => stored.get(id) ?? 'none';
      const desk = createMarkDesk(async (changes) => {
        if (failures.shift()) throw new Error('disk full');
        const undo = changes.map(({ photoId }) => ({ photoId, mark: storedMark(photoId) }));
        for (const { photoId, mark } of changes) stored.set(photoId, mark);
        return undo;
      });
      const shownMark = (id: string) => desk.state().markOf({ id, mark: 'none' });

      const saves = tapped.map(({ photoId, mark }) => {
        if (mark === 'undo') return desk.undo()?.done;
        const save = desk.mark({ photoId, mark });
        expect(shownMark(photoId)).toBe(mark);
        return save;
      });
      await Promise.allSettled(saves);
      expect(IDS.map(shownMark)).toEqual(IDS.map(storedMark));

      failures.length = 0;
      while (desk.state().canUndo) await desk.undo()?.done;
      expect(IDS.map(storedMark)).toEqual(['none', 'none', 'none']);
    }),
    { seed: 4, numRuns: 300 },
  );
});
