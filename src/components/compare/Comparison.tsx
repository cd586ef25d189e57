import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { IconButton } from '@/components/kit/IconButton';
import { Loaded } from '@/components/kit/LoadState';
import { Text } from '@/components/kit/Text';
import { Stage, TopBar } from '@/components/stage/Darkroom';
import { Tools } from '@/components/stage/Tools';
import { XRayLegend } from '@/components/stage/XRayLegend';
import { useToast } from '@/context/ToastContext';
import { useMarks } from '@/hooks/useMarks';
import { useViewerPhotos } from '@/hooks/useViewerData';
import { useZoom } from '@/hooks/useZoom';
import { t } from '@/i18n/t';
import { framesToCompare, toggleCompared } from '@/rules/compare';
import { bestOf } from '@/rules/pickBest';
import { useAppSelector } from '@/store/store';
import type { Burst } from '@/types/culling';

import { BurstStrip } from './BurstStrip';
import { Panes } from './Panes';
import { Strays } from './Strays';

export function Comparison({ burst, photoId }: { burst: Burst; photoId: string }) {
  const toast = useToast();
  const marks = useMarks();
  const zoom = useZoom('head');
  const focusPoint = useAppSelector((state) => state.viewer.focusPoint);
  const [xray, setXray] = useState(false);

  const members = marks.applyTo(burst.members);
  const [wanted, setWanted] = useState(() => framesToCompare(members, [photoId]));
  const chosenIds = framesToCompare(members, wanted);
  const inOrder = members.map((member) => member.id).filter((id) => chosenIds.includes(id));
  const photos = useViewerPhotos(inOrder);
  const bestId = bestOf(members)?.id;

  function toggle(id: string): void {
    const next = toggleCompared(chosenIds, id);
    if (next) setWanted(next);
    else toast(t('bursts.atLeastTwo'), { atTop: true });
  }

  return (
    <>
      <TopBar>
        <View className="flex-1">
          <Text role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {burst.commonName}
          </Text>
          {xray ? (
            <XRayLegend />
          ) : (
            <Text variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t('bursts.comparing', { shown: inOrder.length, count: members.length })}
            </Text>
          )}
        </View>
        <IconButton
          testID="compare.undo"
          icon="undo"
          label={t('common.undo')}
          disabled={!marks.canUndo}
          onPress={marks.undo}
        />
      </TopBar>
      <Stage testID="compare.stage">
        {(room) => (
          <Loaded query={photos}>
            {(byId) => (
              <Panes
                {...{ room, burst, bestId, zoom, marks }}
                photos={inOrder.flatMap((id) => byId[id] ?? [])}
                overlays={{ xray, focusPoint, birds: false }}
              />
            )}
          </Loaded>
        )}
      </Stage>
      <View className="gap-1.5 bg-header px-2 py-1.5">
        <BurstStrip {...{ members, chosenIds, bestId }} startId={photoId} onToggle={toggle} />
        <Strays burst={burst} marks={marks} />
        <Tools testID="compare" zoom={zoom} xray={xray} onXray={setXray} />
        <Button
          testID="compare.pickBest"
          label={t('bursts.pickBest')}
          disabled={members.every((member) => member.mark !== 'none')}
          onPress={() => marks.pickBest(photoId, { photoId, taxonId: burst.taxonId })}
        />
      </View>
    </>
  );
}
