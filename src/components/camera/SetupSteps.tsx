import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { unbroken } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { CameraMaker } from '@/types/camera';

type Props = { maker: CameraMaker; port: number };
type Step = { title: string; menu?: string; text: string };

function stepsFor({ maker, port }: Props): Step[] {
  const ports = { port: String(port), paddedPort: String(port).padStart(5, '0') };
  const onCamera = (['join', 'server', 'auto'] as const).map((step) => ({
    title: t(`cameraGuide.step.${step}`),
    menu: t(`cameraGuide.${maker}.${step}.menu`),
    text: step === 'join' ? t('cameraGuide.join') : t(`cameraGuide.${maker}.${step}`, ports),
  }));
  return [
    { title: t('cameraGuide.step.hotspot'), text: t('cameraGuide.hotspot') },
    ...onCamera,
    { title: t('cameraGuide.step.shoot'), text: t('cameraGuide.shoot') },
  ];
}

/** Wraps between menu entries, so each can be matched with the camera's screen at a glance. */
function MenuPath({ path }: { path: string }) {
  return (
    <View className="flex-row flex-wrap gap-1 rounded-control bg-note px-3 py-2">
      {path.match(/[^›]+›?/g)?.map((entry) => (
        <Text key={entry} variant="label" className="shrink">
          {entry.trim().replace(/. ›/, unbroken)}
        </Text>
      ))}
    </View>
  );
}

export function SetupSteps(props: Props) {
  return (
    <Card testID="camera.steps" className="gap-5">
      {stepsFor(props).map(({ title, menu, text }, index) => (
        <View key={title} accessible className="flex-row gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-action">
            <Text variant="strong" tone="onAction" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 gap-1.5 pt-1">
            <Text variant="strong">{title}</Text>
            {!!menu && <MenuPath path={menu} />}
            <Text variant="detail" tone="soft">
              {text}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" tone="hint">
        {t('cameraGuide.wordingVaries')}
      </Text>
    </Card>
  );
}
