import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { passThrough } from '@/components/kit/touch';
import { XRayLegend } from '@/components/stage/XRayLegend';
import { useFocusMap } from '@/hooks/useViewerData';
import { formatPercent } from '@/i18n/format';
import { t } from '@/i18n/t';
import { focusVerdict, separationVerdict } from '@/rules/xray';
import type { Burst } from '@/types/culling';
import type { Detection } from '@/types/photo';

function standsOut(separation: number, { members }: Burst): string {
  const most = Math.max(separation, ...members.map(({ bird }) => bird.separation ?? 0));
  const [own, best] = [formatPercent(separation), formatPercent(most)];
  const verdict = t(`viewer.separation.${separationVerdict(separation)}`);
  return own === best
    ? t('viewer.separationBest', { verdict, own })
    : t('viewer.separation', { verdict, own, best });
}

export function XRayVerdict({ bird, burst }: { bird: Detection; burst: Burst | null }) {
  const map = useFocusMap(bird.id);
  return (
    <View
      testID="viewer.verdict"
      className="rounded-card bg-card px-3 py-1.5"
      style={passThrough.all}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="pill" maxFontSizeMultiplier={1.4}>
          {t(`viewer.focus.${focusVerdict(bird, map)}`)}
        </Text>
        <XRayLegend />
      </View>
      {burst?.taxonId === bird.taxonId && bird.separation !== null && (
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {standsOut(bird.separation, burst)}
        </Text>
      )}
    </View>
  );
}
