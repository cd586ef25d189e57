import { clsx } from 'clsx';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { BestPill } from '@/components/kit/PhotoPills';
import { ThumbBadge } from '@/components/kit/ThumbBadge';
import { BUTTON_MARKS, MarkButton } from '@/components/stage/MarkButton';
import { sceneOf, type Scene } from '@/components/stage/scene';
import { ScenePicture, type Overlays } from '@/components/stage/ScenePicture';
import { useZoomGestures } from '@/components/stage/useZoomGestures';
import { useCloseUps } from '@/hooks/useCloseUps';
import type { Marks } from '@/hooks/useMarks';
import type { Zoom } from '@/hooks/useZoom';
import { formatPercent } from '@/i18n/format';
import { t } from '@/i18n/t';
import { birdAt, judgedBird } from '@/rules/judgedBird';
import type { Burst, CloseUp, ViewerPhoto } from '@/types/culling';
import type { Size } from '@/types/geometry';

const GAP = 2;
/** The mark buttons with their padding. */
const MARKS_SIDE = 52;

type Shared = { zoom: Zoom; overlays: Overlays; marks: Marks };

type PaneProps = Shared & {
  scene: Scene;
  closeUps: CloseUp[];
  number: number;
  isBest: boolean;
  /** The marks stand beside the picture instead of under it. */
  wide: boolean;
};

function Pane({ scene, closeUps, number, isBest, wide, zoom, overlays, marks }: PaneProps) {
  const { photo, bird, placement } = scene;
  const gesture = useZoomGestures({
    zoom,
    placement,
    claimBird: (point) => !!bird && !!birdAt([bird], point),
  });
  const name = t('bursts.frame', { number });
  const score = bird?.score ?? null;
  const separation = overlays.xray ? (bird?.separation ?? null) : null;
  const standsOut =
    separation !== null && t('viewer.standsOut', { own: formatPercent(separation) });

  return (
    <View
      testID="compare.pane"
      role="group"
      aria-label={name}
      className={clsx('bg-header', wide && 'flex-row')}
    >
      <GestureDetector gesture={gesture}>
        <View
          testID="compare.picture"
          collapsable={false}
          className="bg-page"
          style={placement.stage}
        >
          <ScenePicture scene={scene} nudge={zoom.nudge} closeUps={closeUps} overlays={overlays} />
          <ThumbBadge corner="topLeft" label={name} text={name} />
          {score !== null && (
            <ThumbBadge
              corner="bottomRight"
              label={t('photo.score', { score })}
              text={`${score}`}
            />
          )}
          {!!standsOut && <ThumbBadge corner="bottomLeft" label={standsOut} text={standsOut} />}
          {isBest && (
            <View className="absolute right-1 top-1">
              <BestPill />
            </View>
          )}
        </View>
      </GestureDetector>
      <View className={clsx('gap-0.5 p-0.5', !wide && 'flex-row')}>
        {BUTTON_MARKS.map((mark) => (
          <MarkButton
            key={mark}
            testID={`compare.${mark}`}
            mark={mark}
            isSet={marks.markOf(photo) === mark}
            onPress={() => marks.toggle(photo, mark)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}

type Props = Shared & { room: Size; burst: Burst; photos: ViewerPhoto[]; bestId?: string };

/** Two frames are stacked; three or four make a grid. All are of one size and share one zoom. */
export function Panes({ room, burst, photos, bestId, ...shared }: Props) {
  const wide = photos.length <= 2;
  const half = (length: number) => Math.floor((length - GAP) / 2);
  const stage = wide
    ? { width: room.width - MARKS_SIDE, height: half(room.height) }
    : { width: half(room.width), height: Math.max(1, half(room.height) - MARKS_SIDE) };
  const scenes = photos.map((photo) =>
    sceneOf(photo, judgedBird(photo, burst.taxonId), shared.zoom, stage),
  );
  const closeUps = useCloseUps(scenes.flatMap((scene) => scene.request ?? []));

  return (
    <View
      className="absolute inset-0 flex-row flex-wrap content-start justify-center"
      style={{ gap: GAP }}
    >
      {scenes.map((scene) => (
        <Pane
          key={scene.photo.id}
          {...shared}
          {...{ scene, closeUps, wide }}
          number={burst.members.findIndex((member) => member.id === scene.photo.id) + 1}
          isBest={scene.photo.id === bestId}
        />
      ))}
    </View>
  );
}
