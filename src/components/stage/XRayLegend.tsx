import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';
import { focusColors } from '@/theme';

const BANDS = ['sharp', 'fair', 'soft'] as const;

export function XRayLegend() {
  return (
    <View className="flex-row gap-2.5">
      {BANDS.map((band) => (
        <View key={band} className="flex-row items-center gap-1">
          <View
            className="h-2.5 w-2.5 rounded-full"
            style={{ backgroundColor: focusColors[band] }}
          />
          <Text variant="caption" tone="soft" maxFontSizeMultiplier={1.15}>
            {t(`viewer.band.${band}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
