import { useDeferredValue, useMemo, useState } from 'react';

import { ErrorState, Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { SearchField } from '@/components/kit/TextField';
import { Confetti } from '@/components/lifeList/Confetti';
import { EmptyLifeList } from '@/components/lifeList/EmptyLifeList';
import { Overview } from '@/components/lifeList/Overview';
import { SpeciesList } from '@/components/lifeList/SpeciesList';
import { useLifeCounts, useLifeRows, useLifeSearch } from '@/hooks/useLifeList';
import { useVerdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';
import type { LifeCounts, LifeRow } from '@/types/lifeList';

function LifeList({ rows, counts }: { rows: LifeRow[]; counts: LifeCounts }) {
  const verdicts = useVerdicts();
  const [typed, setTyped] = useState('');
  const search = useLifeSearch(useDeferredValue(typed.trim()));
  const byId = useMemo(() => new Map(rows.map((row) => [row.taxonId, row])), [rows]);
  const matches = useMemo(
    () => search.data?.flatMap((id) => byId.get(id) ?? []) ?? null,
    [search.data, byId],
  );

  if (rows.length === 0) return <EmptyLifeList seenBefore={counts.seenBefore} />;
  return (
    <>
      <SearchField
        testID="lifeList.search"
        label={t('lifeList.search')}
        value={typed}
        onChangeText={setTyped}
        className="mx-4 my-3"
      />
      {search.isError ? (
        <ErrorState onRetry={search.refetch} />
      ) : (
        <SpeciesList rows={rows} matches={matches}>
          <Overview counts={counts} verdicts={verdicts} />
        </SpeciesList>
      )}
      <Confetti cheers={verdicts.cheers} />
    </>
  );
}

export function LifeListScreen() {
  const rows = useLifeRows();
  const counts = useLifeCounts();
  const both = {
    data: rows.data && counts.data && { rows: rows.data, counts: counts.data },
    isError: rows.isError || counts.isError,
    refetch: () => Promise.all([rows.refetch(), counts.refetch()]),
  };

  return (
    <Screen testID="lifeList.screen" scroll={false}>
      <Loaded query={both}>{(data) => <LifeList {...data} />}</Loaded>
    </Screen>
  );
}
