import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import type { Core } from '@/core';
import { t } from '@/i18n/t';
import { exportOptionsChanged } from '@/store/exportSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';
import type { ExportFile } from '@/types/exports';

import { useAction } from './useAction';
import { useKeepScreenOn } from './useKeepScreenOn';

export function useExportOptions() {
  const dispatch = useAppDispatch();
  return {
    options: useAppSelector((state) => state.exportOptions),
    change: (...change: Parameters<typeof exportOptionsChanged>) =>
      void dispatch(exportOptionsChanged(...change)),
  };
}

/** Has the core make a file, then offers it to other apps. */
export function useShareExport(make: (core: Core) => Promise<ExportFile | null>) {
  const core = useCore();
  const device = useDevice();
  const share = useAction(async () => {
    const file = await make(core);
    if (!file) return;
    await device.share({
      uri: device.fileUri(file.path),
      name: file.name,
      mimeType: file.mimeType,
    });
  }, t('exporting.failed'));
  useKeepScreenOn(share.busy);
  return share;
}
