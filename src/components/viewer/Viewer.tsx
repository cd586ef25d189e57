import { useState } from 'react';
import { View } from 'react-native';

import { DemoCredit } from '@/components/demo/DemoCredit';
import { passThrough } from '@/components/kit/touch';
import { Stage } from '@/components/stage/Darkroom';
import { Tool, Tools } from '@/components/stage/Tools';
import { useCulling } from '@/hooks/useCulling';
import { useBurstOf } from '@/hooks/useViewerData';
import { useZoom } from '@/hooks/useZoom';
import { t } from '@/i18n/t';
import { useAppNavigation, type Routes } from '@/navigation/routes';
import { judgedBird, type ChosenBird } from '@/rules/judgedBird';
import { bestOf } from '@/rules/pickBest';
import { useAppSelector } from '@/store/store';
import type { ViewerBird, ViewerPhoto } from '@/types/culling';

import { Ending } from './Ending';
import { FrameNotes } from './FrameNotes';
import { FramePills } from './FramePills';
import { MarkBar } from './MarkBar';
import { Pager } from './Pager';
import { PlaceRow } from './PlaceRow';
import { RenameBird } from './RenameBird';
import { ScoreSheet } from './ScoreSheet';
import { ViewerHeader, type ViewerSheet } from './ViewerHeader';
import { ViewerMenu } from './ViewerMenu';

/** Whatever differs from frame to frame floats over the stage, so that the picture never shifts. */
export function Viewer({ ids, filter, photoId }: Routes['Viewer'] & { ids: string[] }) {
  const navigation = useAppNavigation();
  const culling = useCulling(ids, photoId);
  const zoom = useZoom('full');
  const focusPoint = useAppSelector((state) => state.viewer.focusPoint);
  const [xray, setXray] = useState(false);
  const [chosen, setChosen] = useState<ChosenBird | null>(null);
  const [sheet, setSheet] = useState<ViewerSheet | null>(null);

  const birdOf = (one: ViewerPhoto) => judgedBird(one, filter.taxonId, chosen);
  const photo = culling.photos.data?.[ids[culling.index] ?? ''] ?? null;
  const bird = photo && birdOf(photo);
  const burst = useBurstOf(photo, bird?.taxonId);
  const best = burst && bestOf(culling.marks.applyTo(burst.members));
  const choose = (one: ViewerBird) => setChosen({ ...one, burstId: photo?.burstId ?? null });
  const closeSheet = () => setSheet(null);

  function compare(): void {
    if (photo) navigation.navigate('Compare', { photoId: photo.id, taxonId: bird?.taxonId });
  }

  return (
    <>
      <ViewerHeader photo={photo} bird={bird} xray={xray} onOpen={setSheet} />
      <View className="flex-1">
        <Stage testID="viewer.stage">
          {(stage) => (
            <Pager
              stage={stage}
              culling={culling}
              zoom={zoom}
              overlays={{ xray, focusPoint, birds: zoom.mode === 'full' }}
              birdOf={birdOf}
              onBird={choose}
              ending={<Ending ids={ids} filter={filter} onGoTo={culling.goTo} />}
            />
          )}
        </Stage>
        <View className="absolute inset-0 gap-1 px-2 pb-0.5" style={passThrough.box}>
          {photo && (
            <FramePills photo={photo} bird={bird} isBest={best?.id === photo.id} onBird={choose} />
          )}
          <View className="flex-1 justify-end gap-1" style={passThrough.box}>
            {photo && <FrameNotes {...{ photo, bird, burst, xray }} />}
            {photo && <DemoCredit photo={photo} />}
            <PlaceRow culling={culling} burst={burst} />
          </View>
        </View>
      </View>
      <View className="gap-1.5 bg-header px-2 py-1.5">
        <Tools testID="viewer" noBird={!bird} zoom={zoom} xray={xray} onXray={setXray}>
          <Tool
            testID="viewer.compare"
            icon="th-large"
            label={t('bursts.compare')}
            spoken={t('bursts.compareBurst')}
            disabled={!burst && !photo?.burstId}
            onPress={compare}
          />
        </Tools>
        <MarkBar culling={culling} photo={photo} />
      </View>

      {sheet === 'score' && bird && <ScoreSheet bird={bird} onClose={closeSheet} />}
      {sheet === 'rename' && photo && bird && (
        <RenameBird tripId={photo.tripId} bird={bird} burst={burst} onClose={closeSheet} />
      )}
      {sheet === 'menu' && photo && (
        <ViewerMenu
          {...{ photo, bird, burst, culling }}
          onRename={() => setSheet('rename')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
