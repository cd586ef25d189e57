import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { formatTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { Light } from '@/types/light';

type FactProps = {
  label: string;
  value: string;
  golden: string | null;
  atEnd?: boolean;
  testID: string;
};

function Fact({ label, value, golden, atEnd, testID }: FactProps) {
  const side = clsx(atEnd && 'text-right');
  return (
    <View testID={testID} accessible className="flex-1">
      <Text variant="caption" tone="soft" className={side}>
        {label}
      </Text>
      <Text variant="figure" className={side}>
        {value}
      </Text>
      {golden !== null && (
        <Text variant="caption" tone="gold" className={side}>
          {golden}
        </Text>
      )}
    </View>
  );
}

function Facts({ light: { day, utcOffsetMin } }: { light: Light }) {
  const clock = (at: number | null) => (at === null ? null : formatTime(at, utcOffsetMin));
  const [until, from] = [clock(day.goldenUntil), clock(day.goldenFrom)];
  if (day.polar) {
    return (
      <Fact
        testID="light.polar"
        label={t(`light.polar.${day.polar}.detail`)}
        value={t(`light.polar.${day.polar}`)}
        golden={from && until && t('light.goldenBetween', { from, until })}
      />
    );
  }
  return (
    <>
      <Fact
        testID="light.sunrise"
        label={t(day.tomorrow ? 'light.sunriseTomorrow' : 'light.sunrise')}
        value={clock(day.sunrise) ?? t('light.none')}
        golden={until ? t('light.goldenUntil', { time: until }) : t('light.goldenAllDay')}
      />
      <Fact
        atEnd
        testID="light.sunset"
        label={t(day.tomorrow ? 'light.sunsetTomorrow' : 'light.sunset')}
        value={clock(day.sunset) ?? t('light.none')}
        golden={from && t('light.goldenFrom', { time: from })}
      />
    </>
  );
}

export function SunTimes({ light }: { light: Light }) {
  return (
    <View className="-mt-px flex-row gap-1 bg-ochre-900 px-4 pb-3">
      <Facts light={light} />
    </View>
  );
}
