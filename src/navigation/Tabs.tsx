import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useLifeCounts } from '@/hooks/useLifeList';
import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/t';
import { FieldScreen } from '@/screens/FieldScreen';
import { JournalScreen } from '@/screens/JournalScreen';
import { LifeListScreen } from '@/screens/LifeListScreen';

import { Header } from './Header';
import type { TabRoutes } from './routes';
import { TabBar, tabOptions } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const pending = useLifeCounts().data?.pending ?? 0;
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
      <Tab.Screen
        name="LifeList"
        component={LifeListScreen}
        options={{
          ...tabOptions(t('lifeList.title'), 'dove'),
          ...(pending > 0 && {
            tabBarBadge: formatCount(pending),
            tabBarAccessibilityLabel: t('lifeList.tabWaiting', { count: pending }),
          }),
        }}
      />
    </Tab.Navigator>
  );
}
