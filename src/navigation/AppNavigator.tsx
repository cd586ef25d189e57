import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';

import { t } from '@/i18n/t';
import { AboutScreen } from '@/screens/AboutScreen';
import { CameraSetupScreen } from '@/screens/CameraSetupScreen';
import { CompareScreen } from '@/screens/CompareScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PendingLifersScreen } from '@/screens/PendingLifersScreen';
import { PlacePickerScreen } from '@/screens/PlacePickerScreen';
import { SeenBeforeScreen } from '@/screens/SeenBeforeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SpeciesScreen } from '@/screens/SpeciesScreen';
import { TripMapScreen } from '@/screens/TripMapScreen';
import { TripScreen } from '@/screens/TripScreen';
import { ViewerScreen } from '@/screens/ViewerScreen';
import { useAppSelector } from '@/store/store';

import { Header } from './Header';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** A sideways drag belongs to the photo here, so it never goes back. */
const DARKROOM = { headerShown: false, gestureEnabled: false, animation: 'fade' } as const;

function header({ options, back, navigation }: NativeStackHeaderProps) {
  return (
    <Header
      title={options.title}
      onBack={back && navigation.goBack}
      right={options.headerRight?.({ canGoBack: !!back })}
    />
  );
}

export function AppNavigator() {
  const onboarded = useAppSelector((state) => state.settings.saved.onboarded);
  return (
    <Stack.Navigator screenOptions={{ header }}>
      {onboarded ? (
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={{ headerShown: false }}
        />
      )}
      <Stack.Screen
        name="CameraSetup"
        component={CameraSetupScreen}
        options={{ title: t('camera.title') }}
      />
      <Stack.Screen name="Trip" component={TripScreen} options={{ headerRight: () => null }} />
      <Stack.Screen name="Viewer" component={ViewerScreen} options={DARKROOM} />
      <Stack.Screen name="Compare" component={CompareScreen} options={DARKROOM} />
      <Stack.Screen
        name="Import"
        component={ImportScreen}
        options={{ title: t('imports.title') }}
      />
      <Stack.Screen
        name="PlacePicker"
        component={PlacePickerScreen}
        options={{ headerShown: false, gestureEnabled: false }}
      />
      <Stack.Screen
        name="TripMap"
        component={TripMapScreen}
        options={{ title: t('report.map'), gestureEnabled: false }}
      />
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.settings') }}
      />
      <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title') }} />
      <Stack.Screen name="PendingLifers" component={PendingLifersScreen} />
      <Stack.Screen name="Species" component={SpeciesScreen} />
      <Stack.Screen
        name="SeenBefore"
        component={SeenBeforeScreen}
        options={{ title: t('seenBefore.title') }}
      />
    </Stack.Navigator>
  );
}
