import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import type { IconName } from '@/components/kit/Icon';
import { Pulse } from '@/components/kit/motion';
import { Note } from '@/components/kit/Note';
import { Pill, type PillTone } from '@/components/kit/Pill';
import type { CameraSetup } from '@/hooks/useCameraSetup';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import { MAX_FILE_BYTES } from '@/rules/storage';

type Props = { setup: CameraSetup; onDone(): void };
type Look = { label: string; tone: PillTone; icon: IconName };

const bad = (label: string): Look => ({ label, tone: 'error', icon: 'exclamation-circle' });
const good = (label: string): Look => ({ label, tone: 'success', icon: 'check' });

function lookOf({ status, test }: CameraSetup): Look {
  if (status.server === 'portBusy') return bad(t('camera.pill.portBusy'));
  if (status.state === 'receiving')
    return { ...good(t('camera.pill.receiving')), icon: 'arrow-down' };
  if (status.problem) return bad(t(`camera.${status.problem}`));
  if (test.received) return good(t('camera.pill.received'));
  if (status.state === 'connected') return good(t('camera.pill.connected'));
  if (test.loggedIn) return good(t('camera.pill.loggedOut'));
  return { label: t('camera.pill.listening'), tone: 'plain', icon: 'wifi' };
}

/** The test's result and what to change, kept in view while the user works through the steps. */
export function TestFooter({ setup, onDone }: Props) {
  const { login, status } = setup;
  const look = lookOf(setup);
  const facts = { user: login.user, password: login.password, limit: formatBytes(MAX_FILE_BYTES) };
  return (
    <View aria-live="polite" className="gap-2">
      {status.problem && (
        <Note
          testID="camera.problem"
          tone="error"
          message={t(`camera.${status.problem}.help`, facts)}
        />
      )}
      <View className="flex-row items-center justify-between gap-3">
        <Pulse active={look.tone === 'plain'} style={{ flexShrink: 1 }}>
          <Pill testID="camera.state" {...look} />
        </Pulse>
        <Button
          testID="camera.done"
          size="main"
          className="min-w-32"
          label={t('common.done')}
          onPress={onDone}
        />
      </View>
    </View>
  );
}
