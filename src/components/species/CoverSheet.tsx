import { Button } from '@/components/kit/Button';
import { Loaded } from '@/components/kit/LoadState';
import { Sheet } from '@/components/kit/Sheet';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import type { SpeciesRecord } from '@/types/lifeList';

type Props = { species: SpeciesRecord; onClose(): void };

export function CoverSheet({ species: { taxonId, cover, coverIsChosen }, onClose }: Props) {
  const { firsts } = useCore();
  const shots = useCoreQuery(
    ['lifeList.shotIds', taxonId],
    (core) => core.lifeList.shotIds(taxonId),
    ['photos'],
  );
  const choose = useAction(async (photoId: string | null) => {
    if (!(await firsts.setCover(taxonId, photoId))) throw new Error('The photo has gone.');
    onClose();
  }, t('common.saveFailed'));

  return (
    <Sheet
      fill
      testID="cover.sheet"
      title={t('species.chooseCover')}
      onClose={onClose}
      footer={
        coverIsChosen && (
          <Button
            testID="cover.useBest"
            variant="outlined"
            icon="award"
            label={t('species.useBest')}
            onPress={() => choose.run(null)}
          />
        )
      }
    >
      <Loaded query={shots}>
        {(ids) => (
          <PhotoGrid
            ids={ids}
            filter={{ taxonId }}
            chosen={{ id: cover.id, label: t('species.cover') }}
            onPress={(frame) => choose.run(frame.id)}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
