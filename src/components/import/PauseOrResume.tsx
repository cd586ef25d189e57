import { Button, type ButtonProps } from '@/components/kit/Button';
import { useImportControls } from '@/hooks/useImportControls';
import { t } from '@/i18n/t';
import type { ImportJob } from '@/types/import';

type Props = { job: ImportJob } & Pick<ButtonProps, 'size'>;

export function PauseOrResume({ job, size }: Props) {
  const controls = useImportControls(job);
  const step = job.state === 'running' ? 'pause' : 'resume';
  return (
    <Button
      testID={`import.${step}`}
      size={size}
      variant={step === 'pause' ? 'outlined' : 'filled'}
      icon={step === 'pause' ? 'pause' : 'play'}
      label={t(`common.${step}`)}
      busy={controls[step].busy}
      onPress={controls[step].run}
    />
  );
}
