import { isPluggedIn, pickFrom } from '@/components/import/sources';
import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import type { ImportJob } from '@/types/import';

import { useAction } from './useAction';

export function useImportControls({ id, source }: ImportJob) {
  const { imports } = useCore();
  const { pickers } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();

  async function findSource(): Promise<boolean> {
    const message = t(isPluggedIn(source) ? 'imports.findFolder' : 'imports.findFiles');
    const question = { title: t('imports.findTitle'), message, confirmLabel: t('imports.find') };
    const picked = (await confirm(question)) ? await pickFrom(pickers, source) : [];
    if (picked.length === 0) return false;
    const found = await imports.relocate(id, picked);
    if (!found) toast(t('imports.notFound'), { tone: 'error' });
    return found;
  }

  const resume = useAction(async () => {
    let obstacle = await imports.resume(id);
    if (obstacle === 'sourceMissing' && (await findSource())) obstacle = await imports.resume(id);
    if (obstacle === 'noRoom') toast(t('imports.stillFull'), { tone: 'error' });
  });

  const cancel = useAction(async (onCancelled: () => void) => {
    const sure = await confirm({
      title: t('imports.cancelTitle'),
      message: t('imports.cancelMessage'),
      confirmLabel: t('imports.cancel'),
      cancelLabel: t('imports.keep'),
      destructive: true,
    });
    if (!sure) return;
    await imports.cancel(id);
    onCancelled();
  });

  const pause = useAction(() => imports.pause(id));
  const dismiss = useAction(() => imports.dismiss(id));
  return { pause, resume, cancel, dismiss };
}
