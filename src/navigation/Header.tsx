import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeatherMark } from '@/components/kit/art/FeatherMark';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';

import { useAppNavigation } from './routes';

function SettingsButton() {
  const navigation = useAppNavigation();
  const { routes } = (navigation.getParent() ?? navigation).getState();
  if (routes.some((route) => route.name === 'Settings')) return null;
  return (
    <IconButton
      testID="header.settings"
      icon="cog"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

type Props = {
  title?: string;
  onBack?(): void;
  /** Takes the place of the Settings button. */
  right?: ReactNode;
};

export function Header({ title, onBack, right = <SettingsButton /> }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-b border-header-line bg-header"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        <View className="w-12 items-center">
          {onBack ? (
            <IconButton
              testID="header.back"
              icon="chevron-left"
              label={t('common.back')}
              onPress={onBack}
            />
          ) : (
            <FeatherMark size={30} />
          )}
        </View>
        <Text
          testID="header.title"
          role="heading"
          variant="header"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-12 flex-row justify-end">{right}</View>
      </View>
    </View>
  );
}
