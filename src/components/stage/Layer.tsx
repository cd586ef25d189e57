import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Placement } from '@/rules/zoom';
import type { Box } from '@/types/geometry';

type Props = { placement: Placement; region: Box; children: ReactNode; testID?: string };

/**
 * Lays its children over a region of the picture. It is laid out to fit the stage and then scaled,
 * because phones make bitmaps as large as the layout, and round a layout to whole pixels.
 */
export function Layer({ placement, region, children, testID }: Props) {
  const { stage } = placement;
  const [w, h] = [region.w * placement.w, region.h * placement.h];
  const shrink = Math.min(stage.width / w, stage.height / h);
  const [width, height] = [
    Math.max(1, Math.round(w * shrink)),
    Math.max(1, Math.round(h * shrink)),
  ];
  const transform = [
    { translateX: placement.x + region.x * placement.w + (w - width) / 2 },
    { translateY: placement.y + region.y * placement.h + (h - height) / 2 },
    { scaleX: w / width },
    { scaleY: h / height },
  ];
  return (
    <View
      testID={testID}
      style={{ position: 'absolute', left: 0, top: 0, width, height, transform }}
    >
      {children}
    </View>
  );
}
