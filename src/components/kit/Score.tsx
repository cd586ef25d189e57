import { t } from '@/i18n/t';

import { Text } from './Text';

type Props = { score: number | null; variant?: 'score' | 'figure' | 'pill'; testID?: string };

export function Score({ score, variant = 'score', testID }: Props) {
  return (
    <Text
      tabular
      testID={testID}
      variant={variant}
      tone={score === null ? 'hint' : 'ink'}
      aria-label={score === null ? t('photo.noScore') : t('photo.score', { score })}
    >
      {score ?? '–'}
    </Text>
  );
}
