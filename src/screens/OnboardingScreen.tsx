import { useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/kit/Button';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { DownloadButton } from '@/components/onboarding/DownloadButton';
import { DownloadCard } from '@/components/onboarding/DownloadCard';
import { Welcome } from '@/components/onboarding/Welcome';
import { useModelStatus } from '@/hooks/useModelStatus';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n/t';
import type { ModelStatus } from '@/models/modelStatus';

/** Long enough to see the ring close before Field opens. */
const FINISHED_PAUSE_MS = 1500;

function Choices({ status, onLeave }: { status: ModelStatus; onLeave(): void }) {
  if (status.state === 'ready' || status.state === 'unsupported') {
    return (
      <Button
        testID="onboarding.continue"
        size="main"
        label={t('onboarding.continue')}
        onPress={onLeave}
      />
    );
  }
  const later =
    status.state === 'downloading' ? 'onboarding.continueMeanwhile' : 'onboarding.later';
  return (
    <>
      <DownloadButton status={status} />
      <Button testID="onboarding.later" variant="text" label={t(later)} onPress={onLeave} />
    </>
  );
}

export function OnboardingScreen() {
  const { update } = useSettings();
  const models = useModelStatus();
  const ready = models.data?.state === 'ready';
  const leave = () => update({ onboarded: true });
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
      footer={models.data && <Choices status={models.data} onLeave={leave} />}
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
