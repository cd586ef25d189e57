import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = {
  children: ReactNode;
  /** False leaves padding and scrolling to the content, such as a list or a map. */
  scroll?: boolean;
  /** The main action, pinned under the thumb. */
  footer?: ReactNode;
  /** The route shows no header, so the screen clears the status bar itself. */
  headerless?: boolean;
  testID?: string;
};

/** Padded content that scrolls when it must. */
export function Page({ children }: Pick<Props, 'children'>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow gap-3 p-4"
    >
      {children}
    </ScrollView>
  );
}

export function Footer({ children }: Pick<Props, 'children'>) {
  return <View className="gap-2 border-t border-divider px-4 py-3">{children}</View>;
}

export function Screen({ children, scroll = true, footer, headerless, testID }: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      testID={testID}
      className="flex-1 bg-page"
      style={{
        paddingTop: headerless ? insets.top : 0,
        paddingBottom: aboveTabs ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {scroll ? <Page>{children}</Page> : <View className="flex-1">{children}</View>}
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
}
