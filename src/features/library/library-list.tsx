import type { ReactElement } from 'react';

import { SPACE } from '@/constants/metrics';
import { useDockClearance } from '@/features/dock/dock';
import { RowList } from '@/features/songs/row-list';
import type { RowListProps } from '@/features/songs/row-list';

interface LibraryListProps<Item> extends RowListProps<Item> {
  hasTabBar?: boolean;
}

const idOf = ({ id }: { id: string }): string => id;

/** A list of rows whose end scrolls clear of the floating bars. */
export function LibraryList<Item extends { id: string }>({ hasTabBar = true, ...props }: LibraryListProps<Item>): ReactElement {
  const paddingBottom = useDockClearance(hasTabBar) + SPACE.md;
  return <RowList keyExtractor={idOf} contentContainerStyle={{ paddingHorizontal: SPACE.sm, paddingBottom }} {...props} />;
}
