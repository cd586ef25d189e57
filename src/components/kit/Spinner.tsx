import { ActivityIndicator } from 'react-native';

import { useColors } from '@/context/PaletteContext';
import { t } from '@/i18n/t';
import type { Role } from '@/theme';

type Props = { tone?: Role };

export function Spinner({ tone = 'action' }: Props) {
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[tone]} />;
}
