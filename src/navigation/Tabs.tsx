import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { t } from '@/i18n/t';
import { FieldScreen } from '@/screens/FieldScreen';
import { JournalScreen } from '@/screens/JournalScreen';

import { Header } from './Header';
import type { TabRoutes } from './routes';
import { TabBar, tabOptions } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ header: ({ options }) => <Header title={options.title} /> }}
    >
      <Tab.Screen
        name="Field"
        component={FieldScreen}
        options={tabOptions(t('field.title'), 'binoculars')}
      />
      <Tab.Screen
        name="Journal"
        component={JournalScreen}
        options={tabOptions(t('journal.title'), 'book-open')}
      />
    </Tab.Navigator>
  );
}
