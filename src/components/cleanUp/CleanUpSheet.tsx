import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { Note } from '@/components/kit/Note';
import { Segments } from '@/components/kit/Segments';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useCleanUp, useCleanUpPlan } from '@/hooks/useCleanUp';
import { formatBytes, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { CleanUpPlan, CleanUpScope } from '@/types/cleanUp';

const KINDS = ['rejects', 'oldTrips'] as const;
const AGES_IN_DAYS = [7, 30, 91, 365] as const;

function wordPlan(plan: CleanUpPlan | undefined): string {
  if (!plan) return t('cleanUp.counting');
  if (plan.photos === 0) return t('cleanUp.nothing');
  return joinFacts(t('common.photos', { count: plan.photos }), formatBytes(plan.bytes));
}

/** Render it only while it is open, since counting reads every photo. */
export function CleanUpSheet({ onClose }: { onClose(): void }) {
  const [chosen, setChosen] = useState<CleanUpScope['kind']>('rejects');
  const [days, setDays] = useState<number>(91);
  const plans = {
    rejects: useCleanUpPlan({ kind: 'rejects' }),
    oldTrips: useCleanUpPlan({ kind: 'oldTrips', days }),
  };
  const cleanUp = useCleanUp(onClose);
  const { data: plan, isError, refetch } = plans[chosen];

  return (
    <Sheet
      testID="cleanUp.sheet"
      title={t('cleanUp.title')}
      onClose={onClose}
      footer={
        <Button
          testID="cleanUp.run"
          size="main"
          label={
            plan?.photos ? t('cleanUp.free', { size: formatBytes(plan.bytes) }) : t('cleanUp.title')
          }
          disabled={!plan?.photos}
          busy={cleanUp.busy}
          onPress={() => plan && cleanUp.run(plan)}
        />
      }
    >
      <RowCard>
        {KINDS.map((kind) => (
          <CheckboxRow
            key={kind}
            radio
            testID={`cleanUp.${kind}`}
            label={t(`cleanUp.${kind}`)}
            detail={plans[kind].isError ? undefined : wordPlan(plans[kind].data)}
            checked={kind === chosen}
            onChange={() => setChosen(kind)}
          />
        ))}
      </RowCard>
      {chosen === 'oldTrips' && (
        <View className="gap-1">
          <Text variant="label">{t('cleanUp.olderThan')}</Text>
          <Segments
            testID="cleanUp.age"
            label={t('cleanUp.olderThan')}
            options={AGES_IN_DAYS.map((value) => ({ value, label: t(`cleanUp.age.${value}`) }))}
            value={days}
            onChange={(age) => setDays(age)}
          />
        </View>
      )}
      {isError && <Note tone="error" message={t('cleanUp.countFailed')} onRetry={refetch} />}
      <Note icon="shield-alt" message={t('cleanUp.spared')} />
    </Sheet>
  );
}
