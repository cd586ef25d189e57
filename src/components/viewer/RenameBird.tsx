import { useState } from 'react';

import { Segments } from '@/components/kit/Segments';
import { RenameSheet } from '@/components/naming/RenameSheet';
import { useGroupBirds } from '@/hooks/useTripSpecies';
import { t } from '@/i18n/t';
import type { Burst } from '@/types/culling';
import type { Detection } from '@/types/photo';

const SCOPES = ['photo', 'burst', 'group'] as const;

type Props = { tripId: string; bird: Detection; burst: Burst | null; onClose(): void };

/** Renames the judged bird in its photo, its burst or the whole trip. */
export function RenameBird({ tripId, bird, burst, onClose }: Props) {
  const { taxonId } = bird;
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('photo');
  const group = useGroupBirds({ tripId, taxonId });
  const inBurst = burst?.taxonId === taxonId ? burst.members.flatMap((frame) => frame.birds) : [];
  const ids = {
    photo: [bird.id],
    burst: inBurst.filter((one) => one.taxonId === taxonId).map((one) => one.id),
    group: group.data?.detectionIds ?? [],
  };

  return (
    <RenameSheet onClose={onClose} detectionIds={ids[scope]} candidates={bird.candidates}>
      <Segments
        testID="rename.scope"
        label={t('naming.scope')}
        options={SCOPES.filter((value) => value !== 'burst' || inBurst.length > 0).map((value) => ({
          value,
          label:
            value === 'photo'
              ? t('naming.scope.photo')
              : t(`naming.scope.${value}`, { count: ids[value].length }),
        }))}
        value={scope}
        onChange={(value) => setScope(value)}
      />
    </RenameSheet>
  );
}
