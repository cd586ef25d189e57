import { SwitchRow } from '@/components/kit/SwitchRow';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n/t';

/** `onData` says that a download is due and the phone has only mobile data. */
export function WifiOnlyRow({ onData }: { onData?: boolean }) {
  const { settings, update } = useSettings();
  return (
    <SwitchRow
      testID="models.wifiOnly"
      icon="wifi"
      label={t('models.wifiOnly')}
      detail={onData ? t(settings.wifiOnly ? 'models.willWait' : 'models.usesData') : undefined}
      value={settings.wifiOnly}
      onChange={(wifiOnly) => update({ wifiOnly })}
    />
  );
}
