import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/t';

import { IconButton } from './IconButton';
import { Appear } from './motion';
import { Overlay } from './Overlay';
import { Footer } from './Screen';
import { Text } from './Text';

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

export function Sheet({ onClose, onBack, title, children, footer, fill, testID }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} className="flex-1 justify-end">
      <Appear
        rise={96}
        style={{ flexGrow: fill ? 1 : 0, flexShrink: 1, marginTop: insets.top + 40 }}
      >
        <View
          testID={testID}
          role="dialog"
          aria-modal
          aria-label={title}
          className={clsx('rounded-t-sheet bg-card', fill ? 'flex-1' : 'shrink')}
          style={{ paddingBottom: insets.bottom }}
        >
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
      </Appear>
    </Overlay>
  );
}

/** For a menu's rows: makes press handlers that close the sheet before they act. */
export const closing = (onClose: () => void) => (act: () => unknown) => () => {
  onClose();
  act();
};
