import { Note } from '@/components/kit/Note';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import type { CameraSetup } from '@/hooks/useCameraSetup';
import { t } from '@/i18n/t';

function addressWarning({ login: { address, previousAddress }, hotspot }: CameraSetup) {
  if (hotspot === 'off') {
    const message = t(address ? 'camera.hotspotOff.wifi' : 'camera.hotspotOff.help');
    return { title: t('camera.hotspotOff'), message };
  }
  if (!address) return { title: t('camera.noAddress'), message: t('camera.noAddress.help') };
  if (!previousAddress) return null;
  const message = t('camera.addressChanged.help', { previous: previousAddress, address });
  return { title: t('camera.addressChanged'), message };
}

/** What would keep a camera from reaching the phone at all. */
export function LinkWarnings({ setup }: { setup: CameraSetup }) {
  const core = useCore();
  const listen = useAction(() => core.camera.listen());
  const warning = addressWarning(setup);
  return (
    <>
      {setup.status.server === 'portBusy' && (
        <Note
          testID="camera.portBusy"
          tone="error"
          title={t('camera.portBusy', { port: String(setup.login.port) })}
          message={t('camera.portBusy.help')}
          onRetry={listen.run}
        />
      )}
      {warning && <Note testID="camera.addressWarning" tone="warning" {...warning} />}
    </>
  );
}
