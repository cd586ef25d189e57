import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { TextField } from '@/components/kit/TextField';
import { useClockShifts } from '@/hooks/useClockShifts';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { cameraName, shiftWords } from '@/i18n/clockWords';
import { t } from '@/i18n/t';
import { readShiftForm, timeFields, untouchedForm, type ShiftForm } from '@/rules/shiftForm';
import type { TripBody } from '@/types/cameraClock';
import { HOUR } from '@/utils/time';

const NUDGES = [
  { name: 'hourEarlier', ms: -HOUR },
  { name: 'hourLater', ms: HOUR },
] as const;

export function ClockShiftForm({ body, onDone }: { body: TripBody; onDone(): void }) {
  const { shift } = useClockShifts();
  const [form, setForm] = useState(() => untouchedForm(body));
  const [tried, setTried] = useState(false);
  const { fields, shiftMs, range } = readShiftForm(form, body);
  const { data: count } = useCoreQuery(
    ['cameraClock.count', range],
    async (core) => range && core.cameraClock.count(range),
    ['trips'],
    { keepPrevious: true, fleeting: true },
  );

  function errorOf(name: keyof ShiftForm): string | null {
    if (!fields[name]) return t(name === 'time' ? 'cameraClock.badTime' : 'cameraClock.badDate');
    if (name === 'time' && shiftMs === 0) return t('cameraClock.sameTime');
    return name === 'to' && count === 0 ? t('cameraClock.noPhotos') : null;
  }

  const field = (name: keyof ShiftForm) => (
    <TextField
      testID={`clock.${name}`}
      label={t(`cameraClock.${name}`)}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={form[name]}
      onChangeText={(text) => setForm({ ...form, [name]: text })}
      error={tried ? errorOf(name) : null}
      className="flex-1"
    />
  );

  async function submit() {
    setTried(true);
    if (range && shiftMs && count !== 0 && (await shift.run(range, shiftMs))) onDone();
  }

  const photos = count ? t('cameraClock.shift', { count }) : t('cameraClock.accept');
  return (
    <>
      <View>
        <Text variant="strong">{t('cameraClock.question', { name: body.name })}</Text>
        <Text variant="detail" tone="soft">
          {t('cameraClock.explain', { camera: cameraName(body) })}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {field('date')}
        {field('time')}
      </View>
      <View className="flex-row gap-2">
        {NUDGES.map(({ name, ms }) => (
          <Button
            key={name}
            testID={`clock.${name}`}
            variant="outlined"
            size="compact"
            label={t(`cameraClock.${name}`)}
            onPress={() => setForm({ ...form, ...timeFields(body, (shiftMs ?? 0) + ms) })}
            className="flex-1"
          />
        ))}
      </View>
      <Text variant="strong" className="pt-1">
        {t('cameraClock.range')}
      </Text>
      <View className="flex-row gap-2">
        {field('from')}
        {field('to')}
      </View>
      <Button
        testID="clock.shift"
        size="main"
        label={shiftMs ? `${photos} ${shiftWords(shiftMs)}` : photos}
        busy={shift.busy}
        onPress={submit}
        className="mt-1"
      />
    </>
  );
}
