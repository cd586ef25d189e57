import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/Section';
import { StepperRow } from '@/components/kit/StepperRow';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n/t';
import { BEAT_MARGIN } from '@/types/settings';

const EXAMPLE_BEST = 70;

export function AnnouncementSettings() {
  const core = useCore();
  const confirm = useConfirm();
  const { settings, update } = useSettings();
  const { announce, useSpeaker, beatMargin } = settings;
  const sample = useAction(() => core.announcer.sample());

  const turnOn = useAction(async () => {
    if (!(await update({ announce: true })) || (await core.announcer.canBeHeard())) return;
    const wantsSpeaker = await confirm({
      title: t('settings.noEarbudsTitle'),
      message: t('settings.noEarbuds'),
      confirmLabel: t('settings.useSpeaker'),
      cancelLabel: t('settings.earbudsOnly'),
    });
    if (wantsSpeaker) await update({ useSpeaker: true });
  });

  return (
    <SectionCard
      testID="settings.announcements"
      title={t('settings.announcements')}
      footnote={t('settings.marginExample', {
        best: EXAMPLE_BEST,
        score: EXAMPLE_BEST + beatMargin,
      })}
    >
      <SwitchRow
        testID="settings.announce"
        icon="headphones"
        label={t('settings.announce')}
        detail={t(useSpeaker ? 'settings.announce.speaker' : 'settings.announce.earbuds')}
        value={announce}
        onChange={(on) => (on ? turnOn.run() : update({ announce: false }))}
      />
      {announce && (
        <SwitchRow
          testID="settings.useSpeaker"
          icon="volume-up"
          label={t('settings.useSpeaker')}
          detail={t('settings.useSpeakerDetail')}
          value={useSpeaker}
          onChange={(on) => update({ useSpeaker: on })}
        />
      )}
      <StepperRow
        {...BEAT_MARGIN}
        testID="settings.margin"
        icon="award"
        label={t('settings.margin')}
        value={beatMargin}
        onChange={(points) => update({ beatMargin: points })}
      />
      <ListRow
        testID="settings.sample"
        icon="play"
        label={t('settings.sample')}
        right={null}
        onPress={sample.run}
      />
    </SectionCard>
  );
}
