import { View } from 'react-native';

import { FeatherMark } from '@/components/kit/art/FeatherMark';
import { LeadCard } from '@/components/kit/Card';
import { Pill } from '@/components/kit/Pill';
import { Text } from '@/components/kit/Text';
import { formatBytes, formatCount } from '@/i18n/format';
import { STATED_MODEL_BYTES } from '@/models/modelStatus';

import type { SectionProps } from './panelState';

export function Welcome({ state: { pack } }: SectionProps) {
  const species = `${formatCount(pack.speciesCount)} species`;
  return (
    <LeadCard className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <FeatherMark size={32} />
        <Text role="heading" variant="title" className="grow">
          Try Pinfeather
        </Text>
        <Pill
          testID="panel.species"
          tone="gold"
          label={`${pack.starter ? 'Starter pack' : 'Your pack'}: ${species}`}
        />
      </View>
      <Text>This is the real app. This panel plays the camera and the rest of the phone.</Text>
      <Text variant="detail" tone="soft">
        A phone downloads up to {formatBytes(STATED_MODEL_BYTES)} of models, for birds of the whole
        world. Here, Download takes only {formatBytes(pack.bytes)}:{' '}
        {pack.starter ? 'the small starter pack' : 'the pack you chose'}, served from this computer.
      </Text>
    </LeadCard>
  );
}
