import { Button, type ButtonProps } from '@/components/kit/Button';
import type { Verdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';

type Props = Pick<ButtonProps, 'variant' | 'size'> & { count: number; verdicts: Verdicts };

export function ConfirmAllSure({ count, verdicts: { confirmAllSure }, ...look }: Props) {
  return (
    <Button
      {...look}
      testID="lifeList.confirmAllSure"
      icon="check-double"
      label={t('lifeList.confirmAllSure', { count })}
      busy={confirmAllSure.busy}
      onPress={confirmAllSure.run}
    />
  );
}
