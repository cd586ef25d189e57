import { SectionCard } from '@/components/kit/Section';
import { StepperRow } from '@/components/kit/StepperRow';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { useSettings } from '@/hooks/useSettings';
import { formatDuration } from '@/i18n/format';
import { t } from '@/i18n/t';
import { STANDBY_MINUTES } from '@/types/settings';
import { MINUTE } from '@/utils/time';

export function StandbySettings() {
  const { settings, update } = useSettings();
  const { standby, standbyMin } = settings;
  const wait = formatDuration(standbyMin * MINUTE);

  return (
    <SectionCard
      title={t('settings.trips')}
      footnote={standby ? t('settings.standbyOn', { wait }) : t('settings.standbyOff')}
    >
      <SwitchRow
        testID="settings.standby"
        icon="pause-circle"
        label={t('settings.standby')}
        detail={t('settings.standbyDetail')}
        value={standby}
        onChange={(on) => update({ standby: on })}
      />
      {standby && (
        <StepperRow
          {...STANDBY_MINUTES}
          testID="settings.standbyMin"
          icon="hourglass-half"
          label={t('settings.standbyMinutes')}
          step={STANDBY_MINUTES.min}
          value={standbyMin}
          onChange={(minutes) => update({ standbyMin: minutes })}
        />
      )}
    </SectionCard>
  );
}
