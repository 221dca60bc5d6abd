import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ROW_HEIGHT, SPACE } from '@/constants/metrics';

import { useDockClearance } from './dock';

interface LibraryListProps<Item> extends FlashListProps<Item> {
  hasTabBar?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** On by default, it would chase the first visible row through every sort and search. */
const HOLD_NO_ROW = { disabled: true };

/** Every row that is kept ready is drawn again for each sort and keystroke. */
const DRAW_AHEAD = 2 * ROW_HEIGHT;

const idOf = ({ id }: { id: string }): string => id;

/** A list of rows whose end scrolls clear of the floating bars. */
export function LibraryList<Item extends { id: string }>({ hasTabBar = true, ...props }: LibraryListProps<Item>): ReactElement {
  const paddingBottom = useDockClearance(hasTabBar) + SPACE.md;
  return (
    <FlashList
      keyExtractor={idOf}
      drawDistance={DRAW_AHEAD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={HOLD_NO_ROW}
      contentContainerStyle={{ paddingHorizontal: SPACE.sm, paddingBottom }}
      {...props}
    />
  );
}
