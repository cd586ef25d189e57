import { View } from 'react-native';

import { Dialog } from '@/components/kit/Dialog';
import { ProgressRing } from '@/components/kit/Progress';
import { Spinner } from '@/components/kit/Spinner';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useKeepScreenOn } from '@/hooks/useKeepScreenOn';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { BackupProgress, Setback } from '@/types/backup';

/** Only its button stops the work: a stray tap beside it must not undo minutes of waiting. */
export function ProgressDialog({ firstStep }: { firstStep: BackupProgress['step'] }) {
  const { backup } = useCore();
  const cancel = useAction(() => backup.cancel());
  const progress = useCoreQuery(['backup.progress'], () => backup.progress(), ['backup'], {
    fleeting: true,
  });
  const { step, share } = progress.data ?? { step: firstStep, share: 0 };
  const title = t(`backup.step.${step}`);
  useKeepScreenOn(true);

  return (
    <Dialog
      testID="backup.progress"
      title={title}
      message={t('backup.stayOpen')}
      onClose={() => {}}
      actions={[
        {
          testID: 'backup.cancel',
          variant: 'outlined',
          label: t('common.cancel'),
          disabled: step === 'finishing',
          busy: cancel.busy,
          onPress: cancel.run,
        },
      ]}
    >
      <View className="items-center py-2">
        <ProgressRing value={share} label={title} size={112}>
          {share === 0 || share === 1 ? <Spinner /> : undefined}
        </ProgressRing>
      </View>
    </Dialog>
  );
}

type SetbackProps = { title: string; setback: Setback; onClose(): void };

export function SetbackDialog({ title, setback, onClose }: SetbackProps) {
  if (setback.reason === 'cancelled') return null;
  return (
    <Dialog
      testID="backup.setback"
      title={title}
      message={
        setback.reason === 'noRoom'
          ? t('backup.why.noRoom', { size: formatBytes(setback.missingBytes) })
          : t(`backup.why.${setback.reason}`)
      }
      onClose={onClose}
      actions={[{ testID: 'backup.closeSetback', label: t('common.close'), onPress: onClose }]}
    />
  );
}
