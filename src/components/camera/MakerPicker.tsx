import { View } from 'react-native';

import { ChoiceTile } from '@/components/kit/ChoiceTile';
import { t } from '@/i18n/t';
import { CAMERA_MAKERS, type CameraMaker } from '@/types/camera';

type Props = { value: CameraMaker; onChange(maker: CameraMaker): void };

export function MakerPicker({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label={t('camera.maker')} className="flex-row flex-wrap gap-2">
      {CAMERA_MAKERS.map((maker) => (
        <ChoiceTile
          key={maker}
          testID={`camera.maker.${maker}`}
          className="min-w-[30%] grow"
          label={t(`cameraGuide.${maker}`)}
          selected={maker === value}
          onPress={() => onChange(maker)}
        />
      ))}
    </View>
  );
}
