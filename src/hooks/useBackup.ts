import { useState } from 'react';

import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { BackupProgress, MadeBackup, Offered, Stopped } from '@/types/backup';

import { useAction } from './useAction';

type Working = { outcome: 'working'; step: BackupProgress['step'] };

/** Where a job stands: null before it starts and after it has failed. */
function useStage<Result>() {
  const [stage, setStage] = useState<Result | Stopped | Working | null>(null);

  async function follow(step: Working['step'], job: Promise<Result | Stopped>) {
    let result = null;
    setStage({ outcome: 'working', step });
    try {
      return (result = await job);
    } finally {
      setStage(result);
    }
  }

  return { stage, follow, close: () => setStage(null) };
}

export function useBackUp() {
  const core = useCore();
  const { stage, follow, close } = useStage<MadeBackup>();
  const make = useAction(
    (withCovers: boolean) => follow('backingUp', core.backup.make({ withCovers })),
    t('backup.failed'),
  );
  return { stage, make: make.run, close };
}

export function useRestore() {
  const core = useCore();
  const device = useDevice();
  const toast = useToast();
  const navigation = useAppNavigation();
  const { stage, follow, close } = useStage<Offered | { outcome: 'restored' }>();

  const choose = useAction(async () => {
    const picked = await device.pickers.document();
    if (picked) await follow('checking', core.backup.check(picked));
  }, t('backup.why.unreadable'));

  const accept = useAction(async () => {
    const { outcome } = await follow('restoring', core.backup.restore());
    if (outcome !== 'restored') return;
    // The screens under Settings may show a trip that is gone.
    navigation.popTo('Tabs', { screen: 'Journal' });
    toast(t('backup.restored'));
  }, t('backup.restoreFailed'));

  const decline = useAction(async () => {
    close();
    await core.backup.cancel();
  });

  return { stage, choose: choose.run, accept: accept.run, decline: decline.run, close };
}
