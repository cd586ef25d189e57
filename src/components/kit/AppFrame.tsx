import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useSystemPalette } from '@/context/PaletteContext';
import { t } from '@/i18n/t';
import { palettes } from '@/theme';

import { fonts } from './fonts';
import { ErrorState } from './LoadState';
import { Screen } from './Screen';
import { ThemeScope } from './ThemeScope';

const FILL = { flex: 1 };

/** Stands in for the whole app when it cannot start or go on. */
export function Breakdown({ onRetry }: { onRetry(): void }) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen headerless>
      <ErrorState title={t('common.crashTitle')} onRetry={onRetry} />
    </Screen>
  );
}

/** What any screen needs and the core has no part in: theme, fonts, insets and a safety net. */
export function AppFrame({ children }: { children: ReactNode }) {
  const palette = useSystemPalette();
  const [fontsLoaded, fontError] = useFonts({ ...fonts, ...FontAwesome5.font });

  useEffect(() => {
    // This colour shows behind the keyboard and between screens.
    void setBackgroundColorAsync(palettes[palette].page);
  }, [palette]);

  return (
    <GestureHandlerRootView style={FILL}>
      <ThemeScope palette={palette} className="flex-1 bg-page">
        <StatusBar style="auto" />
        <SafeAreaProvider>
          {/* At the root it needs no offset for a header, and lifts sheets and dialogs too. */}
          <KeyboardAvoidingView behavior="padding" style={FILL}>
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <Breakdown onRetry={resetErrorBoundary} />
              )}
            >
              {(fontsLoaded || fontError) && children}
            </ErrorBoundary>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
