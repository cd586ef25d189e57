import { Button, type ButtonProps } from '@/components/kit/Button';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';

export function ImportButton(look: Partial<Pick<ButtonProps, 'label' | 'size' | 'testID'>>) {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="outlined"
      icon="file-import"
      label={t('imports.open')}
      {...look}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
