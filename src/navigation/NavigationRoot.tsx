import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { useColors, usePaletteName } from '@/context/PaletteContext';

export function NavigationRoot({ children }: { children: ReactNode }) {
  const colors = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: usePaletteName() !== 'day',
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.header,
      text: colors.ink,
      border: colors.line,
      notification: colors.error,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      {children}
    </NavigationContainer>
  );
}
