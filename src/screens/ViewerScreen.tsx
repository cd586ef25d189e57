import { useEffect } from 'react';

import { Darkroom } from '@/components/stage/Darkroom';
import { NothingToShow } from '@/components/stage/NothingToShow';
import { Viewer } from '@/components/viewer/Viewer';
import { useMarkDesk } from '@/context/MarkDeskContext';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';

export function ViewerScreen({ route: { key, params } }: ScreenProps<'Viewer'>) {
  const { filter, photoId } = params;
  const desk = useMarkDesk();
  useEffect(() => desk.clear(), [desk]);

  // Read once for each opening, so that no mark or arrival shifts the frame being judged.
  const order = useCoreQuery(
    ['viewer.order', key, filter, photoId],
    async (core) => {
      const ids = await core.journal.photoIds(filter);
      return photoId && !ids.includes(photoId) ? [photoId, ...ids] : ids;
    },
    [],
    { fleeting: true },
  );

  return (
    <Darkroom testID="viewer">
      {order.data?.length ? (
        <Viewer {...params} ids={order.data} />
      ) : (
        <NothingToShow query={order} title={t('viewer.emptyTitle')} message={t('viewer.empty')} />
      )}
    </Darkroom>
  );
}
