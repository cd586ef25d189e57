import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/t';

import { IconButton } from './IconButton';
import { Appear } from './motion';
import { Overlay } from './Overlay';
import { Footer } from './Screen';
import { Text } from './Text';
import { usePullDown } from './usePullDown';

/** Leaves the header in sight, and room for a toast above the title. */
const CLEAR_ABOVE = 64;

type Props = {
  onClose(): void;
  /** Adds a way back to the sheet that this one came from. */
  onBack?(): void;
  title: string;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Full height with no padding or scrolling, for content that brings its own list. */
  fill?: boolean;
  testID?: string;
};

function TitleRow({ title, onBack, onClose }: Pick<Props, 'title' | 'onBack' | 'onClose'>) {
  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-1">
      {onBack && (
        <IconButton
          testID="sheet.back"
          icon="chevron-left"
          label={t('common.back')}
          onPress={onBack}
          className="-ml-3 -mr-2"
        />
      )}
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      <IconButton
        testID="sheet.close"
        icon="times"
        tone="soft"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

/** It shows for as long as it is mounted. */
export function Sheet({ onClose, onBack, title, children, footer, fill, testID }: Props) {
  const insets = useSafeAreaInsets();
  const pull = usePullDown(onClose);
  const sizing = { flexGrow: fill ? 1 : 0, flexShrink: 1 };
  return (
    <Overlay onClose={onClose} className="flex-1 justify-end">
      <Appear rise={96} style={{ ...sizing, marginTop: insets.top + CLEAR_ABOVE }}>
        <Animated.View style={[sizing, pull.style]}>
          <View
            testID={testID}
            role="dialog"
            aria-modal
            aria-label={title}
            className={clsx('rounded-t-sheet bg-card', fill ? 'flex-1' : 'shrink')}
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={pull.gesture}>
              <View testID="sheet.top" collapsable={false}>
                <View className="-mb-1.5 mt-1.5 h-1 w-9 self-center rounded-full bg-line" />
                <TitleRow {...{ title, onBack, onClose }} />
              </View>
            </GestureDetector>
            {fill ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerClassName="gap-3 px-4 pb-4"
              >
                {children}
              </ScrollView>
            )}
            {!!footer && <Footer>{footer}</Footer>}
          </View>
        </Animated.View>
      </Appear>
    </Overlay>
  );
}

/** For a menu's rows: makes press handlers that close the sheet before they act. */
export const closing = (onClose: () => void) => (act: () => unknown) => () => {
  onClose();
  act();
};
