import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { ErrorState, LoadingState } from '@/components/kit/LoadState';
import { Text } from '@/components/kit/Text';
import { sceneOf } from '@/components/stage/scene';
import { ScenePicture, type Overlays } from '@/components/stage/ScenePicture';
import { useZoomGestures } from '@/components/stage/useZoomGestures';
import { useCloseUps } from '@/hooks/useCloseUps';
import type { Culling } from '@/hooks/useCulling';
import type { Zoom } from '@/hooks/useZoom';
import { t } from '@/i18n/t';
import { birdAt } from '@/rules/judgedBird';
import { place } from '@/rules/zoom';
import type { ViewerBird, ViewerPhoto } from '@/types/culling';
import type { Point, Size } from '@/types/geometry';

import { usePages } from './usePages';

const GAP = 16;
/** The pages that are kept ready round the present one, most urgent first. */
const READY = [0, 1, 2, -1];

type PageProps = {
  at: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
};

function Page({ at, isCurrent, position, width, children }: PageProps) {
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: (at - position.get()) * width }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, slid]}>
      <View
        testID={isCurrent ? 'viewer.page' : 'viewer.neighbour'}
        aria-hidden={!isCurrent}
        inert={!isCurrent}
        className="flex-1 justify-center"
      >
        {children}
      </View>
    </Animated.View>
  );
}

type Props = {
  stage: Size;
  culling: Culling;
  zoom: Zoom;
  overlays: Overlays;
  birdOf(photo: ViewerPhoto): ViewerBird | null;
  onBird(bird: ViewerBird): void;
  /** The page after the last photo. */
  ending: ReactNode;
};

export function Pager({ stage, culling, zoom, overlays, birdOf, onBird, ending }: Props) {
  const { ids, index, photos, goTo } = culling;
  const ready = READY.map((offset) => index + offset)
    .filter((at) => at >= 0 && at <= ids.length)
    .map((at) => {
      const photo = photos.data?.[ids[at] ?? ''];
      return { at, scene: photo && sceneOf(photo, birdOf(photo), zoom, stage) };
    });
  const current = ready[0]?.scene;
  const closeUps = useCloseUps(ready.flatMap(({ scene }) => scene?.request ?? []));

  function claimBird(point: Point): boolean {
    const bird = birdAt(current?.photo.detections ?? [], point);
    if (bird) onBird(bird);
    return !!bird;
  }

  const pageWidth = stage.width + GAP;
  const { position, pages } = usePages({ index, last: ids.length, pageWidth, onIndex: goTo });
  const placement = current?.placement ?? { ...place('full', stage, null, stage), maxScale: 1 };
  const gesture = useZoomGestures({ zoom, placement, pages, onTap: claimBird, claimBird });

  function contentOf({ at, scene }: (typeof ready)[number]): ReactNode {
    if (at === ids.length) return at === index && ending;
    if (scene) {
      return (
        <ScenePicture scene={scene} nudge={zoom.nudge} closeUps={closeUps} overlays={overlays} />
      );
    }
    if (scene === null) {
      return (
        <Text tone="soft" className="text-center">
          {t('viewer.gone')}
        </Text>
      );
    }
    return photos.isError ? <ErrorState onRetry={photos.refetch} /> : <LoadingState />;
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        {[...ready]
          .sort((a, b) => a.at - b.at)
          .map((page) => (
            <Page
              key={page.at}
              at={page.at}
              isCurrent={page.at === index}
              position={position}
              width={pageWidth}
            >
              {contentOf(page)}
            </Page>
          ))}
      </View>
    </GestureDetector>
  );
}
