import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement, Ref } from 'react';

import { ROW_HEIGHT } from '@/constants/metrics';

export interface RowListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** On by default, it would chase the first visible row through every sort and search. */
const HOLD_NO_ROW = { disabled: true };
/** Every row that is kept ready is drawn again for each sort and keystroke. */
const DRAW_AHEAD = 2 * ROW_HEIGHT;

/** The `ref` of a list that goes back to its top whenever `view`, such as its search and order, changes. */
export function useListFromTop<Item>(view: string): Ref<FlashListRef<Item>> {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  return list;
}

/** A long list of rows that can be searched. A row that has only moved is not redrawn unless `extraData` changes. */
export function RowList<Item>(props: RowListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_AHEAD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={HOLD_NO_ROW}
      {...props}
    />
  );
}
