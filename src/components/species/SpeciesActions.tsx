import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { VerdictButtons } from '@/components/lifeList/LiferParts';
import type { Verdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';
import type { SpeciesRecord } from '@/types/lifeList';

import { CoverSheet } from './CoverSheet';

type Props = { species: SpeciesRecord; verdicts: Verdicts };

/** The next step for a species in its state. */
export function SpeciesActions({ species, verdicts }: Props) {
  const [choosing, setChoosing] = useState(false);

  if (species.state === 'pending') return <VerdictButtons species={species} verdicts={verdicts} />;
  if (species.state === 'dismissed') {
    return (
      <Button
        testID="species.reopen"
        size="main"
        icon="undo"
        label={t('lifeList.reopen')}
        busy={verdicts.reopen.busy}
        onPress={() => verdicts.reopen.run(species)}
      />
    );
  }
  return (
    <>
      <Button
        testID="species.chooseCover"
        size="main"
        icon="image"
        label={t('species.chooseCover')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <CoverSheet species={species} onClose={() => setChoosing(false)} />}
    </>
  );
}
