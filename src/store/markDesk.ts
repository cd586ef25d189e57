import mitt from 'mitt';

import type { Mark, MarkChange, Photo } from '@/types/photo';
import { createSerial } from '@/utils/serial';

type Step = { number: number; photoId: string; undo: MarkChange[] };

export type MarkDesk = ReturnType<typeof createMarkDesk>;

/**
 * The marks of one sitting in the viewer. Each shows at once, is saved in the order given, and is
 * taken back if its save fails. `save` gives the changes that undo it.
 */
export function createMarkDesk(save: (changes: MarkChange[]) => Promise<MarkChange[]>) {
  const emitter = mitt<{ change: void }>();
  const inTurn = createSerial();
  const unsaved = new Set<MarkChange>();
  /** Kept because a query that was under way during a save still gives the old mark. */
  const saved = new Map<string, Mark>();
  let steps: Step[] = [];
  let stepsTaken = 0;

  const markOf = ({ id, mark }: Pick<Photo, 'id' | 'mark'>): Mark =>
    [...unsaved].findLast((change) => change.photoId === id)?.mark ?? saved.get(id) ?? mark;

  const read = () => ({ markOf, canUndo: steps.length > 0 });
  let state = read();

  function publish(): void {
    state = read();
    emitter.emit('change');
  }

  async function write(changes: MarkChange[]): Promise<MarkChange[]> {
    const undo = await save(changes);
    for (const { photoId, mark } of changes) saved.set(photoId, mark);
    return undo;
  }

  /** One undo step, taken at `photoId`. `plan` runs once every earlier mark is saved. */
  function apply(photoId: string, plan: () => Promise<MarkChange[]>, shown?: MarkChange) {
    const step: Step = { number: (stepsTaken += 1), photoId, undo: [] };
    steps.push(step);
    if (shown) unsaved.add(shown);
    publish();
    return inTurn(async () => {
      try {
        const changes = await plan();
        step.undo = await write(changes);
        return changes;
      } finally {
        if (shown) unsaved.delete(shown);
        if (step.undo.length === 0) steps = steps.filter((other) => other !== step);
        // A single mark that was saved looks as it did, so the screen need not draw again.
        if (!shown || step.undo.length === 0) publish();
      }
    });
  }

  return {
    state: () => state,
    subscribe(listener: () => void) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },

    mark: (change: MarkChange) => apply(change.photoId, async () => [change], change),
    markMany: (photoId: string, plan: () => Promise<MarkChange[]>) => apply(photoId, plan),

    /** Says at once where the step was taken. One that could not be undone can be tried again. */
    undo(): { photoId: string; done: Promise<unknown> } | null {
      const step = steps.pop();
      if (!step) return null;
      const done = inTurn(() => write(step.undo)).catch((error: unknown) => {
        steps = [...steps, step].sort((a, b) => a.number - b.number);
        throw error;
      });
      return { photoId: step.photoId, done: done.finally(publish) };
    },

    /** Starts a new sitting, since other screens may have changed marks after the last. */
    clear(): void {
      saved.clear();
      steps = [];
      publish();
    },
  };
}
