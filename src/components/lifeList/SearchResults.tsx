import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';

import { EmptyState } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { Loaded } from '@/components/kit/LoadState';
import { Page } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import type { LifeRow } from '@/types/lifeList';

import { LifeListRow } from './LifeListRow';

type Props = { query: string; rows: LifeRow[] };

export function SearchResults({ query, rows }: Props) {
  const found = useCoreQuery(
    ['lifeList.search', query],
    (core) => core.lifeList.search(query),
    ['lifeList'],
    { keepPrevious: true, fleeting: true },
  );
  const byId = useMemo(() => new Map(rows.map((row) => [row.taxonId, row])), [rows]);
  const list = useRef<FlashListRef<LifeRow>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  return (
    <Loaded query={found}>
      {(ids) =>
        ids.length === 0 ? (
          <Page>
            <EmptyState
              compact
              testID="lifeList.noMatch"
              art="search"
              title={t('lifeList.noMatchTitle')}
              message={t('lifeList.noMatch')}
            />
          </Page>
        ) : (
          <List
            ref={list}
            testID="lifeList.results"
            data={ids.flatMap((id) => byId.get(id) ?? [])}
            keyExtractor={(row) => String(row.taxonId)}
            renderItem={({ item }) => <LifeListRow row={item} />}
            contentContainerStyle={{ paddingBottom: 8 }}
            ListHeaderComponent={
              <SectionHeading
                testID="lifeList.found"
                title={t('lifeList.found', { count: ids.length })}
                className="px-4 pb-2"
              />
            }
          />
        )
      }
    </Loaded>
  );
}
