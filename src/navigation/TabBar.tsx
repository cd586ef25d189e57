import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';

export function tabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} tone={focused ? 'onAction' : 'hint'} />
    ),
  };
}

function Badge({ children }: { children: string | number }) {
  return (
    <View
      testID="tab.badge"
      className="absolute left-1/2 top-0.5 ml-2.5 min-w-6 items-center rounded-full border-2 border-card bg-gold px-1.5"
    >
      <Text variant="pill" tone="onGold" tabular maxFontSizeMultiplier={1.3}>
        {children}
      </Text>
    </View>
  );
}

/** The stock bar lays itself out by the window's width, and its labels are too small outdoors. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const options = descriptors[key]?.options;
        const focused = index === state.index;

        function open() {
          const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!focused && !press.defaultPrevented) navigation.navigate(name, params);
        }

        return (
          <Touchable
            key={key}
            testID={`tab.${name}`}
            role="tab"
            aria-selected={focused}
            aria-label={options?.tabBarAccessibilityLabel}
            onPress={open}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            <View
              className={clsx(
                'h-[30px] w-14 items-center justify-center rounded-full',
                focused ? 'bg-action' : 'bg-card',
              )}
            >
              {options?.tabBarIcon?.({ focused, size: 17, color: '' })}
            </View>
            <Text
              variant={focused ? 'pill' : 'caption'}
              tone={focused ? 'ink' : 'soft'}
              maxFontSizeMultiplier={1.3}
            >
              {options?.title}
            </Text>
            {options?.tabBarBadge !== undefined && <Badge>{options.tabBarBadge}</Badge>}
          </Touchable>
        );
      })}
    </View>
  );
}
