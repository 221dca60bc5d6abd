import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';

import { ROW_HEIGHT } from '@/constants/metrics';

export interface RowListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** On by default, it would chase the first visible row through every sort and search. */
const HOLD_NO_ROW = { disabled: true };
/** Every row that is kept ready is drawn again for each sort and keystroke, so few are until the list moves. */
const DRAW_AHEAD = { unscrolled: ROW_HEIGHT / 4, scrolled: 2 * ROW_HEIGHT };

/** The `ref` of a list that goes back to its top whenever `view`, such as its search and order, changes. */
export function useListFromTop<Item>(view: string): Ref<FlashListRef<Item>> {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  return list;
}

/** A long list of rows that can be searched. A row that has only moved is not redrawn unless `extraData` changes. */
export function RowList<Item>(props: RowListProps<Item>): ReactElement {
  const [drawDistance, setDrawDistance] = useState(DRAW_AHEAD.unscrolled);
  return (
    <FlashList
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAW_AHEAD.scrolled)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={HOLD_NO_ROW}
      {...props}
    />
  );
}
