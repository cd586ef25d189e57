import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/context/PaletteContext';
import { t } from '@/i18n/t';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text, textStyles } from './Text';

type Props = TextInputProps & { label: string; value: string; onChangeText(text: string): void };

type InputProps = Props & { invalid?: boolean; left?: ReactNode; right?: ReactNode };

function Input({ label, invalid, left, right, className, onFocus, onBlur, ...input }: InputProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  // Without the line height, which pushes an iOS field's text off centre.
  const { fontFamily, fontSize } = textStyles.body;
  return (
    <View className={clsx('flex-row items-center rounded-control bg-card', className)}>
      <View
        className={clsx(
          'absolute inset-0 rounded-control',
          focused ? 'border-2' : 'border',
          invalid ? 'border-error' : 'border-outline',
        )}
      />
      {left}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.hint}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.4}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className="relative min-h-12 min-w-0 flex-1 px-3 web:outline-none"
        style={{ fontFamily, fontSize, color: colors.ink }}
      />
      {right}
    </View>
  );
}

export function TextField({
  error,
  hint,
  className,
  ...input
}: Props & { error?: string | null; hint?: string }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label">{input.label}</Text>
      <Input {...input} invalid={!!error} />
      {!!(error || hint) && (
        <Text variant="detail" tone={error ? 'error' : 'soft'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

/** Its label doubles as its placeholder. */
export function SearchField(input: Props) {
  return (
    <Input
      role="searchbox"
      placeholder={input.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...input}
      left={
        <View className="pl-3.5">
          <Icon name="search" size={16} tone="hint" />
        </View>
      }
      right={
        input.value !== '' && (
          <IconButton
            icon="times-circle"
            tone="hint"
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
    />
  );
}
