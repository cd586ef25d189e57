import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { List } from '@/components/kit/List';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Segments } from '@/components/kit/Segments';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';
import { isHeading, LIFE_ORDERS, lifeLines, type LifeLine } from '@/rules/lifeList';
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

type Props = {
  rows: LifeRow[];
  /** Scrolls away above the species. */
  children: ReactNode;
};

export function SpeciesList({ rows, children }: Props) {
  const dispatch = useAppDispatch();
  const order = useAppSelector((state) => state.lifeList.order);
  const lines = useMemo(() => lifeLines(rows, order), [rows, order]);
  const headings = useMemo(() => lines.flatMap((line, at) => (isHeading(line) ? at : [])), [lines]);

  return (
    <List
      testID="lifeList.list"
      data={lines}
      renderItem={renderLine}
      stickyHeaderIndices={headings}
      getItemType={(line) => (isHeading(line) ? 'heading' : 'row')}
      keyExtractor={(line) => (isHeading(line) ? `under ${line.title}` : String(line.taxonId))}
      contentContainerStyle={{ paddingBottom: 8 }}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-2">
          {children}
          {lines.length > 0 && (
            <Segments
              testID="lifeList.order"
              label={t('lifeList.order')}
              options={LIFE_ORDERS.map((value) => ({ value, label: t(`lifeList.order.${value}`) }))}
              value={order}
              onChange={(value) => dispatch(lifeListSorted(value))}
            />
          )}
        </View>
      }
    />
  );
}
