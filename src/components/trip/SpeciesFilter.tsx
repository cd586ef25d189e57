import { useState } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { Chip } from '@/components/kit/Chip';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useTripSpecies } from '@/hooks/useTripSpecies';
import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { TripSpecies } from '@/types/journal';

const alphabet = new Intl.Collator('en');

type Choice = { taxonId: number | undefined; onChange(taxonId: number | undefined): void };

function Choices({ groups, taxonId, onChange }: Choice & { groups: TripSpecies[] }) {
  const byName = [...groups].sort((a, b) =>
    alphabet.compare(a.taxon.commonName, b.taxon.commonName),
  );
  return (
    <View role="radiogroup">
      <CheckboxRow
        radio
        flush
        testID="filter.species.all"
        label={t('trip.filter.allSpecies')}
        checked={taxonId === undefined}
        onChange={() => onChange(undefined)}
      />
      {byName.map(({ taxon, frames }) => (
        <CheckboxRow
          key={taxon.id}
          radio
          flush
          testID="filter.species.one"
          label={taxon.commonName}
          checked={taxon.id === taxonId}
          onChange={() => onChange(taxon.id)}
          right={
            <Text tabular tone="soft">
              {formatCount(frames)}
            </Text>
          }
        />
      ))}
    </View>
  );
}

export function SpeciesFilter({ tripId, taxonId, onChange }: Choice & { tripId: string }) {
  const [open, setOpen] = useState(false);
  const { data: groups = [] } = useTripSpecies(tripId);
  const chosen = groups.find(({ taxon }) => taxon.id === taxonId);

  function choose(id: number | undefined) {
    onChange(id);
    setOpen(false);
  }

  return (
    <>
      <Chip
        menu
        testID="filter.species"
        selected={taxonId !== undefined}
        label={chosen?.taxon.commonName ?? t('trip.filter.species')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet onClose={() => setOpen(false)} title={t('trip.filter.species')}>
          <Choices groups={groups} taxonId={taxonId} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
