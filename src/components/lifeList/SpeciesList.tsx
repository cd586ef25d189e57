import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Segments } from '@/components/kit/Segments';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';
import { isHeading, LIFE_ORDERS, lifeLines, type LifeLine, type LifeOrder } from '@/rules/lifeList';
import { lifeListSorted } from '@/store/lifeListSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';
import type { LifeRow } from '@/types/lifeList';

import { LifeListRow } from './LifeListRow';

function renderLine({ item: line }: { item: LifeLine }) {
  if (!isHeading(line)) return <LifeListRow row={line} />;
  return (
    <SectionHeading
      testID="lifeList.heading"
      title={line.title}
      className="bg-page px-4 pb-2"
      right={
        <Text variant="caption" tone="soft" tabular>
          {t('common.species', { count: line.species })}
        </Text>
      }
    />
  );
}

function NoMatch() {
  return (
    <EmptyState
      compact
      testID="lifeList.noMatch"
      art="search"
      title={t('lifeList.noMatchTitle')}
      message={t('lifeList.noMatch')}
    />
  );
}

function OrderChoice({ order }: { order: LifeOrder }) {
  const dispatch = useAppDispatch();
  return (
    <Segments
      testID="lifeList.order"
      label={t('lifeList.order')}
      options={LIFE_ORDERS.map((value) => ({ value, label: t(`lifeList.order.${value}`) }))}
      value={order}
      onChange={(value) => dispatch(lifeListSorted(value))}
    />
  );
}

type Props = {
  rows: LifeRow[];
  /** What a search found. They show in the same list, whose rows are then already drawn. */
  matches: LifeRow[] | null;
  /** Scrolls away above the species. */
  children: ReactNode;
};

export function SpeciesList({ rows, matches, children }: Props) {
  const order = useAppSelector((state) => state.lifeList.order);
  const all = useMemo(() => lifeLines(rows, order), [rows, order]);
  const list = useRef<FlashListRef<LifeLine>>(null);
  // FlashList's sticky headers need the native animation driver, and warn in a browser.
  const [pinnedAt, setPinnedAt] = useState(-1);
  const pinned = !matches && all.slice(0, pinnedAt + 1).findLast(isHeading);
  const found = matches?.map((row) => row.taxonId).join();

  useEffect(() => list.current?.scrollToTop({ animated: false }), [found]);

  function pinHeading(scrolled: number): void {
    const top =
      list.current && scrolled > list.current.getFirstItemOffset()
        ? list.current.getFirstVisibleIndex()
        : -1;
    setPinnedAt(all.findLastIndex((line, at) => at <= top && isHeading(line)));
  }

  const header = matches ? (
    matches.length > 0 && (
      <SectionHeading
        testID="lifeList.found"
        title={t('lifeList.found', { count: matches.length })}
      />
    )
  ) : (
    <>
      {children}
      {all.length > 0 && <OrderChoice order={order} />}
    </>
  );

  return (
    <View className="flex-1">
      <List<LifeLine>
        ref={list}
        testID={matches ? 'lifeList.results' : 'lifeList.list'}
        data={matches ?? all}
        renderItem={renderLine}
        getItemType={(line) => (isHeading(line) ? 'heading' : 'row')}
        keyExtractor={(line) => (isHeading(line) ? `under ${line.title}` : String(line.taxonId))}
        onScroll={({ nativeEvent }) => pinHeading(nativeEvent.contentOffset.y)}
        contentContainerStyle={{ paddingBottom: 8 }}
        ListHeaderComponent={<View className="gap-3 px-4 pb-2">{header}</View>}
        ListEmptyComponent={matches && <NoMatch />}
      />
      {pinned && (
        <View aria-hidden testID="lifeList.pinned" className="absolute inset-x-0 top-0">
          {renderLine({ item: pinned })}
        </View>
      )}
    </View>
  );
}
