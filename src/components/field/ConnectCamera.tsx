import { Button } from '@/components/kit/Button';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';

export function ConnectCamera() {
  const navigation = useAppNavigation();
  return (
    <Button
      testID="field.connectCamera"
      variant="outlined"
      icon="camera"
      label={t('field.connectCamera')}
      onPress={() => navigation.navigate('CameraSetup')}
    />
  );
}
