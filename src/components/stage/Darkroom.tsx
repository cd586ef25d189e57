import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/kit/IconButton';
import { ThemeScope } from '@/components/kit/ThemeScope';
import { useSize } from '@/hooks/useSize';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { Size } from '@/types/geometry';

/** A neutral dark screen, whose bars run on under the status bar and the home bar. */
export function Darkroom({ children, testID }: { children: ReactNode; testID: string }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <ThemeScope testID={testID} palette="viewer" className="flex-1 bg-header">
      {focused && <StatusBar style="light" />}
      <View
        className="flex-1 bg-page web:select-none"
        style={{ marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right }}
      >
        {children}
      </View>
    </ThemeScope>
  );
}

export function TopBar({ children }: { children?: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center bg-header">
      <IconButton
        testID="header.back"
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      {children}
    </View>
  );
}

/** Takes the room that is left, and draws its children once it knows how much that is. */
export function Stage({ children, testID }: { children(size: Size): ReactNode; testID: string }) {
  const { size, onLayout } = useSize();
  return (
    <View testID={testID} className="flex-1 overflow-hidden" onLayout={onLayout}>
      {size && children(size)}
    </View>
  );
}
