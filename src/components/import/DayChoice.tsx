import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { ChoiceTile } from '@/components/kit/ChoiceTile';
import { TextField } from '@/components/kit/TextField';
import { t } from '@/i18n/t';
import type { Day } from '@/rules/daySpan';
import { readDate } from '@/rules/typedTime';

export function DayChoice({ onChoose }: { onChoose(day: Day): void }) {
  const [typed, setTyped] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const date = readDate(typed ?? '');

  function submit() {
    setTried(true);
    if (date) onChoose({ date });
  }

  return (
    <>
      <View className="flex-row gap-2">
        {(['today', 'yesterday'] as const).map((name, daysAgo) => (
          <ChoiceTile
            key={name}
            testID={`library.${name}`}
            label={t(`imports.${name}`)}
            onPress={() => onChoose({ daysAgo })}
          />
        ))}
        <ChoiceTile
          testID="library.earlier"
          label={t('imports.earlier')}
          selected={typed !== null}
          onPress={() => setTyped(typed ?? '')}
        />
      </View>
      {typed !== null && (
        <>
          <TextField
            autoFocus
            testID="library.date"
            label={t('imports.date')}
            hint={t('imports.dayHint')}
            error={tried && !date ? t('imports.dayInvalid') : null}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="search"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
          />
          <Button
            testID="library.find"
            variant="outlined"
            label={t('imports.findDay')}
            onPress={submit}
          />
        </>
      )}
    </>
  );
}
