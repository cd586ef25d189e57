import { useSyncExternalStore } from 'react';

import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useMarkDesk } from '@/context/MarkDeskContext';
import { useToast, type ToastOptions } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import type { BurstScope } from '@/types/culling';
import type { Mark, Photo } from '@/types/photo';

import { countPlan } from './usePickBest';

type Marked = Pick<Photo, 'id' | 'mark'>;

export type Marks = ReturnType<typeof useMarks>;

/** Marks that show at once and can be undone step by step. A failed save is told in a toast. */
export function useMarks() {
  const core = useCore();
  const desk = useMarkDesk();
  const device = useDevice();
  const toast = useToast();
  const { markOf, canUndo } = useSyncExternalStore(desk.subscribe, desk.state);

  const tell = (message: string, action?: ToastOptions['action']) => (error: unknown) => {
    console.warn(message, error);
    toast(message, { tone: 'error', atTop: true, action });
  };

  /** `show` takes the user back to the photo, should the save fail. */
  function set(photoId: string, mark: Mark, show?: () => void): void {
    device.haptic();
    const way = show && { label: t('viewer.show'), onPress: show };
    desk.mark({ photoId, mark }).catch(tell(t('viewer.markFailed'), way));
  }

  return {
    markOf,
    canUndo,
    set,
    toggle: (photo: Marked, mark: Mark) => set(photo.id, markOf(photo) === mark ? 'none' : mark),
    applyTo: <One extends Marked>(photos: One[]) =>
      photos.map((photo) => ({ ...photo, mark: markOf(photo) })),

    pickBest(photoId: string, scope: BurstScope): void {
      device.haptic();
      desk
        .markMany(photoId, () => core.bursts.planPickBest(scope))
        .then((plan) => (plan.length > 0 ? t('bursts.done', countPlan(plan)) : t('bursts.nothing')))
        .then((outcome) => toast(outcome, { atTop: true }), tell(t('common.saveFailed')));
    },

    /** Gives the photo at which the undone step was taken. */
    undo(): string | undefined {
      const step = desk.undo();
      step?.done.catch(tell(t('common.undoFailed')));
      return step?.photoId;
    },
  };
}
