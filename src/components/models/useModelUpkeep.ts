import { useState } from 'react';

import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useModelStatus } from '@/hooks/useModelStatus';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';

/** Downloading the models again, with words for how that ended, and deleting them. */
export function useModelUpkeep() {
  const core = useCore();
  const confirm = useConfirm();
  const toast = useToast();
  const { data: status, refetch } = useModelStatus();
  const version = status?.installed?.version;
  const [checkedVersion, setCheckedVersion] = useState<string>();

  const redownload = useAction(async () => {
    setCheckedVersion(undefined);
    await core.models.redownload();
    // Or the "ready" from before would pass for the outcome.
    await refetch();
    setCheckedVersion(version);
  });

  const cancel = useAction(() => {
    setCheckedVersion(undefined);
    return core.models.cancel();
  });

  const remove = useAction(async () => {
    const size = formatBytes((await core.storage.usage()).bytes.models);
    const agreed = await confirm({
      title: t('settings.deleteModelsTitle'),
      message: t('settings.deleteModelsMessage', { size }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    setCheckedVersion(undefined);
    await core.models.remove();
    toast(t('settings.modelsDeleted'));
  });

  const outcome =
    checkedVersion && status?.state === 'ready'
      ? t(version === checkedVersion ? 'settings.modelsCurrent' : 'settings.modelsUpdated')
      : null;

  return { redownload, cancel, remove, outcome };
}
