import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { fitSunArc } from '@/rules/sunArc';
import { ochre } from '@/theme';
import type { LightReport } from '@/types/light';

import { ANY_MORNING } from './anyMorning';
import { altitudeWords, nextWords } from './lightWords';
import { SunPath } from './SunPath';

const [WIDTH, HEIGHT] = [76, 44];

function linesOf(report: LightReport): [string, string] {
  if (!report.light) {
    const searching = report.reason === 'searching';
    return [t('light.missing'), t(searching ? 'light.why.searching' : 'light.missingShort')];
  }
  const { light } = report;
  const sun = t('light.sunAt', { degrees: altitudeWords(light) });
  return [joinFacts(t(`light.phase.${light.phase}`), sun), nextWords(light)];
}

/** The light in one row, which leaves the screen to the feed. */
export function BriefLight({ report, onPress }: { report: LightReport; onPress(): void }) {
  const arc = fitSunArc(report.light ?? ANY_MORNING, {
    x: 6,
    y: 10,
    w: WIDTH - 12,
    h: HEIGHT - 17,
  });
  const [headline, detail] = linesOf(report);
  return (
    <Touchable
      testID="light.brief"
      aria-expanded={false}
      onPress={onPress}
      className="flex-row items-center gap-2.5 py-1.5 pl-2 pr-3"
    >
      <Svg aria-hidden width={WIDTH} height={HEIGHT}>
        <Line x1={2} x2={WIDTH - 2} y1={arc.horizonY} y2={arc.horizonY} stroke={ochre[500]} />
        <SunPath arc={arc} weight={0.65} />
      </Svg>
      <View className="flex-1">
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {headline}
        </Text>
        <Text maxFontSizeMultiplier={1.3} variant="detail" tone="soft">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-down" size={13} tone="hint" />
    </Touchable>
  );
}
