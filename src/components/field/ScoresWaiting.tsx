import { Pill } from '@/components/kit/Pill';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';

export function ScoresWaiting() {
  const count = useCoreQuery(['field.waiting'], (core) => core.field.waiting(), ['photos']).data;
  if (!count) return null;
  return (
    <Pill testID="field.waiting" icon="hourglass-half" label={t('field.waiting', { count })} />
  );
}
