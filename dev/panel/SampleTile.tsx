import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';

import { ROUTES } from '../host/routes';
import { SAMPLES, type SampleName } from '../samples/catalog';

type Props = { name: SampleName; onPress(): void };

export function SampleTile({ name, onPress }: Props) {
  const { label, credit } = SAMPLES[name];
  return (
    <Touchable
      testID={`panel.sample.${name}`}
      aria-label={`Shoot: ${label}`}
      onPress={onPress}
      className="w-1/3 gap-1 p-1 hover:opacity-80"
    >
      <img
        alt=""
        title={`Photo: ${credit}`}
        src={`${ROUTES.samples}/${name}.jpg`}
        draggable={false}
        className="aspect-[4/3] w-full rounded-control bg-tint object-cover"
      />
      <Text variant="caption" numberOfLines={1} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
