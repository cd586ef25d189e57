import { clsx } from 'clsx';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastOptions } from '@/context/ToastContext';
import { SECOND } from '@/utils/time';

import { Button } from './Button';
import { Icon } from './Icon';
import { Appear } from './motion';
import { CoveredContext } from './OverlayHost';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

const ABOVE_SHEETS = 4;
const BELOW_HEADER = 64;
const ABOVE_TABS_AND_FOOTER = 156;

type Props = ToastOptions & { message: string; onDone(): void };

export function Toast({ message, tone, action, atTop, onDone }: Props) {
  const insets = useSafeAreaInsets();
  const covered = useContext(CoveredContext);
  const failed = tone === 'error';
  const stay = (action || failed ? 8 : 4) * SECOND;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDone, stay);
    return () => clearTimeout(timer);
  }, [message, stay, onDone]);

  const edge =
    atTop || covered
      ? { top: insets.top + (covered ? ABOVE_SHEETS : BELOW_HEADER) }
      : { bottom: insets.bottom + ABOVE_TABS_AND_FOOTER };

  return (
    <Appear
      rise={12}
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        ...edge,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <ThemeScope palette="viewer">
        <View
          testID="toast"
          role={failed ? 'alert' : 'status'}
          className={clsx(
            'min-h-14 flex-row items-center gap-3 rounded-card border bg-card pl-4',
            action ? 'pr-1' : 'pr-4',
            failed ? 'border-error' : 'border-line',
          )}
          style={{ boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)' }}
        >
          {failed && <Icon name="exclamation-circle" size={16} tone="error" />}
          <Text
            variant="detail"
            maxFontSizeMultiplier={covered ? 1.15 : 1.4}
            className="flex-1 py-1.5"
          >
            {message}
          </Text>
          {action && (
            <Button
              testID="toast.action"
              variant="text"
              size="compact"
              label={action.label}
              onPress={() => {
                onDone();
                action.onPress();
              }}
            />
          )}
        </View>
      </ThemeScope>
    </Appear>
  );
}
