import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { formatCount, formatShutterValue, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { SpeedBar, SpeedRange } from '@/types/coach';

import { rangeText } from './coachWords';

const TALLEST = 56;
const SHORTEST = 4;

const zoneName = (slower: boolean) => t(slower ? 'coach.slower' : 'coach.fastEnough');

/** A column is too narrow for text to grow much; the lines round the chart give the figures too. */
function ColumnText({ bold, children }: { bold?: boolean; children: string }) {
  return (
    <View className="-mx-1">
      <Text
        variant={bold ? 'pill' : 'caption'}
        tone={bold ? 'ink' : 'soft'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {children}
      </Text>
    </View>
  );
}

type BarProps = { bar: SpeedBar; most: number; onPress(shutterS: SpeedRange): void };

function Bar({ bar: { stop, frames, shutterS }, most, onPress }: BarProps) {
  if (!shutterS) return <View className="flex-1" />;
  const slower = stop < 0;
  const reading = t('coach.bar', {
    frames: t('common.frames', { count: frames }),
    speeds: rangeText(shutterS),
  });
  return (
    <Touchable
      testID={slower ? 'coach.slowBar' : 'coach.bar'}
      aria-label={joinFacts(reading, zoneName(slower))}
      onPress={() => onPress(shutterS)}
      className="flex-1"
    >
      <View className="mb-1 h-20 justify-end">
        <ColumnText bold>{formatCount(frames)}</ColumnText>
        <View
          className={clsx(
            'mx-2 rounded-t-thumb',
            slower ? 'border border-b-0 border-warning bg-amber' : 'bg-success',
          )}
          style={{ height: Math.max(SHORTEST, (TALLEST * frames) / most) }}
        />
      </View>
      <ColumnText>{formatShutterValue(shutterS.to)}</ColumnText>
      {shutterS.from < shutterS.to && <ColumnText>{formatShutterValue(shutterS.from)}</ColumnText>}
    </Touchable>
  );
}

function Zone({ slower, bars }: { slower: boolean; bars: number }) {
  return (
    <View className={clsx(slower && 'rounded-tl-control bg-warning-tint')} style={{ flex: bars }}>
      {slower && <View className="absolute -right-px bottom-0 top-0 w-0.5 bg-ink" />}
      <Text
        variant="pill"
        tone={slower ? 'warning' : 'success'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        className={clsx('pt-1', slower ? 'pr-2 text-right' : 'pl-2')}
      >
        {zoneName(slower)}
      </Text>
    </View>
  );
}

/** A bar for each stop, from slow to fast, with a line at the speed needed. */
export function SpeedBars({ bars, onPress }: Pick<BarProps, 'onPress'> & { bars: SpeedBar[] }) {
  const most = Math.max(...bars.map((bar) => bar.frames));
  const slowerBars = bars.filter((bar) => bar.stop < 0).length;
  return (
    <View className="flex-row pt-6">
      <View
        aria-hidden
        className="absolute left-0 right-0 top-0 h-26 flex-row border-b border-outline"
      >
        <Zone slower bars={slowerBars} />
        <Zone slower={false} bars={bars.length - slowerBars} />
      </View>
      {bars.map((bar) => (
        <Bar key={bar.stop} bar={bar} most={most} onPress={onPress} />
      ))}
    </View>
  );
}
