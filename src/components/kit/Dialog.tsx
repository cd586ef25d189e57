import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { Appear } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = {
  onClose(): void;
  title: string;
  message?: string;
  children?: ReactNode;
  /** The main one first. */
  actions: ButtonProps[];
  testID?: string;
};

export function Dialog({ onClose, title, message, children, actions, testID }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} className="flex-1 items-center justify-center p-6">
      <Appear
        rise={12}
        style={{ flexShrink: 1, width: '100%', maxWidth: 400, marginTop: insets.top }}
      >
        <View
          testID={testID}
          role="dialog"
          aria-modal
          aria-label={title}
          className="shrink overflow-hidden rounded-sheet border border-line bg-card"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-3 p-5"
          >
            <Text role="heading" variant="section">
              {title}
            </Text>
            {!!message && <Text tone="soft">{message}</Text>}
            {children}
            <View className="gap-2 pt-2">
              {actions.map((action, index) => (
                <Button key={action.label} variant={index === 0 ? 'filled' : 'text'} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </Appear>
    </Overlay>
  );
}
