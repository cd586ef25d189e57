import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { SectionCard } from '@/components/kit/Section';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { formatDateTime } from '@/i18n/format';
import { DAY, HOUR, MINUTE } from '@/utils/time';

import type { SectionProps } from './panelState';
import { WideRow } from './WideRow';

const JUMPS = [
  { id: 'minutes', label: '+10 min', ms: 10 * MINUTE },
  { id: 'hour', label: '+1 hour', ms: HOUR },
  { id: 'day', label: '+1 day', ms: DAY },
];

type Props = SectionProps & { onAdvance(ms: number): void };

export function WalkSection({ state, set, onAdvance }: Props) {
  return (
    <SectionCard title="Time and place">
      <WideRow title={formatDateTime(state.now, state.utcOffsetMin)}>
        <View className="flex-row gap-2">
          {JUMPS.map(({ id, label, ms }) => (
            <Button
              key={id}
              testID={`panel.clock.${id}`}
              variant="outlined"
              size="compact"
              label={label}
              onPress={() => onAdvance(ms)}
              className="flex-1"
            />
          ))}
        </View>
      </WideRow>
      <SwitchRow
        testID="panel.walk"
        icon="walking"
        label="Walk round Minsmere"
        detail={
          state.tracking
            ? 'The app is recording the route.'
            : 'An hour’s loop on the English coast.'
        }
        value={state.switches.walking}
        onChange={(walking) => set({ walking })}
      />
    </SectionCard>
  );
}
