import { View } from 'react-native';

import { Divider, LeadCard } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { t } from '@/i18n/t';
import { LOW_SCORE_BELOW } from '@/rules/coach';
import type { Coaching, LossCause } from '@/types/coach';

import { tipText } from './coachWords';

function NoCause({ lost }: { lost: number }) {
  return (
    <LeadCard testID="coach.noCause" className="gap-1.5">
      <View className="flex-row items-center gap-2.5">
        <Icon name="check-circle" tone="success" />
        <Text role="heading" variant="section" className="flex-1">
          {t('coach.noCauseTitle')}
        </Text>
      </View>
      <Text tone="soft">
        {lost === 0
          ? t('coach.noneLost', { score: LOW_SCORE_BELOW })
          : t('coach.noneSoft', { count: lost })}
      </Text>
    </LeadCard>
  );
}

type Props = { coaching: Coaching; onOpen(cause: LossCause): void };

export function LessonCard({ coaching: { lost, causes, lesson }, onOpen }: Props) {
  const [top] = causes;
  if (!top || !lesson) return <NoCause lost={lost} />;
  return (
    <LeadCard className="gap-3.5">
      <Touchable testID="coach.cause" onPress={() => onOpen(top.cause)} className="gap-1">
        <Text variant="heading" tone="hint">
          {t('coach.topCause')}
        </Text>
        <Text variant="title">{t(`coach.cause.${top.cause}`)}</Text>
        <View>
          <Text testID="coach.share" variant="figure" tone="warning">
            {t('coach.share', { frames: top.frames, lost })}
          </Text>
          <Text variant="detail" tone="soft">
            {t('coach.lostFrames', { count: lost })}
          </Text>
        </View>
        <View className="flex-row items-center gap-2 pt-1.5">
          <Text variant="label" tone="action" className="shrink">
            {t('coach.seeFrames', { count: top.frames })}
          </Text>
          <Icon name="chevron-right" size={12} tone="action" />
        </View>
      </Touchable>
      <Divider />
      <View className="gap-1">
        <Text variant="heading" tone="hint">
          {t('coach.tip')}
        </Text>
        <Text testID="coach.tip">{tipText(lesson)}</Text>
      </View>
    </LeadCard>
  );
}
