import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

/** Or a new first row would land above the view, and a new order would carry the view along. */
const STAY_AT_OFFSET = { disabled: true };

/** A list of any length. It draws only the rows near the view, and reuses them for other items. */
export function List<Item>(list: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}
