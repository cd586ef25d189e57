import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PhotoFilter } from '@/types/photoFilter';

export type TabRoutes = {
  Field: undefined;
  Journal: undefined;
  LifeList: undefined;
};

export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CameraSetup: undefined;
  PlacePicker: undefined;
  Trip: { tripId: string; tab?: 'birds' | 'photos' | 'report' | 'coach' };
  TripMap: { tripId: string };
  /** Opens on `photoId`, or on the first photo that the filter lists. */
  Viewer: { filter: PhotoFilter; photoId?: string };
  /** The burst that `photoId` belongs to. */
  Compare: { photoId: string; taxonId?: number };
  Species: { taxonId: number };
  PendingLifers: undefined;
  SeenBefore: undefined;
  /** Shows that import's progress or result, else the choice of a source. */
  Import: { jobId: string } | undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
