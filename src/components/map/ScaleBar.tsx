import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { passThrough } from '@/components/kit/touch';
import { formatDistance } from '@/i18n/mapWords';
import { t } from '@/i18n/t';
import { scaleBar } from '@/rules/mapGround';
import type { Viewpoint } from '@/rules/mercator';

export function ScaleBar({ view }: { view: Viewpoint }) {
  const { metres, points } = scaleBar(view);
  const distance = formatDistance(metres);
  return (
    <View className="absolute bottom-3 left-3" style={passThrough.all}>
      <Text
        testID="map.scale"
        variant="pill"
        tone="soft"
        aria-label={t('map.scale', { distance })}
        className="-mb-0.5 pl-1.5"
      >
        {distance}
      </Text>
      <View className="h-1.5 border-2 border-t-0 border-soft" style={{ width: points }} />
    </View>
  );
}
