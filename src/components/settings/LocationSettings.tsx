import { Note } from '@/components/kit/Note';
import { SectionCard } from '@/components/kit/Section';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useAllowLocation } from '@/hooks/useAllowLocation';
import { useFieldChecks } from '@/hooks/useFieldChecks';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n/t';

function MissingPermission() {
  const access = useFieldChecks().data?.location;
  const allow = useAllowLocation();
  if (!access || access === 'off' || access === 'granted') return null;
  return (
    <Note
      testID="settings.locationNote"
      tone={access === 'undetermined' ? 'info' : 'warning'}
      message={t(`settings.location.${access}`)}
      action={{
        testID: 'checks.fix.allowLocation',
        label: t(access === 'blocked' ? 'common.openSystemSettings' : 'checks.fix.allowLocation'),
        onPress: allow.run,
      }}
    />
  );
}

export function LocationSettings() {
  const core = useCore();
  const { settings, update } = useSettings();
  const change = useAction(async (locationOn: boolean) => {
    if ((await update({ locationOn })) && locationOn) await core.location.allow();
  });

  return (
    <SectionCard title={t('settings.location')} after={<MissingPermission />}>
      <SwitchRow
        testID="settings.location"
        icon="location-arrow"
        label={t('settings.useLocation')}
        detail={t('settings.locationDetail')}
        value={settings.locationOn}
        onChange={change.run}
      />
    </SectionCard>
  );
}
