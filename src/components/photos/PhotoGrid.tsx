import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { List } from '@/components/kit/List';
import { Note } from '@/components/kit/Note';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import type { Frame } from '@/types/frame';
import type { PhotoFilter } from '@/types/photoFilter';

import { PhotoTile } from './PhotoTile';

const COLUMNS = 3;
export const PAGE = 10 * COLUMNS;
const PAGES_BEHIND = 1;
const PAGES_AHEAD = 3;
const AT_ONCE = { minimumViewTime: 0 };

/** Only the pages around the one in view are read, so a refresh costs the same at any depth. */
function useNearbyFrames(ids: string[], filter: PhotoFilter, firstPage?: Frame[]) {
  const [pageInView, setPageInView] = useState(0);
  const page = Math.min(pageInView, Math.floor(ids.length / PAGE));
  const nearby = ids.slice(Math.max(0, page - PAGES_BEHIND) * PAGE, (page + PAGES_AHEAD) * PAGE);
  const { data, isError, refetch } = useCoreQuery(
    ['journal.tiles', nearby, filter],
    (core) => core.journal.tiles(nearby, filter),
    ['photos', 'lifeList'],
    { keepPrevious: true, fleeting: true },
  );
  const frames = useMemo(
    () => new Map([...(data ?? []), ...(firstPage ?? [])].map((frame) => [frame.id, frame])),
    [data, firstPage],
  );
  const showFrom = (index: number) => setPageInView(Math.floor(index / PAGE));
  return { frames, isError, refetch, showFrom };
}

type Props = Pick<FlashListProps<string>, 'ListHeaderComponent' | 'testID'> & {
  /** Every photo to list, in order. */
  ids: string[];
  /** Says which bird of each photo is shown. */
  filter: PhotoFilter;
  /** Read along with the ids, so that a new filter shows with no blank tiles in between. */
  firstPage?: Frame[];
  onPress(frame: Frame): void;
  chosen?: { id: string | null; label: string };
};

export function PhotoGrid({ ids, filter, firstPage, onPress, chosen, ...list }: Props) {
  const { frames, isError, refetch, showFrom } = useNearbyFrames(ids, filter, firstPage);
  const grid = useRef<FlashListRef<string>>(null);
  const filterKey = hashKey([filter]);
  useEffect(() => grid.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <>
      {isError && (
        <Note tone="error" message={t('common.loadFailed')} onRetry={refetch} className="m-4" />
      )}
      <List
        {...list}
        ref={grid}
        data={ids}
        numColumns={COLUMNS}
        keyExtractor={(id) => id}
        contentContainerStyle={{ paddingHorizontal: 14, paddingBottom: 14 }}
        viewabilityConfig={AT_ONCE}
        onViewableItemsChanged={({ viewableItems: [top] }) => top && showFrom(top.index ?? 0)}
        renderItem={({ item: id }) => {
          const frame = frames.get(id);
          const chosenAs = id === chosen?.id ? chosen.label : undefined;
          return (
            <View className="p-0.5">
              {frame ? (
                <PhotoTile frame={frame} chosenAs={chosenAs} onPress={onPress} />
              ) : (
                <View className="aspect-square rounded-thumb bg-tint" />
              )}
            </View>
          );
        }}
      />
    </>
  );
}
