import { Button, type ButtonProps } from '@/components/kit/Button';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n/t';
import type { ModelStatus } from '@/models/modelStatus';

const PAUSE = { id: 'pause', label: 'common.pause', icon: 'pause', call: 'pause' } as const;

const NEXT_STEPS = {
  absent: { id: 'download', label: 'models.download', icon: 'download', call: 'download' },
  paused: { id: 'resume', label: 'common.resume', icon: 'play', call: 'download' },
  failed: { id: 'retry', label: 'common.retry', icon: 'redo', call: 'download' },
  downloading: PAUSE,
  waitingForWifi: PAUSE,
  ready: null,
  unsupported: null,
} as const;

type Props = Pick<ButtonProps, 'size'> & { status: ModelStatus };

/** Download, Pause, Resume or Retry, whichever fits; nothing when there is nothing to do. */
export function DownloadButton({ status, size = 'main' }: Props) {
  const core = useCore();
  const action = useAction((call: 'download' | 'pause') => core.models[call]());
  const step = NEXT_STEPS[status.state];
  if (!step) return null;
  return (
    <Button
      testID={`models.${step.id}`}
      size={size}
      variant={step === PAUSE ? 'outlined' : 'filled'}
      icon={step.icon}
      label={t(step.label)}
      busy={action.busy}
      onPress={() => action.run(step.call)}
    />
  );
}
