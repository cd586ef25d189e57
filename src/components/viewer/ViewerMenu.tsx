import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { closing, Sheet } from '@/components/kit/Sheet';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { Text } from '@/components/kit/Text';
import type { Culling } from '@/hooks/useCulling';
import { formatDate, formatExactTime, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { autoAdvanceToggled } from '@/store/viewerSlice';
import type { Burst } from '@/types/culling';
import type { Detection, Photo } from '@/types/photo';

type Props = {
  photo: Photo;
  bird: Detection | null;
  burst: Burst | null;
  culling: Culling;
  onRename(): void;
  onClose(): void;
};

export function ViewerMenu({ photo, bird, burst, culling, onRename, onClose }: Props) {
  const { id, tripId, takenAt, utcOffsetMin } = photo;
  const { marks } = culling;
  const dispatch = useAppDispatch();
  const autoAdvance = useAppSelector((state) => state.viewer.autoAdvance);

  const doing = (act: () => void) => ({ right: null, onPress: closing(onClose)(act) });

  return (
    <Sheet testID="viewerMenu" title={photo.name} onClose={onClose}>
      <Text variant="detail" tone="soft">
        {joinFacts(
          formatDate(takenAt, utcOffsetMin),
          formatExactTime(takenAt, utcOffsetMin),
          photo.cameraModel,
        )}
      </Text>
      <RowCard>
        <SwitchRow
          testID="viewerMenu.autoAdvance"
          icon="forward"
          label={t('viewer.autoAdvance')}
          value={autoAdvance}
          onChange={() => dispatch(autoAdvanceToggled())}
        />
        {bird && (
          <ListRow
            testID="viewerMenu.rename"
            icon="pen"
            label={t('naming.title')}
            detail={bird.commonName}
            onPress={onRename}
          />
        )}
        {marks.markOf(photo) !== 'none' && (
          <ListRow
            testID="viewerMenu.clear"
            icon="eraser"
            label={t('viewer.clearMark')}
            {...doing(() => culling.mark('none'))}
          />
        )}
      </RowCard>
      {(bird || burst) && (
        <>
          <SectionHeading title={t('bursts.pickBest')} />
          <RowCard>
            {burst && (
              <ListRow
                testID="viewerMenu.burst"
                icon="clone"
                label={t('bursts.inThisBurst')}
                {...doing(() => culling.pickBest(id, burst))}
              />
            )}
            {bird && (
              <ListRow
                testID="viewerMenu.species"
                icon="feather-alt"
                label={t('bursts.inSpecies', { name: bird.commonName })}
                {...doing(() => marks.pickBest(id, { tripId, taxonId: bird.taxonId }))}
              />
            )}
            <ListRow
              testID="viewerMenu.trip"
              icon="book-open"
              label={t('bursts.inTrip')}
              {...doing(() => marks.pickBest(id, { tripId }))}
            />
          </RowCard>
        </>
      )}
    </Sheet>
  );
}
