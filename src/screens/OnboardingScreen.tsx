import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { DemoButton } from '@/components/demo/DemoButton';
import { Button } from '@/components/kit/Button';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { DownloadButton } from '@/components/models/DownloadButton';
import { DownloadCard } from '@/components/models/DownloadCard';
import { Welcome } from '@/components/onboarding/Welcome';
import { useLeaveOnboarding } from '@/hooks/useLeaveOnboarding';
import { useModelStatus } from '@/hooks/useModelStatus';
import { t } from '@/i18n/t';
import type { ModelStatus } from '@/models/modelStatus';

/** Long enough to see the ring close before Field opens. */
const FINISHED_PAUSE_MS = 1500;

function Choices({ status }: { status: ModelStatus }) {
  const { leave, leaveForTrip } = useLeaveOnboarding();
  const nothingToFetch = status.state === 'ready' || status.state === 'unsupported';
  const later =
    status.state === 'downloading' ? 'onboarding.continueMeanwhile' : 'onboarding.later';
  return (
    <>
      <DownloadButton status={status} />
      {nothingToFetch && (
        <Button
          testID="onboarding.continue"
          size="main"
          label={t('onboarding.continue')}
          onPress={leave}
        />
      )}
      <View className="flex-row gap-2">
        <DemoButton className="grow" show={leaveForTrip} />
        {!nothingToFetch && (
          <Button
            testID="onboarding.later"
            variant="text"
            className="w-1/2 shrink"
            label={t(later)}
            onPress={leave}
          />
        )}
      </View>
    </>
  );
}

export function OnboardingScreen() {
  const { leave } = useLeaveOnboarding();
  const models = useModelStatus();
  const ready = models.data?.state === 'ready';
  const onFinished = useEffectEvent(leave);

  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => onFinished(), FINISHED_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  return (
    <Screen
      headerless
      testID="onboarding.screen"
      footer={models.data && <Choices status={models.data} />}
    >
      <Loaded query={models}>
        {(status) => (
          <>
            <Welcome />
            <DownloadCard status={status} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
