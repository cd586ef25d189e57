import { View } from 'react-native';

import { FeatherMark } from '@/components/kit/art/FeatherMark';
import { SectionCard } from '@/components/kit/Section';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { Text } from '@/components/kit/Text';
import { ThemeScope } from '@/components/kit/ThemeScope';

import type { SectionProps } from './panelState';

/** What reaches a photographer whose phone is locked and put away. */
export function PocketSection({
  state: { lockCard, lines, announcing, switches },
  set,
}: SectionProps) {
  return (
    <SectionCard title="In your pocket">
      <ThemeScope
        testID="panel.lockCard"
        palette="viewer"
        className="m-3 flex-row items-center gap-3 rounded-card bg-card p-3"
      >
        <FeatherMark size={28} tone={lockCard ? 'gold' : 'outline'} />
        <View className="flex-1">
          <Text variant="label">{lockCard?.title ?? 'Lock screen'}</Text>
          <Text variant="detail" tone="soft">
            {lockCard?.body ?? 'A card shows here during a trip.'}
          </Text>
        </View>
      </ThemeScope>
      <View>
        <SwitchRow
          testID="panel.earbuds"
          icon="headphones"
          label="Earbuds"
          value={switches.earbuds}
          onChange={(earbuds) => set({ earbuds })}
        />
        <View testID="panel.lines" role="log" className="gap-1 px-4 pb-3">
          {lines.map(({ number, text }, index) => (
            <Text
              key={number}
              variant={index === 0 ? 'label' : 'detail'}
              tone={index === 0 ? 'ink' : 'soft'}
            >
              “{text}”
            </Text>
          ))}
          {lines.length === 0 && (
            <Text variant="detail" tone="soft">
              {announcing
                ? 'Firsts and new bests are spoken aloud and listed here.'
                : 'To hear firsts, turn on announcements in the app’s Settings.'}
            </Text>
          )}
        </View>
      </View>
    </SectionCard>
  );
}
