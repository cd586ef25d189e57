import type { ComponentProps } from 'react';

import { SpeciesRow } from '@/components/kit/SpeciesRow';
import { useLifeGlance } from '@/hooks/useLifeList';
import { formatDate } from '@/i18n/format';

/** Holds the date's line open, so that the row has its full height from the start. */
const BLANK_LINE = '\u00a0';

type Props = Omit<ComponentProps<typeof SpeciesRow>, 'thumbPath' | 'detail'> & { taxonId: number };

/** Reads its own cover and first date, so that a long list reads only those near the screen. */
export function LifeSpeciesRow({ taxonId, ...row }: Props) {
  const { data: glance } = useLifeGlance(taxonId);
  return (
    <SpeciesRow
      {...row}
      thumbPath={glance?.coverPath ?? null}
      detail={glance ? formatDate(glance.firstAt, glance.utcOffsetMin) : BLANK_LINE}
    />
  );
}
