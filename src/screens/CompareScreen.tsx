import { Comparison } from '@/components/compare/Comparison';
import { Darkroom } from '@/components/stage/Darkroom';
import { NothingToShow } from '@/components/stage/NothingToShow';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { photoId, taxonId } = route.params;
  const burst = useCoreQuery(
    ['bursts.around', photoId, taxonId],
    (core) => core.bursts.around(photoId, taxonId),
    ['photos'],
    { fleeting: true },
  );
  return (
    <Darkroom testID="compare">
      {burst.data ? (
        <Comparison burst={burst.data} photoId={photoId} />
      ) : (
        <NothingToShow query={burst} title={t('bursts.gone')} message={t('bursts.goneDetail')} />
      )}
    </Darkroom>
  );
}
