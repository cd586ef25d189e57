import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { IconButton } from '@/components/kit/IconButton';
import { Score } from '@/components/kit/Score';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { TopBar } from '@/components/stage/Darkroom';
import { XRayLegend } from '@/components/stage/XRayLegend';
import { photoTitle } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import type { Detection, Photo } from '@/types/photo';

import { exposureLine } from './viewerWords';

export type ViewerSheet = 'menu' | 'score' | 'rename';

type Props = {
  photo: Photo | null;
  bird: Detection | null;
  xray: boolean;
  onOpen(sheet: ViewerSheet): void;
};

export function ViewerHeader({ photo, bird, xray, onOpen }: Props) {
  if (!photo) return <TopBar />;
  return (
    <TopBar>
      <Touchable
        testID="viewer.title"
        accessibilityHint={t(bird ? 'naming.title' : 'viewer.more')}
        onPress={() => onOpen(bird ? 'rename' : 'menu')}
        className="min-h-12 flex-1 justify-center"
      >
        <View className="flex-row items-center gap-2">
          <Text
            testID="viewer.name"
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {bird?.commonName ?? photoTitle(photo)}
          </Text>
          {bird && <Icon name="pen" size={11} tone="soft" />}
        </View>
        {xray && bird ? (
          <XRayLegend />
        ) : (
          <Text variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {exposureLine(photo)}
          </Text>
        )}
      </Touchable>
      {bird && (
        <Touchable
          testID="viewer.score"
          accessibilityHint={t('viewer.scoreHint')}
          onPress={() => onOpen('score')}
          className="min-h-12 min-w-13 items-end justify-center"
        >
          <Score score={bird.score} />
        </Touchable>
      )}
      <IconButton
        testID="viewer.menu"
        icon="ellipsis-h"
        label={t('viewer.more')}
        onPress={() => onOpen('menu')}
      />
    </TopBar>
  );
}
