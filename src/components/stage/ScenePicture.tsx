import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/kit/Icon';
import { Spinner } from '@/components/kit/Spinner';
import { Text } from '@/components/kit/Text';
import { Picture } from '@/components/photos/Picture';
import { isSameCut } from '@/hooks/useCloseUps';
import { photoTitle } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import { WHOLE_PICTURE } from '@/rules/boxes';
import { fitsWhole, limitNudge, type Nudge } from '@/rules/zoom';
import type { CloseUp } from '@/types/culling';

import { Layer } from './Layer';
import { Marker } from './Marker';
import type { Scene } from './scene';
import { XRayLayer } from './XRayLayer';

/** An enlarged preview would pass for a soft frame, so it is never shown without saying so. */
function PreviewNotice({ failed }: { failed: boolean }) {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View
        testID="stage.preview"
        className="flex-row items-center gap-2 rounded-full bg-scrim px-3 py-1.5"
      >
        {!failed && <Spinner tone="ink" />}
        <Text variant="pill">{t(failed ? 'viewer.previewOnly' : 'viewer.loadingDetail')}</Text>
      </View>
    </View>
  );
}

export type Overlays = { xray: boolean; focusPoint: boolean; birds: boolean };

type Props = { scene: Scene; nudge: SharedValue<Nudge>; closeUps: CloseUp[]; overlays: Overlays };

function Layers({ scene, nudge, closeUps, overlays }: Props) {
  const { photo, bird, pixels, placement, request } = scene;
  const nudged = useAnimatedStyle(() => {
    const { x, y, scale } = limitNudge(placement, nudge.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const picturePath = pixels || photo.analysisState !== 'failed' ? photo.picturePath : null;
  if (!picturePath && !photo.thumbPath) {
    return (
      <View testID="stage.noPicture" className="flex-1 items-center justify-center gap-2 px-4">
        <Icon name="image" size={40} tone="outline" />
        <Text variant="detail" tone="soft" numberOfLines={1}>
          {photo.name}
        </Text>
      </View>
    );
  }

  const own = request ? closeUps.filter((cut) => cut.photoId === photo.id) : [];
  const exact = own.find((cut) => request && isSameCut(cut, request));
  // The one before stays underneath, so that nothing blinks while the next one loads.
  const cuts = [own.findLast((cut) => cut !== exact), exact];
  const shrinks = !pixels || !fitsWhole(pixels);
  const startsWhole = placement.minScale === 1;
  const marker = { placement, nudge };

  return (
    <View
      accessible
      role="img"
      aria-label={bird?.commonName ?? photoTitle(photo)}
      className="flex-1 overflow-hidden"
      style={{ pointerEvents: 'none' }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, nudged]}>
        <Layer testID="stage.picture" placement={placement} region={WHOLE_PICTURE}>
          {photo.thumbPath && <Picture path={photo.thumbPath} priority="high" />}
          {picturePath && (startsWhole || !request || exact?.path === null) && (
            <Picture
              path={picturePath}
              contentFit={pixels ? 'cover' : 'contain'}
              allowDownscaling={shrinks}
              // Or iOS decodes each ready page whole, at 180 MB for 45 MP, and caches it so.
              enforceEarlyResizing={shrinks}
            />
          )}
        </Layer>
        {cuts.map(
          (cut) =>
            cut?.path && (
              <Layer
                key={cut.path}
                testID="stage.closeUp"
                placement={placement}
                region={cut.region}
              >
                <Picture path={cut.path} allowDownscaling={false} />
              </Layer>
            ),
        )}
        {overlays.xray && bird && <XRayLayer birdId={bird.id} placement={placement} />}
      </Animated.View>
      {overlays.birds &&
        photo.detections.length > 1 &&
        photo.detections.map(({ id, bbox }) => (
          <Marker key={id} {...marker} kind={id === bird?.id ? 'judged' : 'other'} box={bbox} />
        ))}
      {overlays.focusPoint && photo.focusPoint && (
        <Marker {...marker} kind="focusPoint" box={{ ...photo.focusPoint, w: 0, h: 0 }} />
      )}
      {request && !own.some((cut) => cut.path) && <PreviewNotice failed={!!exact} />}
    </View>
  );
}

const viewOf = ({ scene, overlays }: Props) =>
  JSON.stringify([scene.placement, scene.request, overlays]);

/** Scenes are worked out anew for every tap, and most come out as they were. */
const looksTheSame = (a: Props, b: Props) =>
  a.scene.photo === b.scene.photo &&
  a.scene.bird === b.scene.bird &&
  a.closeUps === b.closeUps &&
  viewOf(a) === viewOf(b);

/** The thumbnail at once, and over it the whole picture or a close-up as soon as that has loaded. */
export const ScenePicture = memo(Layers, looksTheSame);
