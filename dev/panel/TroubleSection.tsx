import { View } from 'react-native';

import { Chip } from '@/components/kit/Chip';
import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/Section';
import { SwitchRow } from '@/components/kit/SwitchRow';

import type { HostFault } from '../fileHost/faults';
import type { SectionProps } from './panelState';
import { WideRow } from './WideRow';

const FAULT_LABELS: Record<HostFault, string> = {
  none: 'Works',
  slow: 'Is slow',
  drop: 'Drops the link',
  stall: 'Stalls',
  notFound: 'Answers 404',
  unavailable: 'Answers 503',
  ignoreRange: 'Cannot resume',
  wrongBytes: 'Sends wrong bytes',
};

type Props = SectionProps & { onRestart(): void };

export function TroubleSection({ state: { switches }, set, onRestart }: Props) {
  return (
    <SectionCard title="Put it to the test">
      <WideRow title="The model file host">
        <View className="flex-row flex-wrap gap-x-2">
          {(Object.keys(FAULT_LABELS) as HostFault[]).map((hostFault) => (
            <Chip
              key={hostFault}
              testID={`panel.host.${hostFault}`}
              label={FAULT_LABELS[hostFault]}
              selected={switches.hostFault === hostFault}
              onPress={() => set({ hostFault })}
            />
          ))}
        </View>
      </WideRow>
      <SwitchRow
        testID="panel.fixedAnalyzer"
        icon="flask"
        label="Fixed analyzer"
        detail="Gives set names and scores without looking at the photo."
        value={switches.fixedAnalyzer}
        onChange={(fixedAnalyzer) => set({ fixedAnalyzer })}
      />
      <ListRow
        testID="panel.restart"
        icon="power-off"
        label="Restart the app"
        detail="Photos, trips and settings stay."
        onPress={onRestart}
      />
    </SectionCard>
  );
}
