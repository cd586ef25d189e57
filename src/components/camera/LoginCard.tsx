import { View } from 'react-native';

import { Divider, LeadCard } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';
import type { CameraLogin } from '@/types/camera';

export function LoginCard({ login }: { login: CameraLogin }) {
  const fields = [
    ['host', login.address],
    ['port', String(login.port)],
    ['user', login.user],
    ['password', login.password],
  ] as const;

  return (
    <LeadCard className="gap-2">
      <Text role="heading" variant="section" className="pb-1">
        {t('camera.login')}
      </Text>
      {fields.map(([name, value]) => (
        <View key={name} className="gap-2">
          <View
            accessible
            className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3"
          >
            <Text variant="label" tone="hint">
              {t(`camera.${name}`)}
            </Text>
            <Text
              testID={`camera.${name}`}
              selectable
              variant={value ? 'mono' : 'body'}
              tone={value ? 'ink' : 'soft'}
            >
              {value ?? t('camera.noHost')}
            </Text>
          </View>
          <Divider />
        </View>
      ))}
      <Text variant="caption" tone="hint">
        {t('camera.loginHint')}
      </Text>
    </LeadCard>
  );
}
